import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../i18n';
import { createThemedStyles, opacities, radius, sizes, spacing } from '../theme';
import { CountBadge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Pressable, type PressableProps } from './Pressable';

type IconButtonProps = Pick<PressableProps, 'onLongPress' | 'onPressOut'> & {
  icon: IconName;
  label: string;
  onPress(): void;
  unreadCount?: number;
  /** Omits the circle. */
  isPlain?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  unreadCount = 0,
  isPlain,
  isDisabled,
  ...pressHandlers
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      {...pressHandlers}
      role="button"
      label={unreadCount > 0 ? t('common.unread', { label, count: unreadCount }) : label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, !isPlain && styles.circle, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={isPlain ? 'secondaryText' : 'text'} />
      {unreadCount > 0 && (
        <View style={styles.badge}>
          <CountBadge count={unreadCount} />
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    borderRadius: radius.pill,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  disabled: { opacity: opacities.disabled },
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
}));
