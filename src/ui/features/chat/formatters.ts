import type { Conversation, ConversationDetail } from '@data/queries/conversations';
import type { Message } from '@data/queries/messages';
import type { SendFailure } from '@data/realtime/outbox';
import { addDays, formatCalendarDate, getDeviceCalendarDate } from '@domain/dates';
import { formatDeviceTime } from '@domain/messages';
import { getFirstName, joinDetails } from '@domain/names';
import { t } from '@ui/shared/i18n';

/** Returns "Today", "Yesterday", "Sun 3 Jan" or "3 Jan 2026". `today` is a calendar date. */
export function formatMessageDay(instant: string, today: string): string {
  const date = getDeviceCalendarDate(instant);
  if (date >= today) {
    return t('chat.today');
  }
  if (date === addDays(today, -1)) {
    return t('chat.yesterday');
  }
  const isCurrentYear = formatCalendarDate(date, 'year') === formatCalendarDate(today, 'year');
  return formatCalendarDate(date, isCurrentYear ? 'short' : 'full');
}

export function formatActivityTime(instant: string, today: string): string {
  return getDeviceCalendarDate(instant) >= today
    ? formatDeviceTime(instant)
    : formatMessageDay(instant, today);
}

export function formatPreview(
  { kind, lastMessage }: Conversation,
  userId: string | undefined,
): string {
  if (!lastMessage) {
    return t('chat.noMessages');
  }
  const { sender, card, isDeleted } = lastMessage;
  const text = isDeleted ? t('chat.deleted') : lastMessage.text.replace(/\s+/g, ' ');
  if (!sender) {
    return joinDetails(text, card?.subtitle);
  }
  if (sender.id === userId) {
    return t('chat.preview', { name: t('common.you'), text });
  }
  return kind === 'direct'
    ? text
    : t('chat.preview', { name: getFirstName(sender.displayName), text });
}

/** Returns "Sent", "Read" or "Read by 7". */
export function formatReadStatus(
  { kind, readMarks }: ConversationDetail,
  message: Message,
): string {
  const count = readMarks.filter(
    mark => mark.userId !== message.sender?.id && mark.sequence >= message.sequence,
  ).length;
  if (count === 0) {
    return t('chat.status.sent');
  }
  return kind === 'direct' ? t('chat.status.read') : t('chat.status.readBy', { count });
}

export function formatFailureReason(failure: SendFailure): string {
  switch (failure) {
    case 'offline':
      return t('chat.status.offline');
    case 'rate_limited':
      return t('chat.status.rateLimited');
    case 'not_found':
      return t('chat.status.noAccess');
    default:
      return t(`errors.${failure}`);
  }
}
