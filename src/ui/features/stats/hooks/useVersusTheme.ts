import type { TextProps } from '@ui/shared/components';
import { useTheme } from '@ui/shared/theme';
import { shareCardColors } from '@ui/shared/theme/features/stats';

type VersusTheme = {
  sideColors: { own: string; other: string };
  trackColor: string;
  primaryText: TextProps;
  secondaryText: TextProps;
};

/** On the share card, a comparison ignores the app's theme and the system's text size. */
export function useVersusTheme(isOnShareCard = false): VersusTheme {
  const { colors } = useTheme();
  return isOnShareCard
    ? {
        sideColors: { own: shareCardColors.ownBar, other: shareCardColors.otherBar },
        trackColor: colors.heroFill,
        primaryText: { color: 'heroText', allowFontScaling: false },
        secondaryText: { color: 'heroSecondaryText', allowFontScaling: false },
      }
    : {
        sideColors: { own: colors.primary, other: colors.secondSeries },
        trackColor: colors.raised,
        primaryText: { color: 'text' },
        secondaryText: { color: 'secondaryText' },
      };
}
