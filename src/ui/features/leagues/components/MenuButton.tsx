import type { ReactNode } from 'react';
import { ActionSheet, IconButton, type SheetAction } from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { t } from '@ui/shared/i18n';

type MenuButtonProps = { title: string; actions: (SheetAction | false)[]; isPlain?: boolean };

export function MenuButton({ title, actions, isPlain }: MenuButtonProps): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('leagues.options', { title })}
        isPlain={isPlain}
        onPress={sheet.open}
      />
      <ActionSheet title={title} actions={actions} isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}
