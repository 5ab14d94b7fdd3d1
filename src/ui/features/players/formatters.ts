import type { Ranking, RankingRow } from '@data/queries/rankings';
import { joinDetails } from '@domain/names';
import { formatInteger } from '@domain/numbers';
import { t } from '@ui/shared/i18n';

// The only player on a board would otherwise be "Top 100%".
const MAX_DISPLAYED_TOP_PERCENT = 50;

export function formatMovement(movement: number | null): string {
  if (movement === null) {
    return t('rankings.movement.new');
  }
  if (movement === 0) {
    return t('rankings.movement.none');
  }
  return t(`rankings.movement.${movement > 0 ? 'up' : 'down'}`, {
    value: formatInteger(Math.abs(movement)),
  });
}

export function formatRowName({ player }: RankingRow): string {
  return player?.displayName ?? t('ratings.privatePlayer');
}

export function formatRowLabel(row: RankingRow): string {
  return t('rankings.rowLabel', {
    rank: row.rank,
    name: formatRowName(row),
    score: row.score.toFixed(1),
    movement: formatMovement(row.movement),
  });
}

export function formatRank(rank: number | null): string | undefined {
  return rank === null ? undefined : t('players.rank', { rank: formatInteger(rank) });
}

/** Returns the user's standing on a board, or the reason why they have none. */
export function formatOwnRanking({
  ratingCount,
  missingRatingCount,
  score,
  topPercent,
  movement,
}: Ranking['me']): string {
  if (missingRatingCount > 0) {
    return t('rankings.missingRatings', { count: missingRatingCount });
  }
  if (score === null) {
    return t('players.rankPending');
  }
  if (topPercent === null) {
    return t('rankings.notOnBoard');
  }
  return joinDetails(
    topPercent <= MAX_DISPLAYED_TOP_PERCENT
      ? t('rankings.topPercent', { percent: topPercent })
      : t('players.ratingCount', { count: ratingCount }),
    formatMovement(movement),
  );
}
