import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PlayerSummary } from '@data/api/types';
import { Avatar, Icon } from '@ui/shared/components';
import { type AvatarSize, avatarSizes, createThemedStyles, radius, sizes } from '@ui/shared/theme';

type OptionalAvatarProps = { player: PlayerSummary | null; size?: AvatarSize; ringColor?: string };

/** An Avatar, or a lock for a player whose identity is withheld. */
export function OptionalAvatar({ player, size = 'md', ringColor }: OptionalAvatarProps): ReactNode {
  const styles = useStyles();
  if (player) {
    return <Avatar player={player} size={size} ringColor={ringColor} />;
  }
  const width = avatarSizes[size];
  return (
    <View
      style={[
        styles.circle,
        { width, height: width },
        ringColor ? { borderColor: ringColor } : null,
      ]}
    >
      <Icon name="lock-outline" size="sm" color="secondaryText" />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: sizes.thickBorder,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
}));
