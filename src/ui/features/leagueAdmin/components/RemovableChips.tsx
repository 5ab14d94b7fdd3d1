import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, Row } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';

type RemovableChipsProps<Value> = {
  values: Value[];
  onChange(values: Value[]): void;
  getLabel(value: Value): string;
  maxCount: number;
  addLabel: string;
  addAccessibilityLabel?: string;
  onAdd(): void;
};

/** A list of values as chips that a press removes, followed by a chip that adds one. */
export function RemovableChips<Value>({
  values,
  onChange,
  getLabel,
  maxCount,
  addLabel,
  addAccessibilityLabel,
  onAdd,
}: RemovableChipsProps<Value>): ReactNode {
  return (
    <Row wrap>
      {values.map((value, index) => (
        <View key={index} style={styles.chip}>
          <Chip
            label={getLabel(value)}
            accessibilityLabel={t('leagueAdmin.generate.removeValue', { value: getLabel(value) })}
            icon="close"
            onPress={() => onChange(values.filter((_, otherIndex) => otherIndex !== index))}
          />
        </View>
      ))}
      {values.length < maxCount && (
        <Chip
          label={addLabel}
          accessibilityLabel={addAccessibilityLabel}
          icon="plus"
          onPress={onAdd}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%' },
});
