import type { ReactNode } from 'react';
import type { FixtureDetail } from '@data/queries/fixtures';
import { formatDate } from '@domain/dates';
import { Banner, ListGroup, ListRow } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { formatZonedTime } from '@ui/shared/i18n/formatters';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

export function FixtureStatusBanner({ fixture }: { fixture: FixtureDetail }): ReactNode {
  switch (fixture.status) {
    case 'postponed':
      return <Banner icon="calendar-clock" message={t('leagues.fixture.postponedMessage')} />;
    case 'cancelled':
      return (
        <Banner
          icon="calendar-remove-outline"
          tone="neutral"
          message={t('leagues.fixture.cancelledMessage')}
        />
      );
    case 'scheduled':
      return (
        fixture.acceptsResult && (
          <Banner
            icon="whistle-outline"
            tone="neutral"
            message={t('leagues.fixture.awaitingResult')}
          />
        )
      );
    case 'played':
      return null;
  }
}

/** The fixture's date, venue and league. */
export function FixtureInfo({ fixture }: { fixture: FixtureDetail }): ReactNode {
  const navigation = useAppNavigation();
  const { startsAt, timezone, venue, league, status } = fixture;
  const isKickoffValid = status === 'scheduled' || status === 'played';
  return (
    <ListGroup>
      <ListRow
        icon="calendar-clock"
        title={formatDate(startsAt, timezone, 'long')}
        subtitle={t(
          isKickoffValid ? 'leagues.fixture.kickoff' : 'leagues.fixture.originalKickoff',
          { time: formatZonedTime(startsAt, timezone) },
        )}
      />
      {venue && (
        <ListRow
          icon="map-marker-outline"
          title={venue.name}
          onPress={() => navigation.navigate('VenueDetail', { venueId: venue.id })}
        />
      )}
      {!venue && status === 'scheduled' && (
        <ListRow
          icon="map-marker-outline"
          title={t('leagues.fixture.noVenue')}
          titleColor="secondaryText"
        />
      )}
      <ListRow
        icon="trophy-outline"
        title={league.name}
        subtitle={league.season}
        onPress={() => navigation.navigate('LeagueDetail', { leagueId: league.id, tab: 'table' })}
      />
    </ListGroup>
  );
}
