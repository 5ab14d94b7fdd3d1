import type { ReactNode } from 'react';
import { Button } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useOpenConversation } from '../hooks/useOpenConversation';

/** Opens the direct conversation with a player. It shares the width of a Row. */
export function MessageButton({ playerId }: { playerId: string }): ReactNode {
  const { openConversation, isOpening } = useOpenConversation();
  return (
    <Button
      label={t('chat.message')}
      icon="message-text-outline"
      variant="secondary"
      isSmall
      flex
      isBusy={isOpening}
      onPress={() => openConversation({ playerId })}
    />
  );
}
