import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Server } from 'socket.io';
import type { ErrorCode } from '@data/api/types';
import type { Message } from '@data/queries/messages';
import { connectSocket, socket } from '@data/realtime/socket';
import type { FakeApi } from './api/createFakeApi';
import { buildMessage, OWN_SENDER } from './factories/chat';
import { createFakePlatformServices } from './platform';
import { renderScreen } from './renderScreen';

/** An in-process Socket.IO server that stores messages in the fake API's table. */
export class FakeChatServer {
  /** While set, `message:send` is refused with this code. */
  errorCode: ErrorCode | null = null;
  readonly httpServer = createServer();
  readonly io = new Server(this.httpServer, { serveClient: false });
  private events: { name: string; payload: unknown }[] = [];

  constructor(private api: FakeApi) {
    this.io.on('connection', client => {
      client.onAny((name, payload) => this.events.push({ name, payload }));
      client.on('message:send', (payload, acknowledge) =>
        acknowledge(
          this.errorCode
            ? { ok: false, code: this.errorCode }
            : { ok: true, message: this.broadcastMessage({ ...payload, sender: OWN_SENDER }) },
        ),
      );
    });
  }

  broadcastMessage(overrides: Partial<Message> = {}): Message {
    const message = buildMessage(this.api.tables.messages.length + 1, overrides);
    this.api.tables.messages.push(message);
    this.io.emit('message:new', message);
    return message;
  }

  listPayloads(eventName: string): unknown[] {
    return this.events.filter(({ name }) => name === eventName).map(({ payload }) => payload);
  }
}

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) {
    await cleanup();
  }
});

export function connectApp(): Promise<void> {
  cleanups.push(connectSocket('token'));
  return new Promise(resolve => socket.once('connect', resolve));
}

/** Like renderScreen, with the app's socket connected to a new FakeChatServer. */
export async function renderConnectedScreen(path: string, api: FakeApi): Promise<FakeChatServer> {
  const server = new FakeChatServer(api);
  await once(server.httpServer.listen(0, '127.0.0.1'), 'listening');
  cleanups.push(() => server.io.close());
  const { port } = server.httpServer.address() as AddressInfo;
  const buildSettings = { apiUrl: `http://127.0.0.1:${port}` };
  await renderScreen(path, { api, services: { ...createFakePlatformServices(), buildSettings } });
  await connectApp();
  return server;
}
