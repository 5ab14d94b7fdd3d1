import { memo, type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, G, Image, Path, Text } from 'react-native-svg';
import { buildServerUrl } from '@data/api/client';
import { selectByHash } from '@domain/hash';
import { getInitials } from '@domain/names';
import { type AvatarSize, avatarSizes, fixedColors, fonts, identityColors } from '../theme';

// Paths on a 40 by 40 grid. The patterns are a half, a sash, a band and a stripe.
const SHIELD_PATH = 'M20 1 36.5 6v13c0 9.5-7 16.5-16.5 20C10.5 35.5 3.5 28.5 3.5 19V6Z';
const PATTERN_PATHS = [
  'M20 0h20v40H20Z',
  'M0 0h9l31 31v9h-9L0 9Z',
  'M0 0h40v12H0Z',
  'M14 0h12v40H14Z',
] as const;

type CrestProps = {
  team: { id: string; name: string; crestUrl?: string | null };
  size?: AvatarSize;
  /** Adds a light edge, for a crest on the hero card. */
  hasOutline?: boolean;
};

function CrestView({ team, size = 'md', hasOutline }: CrestProps): ReactNode {
  const clipId = useId();
  const width = avatarSizes[size];
  return (
    <View aria-hidden>
      <Svg width={width} height={width} viewBox="0 0 40 40">
        <Defs>
          <ClipPath id={clipId}>
            <Path d={SHIELD_PATH} />
          </ClipPath>
        </Defs>
        <Path d={SHIELD_PATH} fill={selectByHash(team.id, identityColors)} />
        <G clipPath={`url(#${clipId})`}>
          <Path
            d={selectByHash(`pattern:${team.id}`, PATTERN_PATHS)}
            fill={fixedColors.crestPattern}
          />
          <Text
            x={20}
            y={24}
            textAnchor="middle"
            fontFamily={fonts.bold}
            fontSize={13}
            fill={fixedColors.heroText}
          >
            {getInitials(team.name)}
          </Text>
          {team.crestUrl ? (
            <Image
              href={buildServerUrl(team.crestUrl)}
              width={40}
              height={40}
              preserveAspectRatio="xMidYMid slice"
            />
          ) : null}
        </G>
        {hasOutline && <Path d={SHIELD_PATH} fill="none" stroke={fixedColors.heroOutline} />}
      </Svg>
    </View>
  );
}

export const Crest = memo(CrestView);
