import { type ConversationTarget, useStartConversation } from '@data/queries/conversations';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

export function useOpenConversation(): {
  openConversation(target: ConversationTarget): void;
  isOpening: boolean;
} {
  const navigation = useAppNavigation();
  const startConversation = useStartConversation();
  return {
    openConversation: target =>
      startConversation.mutate(target, {
        onSuccess: ({ id }) => navigation.push('Conversation', { conversationId: id }),
      }),
    isOpening: startConversation.isPending,
  };
}
