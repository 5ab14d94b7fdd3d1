import type { ReactNode } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import { buildServerUrl } from '@data/api/client';
import { selectByHash } from '@domain/hash';
import { getInitials } from '@domain/names';
import {
  type AvatarSize,
  avatarSizes,
  fixedColors,
  fonts,
  identityColors,
  radius,
  sizes,
} from '../theme';

const INITIALS_SIZE_RATIO = 0.38;

type AvatarProps = {
  player: { id: string; displayName: string; photoUrl?: string | null };
  size?: AvatarSize;
  ringColor?: string;
};

export function Avatar({ player, size = 'md', ringColor }: AvatarProps): ReactNode {
  const width = avatarSizes[size];
  const backgroundColor = selectByHash(player.id, identityColors);
  const ring = ringColor ? { borderColor: ringColor, borderWidth: sizes.thickBorder } : null;
  return (
    <View aria-hidden style={[styles.circle, { width, height: width, backgroundColor }, ring]}>
      <Text
        allowFontScaling={false}
        style={[styles.initials, { fontSize: width * INITIALS_SIZE_RATIO }]}
      >
        {getInitials(player.displayName)}
      </Text>
      {player.photoUrl ? (
        <Image source={{ uri: buildServerUrl(player.photoUrl) }} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  initials: { fontFamily: fonts.bold, color: fixedColors.heroText },
});
