import type { LineupEntry } from '@data/queries/lineups';
import { joinDetails } from '@domain/names';
import { formatCounts } from '@ui/features/activities';
import { t } from '@ui/shared/i18n';

export function formatEntryName({ player, isDeleted }: LineupEntry): string {
  return player?.displayName ?? t(isDeleted ? 'ratings.deletedPlayer' : 'ratings.privatePlayer');
}

export function formatEntryDetails(entry: LineupEntry): string {
  const position = entry.player?.position;
  return joinDetails(
    entry.isMe && t('common.you'),
    position && t(`common.positions.${position}`),
    formatCounts(entry),
  );
}
