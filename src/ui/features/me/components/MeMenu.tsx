import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, IconTile, Pressable, Row, Text } from '@ui/shared/components';
import { useHasLargeText } from '@ui/shared/hooks/useHasLargeText';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { spacing } from '@ui/shared/theme';

const MENU_ITEMS = [
  { route: 'Stats', icon: 'chart-bar', labelKey: 'me.stats' },
  { route: 'LogActivity', icon: 'plus-circle-outline', labelKey: 'me.logActivity' },
  { route: 'Rankings', icon: 'podium', labelKey: 'me.rankings' },
  { route: 'Friends', icon: 'account-multiple-outline', labelKey: 'me.friends' },
  { route: 'Scout', icon: 'binoculars', labelKey: 'me.scout' },
  { route: 'DreamTeams', icon: 'star-circle-outline', labelKey: 'me.dreamTeams' },
  { route: 'MyBookings', icon: 'ticket-confirmation-outline', labelKey: 'me.bookings' },
  { route: 'OperatorVenues', icon: 'stadium-variant', labelKey: 'me.venueAdmin' },
] as const;

/** A grid, so that every destination fits on the first screen below the profile. */
export function MeMenu(): ReactNode {
  const { navigate } = useAppNavigation();
  const hasLargeText = useHasLargeText();
  return (
    <Card padding="xs">
      <Row gap="none" align="flex-start" wrap>
        {MENU_ITEMS.map(({ route, icon, labelKey }) => (
          <Pressable
            key={route}
            role="button"
            label={t(labelKey)}
            onPress={() => navigate(route)}
            style={[styles.item, hasLargeText && styles.wideItem]}
          >
            <IconTile name={icon} />
            <Text variant="small" align="center">
              {t(labelKey)}
            </Text>
          </Pressable>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  item: {
    width: '25%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm,
  },
  wideItem: { width: '50%' },
});
