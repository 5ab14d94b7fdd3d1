import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { getServerTime } from '@data/api/serverTime';
import { useCreateEvent } from '@data/queries/events';
import { type Team, useTeam } from '@data/queries/teams';
import { addDays, getCalendarDate } from '@domain/dates';
import { FormLoader, FormScreen, showToast } from '@ui/shared/components';
import { useFormField } from '@ui/shared/hooks/useFormField';
import { useFormSubmit } from '@ui/shared/hooks/useFormSubmit';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { useGoBack } from '@ui/shared/navigation/useAppNavigation';
import { EventFields } from '../components/EventFields';
import { WeeklyRepeatField } from '../components/WeeklyRepeatField';
import { buildEventRequest, type EventValues, useEventForm } from '../hooks/useEventForm';

function buildDefaultValues(timezone: string): EventValues {
  return {
    type: 'training',
    title: t('events.types.training'),
    date: addDays(getCalendarDate(getServerTime(), timezone), 1),
    startTime: '19:00',
    durationMinutes: 90,
    venue: null,
    location: '',
    meetMinutesBefore: null,
    note: '',
    weekCount: 1,
    scope: 'this',
  };
}

function CreateEventForm({ team }: { team: Team }): ReactNode {
  const goBack = useGoBack();
  const createEvent = useCreateEvent(team.id);
  const form = useEventForm(buildDefaultValues(team.city.timezone), team.city);
  const weekCount = useFormField(form.control, 'weekCount');
  const date = useWatch({ control: form.control, name: 'date' });
  const submitForm = useFormSubmit(form, async values => {
    await createEvent.mutateAsync({
      ...buildEventRequest(values, team.city),
      weekCount: values.weekCount,
    });
    showToast(t('events.form.created'));
    goBack();
  });
  return (
    <FormScreen
      title={t('events.form.createTitle')}
      subtitle={team.name}
      form={form}
      onSubmit={submitForm}
      submitLabel={t('events.form.create')}
    >
      <EventFields form={form} city={team.city}>
        <WeeklyRepeatField {...weekCount} firstDate={date} />
      </EventFields>
    </FormScreen>
  );
}

export function CreateEventScreen({ route }: ScreenProps<'CreateEvent'>): ReactNode {
  return (
    <FormLoader title={t('events.form.createTitle')} query={useTeam(route.params.teamId)}>
      {team => <CreateEventForm team={team} />}
    </FormLoader>
  );
}
