import type { ReactNode } from 'react';
import type { VenueSearchResult } from '@data/queries/venues';
import { findMapPack, type MapPack } from '@domain/mapPacks';
import { formatShortAmount } from '@domain/money';
import { MapCard, MapPin } from './MapCard';

const DISTRICT_ZOOM = 12;
// Venues that are further apart than this do not fit on the map at DISTRICT_ZOOM.
const DISTRICT_SPAN_DEGREES = { lat: 0.05, lng: 0.08 };
// The map opens on this many of the nearest venues.
const CENTERED_VENUE_COUNT = 4;

type VenueMapProps = {
  pack: MapPack;
  /** Nearest first. */
  venues: VenueSearchResult[];
  selectedId: string | undefined;
  onSelect(venueId: string): void;
};

function measureRange(values: number[]): { midpoint: number; span: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { midpoint: (min + max) / 2, span: max - min };
}

export function VenueMap({ pack, venues, selectedId, onSelect }: VenueMapProps): ReactNode {
  const mappedVenues = venues.filter(venue => findMapPack(venue) === pack);
  const nearestVenues = mappedVenues.slice(0, CENTERED_VENUE_COUNT);
  const lat = measureRange(nearestVenues.map(venue => venue.lat));
  const lng = measureRange(nearestVenues.map(venue => venue.lng));
  const fitsDistrict =
    lat.span <= DISTRICT_SPAN_DEGREES.lat && lng.span <= DISTRICT_SPAN_DEGREES.lng;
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
  return (
    <MapCard
      pack={pack}
      center={{ lat: lat.midpoint, lng: lng.midpoint }}
      zoom={fitsDistrict ? DISTRICT_ZOOM : pack.minZoom}
      markers={markers}
    />
  );
}
