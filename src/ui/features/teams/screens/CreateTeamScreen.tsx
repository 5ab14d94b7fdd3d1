import type { ReactNode } from 'react';
import { useMe } from '@data/queries/me';
import { useCreateTeam } from '@data/queries/teams';
import { IntroCard } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { TeamForm } from '../components/TeamForm';

export function CreateTeamScreen({ navigation }: ScreenProps<'CreateTeam'>): ReactNode {
  const city = useMe().data?.city ?? undefined;
  const createTeam = useCreateTeam();
  return (
    <TeamForm
      title={t('teams.create')}
      submitLabel={t('teams.form.create')}
      defaultValues={{ name: '', city, isRecruiting: false }}
      onSubmit={async request => {
        const team = await createTeam.mutateAsync(request);
        navigation.replace('TeamDetail', { teamId: team.id });
      }}
    >
      <IntroCard
        icon="shield-plus-outline"
        title={t('teams.form.headline')}
        message={t('teams.form.message')}
      />
    </TeamForm>
  );
}
