import { moment } from './moment';
import { formatTime, type Instant } from './dates';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

export type TimeRange = { startsAt: string; endsAt: string };

/** 1 is Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Returns "19:00", or "01:00 BST" for a time that occurs twice when the clocks go back. */
export function formatSlotTime(instant: Instant, timezone: string): string {
  const localTime = moment.tz(instant, timezone);
  const text = formatTime(instant, timezone);
  const isRepeated = [-HOUR_MS, HOUR_MS].some(
    offsetMs => formatTime(localTime.valueOf() + offsetMs, timezone) === text,
  );
  return isRepeated ? `${text} ${localTime.zoneAbbr()}` : text;
}

export function formatSlotRange(slot: TimeRange, timezone: string): string {
  return `${formatSlotTime(slot.startsAt, timezone)}–${formatSlotTime(slot.endsAt, timezone)}`;
}

/** Returns the start of each local hour from the earliest range to the latest, in epoch milliseconds. */
export function listHourStarts(ranges: TimeRange[], timezone: string): number[] {
  const startMs = Math.min(...ranges.map(range => Date.parse(range.startsAt)));
  const endMs = Math.max(...ranges.map(range => Date.parse(range.endsAt)));
  const firstHourMs = startMs - moment.tz(startMs, timezone).minutes() * MINUTE_MS;
  const hourCount = Math.ceil((endMs - firstHourMs) / HOUR_MS);
  return Array.from({ length: hourCount }, (_, index) => firstHourMs + index * HOUR_MS);
}

/** Returns "9:05". */
export function formatMinutesAndSeconds(durationMs: number): string {
  return moment.utc(durationMs).format('m:ss');
}

export function getWeekday(date: string): number {
  return moment.utc(date).isoWeekday();
}

export function formatWeekday(weekday: number, style: 'short' | 'long'): string {
  return style === 'short' ? moment.weekdaysShort(weekday % 7) : moment.weekdays(weekday % 7);
}
