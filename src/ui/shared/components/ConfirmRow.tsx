import type { ReactNode } from 'react';
import { useDisclosure } from '../hooks/useDisclosure';
import { ConfirmSheet } from './ConfirmSheet';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

type ConfirmRowProps = {
  icon: IconName;
  label: string;
  /** The question, and the consequence, in the sheet. */
  title: string;
  message: string;
  isDestructive?: boolean;
  onConfirm(): void;
};

/** A settings row whose action needs a confirmation. */
export function ConfirmRow({
  icon,
  label,
  isDestructive = true,
  ...confirmation
}: ConfirmRowProps): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <ListRow
        icon={icon}
        title={label}
        titleColor={isDestructive ? 'danger' : 'text'}
        trailing={false}
        onPress={sheet.open}
      />
      <ConfirmSheet
        {...confirmation}
        confirmLabel={label}
        isDestructive={isDestructive}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </>
  );
}
