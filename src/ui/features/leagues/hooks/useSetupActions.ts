import type { League } from '@data/queries/leagues';
import type { EmptyStateProps } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { hasEnoughTeams } from '../leagueTeams';

/** Returns the next steps for a league that has no fixtures. */
export function useSetupActions(
  league: League,
): Pick<EmptyStateProps, 'action' | 'secondaryAction'> {
  const navigation = useAppNavigation();
  const params = { leagueId: league.id };
  if (!league.isAdmin) {
    return {
      secondaryAction: {
        label: t('leagues.seeTeams'),
        onPress: () => navigation.navigate('LeagueTeams', params),
      },
    };
  }
  const addTeams = {
    label: t('leagueAdmin.addTeams.title'),
    onPress: () => navigation.navigate('AddLeagueTeams', params),
  };
  const generateFixtures = {
    label: t('leagueAdmin.generate.title'),
    onPress: () => navigation.navigate('GenerateFixtures', params),
  };
  return hasEnoughTeams(league)
    ? { action: generateFixtures, secondaryAction: addTeams }
    : { action: addTeams };
}
