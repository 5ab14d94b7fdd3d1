import type { OpeningPeriod, VenueListing, VenueSearchResult } from '@data/queries/venues';
import { joinDetails } from '@domain/names';
import { t } from '@ui/shared/i18n';

export function formatPitchSize(size: number): string {
  return t('fields.pitchSize', { size });
}

export const PITCH_SIZE_OPTIONS = ([5, 7, 11] as const).map(value => ({
  value,
  label: formatPitchSize(value),
}));

export const TIME_OF_DAY_OPTIONS = (['morning', 'afternoon', 'evening'] as const).map(value => ({
  value,
  label: t(`fields.timesOfDay.${value}`),
}));

/** Returns "5-a-side" or "5, 7 and 11-a-side". */
function formatPitchSizes(sizes: number[]): string {
  return sizes.length > 1
    ? t('fields.pitchSizes', { others: sizes.slice(0, -1).join(', '), last: Math.max(...sizes) })
    : sizes.map(formatPitchSize).join();
}

export function formatSurface({ surface }: VenueListing): string | null {
  return surface && t(`fields.surfaces.${surface}`);
}

export function formatDistance(distanceMeters: number): string {
  return t('fields.kilometers', { distance: (distanceMeters / 1000).toFixed(1) });
}

export function formatVenueDetails(venue: VenueSearchResult): string {
  return joinDetails(
    formatDistance(venue.distanceMeters),
    formatPitchSizes(venue.pitchSizes),
    formatSurface(venue),
  );
}

/** Returns "09:00–13:00, 16:00–23:00", or an empty string if the venue is closed on that weekday. */
export function formatOpeningHours(periods: OpeningPeriod[], weekday: number): string {
  return periods
    .filter(period => period.weekday === weekday)
    .map(period => `${period.opensAt}–${period.closesAt}`)
    .join(', ');
}
