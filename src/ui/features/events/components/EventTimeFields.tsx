import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { getServerTime } from '@data/api/serverTime';
import type { City } from '@data/api/types';
import { formatDate, formatTime, getCalendarDate } from '@domain/dates';
import { getMinutesUntilLocalTime } from '@domain/eventTimes';
import { Column, DateField, Row, TimeField } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { formatTimezoneLabel } from '../formatTimezoneLabel';
import { calculateEventTimes, type EventForm } from '../hooks/useEventForm';

/** The form stores a duration, so the end follows a change of the start. */
export function EventTimeFields({
  form: { control },
  city,
}: {
  form: EventForm;
  city: City;
}): ReactNode {
  const { field: date } = useController({ control, name: 'date' });
  const { field: start, fieldState: startState } = useController({ control, name: 'startTime' });
  const { field: duration } = useController({ control, name: 'durationMinutes' });
  const venue = useWatch({ control, name: 'venue' });
  const { startsAt, endsAt, timezone } = calculateEventTimes(
    { date: date.value, startTime: start.value, durationMinutes: duration.value, venue },
    city,
  );
  const endsOnSameDate = getCalendarDate(endsAt, timezone) === date.value;

  return (
    <>
      <DateField
        label={t('events.form.date')}
        value={date.value}
        onChange={date.onChange}
        minDate={getCalendarDate(getServerTime(), timezone)}
      />
      <Row gap="md" align="flex-start">
        <Column flex>
          <TimeField
            label={t('events.form.start')}
            value={start.value}
            onChange={start.onChange}
            error={startState.error?.message}
            hint={formatTimezoneLabel(startsAt, timezone)}
          />
        </Column>
        <Column flex>
          <TimeField
            label={t('events.form.end')}
            value={formatTime(endsAt, timezone)}
            onChange={endTime => duration.onChange(getMinutesUntilLocalTime(start.value, endTime))}
            hint={
              endsOnSameDate
                ? undefined
                : t('events.form.endsLater', { date: formatDate(endsAt, timezone) })
            }
          />
        </Column>
      </Row>
    </>
  );
}
