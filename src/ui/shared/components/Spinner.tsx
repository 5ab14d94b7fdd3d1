import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { type ColorName, useTheme } from '../theme';

/** Marks a control as busy. It is hidden from screen readers. */
export function Spinner({ color = 'accent' }: { color?: ColorName }): ReactNode {
  return <ActivityIndicator aria-hidden color={useTheme().colors[color]} />;
}
