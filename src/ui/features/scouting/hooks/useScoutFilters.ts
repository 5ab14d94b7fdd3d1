import { useState } from 'react';
import type { City, Position } from '@data/api/types';
import type { PlayerFilters } from '@data/queries/playerSearch';
import { useSearchText } from '@ui/shared/hooks/useSearchText';

type FilterValues = { position?: Position; minRating?: number; city?: City };

export type ScoutFilters = FilterValues & {
  nameText: string;
  setNameText(text: string): void;
  updateValues(values: FilterValues): void;
  clearFilters(): void;
  request: PlayerFilters;
};

export function useScoutFilters(): ScoutFilters {
  const search = useSearchText();
  const [values, setValues] = useState<FilterValues>({});
  const { position, minRating, city } = values;
  return {
    ...values,
    nameText: search.text,
    setNameText: search.setText,
    updateValues: changedValues => setValues({ ...values, ...changedValues }),
    clearFilters() {
      setValues({});
      search.setText('');
    },
    request: { query: search.query, position, minRating, cityId: city?.id },
  };
}
