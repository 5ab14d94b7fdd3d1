import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import type { FreeSlot, Venue } from '@data/queries/venues';
import type { VenueBooking, VenueSchedule } from '@data/queries/venueSchedule';
import { formatTime } from '@domain/dates';
import { getDurationMinutes } from '@domain/eventTimes';
import { HOUR_MS, listHourStarts, type TimeRange } from '@domain/slotTimes';
import { Row, Text } from '@ui/shared/components';
import { gutter, spacing } from '@ui/shared/theme';
import { fieldsSizes } from '@ui/shared/theme/features/fields';
import { BookingBlock, FreeSlotBlock } from './ScheduleBlocks';

const SHORT_ENTRY_MINUTES = 45;

type ScheduleGridProps = {
  venue: Venue;
  /** Has at least one booking or free slot. */
  schedule: VenueSchedule;
  onSelectBooking(booking: VenueBooking): void;
  onSelectFreeSlot(slot: FreeSlot): void;
};

/** A day's timeline, with one column per pitch. */
export function ScheduleGrid({
  venue,
  schedule,
  onSelectBooking,
  onSelectFreeSlot,
}: ScheduleGridProps): ReactNode {
  const { timezone } = venue;
  const entries = [...schedule.bookings, ...schedule.freeSlots].sort(
    (first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt),
  );
  const hourStarts = listHourStarts(entries, timezone);
  const [firstHourStart = 0] = hourStarts;
  const hasShortEntry = entries.some(
    entry => getDurationMinutes(entry.startsAt, entry.endsAt) < SHORT_ENTRY_MINUTES,
  );
  const hourHeight = hasShortEntry ? fieldsSizes.tallScheduleHour : fieldsSizes.scheduleHour;

  const buildPositionStyle = (range: TimeRange): ViewStyle => ({
    top:
      fieldsSizes.scheduleHeader +
      ((Date.parse(range.startsAt) - firstHourStart) / HOUR_MS) * hourHeight,
    height: (getDurationMinutes(range.startsAt, range.endsAt) / 60) * hourHeight,
  });

  return (
    <Row gap="none" align="stretch" style={styles.grid}>
      <View aria-hidden style={styles.axis}>
        {hourStarts.map(hourStart => (
          <Text
            key={hourStart}
            variant="small"
            color="secondaryText"
            isTabular
            isCompact
            adjustsFontSizeToFit
            style={{ height: hourHeight }}
          >
            {formatTime(hourStart, timezone)}
          </Text>
        ))}
      </View>
      <ScrollView horizontal contentContainerStyle={styles.columns}>
        {venue.pitches.map(pitch => (
          <View key={pitch.id} style={styles.column}>
            <Text role="heading" variant="captionStrong" align="center" isCompact>
              {pitch.name}
            </Text>
            {entries
              .filter(entry => entry.pitch.id === pitch.id)
              .map(entry => (
                <View key={entry.startsAt} style={[styles.entry, buildPositionStyle(entry)]}>
                  {'kind' in entry ? (
                    <BookingBlock
                      booking={entry}
                      timezone={timezone}
                      onPress={() => onSelectBooking(entry)}
                    />
                  ) : (
                    <FreeSlotBlock
                      slot={entry}
                      timezone={timezone}
                      onPress={() => onSelectFreeSlot(entry)}
                    />
                  )}
                </View>
              ))}
          </View>
        ))}
      </ScrollView>
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { marginRight: -gutter },
  axis: { width: fieldsSizes.scheduleAxis, paddingTop: fieldsSizes.scheduleHeader },
  columns: { flexGrow: 1, paddingRight: gutter },
  column: { flexGrow: 1, width: fieldsSizes.scheduleColumn },
  entry: { position: 'absolute', left: 0, right: 0, padding: spacing.xxs },
});
