import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { getServerTime } from '@data/api/serverTime';
import type { City, Schemas, VenueSummary } from '@data/api/types';
import { buildInstant } from '@domain/dates';
import { addMinutes } from '@domain/eventTimes';
import { t } from '@ui/shared/i18n';

export const EVENT_TYPES = ['game', 'training', 'other'] as const;
export const SERIES_SCOPES = ['this', 'thisAndLater'] as const;

const eventSchema = z.object({
  type: z.enum(EVENT_TYPES),
  title: z.string().trim().min(1, t('events.form.titleRequired')),
  date: z.string(),
  startTime: z.string(),
  durationMinutes: z.number(),
  venue: z.custom<VenueSummary | null>(),
  location: z.string().trim(),
  meetMinutesBefore: z.number().nullable(),
  note: z.string().trim(),
  weekCount: z.number(),
  scope: z.enum(SERIES_SCOPES),
});

export type EventValues = z.infer<typeof eventSchema>;
export type EventForm = UseFormReturn<EventValues>;

type TimeValues = Pick<EventValues, 'date' | 'startTime' | 'durationMinutes' | 'venue'>;

/** The form's date and time are local to the venue, or else to the team's city. */
export function calculateEventTimes(
  values: TimeValues,
  city: City,
): { startsAt: string; endsAt: string; timezone: string } {
  const timezone = values.venue?.timezone ?? city.timezone;
  const startsAt = buildInstant(values.date, values.startTime, timezone);
  return { startsAt, endsAt: addMinutes(startsAt, values.durationMinutes), timezone };
}

export function buildEventRequest(
  values: EventValues,
  city: City,
): Omit<Schemas['CreateEventRequest'], 'weekCount'> {
  const { type, title, venue, location, meetMinutesBefore, note } = values;
  const { startsAt, endsAt } = calculateEventTimes(values, city);
  return {
    type,
    title,
    startsAt,
    endsAt,
    venueId: venue?.id ?? null,
    location,
    meetMinutesBefore,
    note,
  };
}

/** A start in the past is refused unless it is the initial one, so that a past event stays editable. */
export function useEventForm(defaultValues: EventValues, city: City): EventForm {
  const hasValidStart = (values: EventValues): boolean => {
    const { startsAt } = calculateEventTimes(values, city);
    return (
      Date.parse(startsAt) > getServerTime() ||
      startsAt === calculateEventTimes(defaultValues, city).startsAt
    );
  };
  const schema = eventSchema.refine(hasValidStart, {
    path: ['startTime'],
    message: t('events.form.startInPast'),
  });
  return useForm<EventValues>({ resolver: zodResolver(schema), defaultValues });
}
