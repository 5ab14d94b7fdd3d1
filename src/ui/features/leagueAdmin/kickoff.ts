import type { VenueSummary } from '@data/api/types';
import type { Fixture } from '@data/queries/fixtures';
import type { League } from '@data/queries/leagues';
import { buildInstant, formatTime } from '@domain/dates';
import { getFixtureDate } from '@domain/fixtures';
import { t } from '@ui/shared/i18n';

export const DEFAULT_KICKOFF_TIME = '19:00';
export const DEFAULT_DURATION_MINUTES = 90;
export const DURATION_STEPPER_PROPS = {
  label: t('leagueAdmin.duration'),
  subtitle: t('leagueAdmin.durationUnit'),
  min: 10,
  max: 180,
  step: 5,
};

/** A calendar date and a local time at a venue. */
export type Kickoff = { date: string; time: string; venue: VenueSummary | null };

export function getKickoffTimezone(league: League, venue: VenueSummary | null): string {
  return venue?.timezone ?? league.city.timezone;
}

export function getFixtureKickoff(fixture: Fixture): Kickoff {
  return {
    date: getFixtureDate(fixture),
    time: formatTime(fixture.startsAt, fixture.timezone),
    venue: fixture.venue,
  };
}

export function buildKickoffRequest(
  league: League,
  { date, time, venue }: Kickoff,
): { startsAt: string; venueId: string | null } {
  return {
    startsAt: buildInstant(date, time, getKickoffTimezone(league, venue)),
    venueId: venue?.id ?? null,
  };
}
