import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { sizes } from '../../theme';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { ListRow, type ListRowProps } from '../ListRow';
import { Text } from '../Text';

type StepperProps = {
  label: string;
  value: number;
  onChange(value: number): void;
  min: number;
  max: number;
  step?: number;
};

export function Stepper({ label, value, onChange, min, max, step = 1 }: StepperProps): ReactNode {
  // A value between steps, such as a minimum of 1 with a step of 5, moves to the nearest step.
  const previousValue = Math.max(min, (Math.ceil(value / step) - 1) * step);
  const nextValue = Math.min(max, (Math.floor(value / step) + 1) * step);
  return (
    <Row gap="none">
      <IconButton
        icon="minus"
        label={t('common.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(previousValue)}
      />
      <Text
        variant="title"
        align="center"
        aria-live="polite"
        isTabular
        isCompact
        style={styles.value}
      >
        {value}
      </Text>
      <IconButton
        icon="plus"
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(nextValue)}
      />
    </Row>
  );
}

export function StepperRow({
  icon,
  subtitle,
  ...stepper
}: StepperProps & Pick<ListRowProps, 'icon' | 'subtitle'>): ReactNode {
  return (
    <ListRow
      title={stepper.label}
      subtitle={subtitle}
      icon={icon}
      controls={<Stepper {...stepper} />}
    />
  );
}

const styles = StyleSheet.create({
  value: { minWidth: sizes.touchTarget },
});
