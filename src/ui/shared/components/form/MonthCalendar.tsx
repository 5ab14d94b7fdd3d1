import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { addDays, addMonths, formatCalendarDate } from '@domain/dates';
import { t } from '../../i18n';
import { createThemedStyles, fixedColors, opacities, radius, sizes, spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { Pressable } from '../Pressable';
import { Text } from '../Text';

const REFERENCE_MONDAY = '2024-01-01';
const WEEKDAY_LABELS = Array.from({ length: 7 }, (_, index) =>
  formatCalendarDate(addDays(REFERENCE_MONDAY, index), 'weekday'),
);
const CALENDAR_THEME = { calendarBackground: fixedColors.transparent, weekVerticalMargin: 0 };

export type MonthCalendarProps = {
  /** The selected calendar date. */
  value: string;
  onChange(date: string): void;
  minDate?: string;
  maxDate?: string;
  /** Dates that get a dot. */
  markedDates?: readonly string[];
};

// MonthCalendar renders its own header, with the app's buttons.
function EmptyHeader(): ReactNode {
  return null;
}

function Day({
  date,
  value,
  onChange,
  minDate = date,
  maxDate = date,
  markedDates,
}: MonthCalendarProps & { date: string }): ReactNode {
  const styles = useStyles();
  const isSelected = date === value;
  const isDisabled = date < minDate || date > maxDate;
  return (
    <Pressable
      role="radio"
      label={formatCalendarDate(date, 'long')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onChange(date)}
      style={[styles.day, isSelected && styles.selectedDay, isDisabled && styles.disabledDay]}
    >
      <Text variant="bodyStrong" color={isSelected ? 'onPrimary' : 'text'} isTabular isCompact>
        {formatCalendarDate(date, 'day')}
      </Text>
      {markedDates?.includes(date) && (
        <View style={[styles.dot, isSelected && styles.selectedDot]} />
      )}
    </Pressable>
  );
}

export function MonthCalendar(props: MonthCalendarProps): ReactNode {
  const styles = useStyles();
  const { value, minDate, maxDate } = props;
  const [monthStart, setMonthStart] = useState(value.replace(/\d\d$/, '01'));
  const nextMonthStart = addMonths(monthStart, 1);
  return (
    <Column gap="sm">
      <Row>
        <IconButton
          icon="chevron-left"
          label={t('common.previousMonth')}
          isDisabled={minDate !== undefined && minDate >= monthStart}
          onPress={() => setMonthStart(addMonths(monthStart, -1))}
        />
        <Text variant="heading" align="center" isCompact flex>
          {formatCalendarDate(monthStart, 'monthYear')}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('common.nextMonth')}
          isDisabled={maxDate !== undefined && maxDate < nextMonthStart}
          onPress={() => setMonthStart(nextMonthStart)}
        />
      </Row>
      <Row gap="none">
        {WEEKDAY_LABELS.map(label => (
          <Text key={label} variant="overline" color="secondaryText" align="center" isCompact flex>
            {label}
          </Text>
        ))}
      </Row>
      <Calendar
        key={monthStart}
        current={monthStart}
        firstDay={1}
        hideExtraDays
        theme={CALENDAR_THEME}
        style={styles.calendar}
        customHeader={EmptyHeader}
        dayComponent={({ date }: { date?: DateData }) =>
          date ? <Day {...props} date={date.dateString} /> : null
        }
      />
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  // Six weeks high in every month, so the buttons above it stay in place.
  calendar: { minHeight: 6 * sizes.touchTarget, paddingLeft: 0, paddingRight: 0 },
  day: {
    alignSelf: 'stretch',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  selectedDay: { backgroundColor: colors.primary },
  disabledDay: { opacity: opacities.disabled },
  dot: {
    position: 'absolute',
    bottom: spacing.xs,
    width: spacing.xs,
    height: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  selectedDot: { backgroundColor: colors.onPrimary },
}));
