import { type ReactNode, useEffect } from 'react';
import { type Booking, useBooking } from '@data/queries/bookings';
import {
  Button,
  Header,
  IconButton,
  QueryView,
  Row,
  Screen,
  ScrollContent,
  showErrorToast,
  SkeletonDetail,
} from '@ui/shared/components';
import { usePlatform } from '@ui/shared/hooks/usePlatform';
import { useServerTime } from '@ui/shared/hooks/useServerTime';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { hasReceipt } from '../bookingStatus';
import { ReceiptCard } from '../components/ReceiptCard';
import { ReceiptHeadline } from '../components/ReceiptHeadline';
import { UpcomingBookingDetails } from '../components/UpcomingBookingDetails';
import { formatSharedReceipt } from '../formatBooking';

export function BookingReceiptScreen({
  navigation,
  route,
}: ScreenProps<'BookingReceipt'>): ReactNode {
  const { bookingId } = route.params;
  const { shareSheet } = usePlatform();
  const serverTimeMs = useServerTime();
  const bookingQuery = useBooking(bookingId);

  const isUnpaid = bookingQuery.data !== undefined && !hasReceipt(bookingQuery.data);
  useEffect(() => {
    if (isUnpaid) {
      navigation.replace('BookingCheckout', { bookingId });
    }
  }, [isUnpaid, navigation, bookingId]);

  const renderReceipt = (booking: Booking): ReactNode => {
    const hasEnded = Date.parse(booking.endsAt) <= serverTimeMs;
    return (
      <ScrollContent isRefreshable>
        <ReceiptHeadline booking={booking} hasEnded={hasEnded} />
        <ReceiptCard booking={booking} />
        {booking.status === 'paid' && !hasEnded ? (
          <UpcomingBookingDetails booking={booking} />
        ) : (
          <Button
            label={t('bookings.receipt.bookAgain')}
            variant="secondary"
            onPress={() =>
              navigation.navigate('VenueDetail', {
                venueId: booking.venue.id,
                pitchId: booking.pitch.id,
              })
            }
          />
        )}
      </ScrollContent>
    );
  };

  return (
    <Screen
      header={
        <Header
          title={bookingQuery.data ? undefined : t('bookings.receipt.title')}
          isModal
          actions={
            bookingQuery.data && (
              <IconButton
                icon="share-variant"
                label={t('bookings.receipt.share')}
                onPress={() =>
                  shareSheet.shareText(formatSharedReceipt(bookingQuery.data)).catch(showErrorToast)
                }
              />
            )
          }
        />
      }
      footer={
        bookingQuery.data && (
          <Row>
            <Button
              label={t('bookings.title')}
              variant="secondary"
              flex
              onPress={() => navigation.popTo('MyBookings')}
            />
            <Button label={t('common.done')} flex onPress={() => navigation.popTo('Tabs')} />
          </Row>
        )
      }
    >
      <QueryView query={bookingQuery} skeleton={<SkeletonDetail />}>
        {booking => !isUnpaid && renderReceipt(booking)}
      </QueryView>
    </Screen>
  );
}
