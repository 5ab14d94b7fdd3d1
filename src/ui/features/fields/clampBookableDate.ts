import type { Venue } from '@data/queries/venues';

/** Returns the venue's bookable date that is nearest to `date`. */
export function clampBookableDate(
  { firstBookableDate, lastBookableDate }: Venue,
  date = firstBookableDate,
): string {
  if (date < firstBookableDate) {
    return firstBookableDate;
  }
  return date > lastBookableDate ? lastBookableDate : date;
}
