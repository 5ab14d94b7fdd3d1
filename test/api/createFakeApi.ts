import { FakeRouter } from './FakeRouter';
import { registerRoutes } from './routes';

export type FakeApi = FakeRouter & { tables: ReturnType<typeof registerRoutes> };

/** The server's routes over in-memory tables. It stores and returns rows, and applies no business rule. */
export function createFakeApi(): FakeApi {
  const router = new FakeRouter();
  return Object.assign(router, { tables: registerRoutes(router) });
}
