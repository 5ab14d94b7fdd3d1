import { getServerTime } from '@data/api/serverTime';
import type { Booking } from '@data/queries/bookings';
import { formatDate } from '@domain/dates';
import { formatAmount } from '@domain/money';
import { joinDetails } from '@domain/names';
import { formatSlotRange } from '@domain/slotTimes';
import { t } from '@ui/shared/i18n';
import { appendTimezone } from '@ui/shared/i18n/formatters';

type ReceiptLine = { label: string; value: string };

/** Returns "Thursday 14 January", with the year unless it is the current one. */
export function formatBookingDate({ startsAt, venue: { timezone } }: Booking): string {
  const isCurrentYear =
    formatDate(startsAt, timezone, 'year') === formatDate(getServerTime(), timezone, 'year');
  return formatDate(startsAt, timezone, isCurrentYear ? 'long' : 'longWithYear');
}

/** Returns "19:00–20:00", or "19:00–20:00 London time". */
export function formatBookingTime(booking: Booking): string {
  const { timezone } = booking.venue;
  return appendTimezone(formatSlotRange(booking, timezone), booking.startsAt, timezone);
}

export function listReceiptLines(booking: Booking): ReceiptLine[] {
  const { cardBrand: brand, cardLast4: last4 } = booking;
  return [
    { label: t('bookings.receipt.reference'), value: booking.reference },
    { label: t('bookings.receipt.address'), value: booking.venue.address },
    { label: t('bookings.receipt.team'), value: booking.team?.name ?? '' },
    {
      label: t('bookings.receipt.card'),
      value: brand && last4 ? t('bookings.receipt.cardNumber', { brand, last4 }) : '',
    },
    { label: t('bookings.checkout.total'), value: formatAmount(booking.amount, booking.currency) },
  ].filter(line => line.value !== '');
}

export function formatSharedReceipt(booking: Booking): string {
  return [
    joinDetails(t('common.appName'), t('bookings.receipt.title'), formatBookingStatus(booking)),
    joinDetails(booking.venue.name, booking.pitch.name),
    joinDetails(
      formatDate(booking.startsAt, booking.venue.timezone, 'longWithYear'),
      formatBookingTime(booking),
    ),
    ...listReceiptLines(booking).map(({ label, value }) => `${label}: ${value}`),
    formatAmountPerPlayer(booking),
  ].join('\n');
}

export function formatAmountPerPlayer({ amountPerPlayer, currency, pitch }: Booking): string {
  return t('bookings.checkout.split', {
    amount: formatAmount(amountPerPlayer, currency),
    count: 2 * pitch.size,
  });
}

export function formatBookingStatus({ status, isRefundPending }: Booking): string {
  return t(`bookings.statuses.${isRefundPending ? 'cancelled' : status}`);
}
