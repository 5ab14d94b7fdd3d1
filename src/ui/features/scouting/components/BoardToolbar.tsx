import type { ReactNode } from 'react';
import type { PlayerSearchResult } from '@data/queries/playerSearch';
import { Button, Chip, ChipRow, SearchField, Sheet, Toolbar } from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import type { ScoutFilters } from '../hooks/useScoutFilters';
import { ScoutFilterChips } from './ScoutFilterChips';

type BoardToolbarProps = {
  filters: ScoutFilters;
  selectedPlayer: PlayerSearchResult | null | undefined;
  hasEmptySlot: boolean;
  isFilling: boolean;
  onFill(): void;
  onRemove(player: PlayerSearchResult): void;
};

/** The selected player's actions, then the filters of the candidate list. */
export function BoardToolbar({
  filters,
  selectedPlayer,
  hasEmptySlot,
  isFilling,
  onFill,
  onRemove,
}: BoardToolbarProps): ReactNode {
  const navigation = useAppNavigation();
  const nameSheet = useDisclosure();
  return (
    <Toolbar>
      <ChipRow>
        {selectedPlayer && (
          <>
            <Chip
              label={t('common.remove')}
              icon="close"
              onPress={() => onRemove(selectedPlayer)}
            />
            <Chip
              label={t('scouting.board.viewProfile')}
              icon="account-outline"
              onPress={() => navigation.navigate('PlayerProfile', { playerId: selectedPlayer.id })}
            />
          </>
        )}
        {hasEmptySlot && (
          <Chip
            label={t('scouting.board.fillWithBest')}
            icon="auto-fix"
            isBusy={isFilling}
            onPress={onFill}
          />
        )}
        <ScoutFilterChips filters={filters} />
        <Chip
          label={filters.nameText || t('scouting.name')}
          isSelected={filters.nameText !== ''}
          hasMenu
          onPress={nameSheet.open}
        />
      </ChipRow>
      <Sheet title={t('scouting.name')} isOpen={nameSheet.isOpen} onClose={nameSheet.close}>
        <SearchField
          label={t('scouting.searchByName')}
          value={filters.nameText}
          onChangeText={filters.setNameText}
          onSubmitEditing={nameSheet.close}
          autoFocus
        />
        <Button label={t('common.done')} onPress={nameSheet.close} />
      </Sheet>
    </Toolbar>
  );
}
