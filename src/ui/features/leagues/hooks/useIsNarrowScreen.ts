import { useWindowDimensions } from 'react-native';
import { leagueSizes } from '@ui/shared/theme/features/leagues';

/** True on a small phone or with large text, where team names need a smaller variant. */
export function useIsNarrowScreen(minWidth = leagueSizes.narrowScreen): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
