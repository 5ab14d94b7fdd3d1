import type { ReactNode } from 'react';
import { type ChoiceProps, type IconName, ListRow, OptionSheet } from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';

type ChoiceRowProps<Value> = ChoiceProps<Value> & {
  icon: IconName;
  title: string;
  message?: string;
};

/** A settings row that shows its value and opens an OptionSheet. */
export function ChoiceRow<Value>({ icon, ...choice }: ChoiceRowProps<Value>): ReactNode {
  const sheet = useDisclosure();
  const selectedOption = choice.options.find(option => option.value === choice.value);
  return (
    <>
      <ListRow
        icon={icon}
        title={choice.title}
        subtitle={selectedOption?.label}
        onPress={sheet.open}
      />
      <OptionSheet {...choice} isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}
