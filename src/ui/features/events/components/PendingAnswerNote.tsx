import type { ReactNode } from 'react';
import { useIsOnline } from '@data/offline/connectivity';
import { useIsWriteRetrying } from '@data/offline/useWrites';
import { Icon, Row, Text } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';

type PendingAnswerNoteProps = { eventId: string; isOnHero?: boolean };

/** Marks an answer that is still queued. */
export function PendingAnswerNote({ eventId, isOnHero }: PendingAnswerNoteProps): ReactNode {
  const isOnline = useIsOnline();
  const isRetrying = useIsWriteRetrying(eventId);
  const color = isOnHero ? 'heroSecondaryText' : 'secondaryText';
  // The hero card has no line to replace, so its height would jump with every answer.
  if (isOnHero && isOnline && !isRetrying) {
    return null;
  }
  const onlineText = t(isRetrying ? 'offline.answerRetrying' : 'offline.answerSending');
  return (
    <Row gap="xs" justify={isOnHero ? 'center' : 'flex-start'}>
      <Icon
        name={isOnline && isRetrying ? 'sync-alert' : 'clock-outline'}
        size="xs"
        color={color}
      />
      <Text variant="caption" color={color}>
        {isOnline ? onlineText : t('offline.answerWaiting')}
      </Text>
    </Row>
  );
}
