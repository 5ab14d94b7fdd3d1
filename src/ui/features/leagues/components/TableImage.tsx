import type { ReactNode } from 'react';
import type { League } from '@data/queries/leagues';
import type { Standings, StandingsScope } from '@data/queries/standings';
import { joinDetails } from '@domain/names';
import { Column, HeroCard, Logo, Row, Text } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { createThemedStyles, spacing } from '@ui/shared/theme';
import { listOwnTeamIds } from '../leagueTeams';
import { StandingsTable, type TableView } from './StandingsTable';
import { TableNotes } from './TableNotes';

type TableImageProps = {
  league: League;
  standings: Standings;
  view: TableView;
  scope: StandingsScope;
};

export function TableImage({ league, standings, view, scope }: TableImageProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.image}>
      <HeroCard gap="sm">
        <Row>
          <Logo isSmall />
          <Text
            variant="overline"
            color="heroSecondaryText"
            align="right"
            allowFontScaling={false}
            flex
          >
            {joinDetails(league.season, scope !== 'overall' && t(`leagues.table.scopes.${scope}`))}
          </Text>
        </Row>
        <Text variant="title" color="heroText" allowFontScaling={false}>
          {league.name}
        </Text>
      </HeroCard>
      {/* The full view scrolls sideways, which an image cannot. */}
      <StandingsTable
        standings={standings.items}
        highlightedTeamIds={listOwnTeamIds(league)}
        view={view === 'full' ? 'short' : view}
      />
      <TableNotes standings={standings} scope={scope} />
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  image: { padding: spacing.sm, backgroundColor: colors.background, pointerEvents: 'none' },
}));
