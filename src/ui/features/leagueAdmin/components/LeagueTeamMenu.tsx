import type { ReactNode } from 'react';
import {
  type LeagueEntry,
  useAddLeagueTeam,
  useWithdrawLeagueTeam,
} from '@data/queries/leagueEntries';
import type { League } from '@data/queries/leagues';
import { useStandings } from '@data/queries/standings';
import { MenuButton, type SheetAction, showErrorToast } from '@ui/shared/components';
import { usePlatform } from '@ui/shared/hooks/usePlatform';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

/** An admin's actions on an accepted or a withdrawn team. */
export function LeagueTeamMenu({
  league,
  entry,
}: {
  league: League;
  entry: LeagueEntry;
}): ReactNode {
  const { leagueId, teamId, team, claimCode } = entry;
  const navigation = useAppNavigation();
  const { shareSheet } = usePlatform();
  const withdrawTeam = useWithdrawLeagueTeam(entry);
  const addTeam = useAddLeagueTeam(leagueId);
  const playedCount = useStandings(leagueId).data?.items.find(
    standing => standing.teamId === teamId,
  )?.played;

  const buildWithdrawAction = (mode: 'remove' | 'keepResults' | 'strikeResults'): SheetAction => ({
    label: t(`leagueAdmin.teams.${mode}`),
    icon: mode === 'strikeResults' ? 'format-strikethrough-variant' : 'shield-remove-outline',
    isDestructive: true,
    confirmation: {
      title: t(
        mode === 'remove' ? 'leagueAdmin.teams.removeTitle' : 'leagueAdmin.teams.withdrawTitle',
        { team: team.name },
      ),
      message: t(`leagueAdmin.teams.${mode}Message`),
    },
    onPress: () => withdrawTeam.mutate({ keepResults: mode !== 'strikeResults' }),
  });
  const buildUnclaimedActions = (code: string): SheetAction[] => [
    {
      label: t('leagueAdmin.teams.shareCode'),
      description: t('leagueAdmin.teams.shareCodeHint', { code }),
      icon: 'share-variant',
      onPress: () =>
        shareSheet
          .shareText(
            t('leagueAdmin.teams.shareMessage', { team: team.name, league: league.name, code }),
          )
          .catch(showErrorToast),
    },
    {
      label: t('leagueAdmin.teams.rename'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('RenameLeagueTeam', { leagueId, teamId }),
    },
  ];
  const reinstateAction: SheetAction = {
    label: t('leagueAdmin.teams.reinstate'),
    description: t('leagueAdmin.teams.reinstateHint'),
    icon: 'restore',
    onPress: () => addTeam.mutate({ teamId }),
  };
  const acceptedActions = [
    ...(claimCode ? buildUnclaimedActions(claimCode) : []),
    ...(playedCount === 0
      ? [buildWithdrawAction('remove')]
      : [buildWithdrawAction('keepResults'), buildWithdrawAction('strikeResults')]),
  ];
  return (
    <MenuButton
      title={team.name}
      isPlain
      actions={entry.status === 'withdrawn' ? [reinstateAction] : acceptedActions}
    />
  );
}
