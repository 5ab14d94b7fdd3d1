import { type ReactNode, useRef } from 'react';
import { t } from '../i18n';
import { Button } from './Button';
import { Sheet, type SheetStateProps } from './Sheet';

type ConfirmSheetProps = SheetStateProps & {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Defaults to true. */
  isDestructive?: boolean;
  /** Runs after the sheet has closed. */
  onConfirm(): void;
};

export function ConfirmSheet({
  confirmLabel,
  cancelLabel = t('common.cancel'),
  isDestructive = true,
  onConfirm,
  ...sheet
}: ConfirmSheetProps): ReactNode {
  const pendingAction = useRef<(() => void) | null>(null);
  const confirmAndClose = (): void => {
    pendingAction.current = onConfirm;
    sheet.onClose();
  };
  const runPendingAction = (): void => {
    pendingAction.current?.();
    pendingAction.current = null;
  };
  return (
    <Sheet
      {...sheet}
      icon={isDestructive ? 'alert-outline' : 'help-circle-outline'}
      tone={isDestructive ? 'danger' : 'accent'}
      onHidden={runPendingAction}
    >
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={confirmAndClose}
      />
      <Button label={cancelLabel} variant="secondary" onPress={sheet.onClose} />
    </Sheet>
  );
}
