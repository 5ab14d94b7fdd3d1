import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme';

/** True when full-size artwork would push a screen's actions out of view, at the system's text size. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < sizes.shortScreen;
}
