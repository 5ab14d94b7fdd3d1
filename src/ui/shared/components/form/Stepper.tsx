import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { type BoundFieldProps, useFormField } from '../../hooks/useFormField';
import { t } from '../../i18n';
import { sizes } from '../../theme';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { ListRow, type ListRowProps } from '../ListRow';
import { Text } from '../Text';

const REPEAT_INTERVAL_MS = 80;

type StepButtonProps = {
  icon: 'minus' | 'plus';
  label: string;
  isDisabled: boolean;
  onStep(): void;
};

/** Steps once on a press, and repeatedly while it is held. */
function StepButton({ onStep, ...button }: StepButtonProps): ReactNode {
  const [isHeld, setIsHeld] = useState(false);
  // A disabled button reports no release.
  if (isHeld && button.isDisabled) {
    setIsHeld(false);
  }
  const repeatStep = useEffectEvent(onStep);
  useEffect(() => {
    if (isHeld) {
      const timer = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isHeld]);
  return (
    <IconButton
      {...button}
      onPress={onStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
    />
  );
}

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
      <StepButton
        icon="minus"
        label={t('common.decrease', { label })}
        isDisabled={value <= min}
        onStep={() => onChange(previousValue)}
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
      <StepButton
        icon="plus"
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onStep={() => onChange(nextValue)}
      />
    </Row>
  );
}

type StepperRowProps = StepperProps & Pick<ListRowProps, 'icon' | 'subtitle'>;

export function StepperRow({ icon, subtitle, ...stepper }: StepperRowProps): ReactNode {
  return (
    <ListRow
      title={stepper.label}
      subtitle={subtitle}
      icon={icon}
      controls={<Stepper {...stepper} />}
    />
  );
}

/** A StepperRow bound to a react-hook-form field. */
export function FormStepperRow<Values extends FieldValues, Output>({
  control,
  name,
  ...stepper
}: BoundFieldProps<Values, Output, number> &
  Omit<StepperRowProps, 'value' | 'onChange'>): ReactNode {
  const field = useFormField(control, name);
  return <StepperRow {...stepper} {...field} />;
}

const styles = StyleSheet.create({
  value: { minWidth: sizes.touchTarget },
});
