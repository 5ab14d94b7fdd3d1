import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Booking } from '@data/queries/bookings';
import { type Pitch, type Slot, usePitchSlots, type Venue } from '@data/queries/venues';
import { addDays, getTimezoneCity } from '@domain/dates';
import {
  EmptyState,
  IconNote,
  Section,
  SectionPlaceholder,
  SkeletonBlock,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { spacing } from '@ui/shared/theme';
import { fieldsSizes } from '@ui/shared/theme/features/fields';
import { TIME_OF_DAY_OPTIONS } from '../formatVenue';
import { useOpenCheckout } from '../hooks/useOpenCheckout';
import type { SlotHold } from '../hooks/useSlotHold';
import { SlotCell } from './SlotCell';

const SKELETON_CELL_COUNT = 12;

type SlotGridProps = {
  venue: Venue;
  pitch: Pitch;
  date: string;
  hold: Booking | undefined;
  slotHold: SlotHold;
  onDateChange(date: string): void;
};

function Grid({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.grid}>
      {Children.map(children, child => (
        <View style={styles.gridItem}>{child}</View>
      ))}
    </View>
  );
}

function SlotGridSkeleton(): ReactNode {
  return (
    <Grid>
      {Array.from({ length: SKELETON_CELL_COUNT }, (_, index) => (
        <SkeletonBlock key={index} height={fieldsSizes.slotCellHeight} />
      ))}
    </Grid>
  );
}

export function SlotGrid({
  venue,
  pitch,
  date,
  hold,
  slotHold,
  onDateChange,
}: SlotGridProps): ReactNode {
  const openCheckout = useOpenCheckout();
  const slotsQuery = usePitchSlots(pitch.id, date);
  const slots = slotsQuery.data;
  const { timezone } = venue;

  if (!slots) {
    return <SectionPlaceholder query={slotsQuery} skeleton={<SlotGridSkeleton />} />;
  }
  if (slots.length === 0) {
    const action = {
      label: t('fields.slots.nextDay'),
      onPress: () => onDateChange(addDays(date, 1)),
    };
    return (
      <EmptyState
        icon="calendar-remove"
        title={t('fields.slots.emptyTitle')}
        message={t('fields.slots.emptyMessage')}
        action={date < venue.lastBookableDate ? action : undefined}
      />
    );
  }

  const selection = slotHold.pendingRequest ?? {
    pitchId: hold?.pitch.id,
    startsAt: hold?.startsAt,
  };
  const renderSlot = (slot: Slot): ReactNode => {
    const { startsAt } = slot;
    const isSelected = selection.pitchId === pitch.id && selection.startsAt === startsAt;
    return (
      <SlotCell
        key={startsAt}
        slot={slot}
        timezone={timezone}
        isSelected={isSelected}
        isBookable={venue.isOnlineBookingAvailable}
        onPress={() =>
          slotHold.holdSlot({ pitch, startsAt, timezone }, isSelected ? openCheckout : undefined)
        }
      />
    );
  };
  return (
    <>
      {TIME_OF_DAY_OPTIONS.map(({ value, label }) => {
        const sectionSlots = slots.filter(slot => slot.timeOfDay === value);
        return (
          sectionSlots.length > 0 && (
            <Section key={value} title={label} isMinor>
              <Grid>{sectionSlots.map(renderSlot)}</Grid>
            </Section>
          )
        );
      })}
      <IconNote
        icon="clock-outline"
        message={t('fields.slots.timezone', { city: getTimezoneCity(timezone) })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  gridItem: { width: '25%', padding: spacing.xs },
});
