import type { ReactNode } from 'react';
import { useIsOnline } from '@data/offline/connectivity';
import { Icon, Row, Text } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';

/** Marks an answer that is still queued. */
export function PendingAnswerNote({ isOnHero }: { isOnHero?: boolean }): ReactNode {
  const isOnline = useIsOnline();
  const color = isOnHero ? 'heroSecondaryText' : 'secondaryText';
  // The hero card has no line to replace, so its height would jump with every answer.
  if (isOnHero && isOnline) {
    return null;
  }
  return (
    <Row gap="xs" justify={isOnHero ? 'center' : 'flex-start'}>
      <Icon name="clock-outline" size="xs" color={color} />
      <Text variant="caption" color={color}>
        {t(isOnline ? 'offline.answerSending' : 'offline.answerWaiting')}
      </Text>
    </Row>
  );
}
