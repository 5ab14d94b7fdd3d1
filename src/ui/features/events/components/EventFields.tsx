import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { City } from '@data/api/types';
import { buildInstant, formatTime } from '@domain/dates';
import { addMinutes } from '@domain/eventTimes';
import {
  Banner,
  FormTextField,
  SegmentedControl,
  SelectField,
  VenueField,
} from '@ui/shared/components';
import { useFormField } from '@ui/shared/hooks/useFormField';
import { t } from '@ui/shared/i18n';
import { EVENT_TYPES, type EventForm, type EventValues } from '../hooks/useEventForm';
import { EventTimeFields } from './EventTimeFields';

const MAX_TITLE_LENGTH = 80;
const MAX_LOCATION_LENGTH = 120;
const MAX_NOTE_LENGTH = 500;
const MEET_MINUTE_CHOICES = [10, 15, 20, 30, 45, 60, 90, 120];
const TYPE_OPTIONS = EVENT_TYPES.map(value => ({ value, label: t(`events.types.${value}`) }));

type FieldGroupProps = { form: EventForm; city: City };

function LocationFields({ form: { control }, city }: FieldGroupProps): ReactNode {
  const venue = useFormField(control, 'venue');
  const labelKey = venue.value ? 'locationAtVenue' : 'location';
  return (
    <>
      <VenueField {...venue} label={t('events.form.venue')} cityId={city.id} />
      <FormTextField
        control={control}
        name="location"
        label={t(`events.form.${labelKey}`)}
        placeholder={t(`events.form.${labelKey}Placeholder`)}
        maxLength={MAX_LOCATION_LENGTH}
        enterKeyHint="done"
      />
    </>
  );
}

function MeetTimeField({ form: { control }, city: { timezone } }: FieldGroupProps): ReactNode {
  const field = useFormField(control, 'meetMinutesBefore');
  const [date, startTime] = useWatch({ control, name: ['date', 'startTime'] });
  const startsAt = buildInstant(date, startTime, timezone);
  const options = [...new Set([null, ...MEET_MINUTE_CHOICES, field.value])].map(minutes => ({
    value: minutes,
    label:
      minutes === null
        ? t('events.form.noMeetTime')
        : t('events.form.meetOption', {
            minutes,
            time: formatTime(addMinutes(startsAt, -minutes), timezone),
          }),
  }));
  return <SelectField {...field} label={t('events.form.meetTime')} options={options} />;
}

type EventFieldsProps = FieldGroupProps & {
  /** Replaces the time and location fields with the reason why they cannot be changed. */
  lockedMessage?: string;
  /** Shown below the times. */
  children?: ReactNode;
};

export function EventFields({ form, city, lockedMessage, children }: EventFieldsProps): ReactNode {
  const { control } = form;
  const type = useFormField(control, 'type');
  const selectType = (selectedType: EventValues['type']): void => {
    const defaultTitle = t('events.types.training');
    if (['', defaultTitle].includes(form.getValues('title'))) {
      form.setValue('title', selectedType === 'training' ? defaultTitle : '');
    }
    type.onChange(selectedType);
  };

  return (
    <>
      <SegmentedControl options={TYPE_OPTIONS} value={type.value} onChange={selectType} />
      <FormTextField
        control={control}
        name="title"
        label={t('events.form.title')}
        placeholder={t(`events.form.titlePlaceholders.${type.value}`)}
        maxLength={MAX_TITLE_LENGTH}
        enterKeyHint="done"
      />
      {lockedMessage ? (
        <Banner icon="lock-outline" tone="neutral" message={lockedMessage} />
      ) : (
        <>
          <EventTimeFields form={form} city={city} />
          {children}
          <LocationFields form={form} city={city} />
        </>
      )}
      <MeetTimeField form={form} city={city} />
      <FormTextField
        control={control}
        name="note"
        label={t('events.form.note')}
        placeholder={t('events.form.notePlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
    </>
  );
}
