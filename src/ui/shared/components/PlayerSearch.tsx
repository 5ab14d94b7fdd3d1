import type { ReactNode } from 'react';
import { type PlayerSearchResult, usePlayerSearch } from '@data/queries/playerSearch';
import { joinDetails } from '@domain/names';
import { useSearchText } from '../hooks/useSearchText';
import { t } from '../i18n';
import { EmptyState } from './EmptyState';
import { SearchField } from './form/TextField';
import type { ListRowProps } from './ListRow';
import { PagedList } from './PagedList';
import { PlayerRow } from './PlayerRow';
import { ScrollContent, Toolbar } from './Screen';
import { Sheet, type SheetStateProps } from './Sheet';

type PlayerSearchProps = { getRowProps(player: PlayerSearchResult): Partial<ListRowProps> };

export function formatSearchResultDetails({ position, cityName }: PlayerSearchResult): string {
  return joinDetails(position && t(`common.positions.${position}`), cityName);
}

/** Finds players by name or exact email. It fills a screen's body or a full-height sheet. */
export function PlayerSearch({ getRowProps }: PlayerSearchProps): ReactNode {
  const search = useSearchText();
  const playersQuery = usePlayerSearch({ query: search.query }, search.query !== '');
  return (
    <>
      <Toolbar>
        <SearchField
          label={t('common.playerSearch.label')}
          value={search.text}
          onChangeText={search.setText}
          autoFocus
        />
      </Toolbar>
      {search.query === '' ? (
        <ScrollContent>
          <EmptyState
            icon="account-search"
            title={t('common.playerSearch.promptTitle')}
            message={t('common.playerSearch.promptMessage')}
          />
        </ScrollContent>
      ) : (
        <PagedList
          query={playersQuery}
          getKey={player => player.id}
          renderItem={player => (
            <PlayerRow
              player={player}
              subtitle={formatSearchResultDetails(player)}
              {...getRowProps(player)}
            />
          )}
          empty={
            <EmptyState
              icon="account-question"
              title={t('common.playerSearch.emptyTitle')}
              message={t('common.playerSearch.emptyMessage')}
            />
          }
        />
      )}
    </>
  );
}

type PlayerPickerSheetProps = SheetStateProps & {
  title: string;
  onSelect(player: PlayerSearchResult): void;
};

export function PlayerPickerSheet({ onSelect, ...sheet }: PlayerPickerSheetProps): ReactNode {
  const selectPlayer = (player: PlayerSearchResult): void => {
    onSelect(player);
    sheet.onClose();
  };
  return (
    <Sheet {...sheet} isFullHeight>
      <PlayerSearch getRowProps={player => ({ onPress: () => selectPlayer(player) })} />
    </Sheet>
  );
}
