import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme';

/** True when the screen is narrow for the system's text size. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < sizes.narrowScreen;
}
