import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useRenameLeagueTeam } from '@data/queries/leagueEntries';
import type { League } from '@data/queries/leagues';
import { FormScreen, FormTextField } from '@ui/shared/components';
import { useFormSubmit } from '@ui/shared/hooks/useFormSubmit';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { useGoBack } from '@ui/shared/navigation/useAppNavigation';
import { MAX_TEAM_NAME_LENGTH, teamNameSchema } from '@ui/shared/schemas/teamName';
import { AdminLeagueLoader } from '../components/AdminLoaders';

const renameSchema = z.object({ name: teamNameSchema });

function RenameForm({ league, teamId }: { league: League; teamId: string }): ReactNode {
  const goBack = useGoBack();
  const renameTeam = useRenameLeagueTeam({ leagueId: league.id, teamId });
  const name = league.entries.find(entry => entry.teamId === teamId)?.team.name ?? '';
  const form = useForm({ resolver: zodResolver(renameSchema), defaultValues: { name } });
  const submitForm = useFormSubmit(form, values => renameTeam.mutateAsync(values).then(goBack));
  return (
    <FormScreen
      title={t('leagueAdmin.teams.rename')}
      subtitle={league.name}
      form={form}
      onSubmit={submitForm}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('teams.form.name')}
        maxLength={MAX_TEAM_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}

export function RenameLeagueTeamScreen({
  route: { params },
}: ScreenProps<'RenameLeagueTeam'>): ReactNode {
  return (
    <AdminLeagueLoader leagueId={params.leagueId} title={t('leagueAdmin.teams.rename')}>
      {league => <RenameForm league={league} teamId={params.teamId} />}
    </AdminLeagueLoader>
  );
}
