import type { ReactNode } from 'react';
import { type Pitch, useVenue, type Venue } from '@data/queries/venues';
import { useTopicSubscription } from '@data/realtime/useTopicSubscription';
import { joinDetails } from '@domain/names';
import {
  Banner,
  Chip,
  ChipRow,
  EmptyState,
  Header,
  IconButton,
  QueryView,
  Screen,
  ScrollContent,
  SkeletonDetail,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { RouteParams, ScreenProps } from '@ui/shared/navigation/types';
import { clampBookableDate, getFirstOpenDate } from '../bookableDates';
import { DateStrip } from '../components/DateStrip';
import { HoldBar } from '../components/HoldBar';
import { SlotConflictSheet } from '../components/SlotConflictSheet';
import { SlotGrid } from '../components/SlotGrid';
import { VenueHero } from '../components/VenueHero';
import { formatDistance, formatPitchSize } from '../formatVenue';
import { useActiveHold } from '../hooks/useActiveHold';
import { useReleaseHoldOnExit } from '../hooks/useReleaseHoldOnExit';
import { useSlotHold } from '../hooks/useSlotHold';

function selectPitch(
  { pitches }: Venue,
  { pitchId, size }: RouteParams['VenueDetail'],
): Pitch | undefined {
  return (
    pitches.find(pitch => pitch.id === pitchId) ??
    pitches.find(pitch => String(pitch.size) === size) ??
    pitches[0]
  );
}

export function VenueDetailScreen({ navigation, route }: ScreenProps<'VenueDetail'>): ReactNode {
  const { venueId, distanceMeters } = route.params;
  const venueQuery = useVenue(venueId);
  const slotHold = useSlotHold();
  const activeHold = useActiveHold();
  const hold = activeHold?.venue.id === venueId ? activeHold : undefined;
  useTopicSubscription('venue', venueId);
  useReleaseHoldOnExit(hold);

  const selectDate = (date: string): void => navigation.setParams({ date });
  const renderVenue = (venue: Venue): ReactNode => {
    const selectedPitch = selectPitch(venue, route.params);
    const date = clampBookableDate(
      venue,
      route.params.date ?? getFirstOpenDate(venue, selectedPitch?.slotMinutes),
    );
    return (
      <ScrollContent isRefreshable>
        <VenueHero venue={venue} date={date} />
        {!venue.isOnlineBookingAvailable && (
          <Banner icon="credit-card-off-outline" message={t('errors.online_booking_unavailable')} />
        )}
        {selectedPitch ? (
          <>
            <ChipRow>
              {venue.pitches.map(pitch => (
                <Chip
                  key={pitch.id}
                  label={joinDetails(pitch.name, formatPitchSize(pitch.size))}
                  isSelected={pitch === selectedPitch}
                  onPress={() => navigation.setParams({ pitchId: pitch.id })}
                />
              ))}
            </ChipRow>
            <DateStrip
              value={date}
              minDate={venue.firstBookableDate}
              maxDate={venue.lastBookableDate}
              onChange={selectDate}
            />
            <SlotGrid
              venue={venue}
              pitch={selectedPitch}
              date={date}
              hold={hold}
              slotHold={slotHold}
              onDateChange={selectDate}
            />
          </>
        ) : (
          <EmptyState
            icon="soccer-field"
            title={t('fields.venue.noPitchesTitle')}
            message={t('fields.venue.noPitchesMessage')}
          />
        )}
      </ScrollContent>
    );
  };

  return (
    <Screen
      header={
        <Header
          title={venueQuery.data?.name ?? t('fields.venue.title')}
          subtitle={joinDetails(
            venueQuery.data?.address,
            distanceMeters && formatDistance(Number(distanceMeters)),
          )}
          actions={
            venueQuery.data?.isOperator ? (
              <IconButton
                icon="cog-outline"
                label={t('fields.venue.manage')}
                onPress={() => navigation.navigate('VenueAdmin', { venueId })}
              />
            ) : (
              venueQuery.data && (
                <IconButton
                  icon="flag-outline"
                  label={t('safety.report.titles.venue')}
                  onPress={() =>
                    navigation.navigate('Report', { targetType: 'venue', targetId: venueId })
                  }
                />
              )
            )
          }
        />
      }
      footer={hold && <HoldBar hold={hold} />}
    >
      <QueryView
        query={venueQuery}
        skeleton={<SkeletonDetail />}
        unavailableMessage={t('fields.venue.unlisted')}
      >
        {renderVenue}
      </QueryView>
      <SlotConflictSheet slotHold={slotHold} />
    </Screen>
  );
}
