import type { ReactNode } from 'react';
import type { PlayerGame, PlayerProfile } from '@data/queries/players';
import { type RatedGame, RatingChart } from './RatingChart';
import { RecentGames } from './RecentGames';

const CHART_GAME_COUNT = 8;

function listChartGames(recentGames: PlayerGame[]): RatedGame[] {
  return recentGames
    .flatMap(game => (game.ratingAvg === null ? [] : [{ ...game, rating: game.ratingAvg }]))
    .slice(0, CHART_GAME_COUNT)
    .reverse();
}

/** The rating chart and the recent games. */
export function PlayerHistory({ profile }: { profile: PlayerProfile }): ReactNode {
  const chartGames = listChartGames(profile.recentGames);
  return (
    <>
      {profile.ratingAvg !== null && chartGames.length > 0 && (
        <RatingChart games={chartGames} average={profile.ratingAvg} />
      )}
      <RecentGames games={profile.recentGames} />
    </>
  );
}
