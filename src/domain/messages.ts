// Messages are dated in the device's time zone, because a conversation has no venue.
import { moment } from './moment';
import { getDeviceCalendarDate, type Instant } from './dates';

const GROUP_INTERVAL_MS = 5 * 60 * 1000;

type DatedMessage = { createdAt: string; sender: { id: string } | null };

export function formatDeviceTime(instant: Instant): string {
  return moment(instant).format('HH:mm');
}

export function isFirstOfDay(message: DatedMessage, previous: DatedMessage | undefined): boolean {
  return (
    !previous ||
    getDeviceCalendarDate(message.createdAt) !== getDeviceCalendarDate(previous.createdAt)
  );
}

/** A group is a run of one sender's messages on one day, each within five minutes of the last. */
export function isFirstOfGroup(message: DatedMessage, previous: DatedMessage | undefined): boolean {
  return (
    !previous ||
    isFirstOfDay(message, previous) ||
    message.sender?.id !== previous.sender?.id ||
    Date.parse(message.createdAt) - Date.parse(previous.createdAt) > GROUP_INTERVAL_MS
  );
}
