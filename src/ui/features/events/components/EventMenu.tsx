import type { ReactNode } from 'react';
import { type EventDetail, type SeriesScope, useCancelEvent } from '@data/queries/events';
import { MenuButton, type SheetAction, showToast } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

/** A manager's edit and cancel actions. */
export function EventMenu({ event }: { event: EventDetail }): ReactNode {
  const navigation = useAppNavigation();
  const cancelEvent = useCancelEvent(event.id);
  if (!event.canEdit) {
    return null;
  }

  const buildCancelAction = (scope: SeriesScope): SheetAction => ({
    label: t(`events.cancel.${scope}`),
    icon: 'calendar-remove-outline',
    isDestructive: true,
    confirmation: {
      title: t(`events.cancel.${scope}Title`),
      message: t('events.cancel.message'),
      cancelLabel: t('events.cancel.keep'),
    },
    onPress: () =>
      cancelEvent.mutate(scope, { onSuccess: () => showToast(t('events.cancel.success')) }),
  });
  return (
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
  );
}
