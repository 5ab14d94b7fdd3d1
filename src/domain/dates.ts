// An instant is an ISO 8601 string with an offset, or epoch milliseconds.
// A calendar date is "YYYY-MM-DD" and never passes through a time zone. A local time is "HH:mm".
import { moment } from './moment';

export type Instant = string | number;

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';
const DATE_FORMATS = {
  short: 'ddd D MMM',
  long: 'dddd D MMMM',
  longWithYear: 'dddd D MMMM YYYY',
  full: 'D MMM YYYY',
  dayMonth: 'D MMM',
  weekday: 'ddd',
  day: 'D',
  month: 'MMMM',
  shortMonth: 'MMM',
  year: 'YYYY',
  monthYear: 'MMMM YYYY',
};

export type DateStyle = keyof typeof DATE_FORMATS;

export function formatTime(instant: Instant, timezone: string): string {
  return moment.tz(instant, timezone).format('HH:mm');
}

export function formatTimeRange(startsAt: Instant, endsAt: Instant, timezone: string): string {
  return `${formatTime(startsAt, timezone)}–${formatTime(endsAt, timezone)}`;
}

export function formatDate(instant: Instant, timezone: string, style: DateStyle = 'short'): string {
  return moment.tz(instant, timezone).format(DATE_FORMATS[style]);
}

export function formatCalendarDate(date: string, style: DateStyle = 'short'): string {
  return moment.utc(date).format(DATE_FORMATS[style]);
}

export function getCalendarDate(instant: Instant, timezone: string): string {
  return moment.tz(instant, timezone).format(CALENDAR_DATE_FORMAT);
}

export function getDeviceCalendarDate(instant: Instant): string {
  return moment(instant).format(CALENDAR_DATE_FORMAT);
}

export function addDays(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, 'days').format(CALENDAR_DATE_FORMAT);
}

export function addMonths(date: string, monthCount: number): string {
  return moment.utc(date).add(monthCount, 'months').format(CALENDAR_DATE_FORMAT);
}

export function buildInstant(date: string, localTime: string, timezone: string): string {
  return moment.tz(`${date}T${localTime}`, timezone).toISOString();
}

/** Returns the city in a time zone's name: "Buenos Aires" for America/Argentina/Buenos_Aires. */
export function getTimezoneCity(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

export function hasDeviceUtcOffset(instant: Instant, timezone: string): boolean {
  return moment(instant).utcOffset() === moment.tz(instant, timezone).utcOffset();
}
