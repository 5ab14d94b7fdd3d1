import { type ReactNode, useEffect } from 'react';
import { type Booking, useBooking } from '@data/queries/bookings';
import {
  Banner,
  Column,
  Header,
  ListGroup,
  QueryView,
  Screen,
  ScrollContent,
  SkeletonBlock,
  SkeletonRows,
} from '@ui/shared/components';
import { usePlatform } from '@ui/shared/hooks/usePlatform';
import { useServerTime } from '@ui/shared/hooks/useServerTime';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { sizes } from '@ui/shared/theme';
import {
  COUNTDOWN_INTERVAL_MS,
  getRemainingHoldMs,
  hasReceipt,
  isActiveHold,
} from '../bookingStatus';
import { CancellationPolicyRow } from '../components/CancellationPolicyRow';
import { CheckoutSummary } from '../components/CheckoutSummary';
import { EndedHold } from '../components/EndedHold';
import { HoldCountdown } from '../components/HoldCountdown';
import { PaymentFooter } from '../components/PaymentFooter';
import { useReleaseHoldOnExit } from '../hooks/useReleaseHoldOnExit';

function CheckoutSkeleton(): ReactNode {
  return (
    <Column gap="md">
      <SkeletonBlock height={sizes.row} />
      <SkeletonRows rowCount={2} />
      <SkeletonBlock height={sizes.skeletonCard} />
    </Column>
  );
}

function CheckoutContent({
  booking,
  serverTimeMs,
}: {
  booking: Booking;
  serverTimeMs: number;
}): ReactNode {
  if (hasReceipt(booking)) {
    return null;
  }
  if (!isActiveHold(booking, serverTimeMs)) {
    return <EndedHold booking={booking} />;
  }
  return (
    <>
      {booking.isCapturePending ? (
        <Banner icon="timer-sand" message={t('bookings.checkout.capturePending')} />
      ) : (
        <HoldCountdown remainingMs={getRemainingHoldMs(booking, serverTimeMs)} />
      )}
      <CheckoutSummary booking={booking} />
      <ListGroup>
        <CancellationPolicyRow booking={booking} />
      </ListGroup>
    </>
  );
}

export function BookingCheckoutScreen({
  navigation,
  route,
}: ScreenProps<'BookingCheckout'>): ReactNode {
  const { bookingId } = route.params;
  const { haptics } = usePlatform();
  const serverTimeMs = useServerTime(COUNTDOWN_INTERVAL_MS);
  const bookingQuery = useBooking(bookingId);
  const booking = bookingQuery.data;
  useReleaseHoldOnExit(booking);

  // The settlement job can also complete the payment while this screen is open.
  const isComplete = booking !== undefined && hasReceipt(booking);
  useEffect(() => {
    if (isComplete) {
      haptics.playSuccess();
      navigation.replace('BookingReceipt', { bookingId });
    }
  }, [isComplete, haptics, navigation, bookingId]);

  return (
    <Screen
      header={<Header title={t('bookings.checkout.title')} subtitle={booking?.venue.name} />}
      footer={booking && isActiveHold(booking, serverTimeMs) && <PaymentFooter booking={booking} />}
    >
      <QueryView query={bookingQuery} skeleton={<CheckoutSkeleton />}>
        {loadedBooking => (
          <ScrollContent>
            <CheckoutContent booking={loadedBooking} serverTimeMs={serverTimeMs} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
