import { type ReactNode, useState } from 'react';
import type { Position } from '@data/api/types';
import { type ProPlayer, useProPlayers } from '@data/queries/stats';
import { joinDetails } from '@domain/names';
import { formatMetricCount } from '@ui/features/activities';
import {
  Avatar,
  Badge,
  Chip,
  ChipRow,
  EmptyState,
  ListRow,
  PagedList,
  SearchField,
  Sheet,
  type SheetStateProps,
  Text,
  Toolbar,
} from '@ui/shared/components';
import { useSearchText } from '@ui/shared/hooks/useSearchText';
import { t } from '@ui/shared/i18n';

const POSITION_FILTERS = [null, 'FWD', 'MID', 'DEF', 'GK'] as const;

type ProSearchProps = { onSelect(proPlayer: ProPlayer): void };

function ProPlayerRow({
  proPlayer,
  onSelect,
}: ProSearchProps & { proPlayer: ProPlayer }): ReactNode {
  const { name, teamName, season, goals, saves } = proPlayer;
  const total =
    saves === null ? formatMetricCount('goals', goals) : formatMetricCount('saves', saves);
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(teamName, season)}
      leading={<Avatar player={{ id: name, displayName: name }} />}
      trailing={<Badge label={total} tone="neutral" />}
      onPress={() => onSelect(proPlayer)}
    />
  );
}

function ProSearch({ onSelect }: ProSearchProps): ReactNode {
  const search = useSearchText();
  const [position, setPosition] = useState<Position | null>(null);
  const clearFilters = (): void => {
    search.setText('');
    setPosition(null);
  };
  return (
    <>
      <Toolbar>
        <SearchField
          label={t('stats.pros.search')}
          value={search.text}
          onChangeText={search.setText}
        />
        <ChipRow>
          {POSITION_FILTERS.map(option => (
            <Chip
              key={option}
              label={t(option ? `common.positions.${option}` : 'stats.pros.allPositions')}
              isSelected={option === position}
              onPress={() => setPosition(option)}
            />
          ))}
        </ChipRow>
      </Toolbar>
      <PagedList
        query={useProPlayers(search.query, position)}
        getKey={proPlayer => proPlayer.id}
        renderItem={proPlayer => <ProPlayerRow proPlayer={proPlayer} onSelect={onSelect} />}
        empty={
          <EmptyState
            icon="account-question"
            title={t('stats.pros.emptyTitle')}
            message={t('stats.pros.emptyMessage')}
            action={{ label: t('stats.pros.showAll'), onPress: clearFilters }}
          />
        }
      />
      <Toolbar>
        <Text variant="small" color="secondaryText" align="center" isCompact numberOfLines={2}>
          {t('stats.pros.credit')}
        </Text>
      </Toolbar>
    </>
  );
}

export function ProPickerSheet({
  onSelect,
  ...sheet
}: SheetStateProps & ProSearchProps): ReactNode {
  const selectProPlayer = (proPlayer: ProPlayer): void => {
    onSelect(proPlayer);
    sheet.onClose();
  };
  return (
    <Sheet {...sheet} title={t('stats.compare.choose.pro')} isFullHeight>
      <ProSearch onSelect={selectProPlayer} />
    </Sheet>
  );
}
