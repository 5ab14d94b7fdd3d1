import { onlineManager } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';
import type { Resource } from '../api/types';
import type { Message } from '../queries/messages';
import { invalidateResources, queryClient } from '../queries/queryClient';
import { receiveMessage, receiveReadMark, repeatRunningHistoryFetches } from './chatCache';
import { flushOutbox } from './outbox';
import { clearTyping, receiveTyping } from './typing';

/** The app's one connection. Listeners stay attached across reconnects and sign-ins. */
export let socket: Socket;

// A request with a revoked token gets a 401, which ends the session.
function verifySession(): void {
  void invalidateResources(['me']);
}

export function configureSocket(serverUrl: string): void {
  socket = io(serverUrl, { autoConnect: false, forceNew: true, transports: ['websocket'] });
  socket.on('change', (change: { resources: Resource[] }) => invalidateResources(change.resources));
  socket.on('message:new', receiveMessage);
  socket.on('message:new', ({ conversationId, sender }: Message) =>
    clearTyping(conversationId, sender?.id),
  );
  socket.on('message:read', receiveReadMark);
  socket.on('typing', receiveTyping);
  socket.on('connect', () => flushOutbox(socket));
  socket.on('connect', repeatRunningHistoryFetches);
  // Change events sent while disconnected are lost, so every cached response may be out of date.
  socket.on('connect', () => queryClient.invalidateQueries({}, { cancelRefetch: false }));
  // `active` is false when the server refused the connection, and the client will not retry.
  socket.on('connect_error', () => !socket.active && verifySession());
  socket.on('disconnect', reason => reason === 'io server disconnect' && verifySession());
}

/** Connects, and returns a function that disconnects. */
export function connectSocket(token: string): () => void {
  socket.auth = { token };
  socket.connect();
  // After an outage, the connection may be dead without having timed out, or waiting in backoff.
  const unsubscribe = onlineManager.subscribe(
    isOnline => isOnline && socket.disconnect().connect(),
  );
  return () => {
    unsubscribe();
    socket.disconnect();
    // Buffered events must not be sent later under another user's token.
    socket.sendBuffer = [];
  };
}
