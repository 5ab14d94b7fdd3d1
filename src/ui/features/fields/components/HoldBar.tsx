import type { ReactNode } from 'react';
import type { Booking } from '@data/queries/bookings';
import { formatDate } from '@domain/dates';
import { formatShortAmount } from '@domain/money';
import { joinDetails } from '@domain/names';
import { formatMinutesAndSeconds, formatSlotTime } from '@domain/slotTimes';
import { Button, Column, Row, Text } from '@ui/shared/components';
import { useServerTime } from '@ui/shared/hooks/useServerTime';
import { useHasLargeText } from '@ui/shared/hooks/useHasLargeText';
import { t } from '@ui/shared/i18n';
import { COUNTDOWN_INTERVAL_MS, getRemainingHoldMs } from '../bookingStatus';
import { useOpenCheckout } from '../hooks/useOpenCheckout';

/** A screen footer that leads from the user's hold to its checkout. */
export function HoldBar({ hold }: { hold: Booking }): ReactNode {
  const openCheckout = useOpenCheckout();
  const hasLargeText = useHasLargeText();
  const countdown = formatMinutesAndSeconds(
    getRemainingHoldMs(hold, useServerTime(COUNTDOWN_INTERVAL_MS)),
  );
  const { timezone } = hold.venue;
  return (
    <Row gap="md">
      <Column flex>
        <Text variant="bodyStrong" isCompact numberOfLines={2}>
          {joinDetails(
            formatDate(hold.startsAt, timezone),
            formatSlotTime(hold.startsAt, timezone),
            formatShortAmount(hold.amount, hold.currency),
          )}
        </Text>
        <Text variant="caption" color="secondaryText" isTabular isCompact numberOfLines={2}>
          {hold.isCapturePending
            ? t('bookings.hold.confirming')
            : t('bookings.hold.remaining', { countdown })}
        </Text>
      </Column>
      <Button
        label={t('bookings.hold.continue')}
        isSmall={hasLargeText}
        onPress={() => openCheckout(hold)}
      />
    </Row>
  );
}
