import { useWindowDimensions } from 'react-native';
import { maxFontScales } from '../theme';

/** True when the system text size needs a layout with fewer columns. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= maxFontScales.compact;
}
