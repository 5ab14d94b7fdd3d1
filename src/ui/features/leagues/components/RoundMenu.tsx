import type { ReactNode } from 'react';
import { type Fixture, useSetRoundStatus } from '@data/queries/fixtures';
import { isUnplayed } from '@domain/fixtures';
import { MenuButton } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

type RoundMenuProps = { leagueId: string; round: number; leagueFixtures: Fixture[] };

/** An admin's actions on a whole round. */
export function RoundMenu({ leagueId, round, leagueFixtures }: RoundMenuProps): ReactNode {
  const navigation = useAppNavigation();
  const setRoundStatus = useSetRoundStatus(leagueId, round);
  const unplayedCount = leagueFixtures.filter(
    fixture => fixture.round === round && isUnplayed(fixture),
  ).length;
  const params = { leagueId, round: String(round) };
  return (
    <MenuButton
      title={t('leagues.round', { round })}
      isPlain
      actions={[
        {
          label: t('leagueAdmin.results.title'),
          icon: 'scoreboard-outline',
          onPress: () => navigation.navigate('EnterResults', params),
        },
        unplayedCount > 0 && {
          label: t('leagueAdmin.round.move'),
          icon: 'calendar-arrow-right',
          onPress: () => navigation.navigate('MoveRound', params),
        },
        unplayedCount > 0 && {
          label: t('leagueAdmin.round.postpone'),
          icon: 'weather-pouring',
          confirmation: {
            title: t('leagueAdmin.round.postponeTitle', { round }),
            message: t('leagueAdmin.postponeMessage', { count: unplayedCount }),
          },
          onPress: () => setRoundStatus.mutate('postpone'),
        },
        unplayedCount > 0 && {
          label: t('leagueAdmin.round.cancel'),
          icon: 'calendar-remove-outline',
          isDestructive: true,
          confirmation: {
            title: t('leagueAdmin.round.cancelTitle', { round }),
            message: t('leagueAdmin.cancelMessage', { count: unplayedCount }),
          },
          onPress: () => setRoundStatus.mutate('cancel'),
        },
      ]}
    />
  );
}
