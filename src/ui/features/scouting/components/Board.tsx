import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DreamTeam } from '@data/queries/dreamTeams';
import { type PlayerSearchResult, useFetchBestPlayers } from '@data/queries/playerSearch';
import { getFormationSlots } from '@domain/formations';
import { assignSlot, fillEmptySlots, removePlayer } from '@domain/lineup';
import { showToast } from '@ui/shared/components';
import { usePlatform } from '@ui/shared/hooks/usePlatform';
import { t } from '@ui/shared/i18n';
import { gutter, spacing } from '@ui/shared/theme';
import type { Draft } from '../draft';
import { useBoardDrag } from '../hooks/useBoardDrag';
import { useScoutFilters } from '../hooks/useScoutFilters';
import { BoardSlot } from './BoardSlot';
import { BoardToolbar } from './BoardToolbar';
import { CandidateList } from './CandidateList';
import { DraggedMarker } from './DraggablePlayer';
import { Pitch } from './Pitch';

type BoardProps = {
  draft: Draft;
  savedSlots: DreamTeam['slots'];
  /** Takes an updater, because a drop or a fill can finish after a later change. */
  onChange(update: (draft: Draft) => Draft['lineup']): void;
};

export function Board({
  draft: { formation, lineup },
  savedSlots,
  onChange,
}: BoardProps): ReactNode {
  const { haptics } = usePlatform();
  const filters = useScoutFilters();
  const fetchBestPlayers = useFetchBestPlayers();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const slots = getFormationSlots(formation);
  const selectedPlayer = selectedIndex === null ? null : lineup[selectedIndex];
  const selectedSlot = selectedIndex === null ? null : slots[selectedIndex];

  const movePlayer = (player: PlayerSearchResult, slotIndex: number | null): void => {
    onChange(draft =>
      slotIndex === null
        ? removePlayer(draft.lineup, player.id)
        : assignSlot(draft.lineup, slotIndex, player),
    );
    setSelectedIndex(null);
    haptics.playSelection();
  };
  const drag = useBoardDrag(slots, movePlayer);

  const pressSlot = (index: number): void => {
    if (selectedPlayer && index !== selectedIndex) {
      movePlayer(selectedPlayer, index);
    } else {
      setSelectedIndex(index === selectedIndex ? null : index);
    }
  };

  const addCandidate = (player: PlayerSearchResult): void => {
    const ownPositionIndex = slots.findIndex(
      (slot, index) => !lineup[index] && slot.position === player.position,
    );
    const slotIndex =
      selectedIndex ?? (ownPositionIndex === -1 ? lineup.lastIndexOf(null) : ownPositionIndex);
    if (slotIndex === -1) {
      showToast(t('scouting.board.full'), 'error');
    } else {
      movePlayer(player, slotIndex);
    }
  };

  const fillWithPlayers = (players: PlayerSearchResult[]): void => {
    onChange(draft => fillEmptySlots(draft.lineup, draft.formation, players));
    const emptySlots = fillEmptySlots(lineup, formation, players).filter(player => !player);
    if (emptySlots.length > 0) {
      showToast(t('scouting.board.unfilledSlots', { count: emptySlots.length }), 'error');
    }
  };

  return (
    <>
      <View ref={drag.pitchRef} onLayout={drag.measurePitch} style={styles.pitch}>
        <Pitch
          formation={formation}
          renderSlot={(slot, index) => (
            <BoardSlot
              drag={drag}
              index={index}
              player={lineup[index] ?? null}
              slotPosition={slot.position}
              membershipStatus={
                savedSlots.find(({ userId }) => userId === lineup[index]?.id)?.membershipStatus
              }
              isSelected={index === selectedIndex}
              onPress={() => pressSlot(index)}
            />
          )}
        />
        <DraggedMarker drag={drag} />
      </View>
      <BoardToolbar
        filters={filters}
        selectedPlayer={selectedPlayer}
        hasEmptySlot={lineup.includes(null)}
        isFilling={fetchBestPlayers.isPending}
        onFill={() => fetchBestPlayers.mutate(filters.request, { onSuccess: fillWithPlayers })}
        onRemove={player => movePlayer(player, null)}
      />
      <CandidateList
        drag={drag}
        filters={{ ...filters.request, position: filters.position ?? selectedSlot?.position }}
        lineup={lineup}
        onSelect={addCandidate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Above the list, so that a marker dragged out of it stays visible.
  pitch: { flex: 1, zIndex: 1, marginHorizontal: gutter, marginVertical: spacing.xs },
});
