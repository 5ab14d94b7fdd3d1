import type { ReactNode } from 'react';
import type { VenueSearchResult } from '@data/queries/venues';
import { findMapPack, type MapPack } from '@domain/mapPacks';
import { formatShortAmount } from '@domain/money';
import { MapCard, MapPin } from './MapCard';

const CITY_ZOOM = 12;
// The map opens on this many of the nearest venues.
const CENTERED_VENUE_COUNT = 5;

type VenueMapProps = {
  pack: MapPack;
  /** Nearest first. */
  venues: VenueSearchResult[];
  selectedId: string | undefined;
  onSelect(venueId: string): void;
};

function calculateMidpoint(values: number[]): number {
  return (Math.min(...values) + Math.max(...values)) / 2;
}

export function VenueMap({ pack, venues, selectedId, onSelect }: VenueMapProps): ReactNode {
  const mappedVenues = venues.filter(venue => findMapPack(venue) === pack);
  const nearestVenues = mappedVenues.slice(0, CENTERED_VENUE_COUNT);
  const center = {
    lat: calculateMidpoint(nearestVenues.map(venue => venue.lat)),
    lng: calculateMidpoint(nearestVenues.map(venue => venue.lng)),
  };
  const markers = mappedVenues.map(venue => {
    const price = formatShortAmount(venue.minPrice, venue.currency);
    const isSelected = venue.id === selectedId;
    return {
      id: venue.id,
      coordinates: venue,
      label: `${price}, ${venue.name}`,
      content: <MapPin label={price} isSelected={isSelected} />,
      isSelected,
      onPress: () => onSelect(venue.id),
    };
  });
  return <MapCard pack={pack} center={center} zoom={CITY_ZOOM} markers={markers} />;
}
