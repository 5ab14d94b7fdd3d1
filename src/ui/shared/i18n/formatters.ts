import { ApiError, OfflineError } from '@data/api/errors';
import {
  formatDate,
  formatTime,
  getTimezoneCity,
  hasDeviceUtcOffset,
  type Instant,
} from '@domain/dates';
import { joinDetails } from '@domain/names';
import { t } from './index';

export function getErrorMessage(error: unknown): string {
  if (error instanceof OfflineError) {
    return t('common.offlineMessage');
  }
  return t(`errors.${error instanceof ApiError ? error.code : 'internal_error'}`);
}

/** Appends "London time" to a formatted time when the device's clock shows another time. */
export function appendTimezone(timeText: string, instant: Instant, timezone: string): string {
  return hasDeviceUtcOffset(instant, timezone)
    ? timeText
    : t('common.zonedTime', { time: timeText, city: getTimezoneCity(timezone) });
}

/** Returns "19:00", or "19:00 London time". */
export function formatZonedTime(instant: Instant, timezone: string): string {
  return appendTimezone(formatTime(instant, timezone), instant, timezone);
}

/** Returns "Tue 12 Jan · 19:00", with the time zone as in formatZonedTime. */
export function formatZonedDateTime(instant: Instant, timezone: string): string {
  return joinDetails(formatDate(instant, timezone), formatZonedTime(instant, timezone));
}

/** Returns "just now", "12 min ago", "3 h ago" or "2 days ago". */
export function formatElapsedTime(instant: Instant, nowMs: number): string {
  const minuteCount = Math.floor((nowMs - new Date(instant).getTime()) / 60_000);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) {
    return t('common.justNow');
  }
  if (hourCount < 1) {
    return t('common.minutesAgo', { count: minuteCount });
  }
  if (hourCount < 24) {
    return t('common.hoursAgo', { count: hourCount });
  }
  return t('common.daysAgo', { count: Math.floor(hourCount / 24) });
}
