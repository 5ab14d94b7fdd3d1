import type { ReactNode } from 'react';
import { type Fixture, useSetRoundStatus } from '@data/queries/fixtures';
import { hasStarted, isUnplayed } from '@domain/fixtures';
import { MenuButton } from '@ui/shared/components';
import { useServerTime } from '@ui/shared/hooks/useServerTime';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

type RoundMenuProps = { leagueId: string; round: number; leagueFixtures: Fixture[] };

/** An admin's actions on a whole round. */
export function RoundMenu({ leagueId, round, leagueFixtures }: RoundMenuProps): ReactNode {
  const navigation = useAppNavigation();
  const nowMs = useServerTime();
  // The round is a mutation variable, because the list can recycle this menu while it is open.
  const setRoundStatus = useSetRoundStatus(leagueId);
  const fixtures = leagueFixtures.filter(fixture => fixture.round === round);
  const unplayedCount = fixtures.filter(isUnplayed).length;
  const scheduledCount = fixtures.filter(fixture => fixture.status === 'scheduled').length;
  const hasStartedFixture = fixtures.some(fixture => hasStarted(fixture, nowMs));
  if (!hasStartedFixture && unplayedCount === 0) {
    return null;
  }
  const params = { leagueId, round: String(round) };
  return (
    <MenuButton
      title={t('leagues.round', { round })}
      isPlain
      actions={[
        hasStartedFixture && {
          label: t('leagueAdmin.results.title'),
          icon: 'scoreboard-outline',
          onPress: () => navigation.navigate('EnterResults', params),
        },
        unplayedCount > 0 && {
          label: t('leagueAdmin.round.move'),
          icon: 'calendar-arrow-right',
          onPress: () => navigation.navigate('MoveRound', params),
        },
        scheduledCount > 0 && {
          label: t('leagueAdmin.round.postpone'),
          icon: 'weather-pouring',
          confirmation: {
            title: t('leagueAdmin.round.postponeTitle', { round }),
            message: t('leagueAdmin.postponeMessage', { count: scheduledCount }),
          },
          onPress: () => setRoundStatus.mutate({ round, action: 'postpone' }),
        },
        unplayedCount > 0 && {
          label: t('leagueAdmin.round.cancel'),
          icon: 'calendar-remove-outline',
          isDestructive: true,
          confirmation: {
            title: t('leagueAdmin.round.cancelTitle', { round }),
            message: t('leagueAdmin.cancelMessage', { count: unplayedCount }),
          },
          onPress: () => setRoundStatus.mutate({ round, action: 'cancel' }),
        },
      ]}
    />
  );
}
