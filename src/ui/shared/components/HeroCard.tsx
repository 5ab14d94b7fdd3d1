import { type ReactNode, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { fixedColors, radius, sizes, spacing, type SpacingName } from '../theme';

const ARC_RADII = [96, 190];

type HeroCardProps = { children: ReactNode; gap?: SpacingName; style?: StyleProp<ViewStyle> };

/** The emerald card. Its content uses the heroText and heroSecondaryText colours and the hero tone. */
export function HeroCard({ children, gap = 'md', style }: HeroCardProps): ReactNode {
  const gradientId = useId();
  return (
    <View style={[styles.card, { gap: spacing[gap] }, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={fixedColors.heroStart} />
              <Stop offset="0.6" stopColor={fixedColors.heroMiddle} />
              <Stop offset="1" stopColor={fixedColors.heroEnd} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
          {ARC_RADII.map(arcRadius => (
            <Circle
              key={arcRadius}
              cx="100%"
              cy={0}
              r={arcRadius}
              fill="none"
              stroke={fixedColors.heroLine}
              strokeWidth={sizes.thickBorder}
            />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    padding: spacing.lg,
    borderRadius: radius.hero,
    backgroundColor: fixedColors.heroMiddle,
  },
});
