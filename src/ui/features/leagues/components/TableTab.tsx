import { type ReactNode, useState } from 'react';
import type { League } from '@data/queries/leagues';
import { type Standings, type StandingsScope, useStandings } from '@data/queries/standings';
import { joinDetails } from '@domain/names';
import {
  Button,
  Column,
  EmptyState,
  FilterChip,
  HeroCard,
  QueryView,
  Row,
  ScrollContent,
  SegmentedControl,
  ShareImageSheet,
  SkeletonRows,
  Text,
  Toolbar,
} from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { t } from '@ui/shared/i18n';
import { createThemedStyles, spacing } from '@ui/shared/theme';
import { formatPointsAdjustment } from '../formatters';
import { useSetupActions } from '../hooks/useSetupActions';
import { listOwnTeamIds } from '../leagueTeams';
import { StandingsTable, type TableView } from './StandingsTable';

const VIEWS: TableView[] = ['short', 'full', 'form'];
const VIEW_OPTIONS = VIEWS.map(value => ({ value, label: t(`leagues.table.views.${value}`) }));
const SCOPES: StandingsScope[] = ['overall', 'home', 'away'];
const SCOPE_OPTIONS = SCOPES.map(value => ({ value, label: t(`leagues.table.scopes.${value}`) }));

function listNotes({ items, adjustments }: Standings, scope: StandingsScope): string[] {
  const adjustmentNotes = adjustments.map(({ teamId, points, reason }) =>
    t('leagues.table.adjustment', {
      team: items.find(standing => standing.teamId === teamId)?.teamName ?? '',
      points: formatPointsAdjustment(points),
      reason,
    }),
  );
  const withdrawalNotes = items
    .filter(standing => standing.isWithdrawn)
    .map(standing => t('leagues.table.withdrawn', { team: standing.teamName }));
  return scope === 'overall' ? [...adjustmentNotes, ...withdrawalNotes] : withdrawalNotes;
}

function Notes({ notes }: { notes: string[] }): ReactNode {
  return notes.map((note, index) => (
    <Text key={index} variant="caption" color="secondaryText">
      {note}
    </Text>
  ));
}

type TableImageProps = {
  league: League;
  standings: Standings;
  view: TableView;
  scope: StandingsScope;
};

function TableImage({ league, standings, view, scope }: TableImageProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.image}>
      <HeroCard gap="xs">
        <Text variant="overline" color="heroSecondaryText">
          {joinDetails(
            t('common.appName'),
            league.season,
            scope !== 'overall' && t(`leagues.table.scopes.${scope}`),
          )}
        </Text>
        <Text variant="title" color="heroText">
          {league.name}
        </Text>
      </HeroCard>
      {/* The full view scrolls sideways, which an image cannot. */}
      <StandingsTable
        standings={standings.items}
        highlightedTeamIds={listOwnTeamIds(league)}
        view={view === 'full' ? 'short' : view}
      />
      <Notes notes={listNotes(standings, scope)} />
    </Column>
  );
}

export function TableTab({ league }: { league: League }): ReactNode {
  const [view, setView] = useState<TableView>('short');
  const [scope, setScope] = useState<StandingsScope>('overall');
  const standingsQuery = useStandings(league.id, scope);
  const setupActions = useSetupActions(league);
  const shareSheet = useDisclosure();
  const { pointsWin, pointsDraw } = league;

  if (standingsQuery.data?.items.length === 0) {
    return (
      <ScrollContent onRefresh={standingsQuery.refetch}>
        <EmptyState
          icon="format-list-numbered"
          title={t('leagues.table.emptyTitle')}
          message={t('leagues.table.emptyMessage')}
          action={setupActions.action}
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
      <QueryView query={standingsQuery} skeleton={<SkeletonRows rowCount={8} />}>
        {standings => (
          <ScrollContent onRefresh={standingsQuery.refetch}>
            <StandingsTable
              standings={standings.items}
              highlightedTeamIds={listOwnTeamIds(league)}
              view={view}
            />
            <Notes
              notes={[
                ...listNotes(standings, scope),
                t('leagues.table.rules', { pointsWin, pointsDraw }),
              ]}
            />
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

const useStyles = createThemedStyles(colors => ({
  image: { padding: spacing.sm, backgroundColor: colors.background, pointerEvents: 'none' },
}));
