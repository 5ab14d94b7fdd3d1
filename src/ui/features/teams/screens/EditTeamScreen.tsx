import type { ReactNode } from 'react';
import { useTeam } from '@data/queries/teams';
import { useSetTeamCrest, useUpdateTeam } from '@data/queries/teamSettings';
import { Crest, FormLoader, PhotoField } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { TeamForm } from '../components/TeamForm';

export function EditTeamScreen({ navigation, route }: ScreenProps<'EditTeam'>): ReactNode {
  const { teamId } = route.params;
  const updateTeam = useUpdateTeam(teamId);
  const setCrest = useSetTeamCrest(teamId);
  const title = t('teams.settings.edit');
  return (
    <FormLoader title={title} query={useTeam(teamId)}>
      {team => (
        <TeamForm
          title={title}
          defaultValues={{ name: team.name, city: team.city, isRecruiting: team.isRecruiting }}
          onSubmit={request => updateTeam.mutateAsync(request).then(navigation.goBack)}
        >
          <PhotoField
            label={t('teams.form.chooseCrest')}
            hasPhoto={team.crestUrl !== null}
            setPhoto={setCrest}
          >
            <Crest team={team} size="xxl" />
          </PhotoField>
        </TeamForm>
      )}
    </FormLoader>
  );
}
