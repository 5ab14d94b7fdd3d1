import type { Page, Route } from '@playwright/test';
import type { ErrorCode } from '@data/api/types';
import { API_URL } from './addresses';

export type RequestHandler = (route: Route) => Promise<void> | void;

export const forwardRequest: RequestHandler = route => route.continue();
export const abortRequest: RequestHandler = route => route.abort();

export function buildErrorHandler(status: number, code: ErrorCode): RequestHandler {
  return route => route.fulfill({ status, json: { code, detail: code } });
}

export type Interceptor = {
  /** Handles all later requests, and those that are suspended. */
  setHandler(handler: RequestHandler): Promise<void>;
  /** Leaves a request unanswered until the next setHandler. */
  suspendRequest: RequestHandler;
};

export async function interceptApi(page: Page): Promise<Interceptor> {
  const suspendedRoutes: Route[] = [];
  let currentHandler = forwardRequest;
  await page.route(`${API_URL}/**`, route => currentHandler(route));
  return {
    async setHandler(handler) {
      currentHandler = handler;
      await Promise.all(suspendedRoutes.splice(0).map(handler));
    },
    suspendRequest(route) {
      suspendedRoutes.push(route);
    },
  };
}
