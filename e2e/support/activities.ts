import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { Schemas } from '@data/api/types';
import { getCalendarDate } from '@domain/dates';
import { getData, type TestUser } from './api';
import { fillField } from './onboarding';
import { getButton } from './test';

export async function createActivity(
  user: TestUser,
  fields: Partial<Schemas['ActivityRequest']> = {},
): Promise<void> {
  const date = getCalendarDate(Date.now(), 'America/Montevideo');
  await getData(
    user.api.PUT('/v1/activities/{activity_id}', {
      params: { path: { activity_id: randomUUID() } },
      body: { date, type: 'match', minutes: 90, goals: 0, assists: 0, saves: 0, ...fields },
    }),
  );
}

export async function listActivities(user: TestUser): Promise<Schemas['ActivityResponse'][]> {
  return (await getData(user.api.GET('/v1/me/activities'))).items;
}

export async function logMatchWithOneGoal(page: Page): Promise<void> {
  await getButton(page, 'Log activity').first().click();
  await getButton(page, 'Increase Goals').click();
  await getButton(page, 'Save').click();
}

export async function selectProPlayer(page: Page, query: string, name: RegExp): Promise<void> {
  await fillField(page, 'Search by player or club', query);
  await getButton(page, name).click();
}

/** Presses Share on the screen and in the preview, and returns the PNG that reached the share sheet. */
export async function shareStatsCard(page: Page): Promise<Buffer> {
  await getButton(page, 'Share').click();
  await getButton(page.getByRole('dialog', { name: 'Share your stats' }), 'Share').click();
  const dataUri = await page
    .getByRole('dialog', { name: 'Share sheet' })
    .getByRole('img')
    .getAttribute('src');
  return Buffer.from(dataUri!.replace('data:image/png;base64,', ''), 'base64');
}
