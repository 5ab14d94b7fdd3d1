import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import { io } from 'socket.io-client';
import { API_URL } from './addresses';
import type { TestUser } from './api';
import { expect, getButton } from './test';

export async function createMessages(
  sender: TestUser,
  conversationId: string,
  texts: string[],
): Promise<void> {
  const socket = io(API_URL, {
    auth: { token: sender.token },
    transports: ['websocket'],
    forceNew: true,
  });
  try {
    for (const text of texts) {
      const payload = { id: randomUUID(), conversationId, text };
      expect(await socket.emitWithAck('message:send', payload)).toMatchObject({ ok: true });
    }
  } finally {
    socket.disconnect();
  }
}

export function getComposer(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message' });
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await getButton(page, 'Send').click();
}
