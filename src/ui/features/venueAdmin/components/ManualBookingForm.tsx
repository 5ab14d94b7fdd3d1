import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { getServerTime } from '@data/api/serverTime';
import type { Venue } from '@data/queries/venues';
import { useCreateManualBookings } from '@data/queries/venueSchedule';
import { formatTime, getCalendarDate } from '@domain/dates';
import { shiftEndTime } from '@domain/eventTimes';
import { WeeklyRepeatField } from '@ui/features/events';
import { clampBookableDate } from '@ui/features/fields';
import {
  DateField,
  FormScreen,
  FormTextField,
  SegmentedControl,
  SelectField,
  showToast,
} from '@ui/shared/components';
import { useFormField } from '@ui/shared/hooks/useFormField';
import { useFormSubmit } from '@ui/shared/hooks/useFormSubmit';
import { t } from '@ui/shared/i18n';
import type { RouteParams } from '@ui/shared/navigation/types';
import { useGoBack } from '@ui/shared/navigation/useAppNavigation';
import { amountSchema } from '../amountSchema';
import { ManualBookingConflicts } from './ManualBookingConflicts';
import { TimeRangeFields } from './TimeRangeFields';

const MAX_NOTE_LENGTH = 100;
const DEFAULT_START_TIME = '19:00';
const DEFAULT_END_TIME = '20:00';
const KINDS = ['phone', 'closure'] as const;
const KIND_OPTIONS = KINDS.map(value => ({
  value,
  label: t(`venueAdmin.manualForm.kinds.${value}`),
}));

const manualBookingSchema = z.object({
  kind: z.enum(KINDS),
  note: z.string(),
  pitchId: z.string(),
  date: z.string(),
  startTime: z.string(),
  endTime: z.string(),
  weekCount: z.number(),
  amount: amountSchema,
});

type ManualBookingValues = z.infer<typeof manualBookingSchema>;
type ManualBookingFormProps = { venue: Venue; initialValues: RouteParams['CreateManualBooking'] };

/** Returns DEFAULT_START_TIME, or the start of the current hour if that is later on `date`. */
function getDefaultStartTime(date: string, timezone: string): string {
  const nowMs = getServerTime();
  const currentHourStart = formatTime(nowMs, timezone).replace(/\d\d$/, '00');
  const isToday = date === getCalendarDate(nowMs, timezone);
  return isToday && currentHourStart > DEFAULT_START_TIME ? currentHourStart : DEFAULT_START_TIME;
}

function buildDefaultValues({
  venue,
  initialValues,
}: ManualBookingFormProps): Partial<ManualBookingValues> {
  const date = clampBookableDate(venue, initialValues.date);
  const {
    pitchId = venue.pitches[0]?.id,
    startTime = getDefaultStartTime(date, venue.timezone),
    endTime = shiftEndTime(DEFAULT_START_TIME, DEFAULT_END_TIME, startTime),
  } = initialValues;
  return {
    kind: 'phone',
    note: '',
    pitchId,
    date,
    startTime,
    endTime,
    weekCount: 1,
    amount: '',
  };
}

export function ManualBookingForm(props: ManualBookingFormProps): ReactNode {
  const { venue } = props;
  const goBack = useGoBack();
  const createBookings = useCreateManualBookings();
  const form = useForm<ManualBookingValues>({
    resolver: zodResolver(manualBookingSchema),
    defaultValues: buildDefaultValues(props),
  });
  const { control } = form;
  const kind = useFormField(control, 'kind');
  const pitchId = useFormField(control, 'pitchId');
  const date = useFormField(control, 'date');
  const startTime = useFormField(control, 'startTime');
  const endTime = useFormField(control, 'endTime');
  const weekCount = useFormField(control, 'weekCount');
  const currency =
    venue.pitches.find(({ id }) => id === pitchId.value)?.currency ?? venue.defaultCurrency;

  const moveTimeRange = (newStartTime: string): void => {
    endTime.onChange(shiftEndTime(startTime.value, endTime.value, newStartTime));
    startTime.onChange(newStartTime);
  };
  const submitForm = useFormSubmit(form, async values => {
    const { conflictDates } = await createBookings.mutateAsync({
      ...values,
      amount: values.amount || null,
    });
    if (conflictDates.length === 0) {
      showToast(t('venueAdmin.manualForm.saved'));
      goBack();
    }
  });

  if (createBookings.data?.conflictDates.length) {
    return <ManualBookingConflicts result={createBookings.data} />;
  }
  return (
    <FormScreen
      title={t('venueAdmin.schedule.add')}
      subtitle={venue.name}
      form={form}
      onSubmit={submitForm}
    >
      <SegmentedControl
        options={KIND_OPTIONS}
        value={kind.value}
        onChange={newKind => {
          kind.onChange(newKind);
          form.resetField('amount');
        }}
      />
      <FormTextField
        control={control}
        name="note"
        label={t(`venueAdmin.manualForm.notes.${kind.value}`)}
        maxLength={MAX_NOTE_LENGTH}
        autoCapitalize={kind.value === 'phone' ? 'words' : 'sentences'}
        enterKeyHint="done"
      />
      <SelectField
        {...pitchId}
        label={t('venueAdmin.manualForm.pitch')}
        options={venue.pitches.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <DateField
        {...date}
        label={t('venueAdmin.manualForm.date')}
        minDate={venue.firstBookableDate}
        maxDate={venue.lastBookableDate}
        error={date.error ?? startTime.error}
      />
      <TimeRangeFields
        startTime={startTime.value}
        endTime={endTime.value}
        onStartChange={moveTimeRange}
        onEndChange={endTime.onChange}
      />
      <WeeklyRepeatField {...weekCount} firstDate={date.value} />
      {kind.value === 'phone' && (
        <FormTextField
          control={control}
          name="amount"
          label={t('venueAdmin.manualForm.amount', { currency })}
          hint={t('venueAdmin.manualForm.amountHint')}
          inputMode="decimal"
        />
      )}
    </FormScreen>
  );
}
