import { getServerTime } from '@data/api/serverTime';
import type { Venue } from '@data/queries/venues';
import { addDays, buildInstant } from '@domain/dates';
import { getDurationMinutes } from '@domain/eventTimes';
import { getWeekday, WEEKDAYS } from '@domain/slotTimes';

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

/** Returns the first date on which the venue stays open for another slotMinutes. It needs no request for slots. */
export function getFirstOpenDate(
  { firstBookableDate, openHours, timezone }: Venue,
  slotMinutes = 0,
): string {
  const isStillOpen = (date: string): boolean =>
    openHours
      .filter(period => period.weekday === getWeekday(date))
      .some(({ opensAt, closesAt }) => {
        const closingDate = addDays(date, closesAt <= opensAt ? 1 : 0);
        const endsAt = buildInstant(closingDate, closesAt, timezone);
        return getDurationMinutes(getServerTime(), endsAt) >= slotMinutes;
      });
  const dates = WEEKDAYS.map((_, index) => addDays(firstBookableDate, index));
  return dates.find(isStillOpen) ?? firstBookableDate;
}
