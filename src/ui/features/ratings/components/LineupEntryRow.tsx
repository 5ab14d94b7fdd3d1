import type { ReactNode } from 'react';
import type { LineupEntry } from '@data/queries/lineups';
import { joinDetails } from '@domain/names';
import { ListRow, type ListRowProps } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { formatEntryDetails, formatEntryName } from '../formatters';
import { GameRating } from './GameRating';
import { OptionalAvatar } from './OptionalAvatar';

type LineupEntryRowProps = Pick<ListRowProps, 'subtitle' | 'controls'> & { entry: LineupEntry };

export function LineupEntryRow({
  entry,
  subtitle = formatEntryDetails(entry),
  controls,
}: LineupEntryRowProps): ReactNode {
  const { navigate } = useAppNavigation();
  const { player, ratingAvg } = entry;
  const name = formatEntryName(entry);
  const ratingLabel = ratingAvg !== null && t('common.rating', { value: ratingAvg.toFixed(1) });
  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      accessibilityLabel={joinDetails(name, subtitle, ratingLabel)}
      leading={<OptionalAvatar player={player} />}
      trailing={<GameRating {...entry} />}
      controls={controls}
      onPress={player ? () => navigate('PlayerProfile', { playerId: player.id }) : undefined}
    />
  );
}
