import { type ReactNode, useState } from 'react';
import type { Venue } from '@data/queries/venues';
import { useCancelVenueBooking, type VenueBooking } from '@data/queries/venueSchedule';
import { formatDate } from '@domain/dates';
import { formatAmount } from '@domain/money';
import { joinDetails } from '@domain/names';
import { formatSlotRange } from '@domain/slotTimes';
import {
  Banner,
  Button,
  ErrorBanner,
  ListGroup,
  ListRow,
  PlayerRow,
  Sheet,
  type SheetStateProps,
  showToast,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { getErrorMessage } from '@ui/shared/i18n/formatters';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { formatBookingKind, formatBookingTitle } from '../formatVenueBooking';

type BookingProps = { venue: Venue; booking: VenueBooking; onClose(): void };
type CancelOption = { label: string; consequence: string; includesLaterDates?: boolean };

function listCancelOptions(booking: VenueBooking): CancelOption[] {
  if (booking.kind === 'online' && booking.status === 'paid') {
    const consequence = t('venueAdmin.cancel.onlineMessage', {
      name: formatBookingTitle(booking),
      amount: formatAmount(booking.amount, booking.currency),
    });
    return [{ label: t('venueAdmin.cancel.online'), consequence }];
  }
  const consequence = t('venueAdmin.cancel.manualMessage');
  if (!booking.isWeekly) {
    return [{ label: t('venueAdmin.cancel.manual'), consequence }];
  }
  return [
    { label: t('venueAdmin.cancel.singleDate'), consequence },
    {
      label: t('venueAdmin.cancel.series'),
      consequence: t('venueAdmin.cancel.seriesMessage'),
      includesLaterDates: true,
    },
  ];
}

function CancelControls({ venue, booking, onClose }: BookingProps): ReactNode {
  const cancelBooking = useCancelVenueBooking(venue.id);
  const [selectedOption, setSelectedOption] = useState<CancelOption>();
  if (!selectedOption) {
    return listCancelOptions(booking).map(option => (
      <Button
        key={option.label}
        label={option.label}
        variant="danger"
        onPress={() => setSelectedOption(option)}
      />
    ));
  }
  const confirmCancellation = (): void =>
    cancelBooking.mutate(
      { bookingId: booking.id, includesLaterDates: selectedOption.includesLaterDates },
      {
        onSuccess() {
          showToast(t('venueAdmin.cancel.success'));
          onClose();
        },
      },
    );
  return (
    <>
      <Banner icon="alert-outline" message={selectedOption.consequence} />
      {cancelBooking.error && <ErrorBanner message={getErrorMessage(cancelBooking.error)} />}
      <Button
        label={t('venueAdmin.cancel.confirm')}
        variant="danger"
        isBusy={cancelBooking.isPending}
        onPress={confirmCancellation}
      />
      <Button label={t('venueAdmin.cancel.keep')} variant="secondary" onPress={onClose} />
    </>
  );
}

export function VenueBookingSheet({
  venue,
  booking,
  ...sheet
}: BookingProps & SheetStateProps): ReactNode {
  const navigation = useAppNavigation();
  const { player } = booking;
  const openPlayer = (playerId: string): void => {
    sheet.onClose();
    navigation.navigate('PlayerProfile', { playerId });
  };
  return (
    <Sheet {...sheet} title={formatBookingTitle(booking)}>
      <ListGroup>
        <ListRow
          icon="calendar-clock"
          title={joinDetails(
            formatDate(booking.startsAt, venue.timezone),
            formatSlotRange(booking, venue.timezone),
          )}
          subtitle={joinDetails(
            booking.pitch.name,
            booking.isWeekly && t('venueAdmin.schedule.weekly'),
          )}
        />
        {booking.kind !== 'closure' && (
          <ListRow
            icon={booking.kind === 'phone' ? 'phone-outline' : 'credit-card-outline'}
            title={formatAmount(booking.amount, booking.currency)}
            subtitle={joinDetails(formatBookingKind(booking), booking.reference)}
          />
        )}
        {player && (
          <PlayerRow
            player={player}
            subtitle={booking.teamName}
            onPress={() => openPlayer(player.id)}
          />
        )}
      </ListGroup>
      <CancelControls venue={venue} booking={booking} onClose={sheet.onClose} />
    </Sheet>
  );
}
