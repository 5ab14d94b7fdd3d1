import { moment } from './moment';
import { getCalendarDate, type Instant } from './dates';

const MINUTES_PER_DAY = 24 * 60;

export function addMinutes(instant: Instant, minuteCount: number): string {
  return moment(instant).add(minuteCount, 'minutes').toISOString();
}

export function getDurationMinutes(startsAt: Instant, endsAt: Instant): number {
  return moment(endsAt).diff(startsAt, 'minutes');
}

/** Returns the minutes from one local time to the next occurrence of another, from 1 to a whole day. */
export function getMinutesUntilLocalTime(startTime: string, endTime: string): number {
  const minuteCount = moment.duration(endTime).subtract(moment.duration(startTime)).asMinutes();
  return minuteCount > 0 ? minuteCount : minuteCount + MINUTES_PER_DAY;
}

export function countCalendarDays(from: Instant, to: Instant, timezone: string): number {
  return moment
    .utc(getCalendarDate(to, timezone))
    .diff(moment.utc(getCalendarDate(from, timezone)), 'days');
}
