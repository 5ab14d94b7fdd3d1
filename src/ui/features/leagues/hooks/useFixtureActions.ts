import type { Fixture } from '@data/queries/fixtures';
import type { Action } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

/** Returns the admin actions that open a form. */
export function useFixtureActions(fixture: Fixture): { resultAction: Action; moveAction: Action } {
  const { navigate } = useAppNavigation();
  const { id: fixtureId, leagueId, round, status } = fixture;
  return {
    resultAction: {
      label: t(status === 'played' ? 'leagueAdmin.results.correct' : 'leagueAdmin.results.enter'),
      icon: 'scoreboard-outline',
      onPress: () => navigate('EnterResults', { leagueId, round: String(round), fixtureId }),
    },
    moveAction: {
      label: t(
        status === 'scheduled' ? 'leagueAdmin.fixture.move' : 'leagueAdmin.fixture.reschedule',
      ),
      icon: 'calendar-arrow-right',
      onPress: () => navigate('MoveFixture', { leagueId, fixtureId }),
    },
  };
}
