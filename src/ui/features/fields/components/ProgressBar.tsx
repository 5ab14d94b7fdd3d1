import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, radius, sizes, useTheme } from '@ui/shared/theme';

/** A bar filled to `fraction`, from 0 to 1. It illustrates a figure that is also given as text. */
export function ProgressBar({
  fraction,
  color,
}: {
  fraction: number;
  color: ColorName;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.raised }]}>
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: sizes.bar, overflow: 'hidden', borderRadius: radius.pill },
});
