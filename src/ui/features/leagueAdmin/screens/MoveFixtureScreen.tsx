import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import {
  type Fixture,
  useFixture,
  useLeagueFixtures,
  useMoveFixture,
} from '@data/queries/fixtures';
import type { League } from '@data/queries/leagues';
import { hasAnyTeam } from '@domain/fixtures';
import { formatFixtureStatus, formatFixtureTitle } from '@ui/features/leagues';
import { FormLoader, FormScreen, ListGroup, ListRow } from '@ui/shared/components';
import { useFormField } from '@ui/shared/hooks/useFormField';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { AdminLeagueLoader } from '../components/AdminLoaders';
import { KickoffFields } from '../components/KickoffFields';
import { useScheduleSubmit } from '../hooks/useScheduleSubmit';
import { buildKickoffRequest, getFixtureKickoff } from '../kickoff';

function MoveFixtureForm({ league, fixture }: { league: League; fixture: Fixture }): ReactNode {
  const fixtures = useLeagueFixtures(league.id).data ?? [];
  const moveFixture = useMoveFixture(fixture.id);
  const form = useForm({ defaultValues: { kickoff: getFixtureKickoff(fixture) } });
  const kickoffField = useFormField(form.control, 'kickoff');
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
      <KickoffFields {...kickoffField} league={league} otherFixtures={otherFixtures} />
    </FormScreen>
  );
}

export function MoveFixtureScreen({ route: { params } }: ScreenProps<'MoveFixture'>): ReactNode {
  const fixtureQuery = useFixture(params.fixtureId);
  const title = t('leagueAdmin.fixture.move');
  return (
    <AdminLeagueLoader leagueId={params.leagueId} title={title}>
      {league => (
        <FormLoader title={title} query={fixtureQuery}>
          {fixture => <MoveFixtureForm league={league} fixture={fixture} />}
        </FormLoader>
      )}
    </AdminLeagueLoader>
  );
}
