import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useJoinTeam } from '@data/queries/teams';
import { FormScreen, FormTextField, IntroCard, showToast } from '@ui/shared/components';
import { useFormSubmit } from '@ui/shared/hooks/useFormSubmit';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';

const joinSchema = z.object({
  inviteCode: z.string().trim().min(1, t('teams.joinForm.codeRequired')),
});

export function JoinTeamScreen({ navigation, route }: ScreenProps<'JoinTeam'>): ReactNode {
  const joinTeam = useJoinTeam();
  const form = useForm({
    resolver: zodResolver(joinSchema),
    values: { inviteCode: route.params?.code ?? '' },
  });
  const submitForm = useFormSubmit(form, async values => {
    const team = await joinTeam.mutateAsync(values);
    showToast(t('teams.joinForm.success', { team: team.name }));
    navigation.replace('TeamDetail', { teamId: team.id });
  });

  return (
    <FormScreen
      title={t('teams.join')}
      form={form}
      submitLabel={t('teams.joinForm.submit')}
      onSubmit={submitForm}
    >
      <IntroCard
        icon="ticket-confirmation-outline"
        title={t('teams.joinForm.headline')}
        message={t('teams.joinForm.message')}
      />
      <FormTextField
        control={form.control}
        name="inviteCode"
        label={t('teams.joinForm.code')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
