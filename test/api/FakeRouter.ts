import type { paths } from '@data/api/schema';
import type { ErrorCode } from '@data/api/types';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
export type ApiPath<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends object ? P : never;
}[keyof paths];

type JsonContent<T> = T extends { content: { 'application/json': infer Json } } ? Json : void;
type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;
type FakeRequest<Operation> = {
  path: Operation extends { parameters: { path: infer Path } } ? Path : undefined;
  query: URLSearchParams;
  body: Operation extends { requestBody?: infer Body } ? JsonContent<NonNullable<Body>> : undefined;
};
type Handler<Operation> = (
  request: FakeRequest<Operation>,
) => ResponseBody<Operation> | Promise<ResponseBody<Operation>>;
type FakeError = { status: number; code: ErrorCode; fields?: Record<string, string> };
type Route = { method: Method; path: string; handleRequest(request: unknown): unknown };

class FakeApiError extends Error {
  constructor(readonly response: FakeError) {
    super(`fake API error ${response.code}`);
  }
}

/** Returns the row with this id, or responds with a 404. */
export function getRowById<Row extends { id: string }>(rows: Row[], id: string): Row {
  const row = rows.find(candidate => candidate.id === id);
  if (!row) {
    throw new FakeApiError({ status: 404, code: 'not_found' });
  }
  return row;
}

export function buildPage<Item>(items: Item[]): { items: Item[]; nextCursor: null } {
  return { items, nextCursor: null };
}

function matchPath(template: string, pathname: string): RegExpMatchArray | null {
  return pathname.match(new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`));
}

/** Answers the app's requests from handlers that are typed by the generated schema. */
export class FakeRouter {
  isOffline = false;
  private routes: Route[] = [];
  private requests: { method: Method; path: string; body: unknown }[] = [];

  /** Replaces any earlier handler for the route. */
  setHandler<M extends Method, P extends ApiPath<M>>(
    method: M,
    path: P,
    handleRequest: Handler<paths[P][M]>,
  ): void {
    this.routes.unshift({ method, path, handleRequest });
  }

  /** Returns a function that removes the error. */
  setError<M extends Method>(method: M, path: ApiPath<M>, error: FakeError): () => void {
    const route = { method, path, handleRequest: () => Promise.reject(new FakeApiError(error)) };
    this.routes.unshift(route);
    return () => this.routes.splice(this.routes.indexOf(route), 1);
  }

  /** The route never responds. */
  setPending<M extends Method>(method: M, path: ApiPath<M>): void {
    this.routes.unshift({ method, path, handleRequest: () => new Promise(() => {}) });
  }

  listRequestBodies<M extends Method>(method: M, path: ApiPath<M>): unknown[] {
    return this.requests
      .filter(request => request.method === method && request.path === path)
      .map(request => request.body);
  }

  fetchResponse = async (request: Request): Promise<Response> => {
    if (this.isOffline) {
      throw new TypeError('Network request failed');
    }
    const { pathname, searchParams } = new URL(request.url);
    const routes = this.routes.filter(
      ({ method, path }) => method === request.method.toLowerCase() && matchPath(path, pathname),
    );
    const route = routes.find(({ path }) => path === pathname) ?? routes[0];
    if (!route) {
      console.error(`fake API has no handler for ${request.method} ${pathname}`);
      return Response.json({ code: 'internal_error', detail: 'missing handler' }, { status: 500 });
    }
    const body =
      request.headers.get('Content-Type') === 'application/json' ? await request.json() : undefined;
    this.requests.push({ method: route.method, path: route.path, body });
    try {
      const data = await route.handleRequest({
        path: matchPath(route.path, pathname)?.groups,
        query: searchParams,
        body,
      });
      return data === undefined ? new Response(null, { status: 204 }) : Response.json(data);
    } catch (error) {
      if (!(error instanceof FakeApiError)) {
        throw error;
      }
      const { status, ...errorBody } = error.response;
      return Response.json({ detail: error.message, ...errorBody }, { status });
    }
  };
}
