import type { Schemas } from '@data/api/types';
import type { UserNotification } from '@data/queries/notifications';

const CONTENT = {
  title: 'Marsh Athletic vs Clapton Rovers',
  body: 'Sun 10 Jan, 10:30 at Lea Valley Pitches.',
  link: 'events/event-1',
  answerEventId: null,
};

export function buildNotification(overrides: Partial<UserNotification> = {}): UserNotification {
  return {
    ...CONTENT,
    id: 'notification-1',
    kind: 'schedule',
    createdAt: '2027-01-08T11:00:00Z',
    readAt: null,
    ...overrides,
  };
}

export function buildReminder(
  overrides: Partial<Schemas['ReminderResponse']> = {},
): Schemas['ReminderResponse'] {
  return {
    ...CONTENT,
    id: 'reminder-1',
    kind: 'reminder',
    targetType: 'event',
    targetId: 'event-1',
    sendAt: '2027-01-09T10:30:00Z',
    sent: false,
    ...overrides,
  };
}
