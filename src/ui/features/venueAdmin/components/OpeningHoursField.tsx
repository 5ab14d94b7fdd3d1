import { type ReactNode, useState } from 'react';
import type { OpeningPeriod } from '@data/queries/venues';
import { formatWeekday, WEEKDAYS } from '@domain/slotTimes';
import { formatOpeningHours } from '@ui/features/fields';
import {
  Button,
  Card,
  Field,
  ListGroup,
  ListRow,
  Sheet,
  Text,
  TextButton,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { TimeRangeFields } from './TimeRangeFields';

export const DEFAULT_HOURS = { opensAt: '09:00', closesAt: '23:00' };

type PeriodsProps = { periods: OpeningPeriod[]; onChange(periods: OpeningPeriod[]): void };

function WeekdayEditor({
  weekday,
  periods,
  onChange,
  onDone,
}: PeriodsProps & { weekday: number; onDone(): void }): ReactNode {
  const dayPeriods = periods.filter(period => period.weekday === weekday);
  const updatePeriod = (target: OpeningPeriod, changes: Partial<OpeningPeriod>): void =>
    onChange(periods.map(period => (period === target ? { ...period, ...changes } : period)));
  const applyToAllWeekdays = (): void => {
    onChange(WEEKDAYS.flatMap(day => dayPeriods.map(period => ({ ...period, weekday: day }))));
    onDone();
  };
  return (
    <>
      {dayPeriods.length === 0 && <Text color="secondaryText">{t('fields.venue.closed')}</Text>}
      {dayPeriods.map((period, index) => (
        <Card key={index}>
          <TimeRangeFields
            startTime={period.opensAt}
            endTime={period.closesAt}
            onStartChange={opensAt => updatePeriod(period, { opensAt })}
            onEndChange={closesAt => updatePeriod(period, { closesAt })}
          />
          <TextButton
            label={t('venueAdmin.venueForm.removePeriod')}
            color="danger"
            onPress={() => onChange(periods.filter(other => other !== period))}
          />
        </Card>
      ))}
      <Button
        label={t('venueAdmin.venueForm.addPeriod')}
        icon="plus"
        variant="secondary"
        onPress={() => onChange([...periods, { weekday, ...DEFAULT_HOURS }])}
      />
      <Button
        label={t('venueAdmin.venueForm.applyToAll')}
        icon="content-copy"
        variant="secondary"
        onPress={applyToAllWeekdays}
      />
      <Button label={t('common.done')} onPress={onDone} />
    </>
  );
}

export function OpeningHoursField({
  error,
  ...props
}: PeriodsProps & { error?: string }): ReactNode {
  const [editedWeekday, setEditedWeekday] = useState<number | null>(null);
  const closeSheet = (): void => setEditedWeekday(null);
  return (
    <Field
      label={t('venueAdmin.venueForm.hours')}
      hint={t('venueAdmin.venueForm.hoursHint')}
      error={error}
    >
      <ListGroup>
        {WEEKDAYS.map(weekday => (
          <ListRow
            key={weekday}
            title={formatWeekday(weekday, 'long')}
            subtitle={
              formatOpeningHours(props.periods, weekday) || t('venueAdmin.venueForm.closed')
            }
            onPress={() => setEditedWeekday(weekday)}
          />
        ))}
      </ListGroup>
      <Sheet
        title={editedWeekday === null ? '' : formatWeekday(editedWeekday, 'long')}
        isOpen={editedWeekday !== null}
        onClose={closeSheet}
      >
        {editedWeekday !== null && (
          <WeekdayEditor {...props} weekday={editedWeekday} onDone={closeSheet} />
        )}
      </Sheet>
    </Field>
  );
}
