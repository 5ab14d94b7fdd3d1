import { moment } from './moment';
import { addDays, buildInstant, formatTime, getCalendarDate, type Instant } from './dates';

export function addMinutes(instant: Instant, minuteCount: number): string {
  return moment(instant).add(minuteCount, 'minutes').toISOString();
}

export function getDurationMinutes(startsAt: Instant, endsAt: Instant): number {
  return moment(endsAt).diff(startsAt, 'minutes');
}

/** Returns the elapsed minutes from startsAt to the next occurrence of localTime. */
export function getMinutesUntilLocalTime(
  startsAt: Instant,
  localTime: string,
  timezone: string,
): number {
  const dayOffset = localTime > formatTime(startsAt, timezone) ? 0 : 1;
  const date = addDays(getCalendarDate(startsAt, timezone), dayOffset);
  return getDurationMinutes(startsAt, buildInstant(date, localTime, timezone));
}

/** Returns the local end time that keeps a range's length when its start moves to newStartTime. */
export function shiftEndTime(startTime: string, endTime: string, newStartTime: string): string {
  const offset = moment.duration(newStartTime).subtract(moment.duration(startTime));
  return moment.utc(endTime, 'HH:mm').add(offset).format('HH:mm');
}

export function countCalendarDays(from: Instant, to: Instant, timezone: string): number {
  return moment
    .utc(getCalendarDate(to, timezone))
    .diff(moment.utc(getCalendarDate(from, timezone)), 'days');
}
