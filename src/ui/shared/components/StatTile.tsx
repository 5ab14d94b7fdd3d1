import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { spacing } from '../theme';
import { Card } from './Card';
import { Column } from './Layout';
import { Text } from './Text';

/** A figure and its label. Tiles share the width of a Row. */
export function StatTile({ value, label }: { value: string; label: string }): ReactNode {
  const valueVariant = useIsNarrowScreen() ? 'heading' : 'title';
  return (
    <Card padding="xs" style={styles.tile}>
      <Column gap="xxs" style={styles.content}>
        <Text variant={valueVariant} align="center" isTabular isCompact adjustsFontSizeToFit>
          {value}
        </Text>
        <Text variant="caption" color="secondaryText" align="center" isCompact>
          {label}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  content: { paddingVertical: spacing.sm },
});
