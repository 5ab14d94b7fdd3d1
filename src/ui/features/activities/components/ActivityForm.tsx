import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useIsOnline } from '@data/offline/connectivity';
import { type Activity, useDeleteActivity, useSaveActivity } from '@data/queries/activities';
import { getDeviceCalendarDate } from '@domain/dates';
import {
  ConfirmRow,
  DateField,
  FormScreen,
  FormStepperRow,
  FormTextField,
  ListGroup,
  SegmentedControl,
  showToast,
} from '@ui/shared/components';
import { useFormField } from '@ui/shared/hooks/useFormField';
import { useFormSubmit } from '@ui/shared/hooks/useFormSubmit';
import { useServerTime } from '@ui/shared/hooks/useServerTime';
import { t } from '@ui/shared/i18n';
import { useGoBack } from '@ui/shared/navigation/useAppNavigation';
import { COUNT_METRICS, METRIC_ICONS } from '../metrics';
import { FixtureField } from './FixtureField';
import { MinutesField } from './MinutesField';

const MAX_NOTE_LENGTH = 200;
const MAX_METRIC_COUNT = 99;
const TYPE_OPTIONS = (['match', 'training'] as const).map(value => ({
  value,
  label: t(`activities.types.${value}`),
}));

type ActivityValues = Activity & { note: string };

/** Each control admits only valid values, so the form needs no schema. */
export function ActivityForm({
  activity,
  isNew,
}: {
  activity: Activity;
  isNew?: boolean;
}): ReactNode {
  const goBack = useGoBack();
  const isOnline = useIsOnline();
  const today = getDeviceCalendarDate(useServerTime());
  const saveActivity = useSaveActivity();
  const deleteActivity = useDeleteActivity();
  const form = useForm<ActivityValues>({
    defaultValues: { ...activity, note: activity.note ?? '' },
  });
  const { control } = form;
  const typeField = useFormField(control, 'type');
  const dateField = useFormField(control, 'date');
  const fixtureField = useFormField(control, 'fixture');
  const minutesField = useFormField(control, 'minutes');
  const isMatch = typeField.value === 'match';

  const submitForm = useFormSubmit(form, async values => {
    const fixture = isMatch ? values.fixture : null;
    const note = values.note.trim() || null;
    await saveActivity.mutateAsync({ ...values, fixture, fixtureId: fixture?.id ?? null, note });
    showToast(t(isOnline ? 'activities.saved' : 'activities.savedOffline'));
    goBack();
  });
  // As a submission, this leaves the screen without the question about unsaved changes.
  const submitDeletion = useFormSubmit(form, async () => {
    await deleteActivity.mutateAsync(activity);
    showToast(t('activities.delete.done'));
    goBack();
  });

  return (
    <FormScreen
      title={t(isNew ? 'activities.log' : 'activities.edit')}
      form={form}
      onSubmit={submitForm}
      canSubmitOffline
    >
      <SegmentedControl {...typeField} options={TYPE_OPTIONS} />
      <DateField {...dateField} label={t('activities.form.date')} maxDate={today} />
      {isMatch && (
        <FixtureField
          {...fixtureField}
          activityId={activity.id}
          onChange={fixture => {
            fixtureField.onChange(fixture);
            if (fixture) {
              form.setValue('date', fixture.date);
            }
          }}
        />
      )}
      <ListGroup>
        <MinutesField {...minutesField} />
        {COUNT_METRICS.map(name => (
          <FormStepperRow
            key={name}
            min={0}
            max={MAX_METRIC_COUNT}
            control={control}
            name={name}
            icon={METRIC_ICONS[name]}
            label={t(`stats.metrics.${name}`)}
          />
        ))}
      </ListGroup>
      <FormTextField
        control={control}
        name="note"
        label={t('activities.form.note')}
        placeholder={t('activities.form.notePlaceholder')}
        hint={t('activities.form.noteHint')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      {!isNew && (
        <ListGroup>
          <ConfirmRow
            icon="trash-can-outline"
            label={t('activities.delete.action')}
            title={t('activities.delete.title')}
            message={t('activities.delete.message')}
            onConfirm={submitDeletion}
          />
        </ListGroup>
      )}
    </FormScreen>
  );
}
