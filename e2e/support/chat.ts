import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import { io } from 'socket.io-client';
import { API_URL } from './addresses';
import type { TestUser } from './api';
import { expect, getButton } from './test';

export async function emitSocketEvents(
  sender: TestUser,
  eventName: string,
  payloads: object[],
): Promise<void> {
  const socket = io(API_URL, {
    auth: { token: sender.token },
    transports: ['websocket'],
    forceNew: true,
  });
  try {
    for (const payload of payloads) {
      expect(await socket.emitWithAck(eventName, payload)).toMatchObject({ ok: true });
    }
  } finally {
    socket.disconnect();
  }
}

export function createMessages(
  sender: TestUser,
  conversationId: string,
  texts: string[],
): Promise<void> {
  const payloads = texts.map(text => ({ id: randomUUID(), conversationId, text }));
  return emitSocketEvents(sender, 'message:send', payloads);
}

export function getComposer(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message' });
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await getButton(page, 'Send').click();
}
