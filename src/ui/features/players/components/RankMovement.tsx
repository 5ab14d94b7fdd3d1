import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatInteger } from '@domain/numbers';
import { Icon, Row, Text } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { type ColorName, spacing } from '@ui/shared/theme';

type RankMovementProps = { movement: number | null; color?: ColorName };

export function RankMovement({ movement, color }: RankMovementProps): ReactNode {
  if (movement === 0) {
    return null;
  }
  const isDown = movement !== null && movement < 0;
  const textColor = color ?? (isDown ? 'danger' : 'accent');
  return (
    <Row gap="none">
      {movement !== null && (
        <View style={styles.arrow}>
          <Icon name={isDown ? 'menu-down' : 'menu-up'} size="sm" color={textColor} />
        </View>
      )}
      <Text variant="badge" color={textColor} isTabular isCompact>
        {movement === null ? t('rankings.new') : formatInteger(Math.abs(movement))}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The glyph is much narrower than its box.
  arrow: { marginLeft: -spacing.xs, marginRight: -spacing.xxs },
});
