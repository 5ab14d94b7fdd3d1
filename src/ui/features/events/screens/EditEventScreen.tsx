import { type ReactNode, useState } from 'react';
import type { City } from '@data/api/types';
import { type EventDetail, useEvent, useUpdateEvent } from '@data/queries/events';
import { useTeam } from '@data/queries/teams';
import { formatTime, getCalendarDate } from '@domain/dates';
import { getDurationMinutes } from '@domain/eventTimes';
import { FormLoader, FormScreen, SelectField, showToast } from '@ui/shared/components';
import { useFormField } from '@ui/shared/hooks/useFormField';
import { useFormSubmit } from '@ui/shared/hooks/useFormSubmit';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { useGoBack } from '@ui/shared/navigation/useAppNavigation';
import { EventFields } from '../components/EventFields';
import {
  buildEventRequest,
  type EventValues,
  SERIES_SCOPES,
  useEventForm,
} from '../hooks/useEventForm';

const SCOPE_OPTIONS = SERIES_SCOPES.map(value => ({
  value,
  label: t(`events.form.scopes.${value}`),
}));

function buildInitialValues(event: EventDetail): EventValues {
  return {
    type: event.type,
    title: event.title,
    date: getCalendarDate(event.startsAt, event.timezone),
    startTime: formatTime(event.startsAt, event.timezone),
    durationMinutes: getDurationMinutes(event.startsAt, event.endsAt),
    venue: event.venue,
    location: event.location ?? '',
    meetMinutesBefore: event.meetMinutesBefore,
    note: event.note ?? '',
    weekCount: 1,
    scope: 'this',
  };
}

// Sending only these keeps another manager's concurrent change to a different field.
function pickChangedFields<Fields extends object>(
  current: Fields,
  initial: Fields,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const name in current) {
    if (current[name] !== initial[name]) {
      changedFields[name] = current[name];
    }
  }
  return changedFields;
}

function EditEventForm({ event, city }: { event: EventDetail; city: City }): ReactNode {
  const goBack = useGoBack();
  const updateEvent = useUpdateEvent(event.id);
  const [initialValues] = useState(() => buildInitialValues(event));
  const form = useEventForm(initialValues, city);
  const scopeField = useFormField(form.control, 'scope');
  const submitForm = useFormSubmit(form, async values => {
    const request = buildEventRequest(values, city);
    const changedFields = pickChangedFields(request, buildEventRequest(initialValues, city));
    // Given startsAt alone, the server moves endsAt with it.
    if (changedFields.startsAt) {
      changedFields.endsAt = request.endsAt;
    }
    await updateEvent.mutateAsync({ ...changedFields, scope: values.scope });
    showToast(t('events.form.saved'));
    goBack();
  });
  const lockedMessage = t(
    event.fixture ? 'events.form.fixtureLocked' : 'events.form.bookingLocked',
  );

  return (
    <FormScreen
      title={t('events.form.editTitle')}
      subtitle={event.team.name}
      form={form}
      onSubmit={submitForm}
    >
      {event.isWeekly && (
        <SelectField {...scopeField} label={t('events.form.scope')} options={SCOPE_OPTIONS} />
      )}
      <EventFields
        form={form}
        city={city}
        lockedMessage={event.canReschedule ? undefined : lockedMessage}
      />
    </FormScreen>
  );
}

function TeamLoader({ event }: { event: EventDetail }): ReactNode {
  return (
    <FormLoader title={t('events.form.editTitle')} query={useTeam(event.team.id)}>
      {team => <EditEventForm event={event} city={team.city} />}
    </FormLoader>
  );
}

export function EditEventScreen({ route }: ScreenProps<'EditEvent'>): ReactNode {
  return (
    <FormLoader title={t('events.form.editTitle')} query={useEvent(route.params.eventId)}>
      {event => <TeamLoader event={event} />}
    </FormLoader>
  );
}
