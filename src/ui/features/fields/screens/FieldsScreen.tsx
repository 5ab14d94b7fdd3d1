import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useVenueSearch, type VenueSearchResult } from '@data/queries/venues';
import {
  Chip,
  CitySheet,
  EmptyState,
  PagedList,
  Screen,
  TabHeader,
  Toolbar,
} from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { HoldBar } from '../components/HoldBar';
import { SearchAreaBar } from '../components/SearchAreaBar';
import { SlotConflictSheet } from '../components/SlotConflictSheet';
import { type SlotFilter, SlotFilterChips } from '../components/SlotFilterChips';
import { VenueCard } from '../components/VenueCard';
import { VenueListSkeleton } from '../components/VenueListSkeleton';
import { VenueMap } from '../components/VenueMap';
import { formatPitchSize } from '../formatVenue';
import { useActiveHold } from '../hooks/useActiveHold';
import { useMapPack } from '../hooks/useMapPack';
import { useSearchArea } from '../hooks/useSearchArea';
import { useSlotHold } from '../hooks/useSlotHold';

/** Puts the venue of the selected map pin directly under the map. */
function moveVenueToFront(
  venues: VenueSearchResult[],
  venueId: string | undefined,
): VenueSearchResult[] {
  return [
    ...venues.filter(({ id }) => id === venueId),
    ...venues.filter(({ id }) => id !== venueId),
  ];
}

export function FieldsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const area = useSearchArea();
  const citySheet = useDisclosure();
  const slotHold = useSlotHold();
  const hold = useActiveHold();
  const [filter, setFilter] = useState<SlotFilter>({});
  const [selectedVenueId, setSelectedVenueId] = useState<string>();
  const searchQuery = useVenueSearch({ ...area.params, ...filter }, useIsFocused());
  const listQuery = searchQuery.data
    ? { ...searchQuery, data: moveVenueToFront(searchQuery.data, selectedVenueId) }
    : searchQuery;
  const mapPack = useMapPack(searchQuery.data?.[0]);

  const openVenue = (venue: VenueSearchResult): void =>
    navigation.navigate('VenueDetail', {
      venueId: venue.id,
      distanceMeters: String(venue.distanceMeters),
      date: filter.date ?? venue.freeSlotsDate ?? undefined,
      size: filter.size?.toString(),
    });

  return (
    <Screen
      header={
        <TabHeader
          title={t('fields.title')}
          actions={
            <Chip
              label={t('bookings.title')}
              icon="ticket-confirmation-outline"
              onPress={() => navigation.navigate('MyBookings')}
            />
          }
        />
      }
      footer={hold && <HoldBar hold={hold} />}
    >
      <Toolbar>
        <SearchAreaBar area={area} onPress={citySheet.open} />
        <SlotFilterChips filter={filter} onChange={setFilter} />
      </Toolbar>
      <PagedList
        query={listQuery}
        layout="cards"
        skeleton={<VenueListSkeleton />}
        header={
          mapPack && (
            <VenueMap
              pack={mapPack}
              venues={searchQuery.data ?? []}
              selectedId={listQuery.data?.[0]?.id}
              onSelect={setSelectedVenueId}
            />
          )
        }
        getKey={venue => venue.id}
        renderItem={venue => (
          <VenueCard
            venue={venue}
            slotHold={slotHold}
            filter={filter}
            isOutdated={searchQuery.isPlaceholderData}
            onPress={() => openVenue(venue)}
          />
        )}
        empty={
          filter.size ? (
            <EmptyState
              icon="soccer-field"
              title={t('fields.emptySizeTitle')}
              message={t('fields.emptySizeMessage', { size: formatPitchSize(filter.size) })}
              action={{
                label: t('fields.showAllSizes'),
                onPress: () => setFilter({ ...filter, size: undefined }),
              }}
            />
          ) : (
            <EmptyState
              icon="map-search"
              title={t('fields.emptyTitle')}
              message={t('fields.emptyMessage')}
              action={{ label: t('fields.searchAnotherCity'), onPress: citySheet.open }}
              secondaryAction={{
                label: t('fields.listVenue'),
                onPress: () => navigation.navigate('CreateVenue'),
              }}
            />
          )
        }
      />
      <CitySheet isOpen={citySheet.isOpen} onClose={citySheet.close} onSelect={area.selectCity} />
      <SlotConflictSheet slotHold={slotHold} />
    </Screen>
  );
}
