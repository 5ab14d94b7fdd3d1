import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, opacities, radius, sizes, spacing, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Spinner } from './Spinner';
import { Text } from './Text';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'raised', foreground: 'text' },
  hero: { background: 'heroFill', foreground: 'heroText' },
  danger: { background: 'dangerTint', foreground: 'danger' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

/** A labelled action that a component renders as a button. */
export type Action = { label: string; onPress(): void; icon?: IconName };

type ButtonProps = Action & {
  variant?: keyof typeof VARIANT_COLORS;
  /** Distinguishes buttons with the same label for a screen reader. */
  accessibilityLabel?: string;
  isSmall?: boolean;
  /** Leaves the label to screen readers. */
  isIconOnly?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a Row. */
  flex?: boolean;
};

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  icon,
  variant = 'primary',
  isSmall,
  isIconOnly,
  isBusy,
  isDisabled,
  flex,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Pressable
      role="button"
      label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        isSmall && styles.small,
        flex && styles.flex,
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy ? (
        <Spinner color={foreground} />
      ) : (
        icon && <Icon name={icon} size="sm" color={foreground} />
      )}
      {!isIconOnly && (
        <Text
          variant="bodyBold"
          color={foreground}
          align="center"
          isCompact={isSmall || flex}
          adjustsFontSizeToFit={flex}
        >
          {label}
        </Text>
      )}
    </Pressable>
  );
}

/** An action without a background, such as "See all". */
export function TextButton({
  label,
  onPress,
  icon,
  color = 'accent',
}: Action & { color?: ColorName }): ReactNode {
  return (
    <Pressable
      role="button"
      label={label}
      onPress={() => onPress()}
      hitSlop={spacing.md}
      style={styles.textButton}
    >
      {icon && <Icon name={icon} size="sm" color={color} />}
      <Text variant="bodyStrong" color={color}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  small: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.tile,
  },
  flex: { flex: 1 },
  disabled: { opacity: opacities.disabled },
  textButton: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
