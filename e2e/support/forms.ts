import type { Page } from '@playwright/test';
import { buildErrorHandler, forwardRequest, interceptApi } from './interception';
import { captureScreen } from './screenshots';
import { expect, getButton, getText } from './test';

/** Submits a valid form, and captures it while it is saving and after the request has failed. */
export async function captureSubmission(
  page: Page,
  name: string,
  submitLabel: string | RegExp,
): Promise<void> {
  const submitButton = getButton(page, submitLabel);
  await submitButton.waitFor();
  const interceptor = await interceptApi(page);
  await interceptor.setHandler(route =>
    route.request().method() === 'GET' ? forwardRequest(route) : interceptor.suspendRequest(route),
  );
  await submitButton.click();
  await expect(submitButton, name).toHaveAttribute('aria-busy', 'true');
  await captureScreen(page, `states/saving/${name}`);

  await interceptor.setHandler(buildErrorHandler(500, 'internal_error'));
  await getText(page, 'Something went wrong on our side').waitFor();
  await interceptor.setHandler(forwardRequest);
  await captureScreen(page, `states/save-failed/${name}`);
}
