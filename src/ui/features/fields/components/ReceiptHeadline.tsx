import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Booking } from '@data/queries/bookings';
import { formatAmount } from '@domain/money';
import { Column, Icon, Text } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { createThemedStyles, radius, spacing } from '@ui/shared/theme';
import { fieldsSizes } from '@ui/shared/theme/features/fields';

export function ReceiptHeadline({
  booking,
  hasEnded,
}: {
  booking: Booking;
  hasEnded: boolean;
}): ReactNode {
  const styles = useStyles();
  const isPaid = booking.status === 'paid';
  const paidState = hasEnded ? 'played' : 'upcoming';
  const refundMessage = t(
    booking.isRefundPending ? 'bookings.receipt.refundPending' : 'bookings.receipt.refunded',
    {
      amount: formatAmount(booking.amount, booking.currency),
    },
  );
  return (
    <Column gap="xs" align="center" style={styles.container}>
      <View style={[styles.ring, isPaid && styles.paidRing]}>
        <View style={[styles.circle, isPaid && styles.paidCircle]}>
          <Icon
            name={isPaid ? 'check-bold' : 'cash-refund'}
            size="xl"
            color={isPaid ? 'onPrimary' : 'secondaryText'}
          />
        </View>
      </View>
      <Text role="heading" variant="display" align="center">
        {t(`bookings.receipt.headlines.${isPaid ? paidState : 'refunded'}`)}
      </Text>
      <Text color="secondaryText" align="center">
        {isPaid ? t('bookings.receipt.emailed') : refundMessage}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { paddingBottom: spacing.sm },
  ring: {
    marginBottom: spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
  paidRing: { backgroundColor: colors.accentTint },
  circle: {
    width: fieldsSizes.receiptIcon,
    height: fieldsSizes.receiptIcon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  paidCircle: { backgroundColor: colors.primary },
}));
