import { type ReactNode, useState } from 'react';
import type { City } from '@data/api/types';
import type { Board } from '@data/queries/rankings';
import { POSITIONS } from '@domain/formations';
import {
  Chip,
  ChipRow,
  CitySheet,
  FilterChip,
  SegmentedControl,
  Toolbar,
} from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { t } from '@ui/shared/i18n';

const PERIODS = ['allTime', 'last12Months', 'last90Days', 'last30Days'] as const;

type BoardFiltersProps = {
  board: Board;
  ownCity: City | null | undefined;
  onChange(board: Board): void;
};

export function BoardFilters({ board, ownCity, onChange }: BoardFiltersProps): ReactNode {
  const citySheet = useDisclosure();
  const [selectedCity, setSelectedCity] = useState<City>();
  const city = selectedCity ?? ownCity;
  const selectCity = (newCity: City): void => {
    setSelectedCity(newCity);
    onChange({ ...board, cityId: newCity.id });
  };
  return (
    <Toolbar>
      {city && (
        <SegmentedControl
          options={[
            { value: 'global', label: t('players.global') },
            { value: 'city', label: city.name },
          ]}
          value={board.cityId === null ? 'global' : 'city'}
          onChange={scope => onChange({ ...board, cityId: scope === 'city' ? city.id : null })}
        />
      )}
      <ChipRow>
        <FilterChip
          title={t('rankings.position')}
          options={[
            { value: null, label: t('rankings.allPositions') },
            ...POSITIONS.map(value => ({ value, label: t(`rankings.positions.${value}`) })),
          ]}
          value={board.position}
          onChange={position => onChange({ ...board, position })}
        />
        <FilterChip
          title={t('rankings.period')}
          options={PERIODS.map(value => ({ value, label: t(`rankings.periods.${value}`) }))}
          value={board.period}
          onChange={period => onChange({ ...board, period })}
        />
        <Chip
          label={t('common.city')}
          accessibilityLabel={t('rankings.changeCity')}
          icon="magnify"
          onPress={citySheet.open}
        />
      </ChipRow>
      <CitySheet isOpen={citySheet.isOpen} onClose={citySheet.close} onSelect={selectCity} />
    </Toolbar>
  );
}
