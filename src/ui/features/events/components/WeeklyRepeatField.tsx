import type { ReactNode } from 'react';
import { addDays, formatCalendarDate } from '@domain/dates';
import { ListGroup, StepperRow, SwitchRow } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';

const DEFAULT_WEEK_COUNT = 10;
const MAX_WEEK_COUNT = 52;

type WeeklyRepeatFieldProps = {
  firstDate: string;
  /** The number of weeks. 1 means no repeat. */
  value: number;
  onChange(weekCount: number): void;
};

export function WeeklyRepeatField({
  firstDate,
  value,
  onChange,
}: WeeklyRepeatFieldProps): ReactNode {
  const lastDate = addDays(firstDate, (value - 1) * 7);
  const isWeekly = value > 1;
  return (
    <ListGroup>
      <SwitchRow
        title={t('events.form.isWeekly')}
        value={isWeekly}
        onChange={isEnabled => onChange(isEnabled ? DEFAULT_WEEK_COUNT : 1)}
      />
      {isWeekly && (
        <StepperRow
          label={t('events.form.weekCount')}
          subtitle={t('events.form.lastDate', { date: formatCalendarDate(lastDate) })}
          value={value}
          onChange={onChange}
          min={2}
          max={MAX_WEEK_COUNT}
        />
      )}
    </ListGroup>
  );
}
