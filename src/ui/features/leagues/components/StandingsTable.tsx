import type { ReactNode } from 'react';
import { ScrollView, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';
import type { Standing } from '@data/queries/standings';
import { formatSignedInteger } from '@domain/numbers';
import { Card, Column, Row, Text } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { createThemedStyles, sizes, spacing } from '@ui/shared/theme';
import { leagueSizes } from '@ui/shared/theme/features/leagues';
import { FormBadges } from './FormBadges';
import { StandingTeam } from './StandingTeam';

export type TableView = 'short' | 'full' | 'form';

const STAT_WIDTHS = {
  played: leagueSizes.narrowStatColumn,
  wins: leagueSizes.narrowStatColumn,
  draws: leagueSizes.narrowStatColumn,
  losses: leagueSizes.narrowStatColumn,
  goalsFor: leagueSizes.statColumn,
  goalsAgainst: leagueSizes.statColumn,
  goalDifference: leagueSizes.wideStatColumn,
  points: leagueSizes.pointsColumn,
};

type Stat = keyof typeof STAT_WIDTHS;

const FULL_STATS: Stat[] = [
  'played',
  'wins',
  'draws',
  'losses',
  'goalsFor',
  'goalsAgainst',
  'goalDifference',
];

type TableRows = { standings: Standing[]; highlightedTeamIds: readonly string[] };
type TableColumnProps = TableRows & {
  header: ReactNode;
  renderCell(standing: Standing): ReactNode;
  /** The team column's labels describe whole rows, so a screen reader skips the other columns. */
  isAccessible?: boolean;
  style?: StyleProp<ViewStyle>;
};

function ColumnTitle({
  name,
  style,
}: {
  name: Stat | 'position' | 'team' | 'form';
  style?: StyleProp<TextStyle>;
}): ReactNode {
  return (
    <Text variant="overline" color="secondaryText" align="center" isCompact style={style}>
      {t(`leagues.table.columns.${name}`)}
    </Text>
  );
}

// The table is laid out by column, so each column is as wide as its widest value and the middle ones can scroll.
function TableColumn({
  standings,
  highlightedTeamIds,
  header,
  renderCell,
  isAccessible,
  style,
}: TableColumnProps): ReactNode {
  const styles = useStyles();
  return (
    <Column aria-hidden={!isAccessible} style={style}>
      <Column justify="center" style={styles.headerCell}>
        {header}
      </Column>
      {standings.map(standing => (
        <Column
          key={standing.teamId}
          justify="center"
          style={[styles.cell, highlightedTeamIds.includes(standing.teamId) && styles.highlighted]}
        >
          {renderCell(standing)}
        </Column>
      ))}
    </Column>
  );
}

function formatStat(standing: Standing, stat: Stat): string {
  const value = standing[stat];
  const text = stat === 'goalDifference' || value < 0 ? formatSignedInteger(value) : String(value);
  return stat === 'points' && standing.pointsAdjustment !== 0 ? `${text}*` : text;
}

function StatColumn({
  stat,
  isSmall,
  ...rows
}: TableRows & { stat: Stat; isSmall?: boolean }): ReactNode {
  const styles = useStyles();
  const isPoints = stat === 'points';
  const variant = isSmall ? 'caption' : 'body';
  return (
    <TableColumn
      {...rows}
      header={<ColumnTitle name={stat} />}
      style={{ minWidth: STAT_WIDTHS[stat] + (isSmall || isPoints ? 0 : spacing.sm) }}
      renderCell={standing => (
        <Text
          variant={isPoints ? 'bodyBold' : variant}
          color={isPoints ? 'text' : 'secondaryText'}
          align="center"
          isTabular
          isCompact
          style={isSmall ? styles.smallValue : styles.value}
        >
          {formatStat(standing, stat)}
        </Text>
      )}
    />
  );
}

export function StandingsTable({ view, ...rows }: TableRows & { view: TableView }): ReactNode {
  const styles = useStyles();
  return (
    <Card padding="none" gap="none" style={styles.table}>
      <TableColumn
        {...rows}
        isAccessible
        style={view === 'full' ? styles.narrowTeamColumn : styles.flexibleColumn}
        header={
          <Row gap="xs" style={styles.value}>
            <ColumnTitle name="position" style={styles.position} />
            <ColumnTitle name="team" />
          </Row>
        }
        renderCell={standing => <StandingTeam standing={standing} isSmall={view === 'full'} />}
      />
      {view === 'short' && (
        <>
          <StatColumn {...rows} stat="played" />
          <StatColumn {...rows} stat="goalDifference" />
        </>
      )}
      {view === 'full' && (
        <ScrollView horizontal persistentScrollbar style={styles.scrollingColumns}>
          {FULL_STATS.map(stat => (
            <StatColumn key={stat} {...rows} stat={stat} isSmall />
          ))}
        </ScrollView>
      )}
      {view === 'form' ? (
        <TableColumn
          {...rows}
          header={
            <Row style={styles.form}>
              <ColumnTitle name="form" />
            </Row>
          }
          renderCell={standing => (
            <Row style={styles.form}>
              <FormBadges form={standing.form} />
            </Row>
          )}
        />
      ) : (
        <StatColumn {...rows} stat="points" />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  table: { flexDirection: 'row' },
  flexibleColumn: { flex: 1 },
  narrowTeamColumn: { width: leagueSizes.teamColumn, flexGrow: 1 },
  scrollingColumns: {
    flexGrow: 0,
    borderLeftWidth: sizes.border,
    borderRightWidth: sizes.border,
    borderColor: colors.border,
  },
  headerCell: { height: leagueSizes.tableHeaderRow },
  cell: { height: leagueSizes.tableRow, borderTopWidth: sizes.border, borderColor: colors.border },
  highlighted: { backgroundColor: colors.accentTint },
  position: { width: leagueSizes.positionColumn },
  value: { paddingHorizontal: spacing.xs },
  smallValue: { paddingHorizontal: spacing.xxs },
  form: { justifyContent: 'flex-end', paddingRight: spacing.sm },
}));
