export const SCORES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10] as const;

const HOUR_MS = 60 * 60 * 1000;
const HOURS_PER_DAY = 24;

/** Rounds down, so that it never promises more time than there is. */
export function calculateRemainingTime(
  closesAt: string,
  nowMs: number,
): { unit: 'days' | 'hours'; count: number } {
  const hourCount = Math.max(0, Math.floor((new Date(closesAt).getTime() - nowMs) / HOUR_MS));
  return hourCount < HOURS_PER_DAY
    ? { unit: 'hours', count: hourCount }
    : { unit: 'days', count: Math.floor(hourCount / HOURS_PER_DAY) };
}
