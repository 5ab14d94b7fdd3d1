import type { ReactNode } from 'react';
import { useRequestLeagueEntry } from '@data/queries/leagueEntries';
import type { League } from '@data/queries/leagues';
import { type Team, useMyTeams } from '@data/queries/teams';
import type { SheetAction } from '@ui/shared/components';
import { MenuButton } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

export function LeagueMenu({ league }: { league: League }): ReactNode {
  const navigation = useAppNavigation();
  const requestEntry = useRequestLeagueEntry(league.id);
  const myTeams = useMyTeams().data ?? [];
  const params = { leagueId: league.id };

  const canEnterTeam = (team: Team): boolean =>
    !league.isClosed &&
    team.myRole === 'manager' &&
    !league.entries.some(entry => entry.teamId === team.id && entry.status !== 'withdrawn');
  const buildEntryAction = (team: Team): SheetAction => ({
    label: t('leagues.entry.enter', { team: team.name }),
    description: league.isAdmin ? undefined : t('leagues.entry.enterHint'),
    icon: 'shield-plus-outline',
    onPress: () => requestEntry.mutate(team.id),
  });

  return (
    <MenuButton
      title={league.name}
      actions={[
        league.isAdmin && {
          label: t('leagues.manage'),
          description: t('leagues.manageHint'),
          icon: 'cog-outline',
          onPress: () => navigation.navigate('ManageLeague', params),
        },
        ...myTeams.filter(canEnterTeam).map(buildEntryAction),
        {
          label: t('leagueAdmin.teams.title'),
          icon: 'shield-outline',
          onPress: () => navigation.navigate('LeagueTeams', params),
        },
        {
          label: t('leagueAdmin.admins.title'),
          icon: 'account-tie-outline',
          onPress: () => navigation.navigate('LeagueAdmins', params),
        },
      ]}
    />
  );
}
