import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { getServerTime } from '@data/api/serverTime';
import type { VenueSummary } from '@data/api/types';
import { usePreviewFixtures } from '@data/queries/fixtures';
import { addDays, buildInstant, getCalendarDate, getTimezoneCity } from '@domain/dates';
import { formatLeagueDetails } from '@ui/features/leagues';
import {
  DateField,
  FormScreen,
  FormStepperRow,
  ListGroup,
  SegmentedControl,
  VenueField,
} from '@ui/shared/components';
import { useFormField } from '@ui/shared/hooks/useFormField';
import { useFormSubmit } from '@ui/shared/hooks/useFormSubmit';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { AdminSeasonLoader, type Season } from '../components/AdminLoaders';
import { FixturePreview } from '../components/FixturePreview';
import { KickoffTimesField, SkipDatesField } from '../components/ScheduleListFields';
import {
  DEFAULT_DURATION_MINUTES,
  DEFAULT_KICKOFF_TIME,
  DURATION_STEPPER_PROPS,
  getKickoffTimezone,
} from '../kickoff';

const DEFAULT_DAYS_BETWEEN_ROUNDS = 7;
const MAX_DAYS_BETWEEN_ROUNDS = 60;
const LEG_OPTIONS = [
  { value: 1, label: t('leagueAdmin.generate.oneLeg') },
  { value: 2, label: t('leagueAdmin.generate.twoLegs') },
];

const scheduleSchema = z.object({
  legCount: z.number(),
  firstDate: z.string(),
  daysBetweenRounds: z.number(),
  kickoffTimes: z.array(z.string()).min(1, t('leagueAdmin.generate.kickoffRequired')),
  durationMinutes: z.number(),
  venue: z.custom<VenueSummary | null>(),
  skipDates: z.array(z.string()),
});

function GenerateForm(season: Season): ReactNode {
  const { league } = season;
  const previewFixtures = usePreviewFixtures(league.id);
  const form = useForm<z.infer<typeof scheduleSchema>>({
    resolver: zodResolver(scheduleSchema),
    defaultValues: {
      legCount: 1,
      firstDate: addDays(
        getCalendarDate(getServerTime(), league.city.timezone),
        DEFAULT_DAYS_BETWEEN_ROUNDS,
      ),
      daysBetweenRounds: DEFAULT_DAYS_BETWEEN_ROUNDS,
      kickoffTimes: [DEFAULT_KICKOFF_TIME],
      durationMinutes: DEFAULT_DURATION_MINUTES,
      venue: null,
      skipDates: [],
    },
  });
  const { control } = form;
  const legCountField = useFormField(control, 'legCount');
  const firstDateField = useFormField(control, 'firstDate');
  const kickoffTimesField = useFormField(control, 'kickoffTimes');
  const venueField = useFormField(control, 'venue');
  const skipDatesField = useFormField(control, 'skipDates');
  const [selectedDate, daysBetweenRounds, selectedVenue] = useWatch({
    control,
    name: ['firstDate', 'daysBetweenRounds', 'venue'],
  });
  const timezone = getKickoffTimezone(league, selectedVenue);
  const submitForm = useFormSubmit(form, ({ firstDate, venue, ...options }) =>
    previewFixtures.mutateAsync({
      ...options,
      firstKickoffAt: buildInstant(
        firstDate,
        options.kickoffTimes[0] ?? DEFAULT_KICKOFF_TIME,
        timezone,
      ),
      venueId: venue?.id,
    }),
  );

  if (previewFixtures.isSuccess) {
    return (
      <FixturePreview
        {...season}
        request={previewFixtures.variables}
        plan={previewFixtures.data.items}
        timezone={timezone}
        onBack={previewFixtures.reset}
      />
    );
  }
  return (
    <FormScreen
      title={t('leagueAdmin.generate.title')}
      subtitle={formatLeagueDetails(league)}
      form={form}
      submitLabel={t('leagueAdmin.generate.preview')}
      onSubmit={submitForm}
    >
      <SegmentedControl {...legCountField} options={LEG_OPTIONS} />
      <DateField {...firstDateField} label={t('leagueAdmin.generate.firstDate')} />
      <KickoffTimesField
        values={kickoffTimesField.value}
        onChange={kickoffTimesField.onChange}
        hint={t('leagueAdmin.generate.kickoffTimesHint', { city: getTimezoneCity(timezone) })}
        error={kickoffTimesField.error}
      />
      <ListGroup>
        <FormStepperRow
          control={control}
          name="daysBetweenRounds"
          label={t('leagueAdmin.generate.daysBetweenRounds')}
          min={1}
          max={MAX_DAYS_BETWEEN_ROUNDS}
        />
        <FormStepperRow control={control} name="durationMinutes" {...DURATION_STEPPER_PROPS} />
      </ListGroup>
      <VenueField {...venueField} label={t('leagueAdmin.venue')} cityId={league.city.id} />
      <SkipDatesField
        values={skipDatesField.value}
        onChange={skipDatesField.onChange}
        firstDate={selectedDate}
        daysBetweenRounds={daysBetweenRounds}
      />
    </FormScreen>
  );
}

export function GenerateFixturesScreen({ route }: ScreenProps<'GenerateFixtures'>): ReactNode {
  return (
    <AdminSeasonLoader leagueId={route.params.leagueId} title={t('leagueAdmin.generate.title')}>
      {season => <GenerateForm {...season} />}
    </AdminSeasonLoader>
  );
}
