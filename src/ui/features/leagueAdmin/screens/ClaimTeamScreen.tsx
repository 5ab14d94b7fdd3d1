import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useClaimTeam } from '@data/queries/leagueEntries';
import { FormScreen, FormTextField, IntroCard, showToast } from '@ui/shared/components';
import { useFormSubmit } from '@ui/shared/hooks/useFormSubmit';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';

const claimSchema = z.object({
  claimCode: z.string().trim().min(1, t('teams.joinForm.codeRequired')),
});

export function ClaimTeamScreen({ navigation, route }: ScreenProps<'ClaimTeam'>): ReactNode {
  const claimTeam = useClaimTeam();
  const form = useForm({
    resolver: zodResolver(claimSchema),
    values: { claimCode: route.params?.code ?? '' },
  });
  const submitForm = useFormSubmit(form, async values => {
    const team = await claimTeam.mutateAsync(values);
    showToast(t('leagueAdmin.claim.success', { team: team.name }));
    navigation.replace('TeamDetail', { teamId: team.id });
  });
  return (
    <FormScreen
      title={t('leagues.claimTeam')}
      form={form}
      submitLabel={t('leagueAdmin.claim.submit')}
      onSubmit={submitForm}
    >
      <IntroCard
        icon="shield-key-outline"
        title={t('leagueAdmin.claim.headline')}
        message={t('leagueAdmin.claim.message')}
      />
      <FormTextField
        control={form.control}
        name="claimCode"
        label={t('leagueAdmin.claim.code')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
