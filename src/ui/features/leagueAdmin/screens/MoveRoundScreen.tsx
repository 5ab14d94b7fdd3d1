import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { getServerTime } from '@data/api/serverTime';
import { useMoveRound } from '@data/queries/fixtures';
import { getCalendarDate } from '@domain/dates';
import { hasAnyTeam, isUnplayed } from '@domain/fixtures';
import { formatFixtureStatus, formatFixtureTitle } from '@ui/features/leagues';
import { FormScreen, ListGroup, ListRow } from '@ui/shared/components';
import { useFormField } from '@ui/shared/hooks/useFormField';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { AdminSeasonLoader, type Season } from '../components/AdminLoaders';
import { GameDateField } from '../components/KickoffFields';
import { useScheduleSubmit } from '../hooks/useScheduleSubmit';

function MoveRoundForm({ league, fixtures, round }: Season & { round: number }): ReactNode {
  const moveRound = useMoveRound(league.id, round);
  const roundFixtures = fixtures.filter(fixture => fixture.round === round && isUnplayed(fixture));
  const teamIds = roundFixtures.flatMap(fixture => [fixture.homeTeamId, fixture.awayTeamId]);
  const otherFixtures = fixtures.filter(
    fixture => !roundFixtures.includes(fixture) && hasAnyTeam(fixture, teamIds),
  );
  const form = useForm({
    defaultValues: {
      date: getCalendarDate(roundFixtures[0]?.startsAt ?? getServerTime(), league.city.timezone),
    },
  });
  const dateField = useFormField(form.control, 'date');
  const submitProps = useScheduleSubmit(
    form,
    t('leagueAdmin.round.moved', { round }),
    ({ date }, allowOverlap) => moveRound.mutateAsync({ date, allowOverlap }),
  );
  return (
    <FormScreen
      title={t('leagueAdmin.round.move')}
      subtitle={t('leagues.round', { round })}
      form={form}
      {...submitProps}
    >
      <GameDateField
        {...dateField}
        label={t('leagueAdmin.round.newDate')}
        hint={t('leagueAdmin.round.moveHint')}
        otherFixtures={otherFixtures}
      />
      <ListGroup>
        {roundFixtures.map(fixture => (
          <ListRow
            key={fixture.id}
            title={formatFixtureTitle(fixture)}
            subtitle={formatFixtureStatus(fixture)}
          />
        ))}
      </ListGroup>
    </FormScreen>
  );
}

export function MoveRoundScreen({ route: { params } }: ScreenProps<'MoveRound'>): ReactNode {
  return (
    <AdminSeasonLoader leagueId={params.leagueId} title={t('leagueAdmin.round.move')}>
      {season => <MoveRoundForm {...season} round={Number(params.round)} />}
    </AdminSeasonLoader>
  );
}
