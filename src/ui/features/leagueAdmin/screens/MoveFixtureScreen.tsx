import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { type Fixture, useFixture, useMoveFixture } from '@data/queries/fixtures';
import { hasAnyTeam } from '@domain/fixtures';
import { formatFixtureStatus, formatFixtureTitle } from '@ui/features/leagues';
import { FormLoader, FormScreen, ListGroup, ListRow } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { AdminSeasonLoader, type Season } from '../components/AdminLoaders';
import { KickoffFields } from '../components/KickoffFields';
import { useScheduleSubmit } from '../hooks/useScheduleSubmit';
import { buildKickoffRequest, getFixtureKickoff } from '../kickoff';

function MoveFixtureForm({ league, fixtures, fixture }: Season & { fixture: Fixture }): ReactNode {
  const moveFixture = useMoveFixture(fixture.id);
  const form = useForm({ defaultValues: { kickoff: getFixtureKickoff(fixture) } });
  const submitProps = useScheduleSubmit(
    form,
    t('leagueAdmin.fixture.moved'),
    ({ kickoff }, allowOverlap) =>
      moveFixture.mutateAsync({ ...buildKickoffRequest(league, kickoff), allowOverlap }),
  );
  const otherFixtures = fixtures.filter(
    other => other.id !== fixture.id && hasAnyTeam(other, [fixture.homeTeamId, fixture.awayTeamId]),
  );
  return (
    <FormScreen
      title={t('leagueAdmin.fixture.move')}
      subtitle={t('leagues.round', { round: fixture.round })}
      form={form}
      {...submitProps}
    >
      <ListGroup>
        <ListRow
          icon="calendar-arrow-right"
          title={formatFixtureTitle(fixture)}
          subtitle={formatFixtureStatus(fixture)}
        />
      </ListGroup>
      <Controller
        control={form.control}
        name="kickoff"
        render={({ field }) => (
          <KickoffFields
            league={league}
            otherFixtures={otherFixtures}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </FormScreen>
  );
}

export function MoveFixtureScreen({ route: { params } }: ScreenProps<'MoveFixture'>): ReactNode {
  const fixtureQuery = useFixture(params.fixtureId);
  const title = t('leagueAdmin.fixture.move');
  return (
    <AdminSeasonLoader leagueId={params.leagueId} title={title}>
      {season => (
        <FormLoader title={title} query={fixtureQuery}>
          {fixture => <MoveFixtureForm {...season} fixture={fixture} />}
        </FormLoader>
      )}
    </AdminSeasonLoader>
  );
}
