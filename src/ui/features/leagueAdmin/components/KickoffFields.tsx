import type { ReactNode } from 'react';
import type { Fixture } from '@data/queries/fixtures';
import type { League } from '@data/queries/leagues';
import { formatTime, getTimezoneCity } from '@domain/dates';
import { getFixtureDate } from '@domain/fixtures';
import { formatFixtureTitle } from '@ui/features/leagues';
import { Banner, DateField, type FieldProps, TimeField, VenueField } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { getKickoffTimezone, type Kickoff } from '../kickoff';

type GameDateFieldProps = FieldProps & {
  value: string;
  onChange(date: string): void;
  /** The other fixtures of the teams concerned. */
  otherFixtures: Fixture[];
};

/** A DateField that marks the teams' other game days, and names their games on the chosen one. */
export function GameDateField({ otherFixtures, ...field }: GameDateFieldProps): ReactNode {
  const activeFixtures = otherFixtures.filter(
    ({ status }) => status === 'scheduled' || status === 'played',
  );
  const games = activeFixtures
    .filter(fixture => getFixtureDate(fixture) === field.value)
    .map(
      fixture =>
        `${formatFixtureTitle(fixture)} (${formatTime(fixture.startsAt, fixture.timezone)})`,
    );
  return (
    <>
      <DateField {...field} markedDates={activeFixtures.map(getFixtureDate)} />
      {games.length > 0 && (
        <Banner
          icon="alert-outline"
          message={t('leagueAdmin.fixture.sameDay', { games: games.join(', ') })}
        />
      )}
    </>
  );
}

type KickoffFieldsProps = Pick<GameDateFieldProps, 'otherFixtures'> & {
  league: League;
  value: Kickoff;
  onChange(kickoff: Kickoff): void;
};

export function KickoffFields({
  league,
  otherFixtures,
  value,
  onChange,
}: KickoffFieldsProps): ReactNode {
  const city = getTimezoneCity(getKickoffTimezone(league, value.venue));
  return (
    <>
      <GameDateField
        label={t('leagueAdmin.date')}
        otherFixtures={otherFixtures}
        value={value.date}
        onChange={date => onChange({ ...value, date })}
      />
      <TimeField
        label={t('leagueAdmin.kickoff')}
        hint={t('leagueAdmin.timezoneHint', { city })}
        value={value.time}
        onChange={time => onChange({ ...value, time })}
      />
      <VenueField
        label={t('leagueAdmin.venue')}
        cityId={league.city.id}
        value={value.venue}
        onChange={venue => onChange({ ...value, venue })}
      />
    </>
  );
}
