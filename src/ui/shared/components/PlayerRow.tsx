import type { ReactNode } from 'react';
import type { PlayerSummary } from '@data/api/types';
import { t } from '../i18n';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { Avatar } from './Avatar';
import { ListRow, type ListRowProps } from './ListRow';

/** A player's avatar, name and position. By default it opens their profile. */
export function PlayerRow({
  player,
  ...row
}: Partial<ListRowProps> & { player: PlayerSummary }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={player.displayName}
      subtitle={player.position && t(`common.positions.${player.position}`)}
      leading={<Avatar player={player} />}
      onPress={() => navigation.navigate('PlayerProfile', { playerId: player.id })}
      {...row}
    />
  );
}
