import type { ReactNode } from 'react';
import type { ManualBookingResult } from '@data/queries/venueSchedule';
import { formatCalendarDate } from '@domain/dates';
import {
  Banner,
  Button,
  Header,
  IconTile,
  ListGroup,
  ListRow,
  Screen,
  ScrollContent,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useGoBack } from '@ui/shared/navigation/useAppNavigation';

/** Names the dates of a weekly series that were already taken. */
export function ManualBookingConflicts({ result }: { result: ManualBookingResult }): ReactNode {
  const goBack = useGoBack();
  return (
    <Screen
      header={<Header title={t('venueAdmin.manualForm.conflictTitle')} isModal />}
      footer={<Button label={t('common.done')} onPress={goBack} />}
    >
      <ScrollContent>
        <Banner
          icon="calendar-alert"
          message={t('venueAdmin.manualForm.conflictMessage', { count: result.bookingIds.length })}
        />
        <ListGroup>
          {result.conflictDates.map(date => (
            <ListRow
              key={date}
              leading={<IconTile name="calendar-remove" tone="warning" />}
              title={formatCalendarDate(date, 'long')}
            />
          ))}
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
