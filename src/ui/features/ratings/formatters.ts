import type { Fixture } from '@data/queries/fixtures';
import type { LineupEntry } from '@data/queries/lineups';
import { formatScore } from '@domain/fixtures';
import { joinDetails } from '@domain/names';
import { t } from '@ui/shared/i18n';

const STAT_NAMES = ['goals', 'assists', 'saves'] as const;

/** Returns "2 goals · 1 assist", without the stats that are zero. */
export function formatGameStats(stats: Record<(typeof STAT_NAMES)[number], number>): string {
  return joinDetails(
    ...STAT_NAMES.map(
      name => stats[name] > 0 && t(`ratings.stats.${name}`, { count: stats[name] }),
    ),
  );
}

export function formatEntryName({ player, isDeleted }: LineupEntry): string {
  return player?.displayName ?? t(isDeleted ? 'ratings.deletedPlayer' : 'ratings.privatePlayer');
}

export function formatEntryDetails(entry: LineupEntry): string {
  const position = entry.player?.position;
  return joinDetails(
    entry.isMe && t('common.you'),
    position && t(`common.positions.${position}`),
    formatGameStats(entry),
  );
}

export function formatResult(fixture: Fixture): string {
  return `${fixture.homeTeam.name} ${formatScore(fixture)} ${fixture.awayTeam.name}`;
}
