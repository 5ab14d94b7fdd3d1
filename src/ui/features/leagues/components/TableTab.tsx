import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { League } from '@data/queries/leagues';
import { type StandingsScope, useStandings } from '@data/queries/standings';
import {
  Button,
  Column,
  EmptyState,
  FilterChip,
  IconNote,
  QueryView,
  Row,
  ScrollContent,
  SegmentedControl,
  ShareImageSheet,
  Text,
  Toolbar,
} from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { t } from '@ui/shared/i18n';
import { sizes } from '@ui/shared/theme';
import { useSetupActions } from '../hooks/useSetupActions';
import { listOwnTeamIds } from '../leagueTeams';
import { TableSkeleton } from './LeagueSkeletons';
import { StandingsTable, type TableView } from './StandingsTable';
import { TableImage } from './TableImage';
import { TableNotes } from './TableNotes';

const VIEWS: TableView[] = ['short', 'full', 'form'];
const VIEW_OPTIONS = VIEWS.map(value => ({ value, label: t(`leagues.table.views.${value}`) }));
const SCOPES: StandingsScope[] = ['overall', 'home', 'away'];
const SCOPE_OPTIONS = SCOPES.map(value => ({ value, label: t(`leagues.table.scopes.${value}`) }));

export function TableTab({ league }: { league: League }): ReactNode {
  const [view, setView] = useState<TableView>('short');
  const [scope, setScope] = useState<StandingsScope>('overall');
  const standingsQuery = useStandings(league.id, scope);
  const setupActions = useSetupActions(league);
  const shareSheet = useDisclosure();
  const hasHiddenColumn = useWindowDimensions().width < sizes.narrowScreen;
  const { pointsWin, pointsDraw } = league;

  if (standingsQuery.data?.items.length === 0) {
    return (
      <ScrollContent isRefreshable>
        <EmptyState
          icon="format-list-numbered"
          title={t('leagues.table.emptyTitle')}
          message={t('leagues.table.emptyMessage')}
          {...setupActions}
        />
      </ScrollContent>
    );
  }
  return (
    <>
      <Toolbar>
        <Row>
          <Column flex>
            <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
          </Column>
          <FilterChip
            title={t('leagues.table.scope')}
            options={SCOPE_OPTIONS}
            value={scope}
            onChange={setScope}
          />
        </Row>
      </Toolbar>
      <QueryView query={standingsQuery} skeleton={<TableSkeleton />}>
        {standings => (
          <ScrollContent isRefreshable>
            {view === 'full' && hasHiddenColumn && (
              <IconNote icon="gesture-swipe-horizontal" message={t('leagues.table.swipeHint')} />
            )}
            <StandingsTable
              standings={standings.items}
              highlightedTeamIds={listOwnTeamIds(league)}
              view={view}
            />
            <TableNotes standings={standings} scope={scope} />
            <Text variant="caption" color="secondaryText">
              {t('leagues.table.rules', { pointsWin, pointsDraw })}
            </Text>
            <Button
              label={t('leagues.table.share')}
              icon="share-variant"
              variant="secondary"
              onPress={shareSheet.open}
            />
            <ShareImageSheet
              title={t('leagues.table.share')}
              fileName="league-table"
              isOpen={shareSheet.isOpen}
              onClose={shareSheet.close}
            >
              <TableImage league={league} standings={standings} view={view} scope={scope} />
            </ShareImageSheet>
          </ScrollContent>
        )}
      </QueryView>
    </>
  );
}
