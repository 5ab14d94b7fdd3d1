import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { City } from '@data/api/types';
import type { Coordinates } from '@domain/mapPacks';
import { MapCard, MapPin, useMapPack } from '@ui/features/fields';
import { Button, Column, Field } from '@ui/shared/components';
import { usePlatform } from '@ui/shared/hooks/usePlatform';
import { t } from '@ui/shared/i18n';

type PositionFieldProps = {
  city: City;
  /** Null stands for the city's centre. */
  value: Coordinates | null;
  onChange(coordinates: Coordinates): void;
};

export function PositionField({ city, value, onChange }: PositionFieldProps): ReactNode {
  const { location } = usePlatform();
  const coordinates = value ?? city;
  const pack = useMapPack(coordinates);
  const locateDevice = useMutation({
    mutationFn: () => location.getPosition(),
    onSuccess: result => result.status === 'found' && onChange(result.coordinates),
  });
  const hasFailed = locateDevice.isSuccess && locateDevice.data.status !== 'found';
  const source = value
    ? t('venueAdmin.venueForm.positionSet')
    : t('venueAdmin.venueForm.positionDefault', { city: city.name });
  const label = t('venueAdmin.venueForm.pin');
  const marker = {
    id: 'venue',
    coordinates,
    label,
    content: <MapPin label={label} isSelected />,
    isSelected: true,
  };
  return (
    <Field
      label={t('venueAdmin.venueForm.position')}
      hint={pack ? `${source} ${t('venueAdmin.venueForm.positionOnMap')}` : source}
      error={hasFailed ? t('venueAdmin.venueForm.locationFailed') : undefined}
    >
      <Column gap="sm">
        {pack && (
          <MapCard
            pack={pack}
            center={coordinates}
            zoom={pack.maxZoom}
            markers={[marker]}
            onPress={onChange}
          />
        )}
        <Button
          label={t('fields.useLocation')}
          icon="crosshairs-gps"
          variant="secondary"
          isSmall
          isBusy={locateDevice.isPending}
          onPress={locateDevice.mutate}
        />
      </Column>
    </Field>
  );
}
