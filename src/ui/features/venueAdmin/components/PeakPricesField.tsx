import type { ReactNode } from 'react';
import { type Control, useFieldArray, useFormState } from 'react-hook-form';
import { formatWeekday, WEEKDAYS } from '@domain/slotTimes';
import {
  Button,
  Card,
  ErrorBanner,
  Field,
  FormTextField,
  Section,
  Text,
  TextButton,
} from '@ui/shared/components';
import { useFormField } from '@ui/shared/hooks/useFormField';
import { t } from '@ui/shared/i18n';
import type { PitchValues } from '../pitchSchema';
import { CheckboxChips } from './CheckboxChips';
import { TimeRangeFields } from './TimeRangeFields';

const MAX_PEAK_PRICE_COUNT = 10;
const WEEKDAY_OPTIONS = WEEKDAYS.map(value => ({ value, label: formatWeekday(value, 'short') }));
const NEW_PEAK_PRICE = { weekdays: [1, 2, 3, 4, 5], startsAt: '18:00', endsAt: '22:00', price: '' };

type ControlProps = { control: Control<PitchValues> };

function PeakPriceCard({
  control,
  index,
  onRemove,
}: ControlProps & { index: number; onRemove(): void }): ReactNode {
  const weekdays = useFormField(control, `peakPrices.${index}.weekdays`);
  const startsAt = useFormField(control, `peakPrices.${index}.startsAt`);
  const endsAt = useFormField(control, `peakPrices.${index}.endsAt`);
  return (
    <Card>
      <Field label={t('venueAdmin.pitchForm.peakDays')} error={weekdays.error}>
        <CheckboxChips
          options={WEEKDAY_OPTIONS}
          values={weekdays.value}
          onChange={weekdays.onChange}
        />
      </Field>
      <TimeRangeFields
        startTime={startsAt.value}
        endTime={endsAt.value}
        onStartChange={startsAt.onChange}
        onEndChange={endsAt.onChange}
      />
      <FormTextField
        control={control}
        name={`peakPrices.${index}.price`}
        label={t('venueAdmin.pitchForm.peakPrice')}
        inputMode="decimal"
      />
      <TextButton label={t('venueAdmin.pitchForm.removePeak')} color="danger" onPress={onRemove} />
    </Card>
  );
}

export function PeakPricesField({ control }: ControlProps): ReactNode {
  const { fields, append, remove } = useFieldArray({ control, name: 'peakPrices' });
  const { errors } = useFormState({ control });
  return (
    <Section title={t('venueAdmin.pitchForm.peakPrices')}>
      <Text variant="caption" color="secondaryText">
        {t('venueAdmin.pitchForm.peakHint')}
      </Text>
      {fields.map((field, index) => (
        <PeakPriceCard
          key={field.id}
          control={control}
          index={index}
          onRemove={() => remove(index)}
        />
      ))}
      <ErrorBanner message={errors.peakPrices?.message} />
      {fields.length < MAX_PEAK_PRICE_COUNT && (
        <Button
          label={t('venueAdmin.pitchForm.addPeak')}
          icon="plus"
          variant="secondary"
          onPress={() => append(NEW_PEAK_PRICE)}
        />
      )}
    </Section>
  );
}
