import type { PlayerSearchResult } from '@data/queries/playerSearch';
import { buildPlayerSummary } from './users';

export function buildPlayerSearchResult(
  overrides: Partial<PlayerSearchResult> = {},
): PlayerSearchResult {
  return { ...buildPlayerSummary(), cityName: 'London', ratingAvg: 8.4, ...overrides };
}
