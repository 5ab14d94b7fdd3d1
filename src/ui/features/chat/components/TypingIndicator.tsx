import type { ReactNode } from 'react';
import { useTypingNames } from '@data/realtime/typing';
import { getFirstName } from '@domain/names';
import { Text } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';

function formatTyping([name, otherName, ...remainingNames]: string[]): string {
  if (remainingNames.length > 0) {
    return t('chat.typing.several');
  }
  if (name && otherName) {
    return t('chat.typing.pair', { name, otherName });
  }
  return name ? t('chat.typing.single', { name }) : '';
}

export function TypingIndicator({ conversationId }: { conversationId: string }): ReactNode {
  return (
    <Text variant="caption" color="secondaryText" isCompact flex>
      {formatTyping(useTypingNames(conversationId).map(getFirstName))}
    </Text>
  );
}
