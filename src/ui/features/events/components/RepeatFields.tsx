import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { addDays, formatCalendarDate } from '@domain/dates';
import { ListGroup, StepperRow, SwitchRow } from '@ui/shared/components';
import { useFormField } from '@ui/shared/hooks/useFormField';
import { t } from '@ui/shared/i18n';
import type { EventForm } from '../hooks/useEventForm';

const DEFAULT_WEEK_COUNT = 10;
const MAX_WEEK_COUNT = 52;

export function RepeatFields({ form: { control } }: { form: EventForm }): ReactNode {
  const weekCount = useFormField(control, 'weekCount');
  const lastDate = addDays(useWatch({ control, name: 'date' }), (weekCount.value - 1) * 7);
  const isWeekly = weekCount.value > 1;
  return (
    <ListGroup>
      <SwitchRow
        title={t('events.form.isWeekly')}
        value={isWeekly}
        onChange={isEnabled => weekCount.onChange(isEnabled ? DEFAULT_WEEK_COUNT : 1)}
      />
      {isWeekly && (
        <StepperRow
          {...weekCount}
          label={t('events.form.weekCount')}
          subtitle={t('events.form.lastDate', { date: formatCalendarDate(lastDate) })}
          min={2}
          max={MAX_WEEK_COUNT}
        />
      )}
    </ListGroup>
  );
}
