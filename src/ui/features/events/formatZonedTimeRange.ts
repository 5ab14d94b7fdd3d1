import { formatTimeRange } from '@domain/dates';
import { appendTimezone } from '@ui/shared/i18n/formatters';

type TimeRange = { startsAt: string; endsAt: string; timezone: string };

/** Returns "19:00–20:00", or "19:00–20:00 London time". */
export function formatZonedTimeRange({ startsAt, endsAt, timezone }: TimeRange): string {
  return appendTimezone(formatTimeRange(startsAt, endsAt, timezone), startsAt, timezone);
}
