import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { League } from '@data/queries/leagues';
import {
  type Standings,
  useCreatePointsAdjustment,
  useDeletePointsAdjustment,
  useStandings,
} from '@data/queries/standings';
import { joinDetails } from '@domain/names';
import { formatPointsAdjustment } from '@ui/features/leagues';
import {
  FormScreen,
  FormStepperRow,
  FormTextField,
  ListGroup,
  ListRow,
  MenuButton,
  Section,
  SegmentedControl,
  showToast,
} from '@ui/shared/components';
import { useFormField } from '@ui/shared/hooks/useFormField';
import { useFormSubmit } from '@ui/shared/hooks/useFormSubmit';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { useGoBack } from '@ui/shared/navigation/useAppNavigation';
import { AdminLeagueLoader } from '../components/AdminLoaders';
import { FormTeamField } from '../components/FormTeamField';

const MAX_POINTS = 99;
const MAX_REASON_LENGTH = 200;
const SIGN_OPTIONS = [
  { value: -1, label: t('leagueAdmin.points.deduct') },
  { value: 1, label: t('leagueAdmin.points.award') },
];

const adjustmentSchema = z.object({
  teamId: z.string().min(1, t('leagueAdmin.teamRequired')),
  sign: z.number(),
  points: z.number(),
  reason: z.string().trim().min(1, t('leagueAdmin.points.reasonRequired')),
});

function AdjustmentRow({
  league,
  adjustment,
}: {
  league: League;
  adjustment: Standings['adjustments'][number];
}): ReactNode {
  const deleteAdjustment = useDeletePointsAdjustment(league.id, adjustment.id);
  const team = league.entries.find(entry => entry.teamId === adjustment.teamId)?.team;
  const title = joinDetails(formatPointsAdjustment(adjustment.points), team?.name);
  return (
    <ListRow
      title={title}
      subtitle={adjustment.reason}
      controls={
        <MenuButton
          title={title}
          isPlain
          actions={[
            {
              label: t('leagueAdmin.points.remove'),
              icon: 'trash-can-outline',
              isDestructive: true,
              confirmation: {
                title: t('leagueAdmin.points.removeTitle'),
                message: t('leagueAdmin.points.removeMessage'),
              },
              onPress: () => deleteAdjustment.mutate(),
            },
          ]}
        />
      }
    />
  );
}

function AdjustmentForm({ league }: { league: League }): ReactNode {
  const goBack = useGoBack();
  const adjustments = useStandings(league.id).data?.adjustments ?? [];
  const createAdjustment = useCreatePointsAdjustment(league.id);
  const form = useForm({
    resolver: zodResolver(adjustmentSchema),
    defaultValues: { teamId: '', sign: -1, points: 1, reason: '' },
  });
  const { control } = form;
  const signField = useFormField(control, 'sign');
  const submitForm = useFormSubmit(form, async ({ teamId, sign, points, reason }) => {
    await createAdjustment.mutateAsync({ teamId, points: sign * points, reason });
    showToast(t('leagueAdmin.points.saved'));
    goBack();
  });
  return (
    <FormScreen
      title={t('leagueAdmin.points.title')}
      subtitle={league.name}
      form={form}
      onSubmit={submitForm}
    >
      <SegmentedControl {...signField} options={SIGN_OPTIONS} />
      <FormTeamField
        control={control}
        name="teamId"
        label={t('leagueAdmin.points.team')}
        league={league}
      />
      <ListGroup>
        <FormStepperRow
          control={control}
          name="points"
          icon="plus-minus-variant"
          label={t('leagueAdmin.points.points')}
          min={1}
          max={MAX_POINTS}
        />
      </ListGroup>
      <FormTextField
        control={control}
        name="reason"
        label={t('leagueAdmin.points.reason')}
        hint={t('leagueAdmin.points.reasonHint')}
        maxLength={MAX_REASON_LENGTH}
        enterKeyHint="done"
      />
      {adjustments.length > 0 && (
        <Section title={t('leagueAdmin.points.existing')} isMinor>
          <ListGroup>
            {adjustments.map(adjustment => (
              <AdjustmentRow key={adjustment.id} league={league} adjustment={adjustment} />
            ))}
          </ListGroup>
        </Section>
      )}
    </FormScreen>
  );
}

export function AdjustPointsScreen({ route }: ScreenProps<'AdjustPoints'>): ReactNode {
  return (
    <AdminLeagueLoader leagueId={route.params.leagueId} title={t('leagueAdmin.points.title')}>
      {league => <AdjustmentForm league={league} />}
    </AdminLeagueLoader>
  );
}
