import type { ReactNode } from 'react';
import { getServerTime } from '@data/api/serverTime';
import type { FreeSlot, VenueSearchResult } from '@data/queries/venues';
import { addDays, formatCalendarDate, getCalendarDate } from '@domain/dates';
import { formatShortAmount } from '@domain/money';
import { formatSlotTime } from '@domain/slotTimes';
import { formatTimezoneLabel } from '@ui/features/events';
import { Banner, Card, ChipRow, Column, Pressable, Row, Text } from '@ui/shared/components';
import { useHasLargeText } from '@ui/shared/hooks/useHasLargeText';
import { t } from '@ui/shared/i18n';
import { createThemedStyles, opacities, radius, sizes, spacing } from '@ui/shared/theme';
import { formatVenueDetails } from '../formatVenue';
import { useOpenCheckout } from '../hooks/useOpenCheckout';
import type { SlotHold } from '../hooks/useSlotHold';
import type { SlotFilter } from './SlotFilterChips';
import { VenueThumbnail } from './VenuePhoto';

type VenueProps = { venue: VenueSearchResult; slotHold: SlotHold };
type VenueCardProps = VenueProps & {
  filter: SlotFilter;
  /** True while `venue` is a result of the previous filter. */
  isOutdated: boolean;
  onPress(): void;
};

function formatSlotDay(startsAt: string, timezone: string): string {
  const date = getCalendarDate(startsAt, timezone);
  const today = getCalendarDate(getServerTime(), timezone);
  if (date === today) {
    return t('fields.today');
  }
  return date === addDays(today, 1) ? t('fields.tomorrow') : formatCalendarDate(date);
}

function formatNoFreeSlots({ date, timeOfDay }: SlotFilter): string {
  const period = date
    ? t('fields.noFreeSlots.onDate', { date: formatCalendarDate(date).replaceAll(' ', '\u00A0') })
    : t('fields.noFreeSlots.inNextWeek');
  return t(`fields.noFreeSlots.${timeOfDay ?? 'anyTime'}`, { period });
}

function FreeSlotChip({ venue, slot, slotHold }: VenueProps & { slot: FreeSlot }): ReactNode {
  const styles = useStyles();
  const openCheckout = useOpenCheckout();
  const { pendingRequest } = slotHold;
  const isPending =
    pendingRequest?.pitchId === slot.pitch.id && pendingRequest.startsAt === slot.startsAt;
  const time = formatSlotTime(slot.startsAt, venue.timezone);
  const price = formatShortAmount(slot.price, slot.currency);
  return (
    <Pressable
      role="button"
      label={t('fields.bookSlot', { time, venue: venue.name, price })}
      aria-busy={isPending}
      hitSlop={spacing.xs}
      onPress={() => slotHold.holdSlot({ ...slot, timezone: venue.timezone }, openCheckout)}
      style={[styles.slot, isPending && styles.pendingSlot]}
    >
      <Text variant="captionStrong" color="accent" isTabular isCompact>
        {time}
      </Text>
    </Pressable>
  );
}

export function VenueCard({
  venue,
  slotHold,
  filter,
  isOutdated,
  onPress,
}: VenueCardProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const details = formatVenueDetails(venue);
  const price = formatShortAmount(venue.minPrice, venue.currency);
  const [firstSlot] = venue.freeSlots;
  const timezoneLabel = firstSlot && formatTimezoneLabel(firstSlot.startsAt, venue.timezone);
  return (
    <Card>
      <Pressable
        role="button"
        label={`${venue.name}, ${details}, ${t('fields.fromPrice')} ${price}`}
        hitSlop={spacing.sm}
        onPress={onPress}
      >
        <Row gap="md">
          <VenueThumbnail venue={venue} />
          <Column flex>
            <Row align="baseline" justify="space-between" wrap={hasLargeText}>
              <Text variant="bodyStrong" numberOfLines={3}>
                {venue.name}
              </Text>
              <Row gap="xs" align="baseline">
                <Text variant="caption" color="secondaryText" isCompact>
                  {t('fields.fromPrice')}
                </Text>
                <Text variant="heading" isCompact>
                  {price}
                </Text>
              </Row>
            </Row>
            <Text variant="caption" color="secondaryText">
              {details}
            </Text>
          </Column>
        </Row>
      </Pressable>
      {firstSlot ? (
        // The key resets the scroll position when the list recycles this card.
        <ChipRow key={venue.id}>
          <Column justify="center">
            <Text variant="captionStrong" color="secondaryText" isCompact>
              {formatSlotDay(firstSlot.startsAt, venue.timezone)}
            </Text>
            {timezoneLabel ? (
              <Text variant="small" color="secondaryText" isCompact>
                {timezoneLabel}
              </Text>
            ) : null}
          </Column>
          {venue.freeSlots.map(slot => (
            <FreeSlotChip key={slot.startsAt} venue={venue} slot={slot} slotHold={slotHold} />
          ))}
        </ChipRow>
      ) : (
        <Banner
          icon={isOutdated ? 'clock-outline' : 'calendar-remove-outline'}
          tone="neutral"
          message={isOutdated ? t('fields.searchingSlots') : formatNoFreeSlots(filter)}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  slot: {
    minHeight: sizes.chip,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: sizes.border,
    borderColor: colors.primary,
    backgroundColor: colors.accentTint,
  },
  pendingSlot: { opacity: opacities.disabled },
}));
