import type { ReactNode } from 'react';
import type { City } from '@data/api/types';
import { useCitySearch } from '@data/queries/cities';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useSearchText } from '../../hooks/useSearchText';
import { t } from '../../i18n';
import { ListGroup } from '../Card';
import { ListRow } from '../ListRow';
import { QueryView } from '../QueryView';
import { ScrollContent, Toolbar } from '../Screen';
import { Sheet, type SheetStateProps } from '../Sheet';
import { Text } from '../Text';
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
        {search.query === '' && <Text color="secondaryText">{t('common.citySearchHint')}</Text>}
      </Toolbar>
      {search.query !== '' && (
        <QueryView query={citiesQuery}>
          {cities => (
            <ScrollContent>
              {cities.length === 0 ? (
                <Text color="secondaryText">{t('common.noCities')}</Text>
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
