import { type ReactNode, useState } from 'react';
import { useMe } from '@data/queries/me';
import { type Board, useRanking } from '@data/queries/rankings';
import {
  Column,
  EmptyState,
  Header,
  IconButton,
  PagedList,
  Screen,
  SkeletonDetail,
} from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { useServerTime } from '@ui/shared/hooks/useServerTime';
import { t } from '@ui/shared/i18n';
import { formatElapsedTime } from '@ui/shared/i18n/formatters';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { BoardFilters } from '../components/BoardFilters';
import { OwnRankingRow } from '../components/OwnRankingRow';
import { Podium } from '../components/Podium';
import { RankedPlayerRow } from '../components/RankedPlayerRow';
import { ScoreFormulaSheet } from '../components/ScoreFormulaSheet';

const GLOBAL_BOARD: Board = { period: 'allTime', cityId: null, position: null };

function EmptyBoard({ board, onReset }: { board: Board; onReset(): void }): ReactNode {
  const { popTo } = useAppNavigation();
  const isFiltered = board.period !== 'allTime' || board.cityId !== null || board.position !== null;
  return (
    <EmptyState
      icon="podium"
      title={t('rankings.emptyTitle')}
      message={t('rankings.emptyMessage')}
      action={
        isFiltered
          ? { label: t('rankings.clearFilters'), onPress: onReset }
          : {
              label: t('rankings.findLeague'),
              onPress: () => popTo('Tabs', { screen: 'LeaguesTab' }),
            }
      }
    />
  );
}

export function RankingsScreen(): ReactNode {
  const me = useMe().data;
  const nowMs = useServerTime();
  const formulaSheet = useDisclosure();
  const [board, setBoard] = useState(GLOBAL_BOARD);
  const { ranking, rowsQuery } = useRanking(board);
  const hasPlayers = ranking !== undefined && ranking.items.length > 0;
  const elapsedTime = ranking?.computedAt && formatElapsedTime(ranking.computedAt, nowMs);
  return (
    <Screen
      header={
        <Header
          title={t('rankings.title')}
          subtitle={elapsedTime ? t('common.updated', { elapsedTime }) : undefined}
          actions={
            ranking && (
              <IconButton
                icon="information-outline"
                label={t('rankings.formula.title')}
                onPress={formulaSheet.open}
              />
            )
          }
        />
      }
    >
      <BoardFilters board={board} ownCity={me?.city} onChange={setBoard} />
      <Column flex>
        <PagedList
          // A new board starts at its top.
          key={JSON.stringify(board)}
          query={rowsQuery}
          skeleton={<SkeletonDetail />}
          getKey={row => String(row.rank)}
          header={hasPlayers && <Podium rows={ranking.items} />}
          renderItem={row => <RankedPlayerRow row={row} isMe={row.player?.id === me?.id} />}
          empty={
            hasPlayers ? <></> : <EmptyBoard board={board} onReset={() => setBoard(GLOBAL_BOARD)} />
          }
        />
      </Column>
      {ranking && me && (
        <>
          <OwnRankingRow player={me} ownRanking={ranking.me} onPress={formulaSheet.open} />
          <ScoreFormulaSheet
            isOpen={formulaSheet.isOpen}
            onClose={formulaSheet.close}
            ranking={ranking}
          />
        </>
      )}
    </Screen>
  );
}
