import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, ListGroup, Row, SkeletonBlock } from '@ui/shared/components';
import { avatarSizes, spacing } from '@ui/shared/theme';
import { leagueSizes } from '@ui/shared/theme/features/leagues';

const TEAM_NAME_WIDTHS = ['80%', '65%', '55%', '85%', '70%', '60%', '80%', '65%'] as const;
const FIXTURE_ROW_COUNT = 5;

function CrestSkeleton(): ReactNode {
  return <SkeletonBlock width={avatarSizes.xs} height={avatarSizes.xs} isRound />;
}

export function TableSkeleton(): ReactNode {
  return (
    <ListGroup>
      {TEAM_NAME_WIDTHS.map((width, index) => (
        <Row key={index} style={styles.tableRow}>
          <SkeletonBlock width={spacing.lg} />
          <CrestSkeleton />
          <Column flex>
            <SkeletonBlock width={width} />
          </Column>
          <SkeletonBlock width="25%" />
        </Row>
      ))}
    </ListGroup>
  );
}

export function FixturesSkeleton(): ReactNode {
  return (
    <Column gap="md" style={styles.fixtures}>
      <SkeletonBlock width="55%" />
      <ListGroup>
        {Array.from({ length: FIXTURE_ROW_COUNT }, (_, index) => (
          <Row key={index} justify="center" style={styles.fixtureRow}>
            <SkeletonBlock width="22%" />
            <CrestSkeleton />
            <SkeletonBlock width="12%" />
            <CrestSkeleton />
            <SkeletonBlock width="22%" />
          </Row>
        ))}
      </ListGroup>
    </Column>
  );
}

export function CalendarSkeleton(): ReactNode {
  return (
    <Column gap="md">
      <SkeletonBlock height={leagueSizes.weekStrip} />
      <FixturesSkeleton />
    </Column>
  );
}

const styles = StyleSheet.create({
  tableRow: { height: leagueSizes.tableRow, paddingHorizontal: spacing.md },
  fixtures: { paddingTop: spacing.md },
  fixtureRow: { height: leagueSizes.fixtureRow },
});
