import type { ReactNode } from 'react';
import { useDisclosure } from '../hooks/useDisclosure';
import { ListGroup } from './Card';
import { Chip } from './Chip';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { ChoiceProps } from './options';
import { Pressable } from './Pressable';
import { Sheet, type SheetStateProps } from './Sheet';

export function OptionList<Value>({ options, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <ListGroup>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
          >
            <ListRow
              title={option.label}
              subtitle={option.description}
              trailing={
                <Icon
                  name={isSelected ? 'check-circle' : 'circle-outline'}
                  color={isSelected ? 'accent' : 'inputOutline'}
                />
              }
            />
          </Pressable>
        );
      })}
    </ListGroup>
  );
}

type OptionSheetProps<Value> = SheetStateProps &
  ChoiceProps<Value> & { title: string; message?: string };

export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheet
}: OptionSheetProps<Value>): ReactNode {
  const selectValue = (selectedValue: Value): void => {
    onChange(selectedValue);
    sheet.onClose();
  };
  return (
    <Sheet {...sheet}>
      <OptionList options={options} value={value} onChange={selectValue} />
    </Sheet>
  );
}

/** A chip that opens an OptionSheet. It is highlighted unless the first option is selected. */
export function FilterChip<Value>({
  title,
  ...choice
}: ChoiceProps<Value> & { title: string }): ReactNode {
  const sheet = useDisclosure();
  const selectedIndex = choice.options.findIndex(option => option.value === choice.value);
  const label = choice.options[selectedIndex]?.label ?? title;
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        isSelected={selectedIndex > 0}
        hasMenu
        onPress={sheet.open}
      />
      <OptionSheet {...choice} title={title} isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}
