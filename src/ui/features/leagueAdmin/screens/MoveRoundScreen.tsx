import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { type Fixture, useMoveRound } from '@data/queries/fixtures';
import { getFixtureDate, hasAnyTeam, isUnplayed } from '@domain/fixtures';
import { formatFixtureStatus, formatFixtureTitle } from '@ui/features/leagues';
import { FormScreen, ListGroup, ListRow } from '@ui/shared/components';
import { useFormField } from '@ui/shared/hooks/useFormField';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { AdminSeasonLoader, type Season, UnavailableForm } from '../components/AdminLoaders';
import { GameDateField } from '../components/KickoffFields';
import { useScheduleSubmit } from '../hooks/useScheduleSubmit';

type MoveRoundFormProps = Season & { round: number; roundFixtures: Fixture[]; initialDate: string };

function MoveRoundForm({
  league,
  fixtures,
  round,
  roundFixtures,
  initialDate,
}: MoveRoundFormProps): ReactNode {
  const moveRound = useMoveRound(league.id, round);
  const teamIds = roundFixtures.flatMap(fixture => [fixture.homeTeamId, fixture.awayTeamId]);
  const otherFixtures = fixtures.filter(
    fixture => !roundFixtures.includes(fixture) && hasAnyTeam(fixture, teamIds),
  );
  const form = useForm({ defaultValues: { date: initialDate } });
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
  const round = Number(params.round);
  const title = t('leagueAdmin.round.move');
  return (
    <AdminSeasonLoader leagueId={params.leagueId} title={title}>
      {season => {
        const roundFixtures = season.fixtures.filter(
          fixture => fixture.round === round && isUnplayed(fixture),
        );
        return roundFixtures[0] ? (
          <MoveRoundForm
            {...season}
            round={round}
            roundFixtures={roundFixtures}
            initialDate={getFixtureDate(roundFixtures[0])}
          />
        ) : (
          <UnavailableForm
            screenTitle={title}
            icon="calendar-check-outline"
            title={t('leagueAdmin.round.emptyTitle')}
            message={t('leagueAdmin.round.emptyMessage')}
          />
        );
      }}
    </AdminSeasonLoader>
  );
}
