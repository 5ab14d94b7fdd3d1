import type { ReactNode } from 'react';
import type { FreeSlot } from '@data/queries/venues';
import type { VenueBooking } from '@data/queries/venueSchedule';
import { formatShortAmount } from '@domain/money';
import { formatSlotTime } from '@domain/slotTimes';
import { Icon, Pressable, Row, Text } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { createThemedStyles, radius, sizes, spacing } from '@ui/shared/theme';
import { formatBookingKind, formatBookingTitle } from '../formatVenueBooking';

type BlockProps = { timezone: string; onPress(): void };

export function BookingBlock({
  booking,
  timezone,
  onPress,
}: BlockProps & { booking: VenueBooking }): ReactNode {
  const styles = useStyles();
  const title = formatBookingTitle(booking);
  const kind = formatBookingKind(booking);
  return (
    <Pressable
      role="button"
      label={[title, kind, formatSlotTime(booking.startsAt, timezone), booking.pitch.name].join(
        ', ',
      )}
      onPress={onPress}
      style={[
        styles.block,
        styles.booking,
        styles[booking.status === 'held' ? 'held' : booking.kind],
      ]}
    >
      <Text variant="badge" isCompact numberOfLines={2}>
        {title}
      </Text>
      <Row gap="xxs">
        <Text variant="small" color="secondaryText" isCompact>
          {kind}
        </Text>
        {booking.isWeekly && <Icon name="repeat" size="xs" color="secondaryText" />}
      </Row>
    </Pressable>
  );
}

export function FreeSlotBlock({
  slot,
  timezone,
  onPress,
}: BlockProps & { slot: FreeSlot }): ReactNode {
  const styles = useStyles();
  const time = formatSlotTime(slot.startsAt, timezone);
  return (
    <Pressable
      role="button"
      label={t('venueAdmin.schedule.freeSlot', { time, pitch: slot.pitch.name })}
      onPress={onPress}
      style={[styles.block, styles.free]}
    >
      <Icon name="plus" size="xs" color="secondaryText" />
      <Text variant="small" color="secondaryText" isCompact>
        {formatShortAmount(slot.price, slot.currency)}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  block: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.badge,
    borderWidth: sizes.border,
  },
  booking: { paddingHorizontal: spacing.sm },
  online: { borderColor: colors.primary, backgroundColor: colors.accentTint },
  held: { borderColor: colors.warning, borderStyle: 'dashed', backgroundColor: colors.warningTint },
  phone: { borderColor: colors.secondSeries, backgroundColor: colors.surface },
  closure: { borderColor: colors.inputOutline, backgroundColor: colors.raised },
  free: { alignItems: 'center', borderColor: colors.border },
}));
