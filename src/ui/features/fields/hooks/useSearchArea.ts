import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { City } from '@data/api/types';
import { useMe } from '@data/queries/me';
import type { VenueSearchParams } from '@data/queries/venues';
import type { Coordinates } from '@domain/mapPacks';
import { usePlatform } from '@ui/shared/hooks/usePlatform';
import { t } from '@ui/shared/i18n';

// About 100 metres, so that a request does not carry the user's exact position.
const COORDINATE_DECIMALS = 3;

export type SearchArea = {
  label: string;
  params: Pick<VenueSearchParams, 'cityId' | 'lat' | 'lng'>;
  isLocating: boolean;
  locationError: string | undefined;
  selectCity(city: City): void;
  selectDeviceLocation(): void;
};

function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return {
    lat: Number(lat.toFixed(COORDINATE_DECIMALS)),
    lng: Number(lng.toFixed(COORDINATE_DECIMALS)),
  };
}

/** Starts at the device's location if that is already permitted, and otherwise at the user's city. */
export function useSearchArea(): SearchArea {
  const { location } = usePlatform();
  const ownCity = useMe().data?.city;
  const [selectedCity, setSelectedCity] = useState<City>();
  const {
    mutate: locateDevice,
    data: position,
    isPending,
    reset: clearPosition,
  } = useMutation({ mutationFn: () => location.getPosition() });
  useEffect(() => {
    void location.hasPermission().then(hasPermission => hasPermission && locateDevice());
  }, [location, locateDevice]);

  const city = selectedCity ?? ownCity;
  const isNearDevice = position?.status === 'found';
  return {
    label: isNearDevice ? t('fields.nearMe') : (city?.name ?? t('common.chooseCity')),
    params: isNearDevice ? roundCoordinates(position.coordinates) : { cityId: city?.id },
    isLocating: isPending,
    locationError:
      position && position.status !== 'found'
        ? t(`fields.locationErrors.${position.status}`)
        : undefined,
    selectCity(newCity) {
      clearPosition();
      setSelectedCity(newCity);
    },
    selectDeviceLocation: locateDevice,
  };
}
