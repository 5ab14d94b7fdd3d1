import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { getServerTime } from '@data/api/serverTime';
import type { City } from '@data/api/types';
import { formatDate, formatTime, getCalendarDate } from '@domain/dates';
import { getMinutesUntilLocalTime } from '@domain/eventTimes';
import { Column, DateField, Row, TimeField } from '@ui/shared/components';
import { useFormField } from '@ui/shared/hooks/useFormField';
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
  const date = useFormField(control, 'date');
  const start = useFormField(control, 'startTime');
  const duration = useFormField(control, 'durationMinutes');
  const venue = useWatch({ control, name: 'venue' });
  const { startsAt, endsAt, timezone } = calculateEventTimes(
    { date: date.value, startTime: start.value, durationMinutes: duration.value, venue },
    city,
  );
  const endsOnSameDate = getCalendarDate(endsAt, timezone) === date.value;

  return (
    <>
      <DateField
        {...date}
        label={t('events.form.date')}
        minDate={getCalendarDate(getServerTime(), timezone)}
      />
      <Row gap="md" align="flex-start">
        <Column flex>
          <TimeField
            {...start}
            label={t('events.form.start')}
            hint={formatTimezoneLabel(startsAt, timezone)}
          />
        </Column>
        <Column flex>
          <TimeField
            label={t('events.form.end')}
            value={formatTime(endsAt, timezone)}
            onChange={endTime =>
              duration.onChange(getMinutesUntilLocalTime(startsAt, endTime, timezone))
            }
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
