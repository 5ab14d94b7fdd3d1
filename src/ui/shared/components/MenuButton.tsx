import type { ReactNode } from 'react';
import { useDisclosure } from '../hooks/useDisclosure';
import { t } from '../i18n';
import { ActionSheet, type SheetAction } from './ActionSheet';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

type MenuButtonProps = {
  title: string;
  actions: (SheetAction | false)[];
  /** The button's accessibility label. Defaults to "<title> options". */
  label?: string;
  icon?: IconName;
  isPlain?: boolean;
};

/** An icon button that opens an ActionSheet. */
export function MenuButton({
  title,
  actions,
  label = t('common.options', { title }),
  icon = 'dots-horizontal',
  isPlain,
}: MenuButtonProps): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <IconButton icon={icon} label={label} isPlain={isPlain} onPress={sheet.open} />
      <ActionSheet title={title} actions={actions} isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}
