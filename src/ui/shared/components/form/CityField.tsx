import type { ReactNode } from 'react';
import type { City } from '@data/api/types';
import { useCitySearch } from '@data/queries/cities';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useSearchText } from '../../hooks/useSearchText';
import { t } from '../../i18n';
import { ListGroup } from '../Card';
import { EmptyState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { QueryView } from '../QueryView';
import { ScrollContent, Toolbar } from '../Screen';
import { Sheet, type SheetStateProps } from '../Sheet';
import { type FieldProps, PickerField } from './Field';
import { SearchField } from './TextField';

type CitySelectProps = { onSelect(city: City): void };

function CitySearch({ onSelect }: CitySelectProps): ReactNode {
  const search = useSearchText();
  const citiesQuery = useCitySearch(search.query);
  return (
    <>
      <Toolbar>
        <SearchField
          label={t('common.searchCities')}
          value={search.text}
          onChangeText={search.setText}
          autoFocus
        />
      </Toolbar>
      {search.query === '' ? (
        <ScrollContent>
          <EmptyState
            icon="map-search-outline"
            title={t('common.citySearch.promptTitle')}
            message={t('common.citySearch.promptMessage')}
          />
        </ScrollContent>
      ) : (
        <QueryView query={citiesQuery}>
          {cities => (
            <ScrollContent>
              {cities.length === 0 ? (
                <EmptyState
                  icon="map-marker-question-outline"
                  title={t('common.citySearch.emptyTitle')}
                  message={t('common.citySearch.emptyMessage')}
                />
              ) : (
                <ListGroup>
                  {cities.map(city => (
                    <ListRow
                      key={city.id}
                      icon="map-marker-outline"
                      title={city.name}
                      subtitle={city.regionName}
                      trailing={false}
                      onPress={() => onSelect(city)}
                    />
                  ))}
                </ListGroup>
              )}
            </ScrollContent>
          )}
        </QueryView>
      )}
    </>
  );
}

export function CitySheet({ onSelect, ...sheet }: SheetStateProps & CitySelectProps): ReactNode {
  const selectCity = (city: City): void => {
    onSelect(city);
    sheet.onClose();
  };
  return (
    <Sheet {...sheet} title={t('common.chooseCity')} isFullHeight>
      <CitySearch onSelect={selectCity} />
    </Sheet>
  );
}

type CityFieldProps = Omit<FieldProps, 'label'> & {
  value: City | null | undefined;
  onChange(city: City): void;
};

export function CityField({ value, onChange, ...field }: CityFieldProps): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <PickerField
        {...field}
        label={t('common.city')}
        icon="map-marker-outline"
        placeholder={t('common.chooseCity')}
        valueLabel={value ? `${value.name}, ${value.regionName}` : undefined}
        onPress={sheet.open}
      />
      <CitySheet isOpen={sheet.isOpen} onClose={sheet.close} onSelect={onChange} />
    </>
  );
}
