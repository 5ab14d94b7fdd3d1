// What the user has typed and the server has not yet stored. It survives a restart and a 401, but not a sign-out.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Socket } from 'socket.io-client';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { ErrorCode } from '../api/types';
import type { Message } from '../queries/messages';
import { isCurrentUser, receiveMessage } from './chatCache';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

/** Only an "offline" failure is retried without the user asking. */
export type SendFailure = ErrorCode | 'offline';
export type UnsentMessage = Pick<Message, 'id' | 'conversationId' | 'text' | 'createdAt'> & {
  sender: { id: string };
  /** Null while the message is queued or being sent. */
  failure: SendFailure | null;
};
type OutboxState = {
  /** By `<userId>:<conversationId>`. */
  drafts: Record<string, string>;
  messages: UnsentMessage[];
};
type SendAcknowledgement = { ok: true; message: Message } | { ok: false; code: ErrorCode };

export const useOutboxStore = create(
  persist<OutboxState>(() => ({ drafts: {}, messages: [] }), {
    name: 'cornerflag.outbox',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Removes the user's drafts and unsent messages. Those of the device's other users stay. */
export function clearUserOutbox(userId: string): void {
  useOutboxStore.setState(({ drafts, messages }) => ({
    drafts: Object.fromEntries(
      Object.entries(drafts).filter(([key]) => !key.startsWith(`${userId}:`)),
    ),
    messages: messages.filter(({ sender }) => sender.id !== userId),
  }));
}

function setFailure(messageId: string, failure: SendFailure | null): void {
  useOutboxStore.setState(({ messages }) => ({
    messages: messages.map(message =>
      message.id === messageId ? { ...message, failure } : message,
    ),
  }));
}

export function removeUnsentMessage(messageId: string): void {
  useOutboxStore.setState(({ messages }) => ({
    messages: messages.filter(message => message.id !== messageId),
  }));
}

/** Safe to repeat: the server stores each id once, and handles a socket's events in order. */
export function transmitMessage(socket: Socket, message: UnsentMessage): void {
  const { id, conversationId, text, sender } = message;
  if (!isCurrentUser(sender.id)) {
    return;
  }
  // Socket.IO would buffer the event, and the next connection could belong to another user.
  if (!socket.connected) {
    return setFailure(id, 'offline');
  }
  const handleAcknowledgement = async (
    error: Error | null,
    result: SendAcknowledgement,
  ): Promise<void> => {
    if (error) {
      setFailure(id, 'offline');
    } else if (result.ok) {
      await receiveMessage(result.message);
      removeUnsentMessage(id);
    } else {
      setFailure(id, result.code);
    }
  };
  setFailure(id, null);
  socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emit('message:send', { id, conversationId, text }, handleAcknowledgement);
}

export function flushOutbox(socket: Socket): void {
  useOutboxStore
    .getState()
    .messages.filter(({ failure }) => failure === null || failure === 'offline')
    .forEach(message => transmitMessage(socket, message));
}
