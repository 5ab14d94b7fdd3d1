import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { isCurrentUser } from './chatCache';

/** How often a user who keeps typing says so. */
export const TYPING_INTERVAL_MS = 3_000;
const TYPING_TIMEOUT_MS = TYPING_INTERVAL_MS + 2_000;

type TypingEvent = { conversationId: string; userId: string; displayName: string };

export const useTypingStore = create<{ events: TypingEvent[] }>(() => ({ events: [] }));

function removeEvents(isRemoved: (event: TypingEvent) => boolean): void {
  useTypingStore.setState(({ events }) => ({ events: events.filter(event => !isRemoved(event)) }));
}

export function clearTyping(conversationId: string, userId: string | undefined): void {
  removeEvents(event => event.conversationId === conversationId && event.userId === userId);
}

export function receiveTyping(newEvent: TypingEvent): void {
  if (!isCurrentUser(newEvent.userId)) {
    clearTyping(newEvent.conversationId, newEvent.userId);
    useTypingStore.setState(({ events }) => ({ events: [...events, newEvent] }));
    setTimeout(() => removeEvents(event => event === newEvent), TYPING_TIMEOUT_MS);
  }
}

export function useTypingNames(conversationId: string): string[] {
  return useTypingStore(
    useShallow(({ events }) =>
      events
        .filter(event => event.conversationId === conversationId)
        .map(event => event.displayName)
        .sort(),
    ),
  );
}
