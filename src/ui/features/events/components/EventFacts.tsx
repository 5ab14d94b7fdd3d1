import type { ReactNode } from 'react';
import type { TeamEvent } from '@data/queries/events';
import { formatDate, formatTime } from '@domain/dates';
import { addMinutes } from '@domain/eventTimes';
import { joinDetails } from '@domain/names';
import { Card, Crest, ListGroup, ListRow, Text } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { formatZonedTimeRange } from '../formatZonedTimeRange';

/** The event's times and note, and links to its venue, fixture and team. */
export function EventFacts({ event }: { event: TeamEvent }): ReactNode {
  const navigation = useAppNavigation();
  const { startsAt, timezone, meetMinutesBefore, venue, fixture, team } = event;
  const meetTime =
    meetMinutesBefore !== null && formatTime(addMinutes(startsAt, -meetMinutesBefore), timezone);
  return (
    <>
      {event.note ? (
        <Card gap="xs">
          <Text variant="overline" color="secondaryText">
            {t('events.detail.note')}
          </Text>
          <Text selectable>{event.note}</Text>
        </Card>
      ) : null}
      <ListGroup>
        <ListRow
          icon="clock-outline"
          title={
            meetTime
              ? t('events.detail.meetAt', { time: meetTime })
              : formatDate(startsAt, timezone, 'long')
          }
          subtitle={joinDetails(
            formatZonedTimeRange(event),
            event.isWeekly && t('events.detail.weekly'),
          )}
        />
        {venue && (
          <ListRow
            icon="map-marker-outline"
            title={venue.name}
            subtitle={event.location}
            onPress={() => navigation.navigate('VenueDetail', { venueId: venue.id })}
          />
        )}
        {fixture && (
          <ListRow
            leading={<Crest team={fixture.opponent} />}
            title={fixture.opponent.name}
            subtitle={t('events.detail.opponent')}
            onPress={() => navigation.navigate('TeamProfile', { teamId: fixture.opponent.id })}
          />
        )}
        {fixture ? (
          <ListRow
            icon="trophy-outline"
            title={fixture.leagueName}
            subtitle={t('events.detail.fixtureHint')}
            onPress={() => navigation.navigate('FixtureDetail', { fixtureId: fixture.id })}
          />
        ) : (
          <ListRow
            leading={<Crest team={team} />}
            title={team.name}
            onPress={() => navigation.navigate('TeamDetail', { teamId: team.id })}
          />
        )}
      </ListGroup>
    </>
  );
}
