import type { ReactNode } from 'react';
import { getServerTime } from '@data/api/serverTime';
import type { VenueSearchParams } from '@data/queries/venues';
import { formatCalendarDate, getDeviceCalendarDate } from '@domain/dates';
import { Button, Chip, ChipRow, FilterChip, MonthCalendar, Sheet } from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { t } from '@ui/shared/i18n';
import { PITCH_SIZE_OPTIONS, TIME_OF_DAY_OPTIONS } from '../formatVenue';

export type SlotFilter = Pick<VenueSearchParams, 'date' | 'timeOfDay' | 'size'>;

const TIME_OPTIONS = [
  { value: undefined, label: t('fields.filters.anyTime') },
  ...TIME_OF_DAY_OPTIONS,
];
const SIZE_OPTIONS = [
  { value: undefined, label: t('fields.filters.anySize') },
  ...PITCH_SIZE_OPTIONS,
];

type SlotFilterChipsProps = { filter: SlotFilter; onChange(filter: SlotFilter): void };

export function SlotFilterChips({ filter, onChange }: SlotFilterChipsProps): ReactNode {
  const dateSheet = useDisclosure();
  const today = getDeviceCalendarDate(getServerTime());
  const dateLabel = filter.date ? formatCalendarDate(filter.date) : t('fields.filters.anyDay');
  const selectDate = (date?: string): void => {
    onChange({ ...filter, date });
    dateSheet.close();
  };
  return (
    <ChipRow>
      <Chip
        label={dateLabel}
        accessibilityLabel={`${t('fields.filters.day')}: ${dateLabel}`}
        isSelected={Boolean(filter.date)}
        hasMenu
        onPress={dateSheet.open}
      />
      <FilterChip<SlotFilter['timeOfDay']>
        title={t('fields.filters.time')}
        options={TIME_OPTIONS}
        value={filter.timeOfDay}
        onChange={timeOfDay => onChange({ ...filter, timeOfDay })}
      />
      <FilterChip<SlotFilter['size']>
        title={t('fields.filters.size')}
        options={SIZE_OPTIONS}
        value={filter.size}
        onChange={size => onChange({ ...filter, size })}
      />
      <Sheet title={t('fields.filters.day')} isOpen={dateSheet.isOpen} onClose={dateSheet.close}>
        <MonthCalendar value={filter.date ?? today} minDate={today} onChange={selectDate} />
        <Button label={t('fields.filters.anyDay')} variant="secondary" onPress={selectDate} />
      </Sheet>
    </ChipRow>
  );
}
