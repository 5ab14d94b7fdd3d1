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

type TypingIndicatorProps = { conversationId: string; align?: 'center' };

export function TypingIndicator({ conversationId, align }: TypingIndicatorProps): ReactNode {
  return (
    <Text variant="caption" color="secondaryText" align={align} isCompact flex>
      {formatTyping(useTypingNames(conversationId).map(getFirstName))}
    </Text>
  );
}
