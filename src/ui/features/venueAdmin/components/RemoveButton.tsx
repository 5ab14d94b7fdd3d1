import type { ReactNode } from 'react';
import { ConfirmSheet, IconButton } from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { t } from '@ui/shared/i18n';

type RemoveButtonProps = { name: string; consequence: string; onConfirm(): void };

export function RemoveButton({ name, consequence, onConfirm }: RemoveButtonProps): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('venueAdmin.settings.remove', { name })}
        onPress={sheet.open}
        isPlain
      />
      <ConfirmSheet
        title={t('venueAdmin.settings.removeTitle', { name })}
        message={consequence}
        confirmLabel={t('common.remove')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onConfirm={onConfirm}
      />
    </>
  );
}
