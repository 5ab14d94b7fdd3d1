import type { Fixture } from '@data/queries/fixtures';
import type { League, LeagueSearchResult } from '@data/queries/leagues';
import { formatCalendarDate } from '@domain/dates';
import { formatResult, type Outcome } from '@domain/fixtures';
import { joinDetails } from '@domain/names';
import { formatSignedInteger } from '@domain/numbers';
import { t } from '@ui/shared/i18n';
import { formatZonedDateTime } from '@ui/shared/i18n/formatters';
import { listAcceptedTeams } from './leagueTeams';

export function formatLeagueDetails(league: League): string {
  return joinDetails(
    league.season,
    t('leagues.teamCount', { count: listAcceptedTeams(league).length }),
  );
}

export function formatLeagueSummary({ season, teamCount, cityName }: LeagueSearchResult): string {
  return joinDetails(season, t('leagues.teamCount', { count: teamCount }), cityName);
}

/** Returns "Bow United 2–1 Leyton Lions", or "Bow United v Leyton Lions" before a result. */
export function formatFixtureTitle(fixture: Fixture): string {
  return fixture.status === 'played'
    ? formatResult(fixture)
    : t('leagues.fixture.versus', { home: fixture.homeTeam.name, away: fixture.awayTeam.name });
}

export function formatFixtureStatus(fixture: Fixture): string {
  if (fixture.status === 'scheduled') {
    return formatZonedDateTime(fixture.startsAt, fixture.timezone);
  }
  return fixture.isWalkover
    ? t('leagues.fixture.walkover')
    : t(`leagues.fixture.statuses.${fixture.status}`);
}

export function formatFixtureSummary(fixture: Fixture): string {
  return `${formatFixtureTitle(fixture)}, ${formatFixtureStatus(fixture)}`;
}

/** Returns "Round 7 · Sunday 10 January". */
export function formatGroupTitle({ round, date }: { round: number; date: string }): string {
  return joinDetails(t('leagues.round', { round }), formatCalendarDate(date, 'long'));
}

export function formatPosition(position: number): string {
  return t('leagues.position', { count: position, ordinal: true });
}

export function formatForm(form: readonly Outcome[]): string {
  return t('leagues.form', {
    outcomes: form.map(outcome => t(`leagues.outcomes.${outcome}`)).join(', '),
  });
}

/** Returns "−3 points". */
export function formatPointsAdjustment(points: number): string {
  return t('leagues.table.adjustedPoints', {
    count: Math.abs(points),
    points: formatSignedInteger(points),
  });
}
