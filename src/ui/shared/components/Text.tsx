import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { type ColorName, maxFontScales, type TextVariant, textVariants, useTheme } from '../theme';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for tables, scores and timers. */
  isTabular?: boolean;
  /** One line with limited scaling, for text inside a fixed-size control. */
  isCompact?: boolean;
  /** Takes the remaining width of a Row. */
  flex?: boolean;
};

function getMaxFontScale(variant: TextVariant): number {
  return variant === 'display' || variant === 'title'
    ? maxFontScales[variant]
    : maxFontScales.wrapping;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  isCompact,
  flex,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={isCompact ? maxFontScales.compact : getMaxFontScale(variant)}
      numberOfLines={isCompact ? 1 : undefined}
      {...props}
      style={[
        textVariants[variant],
        { color: colors[color], textAlign: align },
        flex ? styles.flex : styles.shrink,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  flex: { flex: 1 },
  shrink: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});
