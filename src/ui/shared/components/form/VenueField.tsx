import type { ReactNode } from 'react';
import type { VenueSummary } from '@data/api/types';
import { useCityVenues } from '@data/queries/cities';
import { useDisclosure } from '../../hooks/useDisclosure';
import { t } from '../../i18n';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { PagedList } from '../PagedList';
import { Sheet } from '../Sheet';
import { type FieldProps, PickerField } from './Field';

type VenueListProps = { cityId: number; onChange(venue: VenueSummary | null): void };

function VenueList({ cityId, onChange }: VenueListProps): ReactNode {
  return (
    <PagedList
      query={useCityVenues(cityId)}
      getKey={venue => venue.id}
      renderItem={venue => (
        <ListRow
          icon="soccer-field"
          title={venue.name}
          trailing={false}
          onPress={() => onChange(venue)}
        />
      )}
      empty={
        <EmptyState
          icon="map-marker-off"
          title={t('common.venuePicker.emptyTitle')}
          message={t('common.venuePicker.emptyMessage')}
        />
      }
    />
  );
}

/** Chooses one of a city's listed venues, or none. */
export function VenueField({
  cityId,
  value,
  onChange,
  ...field
}: FieldProps & VenueListProps & { value: VenueSummary | null }): ReactNode {
  const sheet = useDisclosure();
  const selectVenue = (venue: VenueSummary | null): void => {
    onChange(venue);
    sheet.close();
  };
  return (
    <>
      <PickerField
        {...field}
        valueLabel={value?.name}
        placeholder={t('common.venuePicker.none')}
        onPress={sheet.open}
      />
      <Sheet
        title={field.label}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        isFullHeight
        footer={
          <Button
            label={t('common.venuePicker.none')}
            variant="secondary"
            onPress={() => selectVenue(null)}
          />
        }
      >
        <VenueList cityId={cityId} onChange={selectVenue} />
      </Sheet>
    </>
  );
}
