import type { ReactNode } from 'react';
import { getServerTime } from '@data/api/serverTime';
import { formatCalendarDate, getDeviceCalendarDate } from '@domain/dates';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Sheet, type SheetStateProps } from '../Sheet';
import { type FieldProps, PickerField } from './Field';
import { MonthCalendar, type MonthCalendarProps } from './MonthCalendar';

type DateSheetProps = SheetStateProps & MonthCalendarProps & { title: string };

export function DateSheet({
  title,
  isOpen,
  onClose,
  onChange,
  ...calendar
}: DateSheetProps): ReactNode {
  const selectDate = (date: string): void => {
    onChange(date);
    onClose();
  };
  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <MonthCalendar {...calendar} onChange={selectDate} />
    </Sheet>
  );
}

export function DateField({
  label,
  error,
  hint,
  ...calendar
}: FieldProps & MonthCalendarProps): ReactNode {
  const sheet = useDisclosure();
  const currentYear = formatCalendarDate(getDeviceCalendarDate(getServerTime()), 'year');
  const valueLabel = formatCalendarDate(
    calendar.value,
    calendar.value.startsWith(currentYear) ? 'long' : 'full',
  );
  return (
    <>
      <PickerField
        label={label}
        error={error}
        hint={hint}
        icon="calendar-outline"
        valueLabel={valueLabel}
        onPress={sheet.open}
      />
      <DateSheet {...calendar} title={label} isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}
