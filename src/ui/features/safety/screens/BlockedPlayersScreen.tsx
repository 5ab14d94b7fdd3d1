import type { ReactNode } from 'react';
import type { PlayerSummary } from '@data/api/types';
import { useBlockedPlayers, useSetPlayerBlocked } from '@data/queries/safety';
import { Button, EmptyState, Header, PagedList, PlayerRow, Screen } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';

function BlockedPlayerRow({ player }: { player: PlayerSummary }): ReactNode {
  const setBlocked = useSetPlayerBlocked(player.id);
  return (
    <PlayerRow
      player={player}
      onPress={undefined}
      controls={
        <Button
          label={t('safety.block.unblock')}
          accessibilityLabel={t('safety.block.unblockNamed', { name: player.displayName })}
          variant="secondary"
          isSmall
          isBusy={setBlocked.isPending}
          onPress={() => setBlocked.mutate(false)}
        />
      }
    />
  );
}

export function BlockedPlayersScreen(): ReactNode {
  return (
    <Screen header={<Header title={t('safety.block.title')} />}>
      <PagedList
        query={useBlockedPlayers()}
        getKey={player => player.id}
        renderItem={player => <BlockedPlayerRow player={player} />}
        empty={
          <EmptyState
            icon="account-check"
            title={t('safety.block.emptyTitle')}
            message={t('safety.block.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
