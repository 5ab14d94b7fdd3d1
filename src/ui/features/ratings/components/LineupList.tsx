import { type ReactNode, useState } from 'react';
import type { PlayerSummary } from '@data/api/types';
import { type Lineup, useRemoveAppearance } from '@data/queries/lineups';
import { ConfirmSheet, IconButton, ListGroup, ListRow } from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { t } from '@ui/shared/i18n';
import { AddAppearanceSheet } from './AddAppearanceSheet';
import { LineupEntryRow } from './LineupEntryRow';

type LineupListProps = { fixtureId: string; lineup: Lineup; isEditing: boolean };

export function LineupList({ fixtureId, lineup, isEditing }: LineupListProps): ReactNode {
  const addSheet = useDisclosure();
  const removeAppearance = useRemoveAppearance(fixtureId);
  const [selectedPlayer, setSelectedPlayer] = useState<PlayerSummary | null>(null);
  return (
    <>
      <ListGroup>
        {isEditing && (
          <ListRow
            icon="account-plus-outline"
            title={t('ratings.lineup.addPlayers')}
            onPress={addSheet.open}
          />
        )}
        {lineup.entries.length === 0 && !isEditing && (
          <ListRow
            icon="clipboard-text-outline"
            title={t('ratings.lineup.emptyTitle')}
            subtitle={t('ratings.lineup.emptyMessage')}
          />
        )}
        {lineup.entries.map((entry, index) => (
          <LineupEntryRow
            key={entry.player?.id ?? index}
            entry={entry}
            controls={
              isEditing &&
              entry.player && (
                <IconButton
                  icon="minus-circle-outline"
                  label={t('ratings.lineup.removeNamed', { name: entry.player.displayName })}
                  isPlain
                  onPress={() => setSelectedPlayer(entry.player)}
                />
              )
            }
          />
        ))}
      </ListGroup>
      <AddAppearanceSheet
        isOpen={addSheet.isOpen}
        onClose={addSheet.close}
        fixtureId={fixtureId}
        teamId={lineup.team.id}
      />
      <ConfirmSheet
        isOpen={selectedPlayer !== null}
        onClose={() => setSelectedPlayer(null)}
        title={t('ratings.lineup.removeTitle', { name: selectedPlayer?.displayName ?? '' })}
        message={t('ratings.lineup.removeMessage')}
        confirmLabel={t('common.remove')}
        onConfirm={() => selectedPlayer && removeAppearance.mutate(selectedPlayer.id)}
      />
    </>
  );
}
