import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { City } from '@data/api/types';
import { useMe } from '@data/queries/me';
import { useSaveVenue } from '@data/queries/venueAdmin';
import type { OpeningPeriod, Venue } from '@data/queries/venues';
import type { Coordinates } from '@domain/mapPacks';
import { WEEKDAYS } from '@domain/slotTimes';
import {
  CityField,
  Field,
  FormScreen,
  FormTextField,
  SegmentedControl,
} from '@ui/shared/components';
import { useFormField } from '@ui/shared/hooks/useFormField';
import { useFormSubmit } from '@ui/shared/hooks/useFormSubmit';
import { t } from '@ui/shared/i18n';
import { CheckboxChips } from './CheckboxChips';
import { DEFAULT_HOURS, OpeningHoursField } from './OpeningHoursField';
import { PositionField } from './PositionField';

const MAX_NAME_LENGTH = 50;
const MAX_ADDRESS_LENGTH = 120;
const SURFACES = ['artificial', 'grass', 'hard'] as const;
const FACILITIES = [
  'floodlights',
  'covered',
  'changingRooms',
  'showers',
  'parking',
  'bar',
  'barbecue',
  'equipmentHire',
] as const;
const SURFACE_OPTIONS = SURFACES.map(value => ({ value, label: t(`fields.surfaces.${value}`) }));
const FACILITY_OPTIONS = FACILITIES.map(value => ({
  value,
  label: t(`fields.facilities.${value}`),
}));

const venueSchema = z.object({
  name: z.string().trim().min(2, t('venueAdmin.venueForm.nameRule')),
  address: z.string(),
  city: z.custom<City>(Boolean, t('venueAdmin.venueForm.cityRequired')),
  position: z.custom<Coordinates | null>(),
  surface: z.enum(SURFACES).nullable(),
  facilities: z.array(z.enum(FACILITIES)),
  openHours: z.custom<OpeningPeriod[]>(),
});

type VenueValues = z.infer<typeof venueSchema>;

const NEW_VENUE_VALUES: Omit<VenueValues, 'city'> = {
  name: '',
  address: '',
  position: null,
  surface: 'artificial',
  facilities: [],
  openHours: WEEKDAYS.map(weekday => ({ weekday, ...DEFAULT_HOURS })),
};

type VenueFormProps = {
  title: string;
  submitLabel?: string;
  venue?: Venue;
  onSaved(venue: Venue): void;
};

export function VenueForm({ venue, onSaved, ...screen }: VenueFormProps): ReactNode {
  const ownCity = useMe().data?.city ?? undefined;
  const saveVenue = useSaveVenue(venue?.id);
  const form = useForm<VenueValues>({
    resolver: zodResolver(venueSchema),
    defaultValues: venue
      ? { ...venue, position: { lat: venue.lat, lng: venue.lng } }
      : { ...NEW_VENUE_VALUES, city: ownCity },
  });
  const { control } = form;
  const city = useFormField(control, 'city');
  const position = useFormField(control, 'position');
  const surface = useFormField(control, 'surface');
  const facilities = useFormField(control, 'facilities');
  const openHours = useFormField(control, 'openHours');

  const selectCity = (newCity: City): void => {
    if (newCity.id !== city.value?.id) {
      city.onChange(newCity);
      position.onChange(null);
    }
  };
  const submitForm = useFormSubmit(
    form,
    async ({ city: selectedCity, position: coordinates, ...details }) => {
      const { lat, lng } = coordinates ?? selectedCity;
      const { timezone } = selectedCity.id === venue?.city.id ? venue : selectedCity;
      onSaved(
        await saveVenue.mutateAsync({ ...details, cityId: selectedCity.id, lat, lng, timezone }),
      );
    },
  );

  return (
    <FormScreen {...screen} form={form} onSubmit={submitForm}>
      <FormTextField
        control={control}
        name="name"
        label={t('venueAdmin.venueForm.name')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('address')}
      />
      <FormTextField
        control={control}
        name="address"
        label={t('venueAdmin.venueForm.address')}
        maxLength={MAX_ADDRESS_LENGTH}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <CityField value={city.value} onChange={selectCity} error={city.error} />
      {city.value && <PositionField {...position} city={city.value} />}
      <Field label={t('venueAdmin.venueForm.surface')}>
        <SegmentedControl
          options={SURFACE_OPTIONS}
          value={surface.value ?? undefined}
          onChange={surface.onChange}
        />
      </Field>
      <Field label={t('venueAdmin.venueForm.facilities')}>
        <CheckboxChips
          options={FACILITY_OPTIONS}
          values={facilities.value}
          onChange={facilities.onChange}
        />
      </Field>
      <OpeningHoursField
        periods={openHours.value}
        onChange={openHours.onChange}
        error={openHours.error}
      />
    </FormScreen>
  );
}
