import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useSavePitch } from '@data/queries/venueAdmin';
import type { Venue } from '@data/queries/venues';
import { PITCH_SIZE_OPTIONS } from '@ui/features/fields';
import {
  Column,
  Field,
  FormScreen,
  FormTextField,
  ListGroup,
  Row,
  SegmentedControl,
  SelectField,
  showToast,
  StepperRow,
  Text,
} from '@ui/shared/components';
import { useFormField } from '@ui/shared/hooks/useFormField';
import { useFormSubmit } from '@ui/shared/hooks/useFormSubmit';
import { t } from '@ui/shared/i18n';
import { useGoBack } from '@ui/shared/navigation/useAppNavigation';
import { pitchSchema, type PitchValues } from '../pitchSchema';
import { PeakPricesField } from './PeakPricesField';

const MAX_NAME_LENGTH = 50;
const SLOT_MINUTES_RANGE = { min: 30, max: 180, step: 5 };
const COMMON_CURRENCIES = ['EUR', 'GBP', 'USD'];

/** A new pitch starts as a copy of the venue's last one, because a venue's pitches are usually alike. */
function buildNewPitchValues({ pitches, defaultCurrency }: Venue): PitchValues {
  return {
    size: 5,
    slotMinutes: 60,
    pricePerSlot: '',
    currency: defaultCurrency,
    peakPrices: [],
    ...pitches.at(-1),
    name: t('venueAdmin.pitchForm.defaultName', { number: pitches.length + 1 }),
  };
}

type PitchFormProps = { title: string; venue: Venue; pitchId: string | undefined };

export function PitchForm({ title, venue, pitchId }: PitchFormProps): ReactNode {
  const goBack = useGoBack();
  const savePitch = useSavePitch(venue.id, pitchId);
  const pitch = venue.pitches.find(({ id }) => id === pitchId);
  const defaultValues = pitch ?? buildNewPitchValues(venue);
  const form = useForm<PitchValues>({ resolver: zodResolver(pitchSchema), defaultValues });
  const { control } = form;
  const size = useFormField(control, 'size');
  const slotMinutes = useFormField(control, 'slotMinutes');
  const currency = useFormField(control, 'currency');
  const currencies = new Set([venue.defaultCurrency, defaultValues.currency, ...COMMON_CURRENCIES]);
  const submitForm = useFormSubmit(form, async values => {
    await savePitch.mutateAsync(values);
    showToast(t('venueAdmin.pitchForm.saved'));
    goBack();
  });

  return (
    <FormScreen title={title} subtitle={venue.name} form={form} onSubmit={submitForm}>
      <FormTextField
        control={control}
        name="name"
        label={t('venueAdmin.pitchForm.name')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <Field label={t('fields.filters.size')}>
        <SegmentedControl {...size} options={PITCH_SIZE_OPTIONS} />
      </Field>
      <ListGroup>
        <StepperRow
          {...slotMinutes}
          {...SLOT_MINUTES_RANGE}
          label={t('venueAdmin.pitchForm.slotMinutes')}
          subtitle={t('venueAdmin.pitchForm.slotMinutesUnit')}
        />
      </ListGroup>
      <Row gap="md" align="flex-start">
        <Column flex>
          <FormTextField
            control={control}
            name="pricePerSlot"
            label={t('venueAdmin.pitchForm.price')}
            inputMode="decimal"
          />
        </Column>
        <Column flex>
          <SelectField
            {...currency}
            label={t('venueAdmin.pitchForm.currency')}
            options={[...currencies].map(value => ({ value, label: value }))}
          />
        </Column>
      </Row>
      {pitch && (
        <Text variant="caption" color="secondaryText">
          {t('venueAdmin.pitchForm.priceHint')}
        </Text>
      )}
      <PeakPricesField control={control} />
    </FormScreen>
  );
}
