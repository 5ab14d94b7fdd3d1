import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, Row, StepperRow } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { spacing } from '@ui/shared/theme';
import { formatMetricCount, METRIC_ICONS } from '../metrics';

const MAX_MINUTES = 180;
const PRESET_MINUTES = [30, 45, 60, 75, 90];

type MinutesFieldProps = { value: number; onChange(minutes: number): void };

export function MinutesField({ value, onChange }: MinutesFieldProps): ReactNode {
  return (
    <View>
      <StepperRow
        icon={METRIC_ICONS.minutes}
        label={t('stats.metrics.minutes')}
        value={value}
        onChange={onChange}
        min={1}
        max={MAX_MINUTES}
      />
      <Row justify="flex-end" wrap style={styles.presets}>
        {PRESET_MINUTES.map(minutes => (
          <Chip
            key={minutes}
            label={`${minutes}′`}
            accessibilityLabel={formatMetricCount('minutes', minutes)}
            isSelected={minutes === value}
            onPress={() => onChange(minutes)}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  presets: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
