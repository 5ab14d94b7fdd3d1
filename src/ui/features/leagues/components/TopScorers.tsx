import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type TopScorer, useTopScorers } from '@data/queries/standings';
import {
  Avatar,
  EmptyState,
  Icon,
  ListGroup,
  ListRow,
  QueryView,
  Row,
  ScrollContent,
  Text,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { leagueSizes } from '@ui/shared/theme/features/leagues';
import { useOpenScorer } from '../hooks/useOpenScorer';

function TopScorerRow({ scorer }: { scorer: TopScorer }): ReactNode {
  const openScorer = useOpenScorer();
  const { rank, name, teamName, goals, player } = scorer;
  return (
    <ListRow
      title={name}
      subtitle={teamName}
      accessibilityLabel={t('leagues.results.scorerLabel', { rank, name, teamName, count: goals })}
      onPress={() => openScorer(scorer)}
      leading={
        <Row>
          <Text variant="bodyBold" color="secondaryText" isTabular isCompact style={styles.rank}>
            {rank}
          </Text>
          <Avatar player={player ?? { id: name, displayName: name }} />
        </Row>
      }
      trailing={
        <Row gap="xs">
          <Text variant="title" color={rank === 1 ? 'accent' : 'text'} isTabular isCompact>
            {goals}
          </Text>
          <Icon name="soccer" size="sm" color={rank === 1 ? 'accent' : 'secondaryText'} />
        </Row>
      }
    />
  );
}

export function TopScorers({ leagueId }: { leagueId: string }): ReactNode {
  const scorersQuery = useTopScorers(leagueId);
  return (
    <QueryView query={scorersQuery}>
      {scorers => (
        <ScrollContent isRefreshable>
          {scorers.length === 0 ? (
            <EmptyState
              icon="soccer"
              title={t('leagues.results.noScorersTitle')}
              message={t('leagues.results.noScorersMessage')}
            />
          ) : (
            <ListGroup>
              {scorers.map(scorer => (
                <TopScorerRow
                  key={`${scorer.teamId}:${scorer.player?.id ?? scorer.name}`}
                  scorer={scorer}
                />
              ))}
            </ListGroup>
          )}
        </ScrollContent>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: leagueSizes.positionColumn },
});
