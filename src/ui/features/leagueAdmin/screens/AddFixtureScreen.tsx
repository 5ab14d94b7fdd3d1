import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { getServerTime } from '@data/api/serverTime';
import { useCreateFixture } from '@data/queries/fixtures';
import { getCalendarDate } from '@domain/dates';
import { hasAnyTeam } from '@domain/fixtures';
import { FormScreen, FormStepperRow, ListGroup } from '@ui/shared/components';
import { useFormField } from '@ui/shared/hooks/useFormField';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { AdminSeasonLoader, type Season } from '../components/AdminLoaders';
import { FormTeamField } from '../components/FormTeamField';
import { KickoffFields } from '../components/KickoffFields';
import { useScheduleSubmit } from '../hooks/useScheduleSubmit';
import {
  buildKickoffRequest,
  DEFAULT_DURATION_MINUTES,
  DEFAULT_KICKOFF_TIME,
  DURATION_STEPPER_PROPS,
  getFixtureKickoff,
  type Kickoff,
} from '../kickoff';

const MAX_ROUND = 999;
const MINUTE_MS = 60_000;

const fixtureSchema = z
  .object({
    homeTeamId: z.string().min(1, t('leagueAdmin.teamRequired')),
    awayTeamId: z.string().min(1, t('leagueAdmin.teamRequired')),
    kickoff: z.custom<Kickoff>(),
    round: z.number(),
    durationMinutes: z.number(),
  })
  .refine(fixture => fixture.homeTeamId !== fixture.awayTeamId, {
    path: ['awayTeamId'],
    error: t('leagueAdmin.fixture.sameTeam'),
  });

type FixtureValues = z.infer<typeof fixtureSchema>;

/** Starts from the season's last fixture, so that entering a round by hand needs only the teams. */
function buildDefaultSchedule({
  league,
  fixtures,
}: Season): Omit<FixtureValues, 'homeTeamId' | 'awayTeamId'> {
  const lastFixture = fixtures.at(-1);
  if (lastFixture) {
    const durationMs = Date.parse(lastFixture.endsAt) - Date.parse(lastFixture.startsAt);
    return {
      kickoff: getFixtureKickoff(lastFixture),
      round: lastFixture.round,
      durationMinutes: durationMs / MINUTE_MS,
    };
  }
  const date = getCalendarDate(getServerTime(), league.city.timezone);
  return {
    kickoff: { date, time: DEFAULT_KICKOFF_TIME, venue: null },
    round: 1,
    durationMinutes: DEFAULT_DURATION_MINUTES,
  };
}

function FixtureForm(season: Season): ReactNode {
  const { league, fixtures } = season;
  const createFixture = useCreateFixture(league.id);
  const form = useForm<FixtureValues>({
    resolver: zodResolver(fixtureSchema),
    defaultValues: { homeTeamId: '', awayTeamId: '', ...buildDefaultSchedule(season) },
  });
  const { control } = form;
  const kickoffField = useFormField(control, 'kickoff');
  const teamIds = useWatch({ control, name: ['homeTeamId', 'awayTeamId'] });
  const submitProps = useScheduleSubmit(
    form,
    t('leagueAdmin.fixture.added'),
    ({ kickoff, ...values }, allowOverlap) =>
      createFixture.mutateAsync({
        ...values,
        ...buildKickoffRequest(league, kickoff),
        allowOverlap,
      }),
  );
  return (
    <FormScreen
      title={t('leagueAdmin.fixture.add')}
      subtitle={league.name}
      form={form}
      {...submitProps}
    >
      <FormTeamField
        control={control}
        name="homeTeamId"
        label={t('leagueAdmin.fixture.homeTeam')}
        league={league}
      />
      <FormTeamField
        control={control}
        name="awayTeamId"
        label={t('leagueAdmin.fixture.awayTeam')}
        league={league}
      />
      <KickoffFields
        {...kickoffField}
        league={league}
        otherFixtures={fixtures.filter(fixture => hasAnyTeam(fixture, teamIds))}
      />
      <ListGroup>
        <FormStepperRow
          control={control}
          name="round"
          label={t('leagueAdmin.fixture.round')}
          min={1}
          max={MAX_ROUND}
        />
        <FormStepperRow control={control} name="durationMinutes" {...DURATION_STEPPER_PROPS} />
      </ListGroup>
    </FormScreen>
  );
}

export function AddFixtureScreen({ route }: ScreenProps<'AddFixture'>): ReactNode {
  return (
    <AdminSeasonLoader leagueId={route.params.leagueId} title={t('leagueAdmin.fixture.add')}>
      {season => <FixtureForm {...season} />}
    </AdminSeasonLoader>
  );
}
