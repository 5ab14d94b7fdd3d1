import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Card } from './Card';
import { Text } from './Text';

/** A figure and its label. Tiles share the width of a Row. */
export function StatTile({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <Card padding="xs" gap="xxs" style={styles.tile}>
      <Text variant="title" align="center" isTabular isCompact adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" color="secondaryText" align="center" isCompact>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, paddingVertical: spacing.md },
});
