import { type ReactNode, useState } from 'react';
import { addDays, formatCalendarDate } from '@domain/dates';
import {
  Button,
  DateSheet,
  Field,
  type FieldProps,
  Sheet,
  TimePicker,
} from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { t } from '@ui/shared/i18n';
import { DEFAULT_KICKOFF_TIME } from '../kickoff';
import { RemovableChips } from './RemovableChips';

const MAX_KICKOFF_TIME_COUNT = 16;
const MAX_SKIP_DATE_COUNT = 60;
const MAX_ROUND_COUNT = 62;

type ListFieldProps = { values: string[]; onChange(values: string[]): void };

function insertSorted(values: string[], value: string): string[] {
  return [...new Set([...values, value])].sort();
}

export function KickoffTimesField({
  values,
  onChange,
  ...field
}: ListFieldProps & Omit<FieldProps, 'label'>): ReactNode {
  const sheet = useDisclosure();
  const [newTime, setNewTime] = useState(DEFAULT_KICKOFF_TIME);
  const addTime = (): void => {
    onChange(insertSorted(values, newTime));
    sheet.close();
  };
  return (
    <Field {...field} label={t('leagueAdmin.generate.kickoffTimes')}>
      <RemovableChips
        values={values}
        onChange={onChange}
        getLabel={String}
        maxCount={MAX_KICKOFF_TIME_COUNT}
        addLabel={t('leagueAdmin.generate.addTime')}
        onAdd={sheet.open}
      />
      <Sheet title={t('leagueAdmin.generate.addTime')} isOpen={sheet.isOpen} onClose={sheet.close}>
        <TimePicker value={newTime} onChange={setNewTime} />
        <Button label={t('common.done')} onPress={addTime} />
      </Sheet>
    </Field>
  );
}

type SkipDatesFieldProps = ListFieldProps & { firstDate: string; daysBetweenRounds: number };

export function SkipDatesField({
  values,
  onChange,
  firstDate,
  daysBetweenRounds,
}: SkipDatesFieldProps): ReactNode {
  const sheet = useDisclosure();
  const roundDates = Array.from({ length: MAX_ROUND_COUNT + values.length }, (_, index) =>
    addDays(firstDate, index * daysBetweenRounds),
  );
  return (
    <Field
      label={t('leagueAdmin.generate.skipDates')}
      hint={t('leagueAdmin.generate.skipDatesHint')}
    >
      <RemovableChips
        values={values}
        onChange={onChange}
        getLabel={date => formatCalendarDate(date)}
        maxCount={MAX_SKIP_DATE_COUNT}
        addLabel={t('leagueAdmin.generate.addSkipDate')}
        onAdd={sheet.open}
      />
      <DateSheet
        title={t('leagueAdmin.generate.addSkipDate')}
        value={values.at(-1) ?? firstDate}
        minDate={firstDate}
        markedDates={roundDates.filter(date => !values.includes(date))}
        onChange={date => onChange(insertSorted(values, date))}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </Field>
  );
}
