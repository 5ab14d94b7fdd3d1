import type { ReactNode } from 'react';
import { POSITIONS } from '@domain/formations';
import { Chip, CitySheet, FilterChip } from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { t } from '@ui/shared/i18n';
import type { ScoutFilters } from '../hooks/useScoutFilters';

const POSITION_OPTIONS = [
  { value: undefined, label: t('scouting.anyPosition') },
  ...POSITIONS.map(value => ({ value, label: t(`rankings.positions.${value}`) })),
];
const RATING_OPTIONS = [
  { value: undefined, label: t('scouting.anyRating') },
  ...[6, 7, 7.5, 8, 8.5].map(value => ({ value, label: `${value.toFixed(1)}+` })),
];

export function ScoutFilterChips({ filters }: { filters: ScoutFilters }): ReactNode {
  const citySheet = useDisclosure();
  const { updateValues } = filters;
  return (
    <>
      <FilterChip
        title={t('scouting.position')}
        options={POSITION_OPTIONS}
        value={filters.position}
        onChange={position => updateValues({ position })}
      />
      <FilterChip
        title={t('scouting.minRating')}
        options={RATING_OPTIONS}
        value={filters.minRating}
        onChange={minRating => updateValues({ minRating })}
      />
      {filters.city ? (
        <Chip
          label={filters.city.name}
          accessibilityLabel={t('scouting.clearCity', { city: filters.city.name })}
          icon="close"
          isSelected
          onPress={() => updateValues({ city: undefined })}
        />
      ) : (
        <Chip label={t('scouting.anyCity')} hasMenu onPress={citySheet.open} />
      )}
      <CitySheet
        isOpen={citySheet.isOpen}
        onClose={citySheet.close}
        onSelect={city => updateValues({ city })}
      />
    </>
  );
}
