import { type ReactNode, useState } from 'react';
import { type Fixture, useLeagueFixtures } from '@data/queries/fixtures';
import type { League } from '@data/queries/leagues';
import { formatCalendarDate } from '@domain/dates';
import { hasAnyTeam } from '@domain/fixtures';
import { CalendarSubscriptionSheet } from '@ui/features/events';
import {
  Banner,
  Chip,
  EmptyState,
  QueryView,
  Row,
  ScrollContent,
  TextButton,
} from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { t } from '@ui/shared/i18n';
import { useLeagueCalendar } from '../hooks/useLeagueCalendar';
import { useSetupActions } from '../hooks/useSetupActions';
import { listOwnTeamIds } from '../leagueTeams';
import { formatGroupTitle } from '../formatters';
import { FixtureList, type FixtureSection } from './FixtureList';
import { FixtureRow } from './FixtureRow';
import { GameDayPicker } from './GameDayPicker';
import { CalendarSkeleton } from './LeagueSkeletons';
import { RoundMenu } from './RoundMenu';
import { TimezoneNote } from './TimezoneNote';

type CalendarProps = { league: League; fixtures: Fixture[] };

function Calendar({ league, fixtures }: CalendarProps): ReactNode {
  const [isOwnTeamOnly, setIsOwnTeamOnly] = useState(false);
  const subscriptionSheet = useDisclosure();
  const { today, selectedDate, selectDate, gameDates, visibleGroups, postponedFixtures } =
    useLeagueCalendar(league, fixtures, isOwnTeamOnly);
  const ownTeamIds = listOwnTeamIds(league);

  const sections: FixtureSection<Fixture>[] = visibleGroups.map(group => ({
    ...group,
    title: formatGroupTitle(group),
    trailing: league.isAdmin && (
      <RoundMenu leagueId={league.id} round={group.round} leagueFixtures={fixtures} />
    ),
  }));
  if (postponedFixtures.length > 0) {
    sections.splice(1, 0, { title: t('leagues.calendar.postponed'), fixtures: postponedFixtures });
  }

  return (
    <>
      <FixtureList
        sections={sections}
        renderFixture={fixture => (
          <FixtureRow
            fixture={fixture}
            isHighlighted={!isOwnTeamOnly && hasAnyTeam(fixture, ownTeamIds)}
          />
        )}
        isRefreshable
        header={
          <>
            <GameDayPicker
              value={selectedDate}
              onChange={selectDate}
              today={today}
              gameDates={gameDates}
            />
            <Row gap="xs" justify={ownTeamIds.length > 0 ? 'space-between' : 'flex-end'} wrap>
              {ownTeamIds.length > 0 && (
                <Row>
                  <Chip
                    label={t('leagues.calendar.allTeams')}
                    isSelected={!isOwnTeamOnly}
                    onPress={() => setIsOwnTeamOnly(false)}
                  />
                  <Chip
                    label={t('leagues.calendar.myTeam')}
                    isSelected={isOwnTeamOnly}
                    onPress={() => setIsOwnTeamOnly(true)}
                  />
                </Row>
              )}
              <TextButton
                label={t('leagues.calendar.subscribe')}
                icon="calendar-plus"
                onPress={subscriptionSheet.open}
              />
            </Row>
            <TimezoneNote fixture={visibleGroups[0]?.fixtures[0]} />
            {!gameDates.includes(selectedDate) && (
              <Banner
                icon="calendar-blank-outline"
                tone="neutral"
                message={t('leagues.calendar.noGamesOn', {
                  date: formatCalendarDate(selectedDate, 'long'),
                })}
              />
            )}
          </>
        }
      />
      <CalendarSubscriptionSheet
        leagueId={league.id}
        isOpen={subscriptionSheet.isOpen}
        onClose={subscriptionSheet.close}
      />
    </>
  );
}

export function CalendarTab({ league }: { league: League }): ReactNode {
  const fixturesQuery = useLeagueFixtures(league.id);
  const setupActions = useSetupActions(league);
  return (
    <QueryView query={fixturesQuery} skeleton={<CalendarSkeleton />}>
      {fixtures =>
        fixtures.length > 0 ? (
          <Calendar league={league} fixtures={fixtures} />
        ) : (
          <ScrollContent isRefreshable>
            <EmptyState
              icon="calendar-month"
              title={t('leagues.calendar.emptyTitle')}
              message={t(
                league.isAdmin
                  ? 'leagues.calendar.emptyAdminMessage'
                  : 'leagues.calendar.emptyMessage',
              )}
              {...setupActions}
            />
          </ScrollContent>
        )
      }
    </QueryView>
  );
}
