import type { ReactNode } from 'react';
import { useDisclosure } from '../../hooks/useDisclosure';
import { t } from '../../i18n';
import { Button } from '../Button';
import { Column, Row } from '../Layout';
import type { Option } from '../options';
import { Sheet } from '../Sheet';
import { type FieldProps, PickerField } from './Field';
import { WheelPicker } from './WheelPicker';

const MINUTE_STEP = 5;

type TimePickerProps = {
  /** A local time, "HH:mm". */
  value: string;
  onChange(localTime: string): void;
};

function buildOptions(limit: number, step: number, selectedValue: string): Option<string>[] {
  const values = Array.from({ length: limit / step }, (_, index) =>
    String(index * step).padStart(2, '0'),
  );
  return [...new Set([...values, selectedValue])].sort().map(value => ({ value, label: value }));
}

export function TimePicker({ value, onChange }: TimePickerProps): ReactNode {
  const [hour = '00', minute = '00'] = value.split(':');
  return (
    <Row gap="md">
      <Column flex>
        <WheelPicker
          label={t('common.hour')}
          options={buildOptions(24, 1, hour)}
          value={hour}
          onChange={newHour => onChange(`${newHour}:${minute}`)}
        />
      </Column>
      <Column flex>
        <WheelPicker
          label={t('common.minute')}
          options={buildOptions(60, MINUTE_STEP, minute)}
          value={minute}
          onChange={newMinute => onChange(`${hour}:${newMinute}`)}
        />
      </Column>
    </Row>
  );
}

export function TimeField({ value, onChange, ...field }: FieldProps & TimePickerProps): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <PickerField
        {...field}
        icon="clock-outline"
        isCompact
        valueLabel={value}
        onPress={sheet.open}
      />
      <Sheet title={field.label} isOpen={sheet.isOpen} onClose={sheet.close}>
        <TimePicker value={value} onChange={onChange} />
        <Button label={t('common.done')} onPress={sheet.close} />
      </Sheet>
    </>
  );
}
