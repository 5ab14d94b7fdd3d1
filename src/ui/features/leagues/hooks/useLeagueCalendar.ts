import { useMemo, useState } from 'react';
import type { TeamSummary } from '@data/api/types';
import type { Fixture } from '@data/queries/fixtures';
import type { League } from '@data/queries/leagues';
import { getCalendarDate } from '@domain/dates';
import {
  findByes,
  findNextGameDate,
  type FixtureGroup,
  groupByRoundAndDate,
  hasAnyTeam,
} from '@domain/fixtures';
import { useServerTime } from '@ui/shared/hooks/useServerTime';
import { listOwnTeamIds } from '../leagueTeams';

type CalendarGroup = FixtureGroup<Fixture> & { byeTeam?: TeamSummary };

type LeagueCalendar = {
  today: string;
  selectedDate: string;
  selectDate(date: string): void;
  gameDates: string[];
  /** The groups on and after the selected date. */
  visibleGroups: CalendarGroup[];
  /** The postponed fixtures before the selected date. */
  postponedFixtures: Fixture[];
};

/** A round that spans several dates names its bye on the first. */
function buildGroups(fixtures: Fixture[]): CalendarGroup[] {
  const byes = findByes(fixtures);
  return groupByRoundAndDate(fixtures).map(group => {
    const byeTeam = byes.get(group.round);
    byes.delete(group.round);
    return { ...group, byeTeam };
  });
}

function filterGroups(groups: CalendarGroup[], teamIds: string[]): CalendarGroup[] {
  return groups
    .map(({ fixtures, byeTeam, ...group }) => ({
      ...group,
      fixtures: fixtures.filter(fixture => hasAnyTeam(fixture, teamIds)),
      byeTeam: byeTeam && teamIds.includes(byeTeam.id) ? byeTeam : undefined,
    }))
    .filter(group => group.fixtures.length > 0 || group.byeTeam);
}

export function useLeagueCalendar(
  league: League,
  fixtures: Fixture[],
  isOwnTeamOnly: boolean,
): LeagueCalendar {
  const [chosenDate, selectDate] = useState<string>();
  const today = getCalendarDate(useServerTime(), league.city.timezone);
  const allGroups = useMemo(() => buildGroups(fixtures), [fixtures]);
  const groups = isOwnTeamOnly ? filterGroups(allGroups, listOwnTeamIds(league)) : allGroups;
  const selectedDate = chosenDate ?? findNextGameDate(groups, today);
  return {
    today,
    selectedDate,
    selectDate,
    gameDates: groups.filter(group => group.fixtures.length > 0).map(group => group.date),
    visibleGroups: groups.filter(group => group.date >= selectedDate),
    postponedFixtures: groups
      .filter(group => group.date < selectedDate)
      .flatMap(group => group.fixtures.filter(fixture => fixture.status === 'postponed')),
  };
}
