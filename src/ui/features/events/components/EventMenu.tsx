import { type ReactNode, useState } from 'react';
import { type EventDetail, type SeriesScope, useCancelEvent } from '@data/queries/events';
import { ConfirmSheet, MenuButton, type SheetAction, showToast } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

/** A manager's edit and cancel actions. */
export function EventMenu({ event }: { event: EventDetail }): ReactNode {
  const navigation = useAppNavigation();
  const cancelEvent = useCancelEvent(event.id);
  const [unconfirmedScope, setUnconfirmedScope] = useState<SeriesScope | null>(null);
  if (!event.canEdit) {
    return null;
  }

  const scope = unconfirmedScope ?? 'this';
  const buildCancelAction = (actionScope: SeriesScope): SheetAction => ({
    label: t(`events.cancel.${actionScope}`),
    icon: 'calendar-remove-outline',
    isDestructive: true,
    onPress: () => setUnconfirmedScope(actionScope),
  });
  return (
    <>
      <MenuButton
        label={t('common.moreOptions')}
        title={event.title}
        actions={[
          {
            label: t('events.form.editTitle'),
            icon: 'pencil-outline',
            onPress: () => navigation.navigate('EditEvent', { eventId: event.id }),
          },
          event.canReschedule && buildCancelAction('this'),
          event.canReschedule && event.isWeekly && buildCancelAction('thisAndLater'),
        ]}
      />
      <ConfirmSheet
        isOpen={unconfirmedScope !== null}
        onClose={() => setUnconfirmedScope(null)}
        title={t(`events.cancel.${scope}Title`)}
        message={t('events.cancel.message')}
        confirmLabel={t(`events.cancel.${scope}`)}
        cancelLabel={t('events.cancel.keep')}
        onConfirm={() =>
          cancelEvent.mutate(scope, { onSuccess: () => showToast(t('events.cancel.success')) })
        }
      />
    </>
  );
}
