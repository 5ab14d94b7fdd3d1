import { screen, userEvent } from '@testing-library/react-native';
import type { FixtureDetail } from '@data/queries/fixtures';
import type { League } from '@data/queries/leagues';
import { createFakeApi, type FakeApi } from './api/createFakeApi';
import { buildLeague } from './factories/leagues';

/** A fake API that holds the league "league-1" and its fixtures. */
export function createLeagueApi(
  league: Partial<League> = {},
  fixtures: FixtureDetail[] = [],
): FakeApi {
  const api = createFakeApi();
  api.tables.leagues.push(buildLeague(league));
  api.tables.fixtures.push(...fixtures);
  return api;
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function selectOption(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

/** Presses a menu action, then its button in the confirmation sheet. */
export async function confirmAction(label: string, confirmationTitle: string): Promise<void> {
  await pressButton(label);
  await screen.findByRole('heading', { name: confirmationTitle });
  await pressButton(label);
}
