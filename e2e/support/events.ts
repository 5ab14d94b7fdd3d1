import type { Page } from '@playwright/test';
import type { Schemas } from '@data/api/types';
import { getData, type TestUser } from './api';
import { expect, getButton } from './test';

export const HOUR_SECONDS = 60 * 60;

export function getInstantInHours(hourCount: number): string {
  return new Date(new Date().setSeconds(0, 0) + hourCount * HOUR_SECONDS * 1000).toISOString();
}

/** Creates a game that starts in 30 hours. */
export function createEvent(
  manager: TestUser,
  teamId: string,
  fields: Partial<Schemas['CreateEventRequest']> = {},
): Promise<Schemas['EventDetailResponse']> {
  return getData(
    manager.api.POST('/v1/teams/{team_id}/events', {
      params: { path: { team_id: teamId } },
      body: {
        title: 'Friendly',
        type: 'game',
        startsAt: getInstantInHours(30),
        endsAt: getInstantInHours(32),
        location: 'Parque Batlle',
        weekCount: 1,
        ...fields,
      },
    }),
  );
}

/** Accepts Home's prompt and the system's dialog. */
export async function allowNotifications(page: Page): Promise<void> {
  await getButton(page, 'Turn on reminders').click();
  await getButton(page, 'Allow').click();
  await expect(getButton(page, 'Turn on reminders')).toBeHidden();
}
