import type { ReactNode } from 'react';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { ChoiceProps } from '../options';
import { OptionSheet } from '../OptionSheet';
import { type FieldProps, PickerField } from './Field';

type SelectFieldProps<Value> = FieldProps & ChoiceProps<Value> & { placeholder?: string };

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...field
}: SelectFieldProps<Value>): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <PickerField
        {...field}
        valueLabel={options.find(option => option.value === value)?.label}
        onPress={sheet.open}
      />
      <OptionSheet
        title={field.label}
        options={options}
        value={value}
        onChange={onChange}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </>
  );
}
