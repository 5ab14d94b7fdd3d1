// What a conversation's screen sends over the socket.
import { useEffect, useRef } from 'react';
import { v4 as generateUuid } from 'uuid';
import { useShallow } from 'zustand/react/shallow';
import { getServerTime } from '../api/serverTime';
import { useCurrentUserId } from '../auth/session';
import { transmitMessage, type UnsentMessage, useOutboxStore } from './outbox';
import { socket } from './socket';
import { TYPING_INTERVAL_MS } from './typing';

export const MAX_MESSAGE_LENGTH = 2000;

type Draft = { text: string; setText(text: string): void; sendDraft(): void };

export function useDraft(conversationId: string): Draft {
  const userId = useCurrentUserId();
  const draftKey = `${userId}:${conversationId}`;
  const text = useOutboxStore(state => state.drafts[draftKey] ?? '');
  const lastTypingTimeMs = useRef(0);

  const setText = (newText: string): void => {
    useOutboxStore.setState(({ drafts }) => ({ drafts: { ...drafts, [draftKey]: newText } }));
    if (newText === '') {
      lastTypingTimeMs.current = 0;
    } else if (socket.connected && Date.now() - lastTypingTimeMs.current >= TYPING_INTERVAL_MS) {
      lastTypingTimeMs.current = Date.now();
      socket.emit('typing', { conversationId });
    }
  };

  const sendDraft = (): void => {
    // Read from the store, so that a second press before the next render finds it empty.
    const trimmedText = useOutboxStore.getState().drafts[draftKey]?.trim();
    if (!userId || !trimmedText) {
      return;
    }
    const message: UnsentMessage = {
      id: generateUuid(),
      conversationId,
      text: trimmedText,
      createdAt: new Date(getServerTime()).toISOString(),
      sender: { id: userId },
      failure: null,
    };
    useOutboxStore.setState(({ messages }) => ({ messages: [...messages, message] }));
    setText('');
    transmitMessage(socket, message);
  };

  return { text, setText, sendDraft };
}

export function retryMessage(message: UnsentMessage): void {
  transmitMessage(socket, message);
}

export function useUnsentMessages(conversationId: string): UnsentMessage[] {
  const userId = useCurrentUserId();
  return useOutboxStore(
    useShallow(({ messages }) =>
      messages.filter(
        message => message.conversationId === conversationId && message.sender.id === userId,
      ),
    ),
  );
}

export function useUnsentMessageCount(): number {
  const userId = useCurrentUserId();
  return useOutboxStore(
    ({ messages }) => messages.filter(message => message.sender.id === userId).length,
  );
}

/** Reports that the user has read up to `sequence`, and again after each reconnect. Zero reports nothing. */
export function useReadMark(conversationId: string, sequence: number): void {
  useEffect(() => {
    const sendReadMark = (): void => {
      if (socket.connected && sequence > 0) {
        socket.emit('message:read', { conversationId, sequence });
      }
    };
    sendReadMark();
    socket.on('connect', sendReadMark);
    return () => {
      socket.off('connect', sendReadMark);
    };
  }, [conversationId, sequence]);
}
