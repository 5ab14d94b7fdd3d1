import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { TeamSummary } from '@data/api/types';
import { Column, Crest, Row, Text } from '@ui/shared/components';
import { useHasLargeText } from '@ui/shared/hooks/useHasLargeText';
import { useIsNarrowScreen } from '@ui/shared/hooks/useIsNarrowScreen';
import { spacing } from '@ui/shared/theme';
import { leagueSizes } from '@ui/shared/theme/features/leagues';

type MatchupRowProps = { homeTeam: TeamSummary; awayTeam: TeamSummary; children: ReactNode };

function MirroredTeams({ homeTeam, awayTeam, children }: MatchupRowProps): ReactNode {
  const isNarrow = useIsNarrowScreen();
  const nameVariant = isNarrow ? 'captionStrong' : 'bodyStrong';
  return (
    <Row gap={isNarrow ? 'xs' : 'sm'} style={styles.mirrored}>
      <Text variant={nameVariant} align="right" numberOfLines={2} flex>
        {homeTeam.name}
      </Text>
      <Row gap="xs">
        <Crest team={homeTeam} size="xs" />
        <Column align="center" style={styles.score}>
          {children}
        </Column>
        <Crest team={awayTeam} size="xs" />
      </Row>
      <Text variant={nameVariant} numberOfLines={2} flex>
        {awayTeam.name}
      </Text>
    </Row>
  );
}

function StackedTeams({ homeTeam, awayTeam, children }: MatchupRowProps): ReactNode {
  return (
    <Row style={styles.stacked}>
      <Column gap="xs" flex>
        {[homeTeam, awayTeam].map((team, index) => (
          <Row key={index}>
            <Crest team={team} size="sm" />
            <Text variant="captionStrong" numberOfLines={2} flex>
              {team.name}
            </Text>
          </Row>
        ))}
      </Column>
      <Column align="center" style={styles.score}>
        {children}
      </Column>
    </Row>
  );
}

/** Two teams mirrored around a kick-off time or a score, or stacked beside it with large text. */
export function MatchupRow(props: MatchupRowProps): ReactNode {
  return useHasLargeText() ? <StackedTeams {...props} /> : <MirroredTeams {...props} />;
}

const styles = StyleSheet.create({
  mirrored: { minHeight: leagueSizes.fixtureRow, padding: spacing.sm },
  stacked: { padding: spacing.md },
  score: { minWidth: leagueSizes.scoreColumn },
});
