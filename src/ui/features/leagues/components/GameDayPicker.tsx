import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { addDays, formatCalendarDate } from '@domain/dates';
import { listWeekDates } from '@domain/fixtures';
import {
  Button,
  Card,
  Icon,
  IconButton,
  MonthCalendar,
  Pressable,
  Row,
  Text,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { createThemedStyles, radius, sizes, spacing } from '@ui/shared/theme';
import { leagueSizes } from '@ui/shared/theme/features/leagues';

type GameDayPickerProps = {
  value: string;
  onChange(date: string): void;
  today: string;
  gameDates: readonly string[];
};

function WeekDay({
  date,
  value,
  onChange,
  today,
  gameDates,
}: GameDayPickerProps & { date: string }): ReactNode {
  const styles = useStyles();
  const isSelected = date === value;
  const isGameDay = gameDates.includes(date);
  const dateLabel = formatCalendarDate(date, 'long');
  const numberColor = date === today ? 'accent' : 'text';
  return (
    <Pressable
      role="radio"
      label={isGameDay ? t('leagues.calendar.gameDay', { date: dateLabel }) : dateLabel}
      aria-checked={isSelected}
      onPress={() => onChange(date)}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <Text variant="overline" color={isSelected ? 'onPrimary' : 'secondaryText'} isCompact>
        {formatCalendarDate(date, 'weekday')}
      </Text>
      <Text variant="bodyBold" color={isSelected ? 'onPrimary' : numberColor} isTabular isCompact>
        {formatCalendarDate(date, 'day')}
      </Text>
      <View style={[styles.dot, isGameDay && (isSelected ? styles.selectedDot : styles.gameDot)]} />
    </Pressable>
  );
}

/** A week strip that expands into a month. */
export function GameDayPicker(props: GameDayPickerProps): ReactNode {
  const { value, onChange, gameDates } = props;
  const styles = useStyles();
  const [isMonthVisible, setIsMonthVisible] = useState(false);
  const month = formatCalendarDate(value, 'monthYear');

  const selectAdjacentWeek = (dayOffset: number): void => {
    const sameWeekday = addDays(value, dayOffset);
    onChange(listWeekDates(sameWeekday).find(date => gameDates.includes(date)) ?? sameWeekday);
  };
  const selectMonthDate = (date: string): void => {
    onChange(date);
    setIsMonthVisible(false);
  };

  if (isMonthVisible) {
    return (
      <Card padding="sm" gap="none">
        <MonthCalendar value={value} onChange={selectMonthDate} markedDates={gameDates} />
        <Button
          label={t('leagues.calendar.showWeek')}
          icon="chevron-up"
          variant="secondary"
          isSmall
          onPress={() => setIsMonthVisible(false)}
        />
      </Card>
    );
  }
  return (
    <Card padding="sm" gap="none">
      <Row gap="none">
        <Pressable
          role="button"
          label={t('leagues.calendar.showMonth', { month })}
          onPress={() => setIsMonthVisible(true)}
          style={styles.monthButton}
        >
          <Text variant="heading" isCompact>
            {month}
          </Text>
          <Icon name="chevron-down" size="sm" />
        </Pressable>
        <IconButton
          icon="chevron-left"
          label={t('leagues.calendar.previousWeek')}
          isPlain
          onPress={() => selectAdjacentWeek(-7)}
        />
        <IconButton
          icon="chevron-right"
          label={t('leagues.calendar.nextWeek')}
          isPlain
          onPress={() => selectAdjacentWeek(7)}
        />
      </Row>
      <Row role="radiogroup" gap="none">
        {listWeekDates(value).map(date => (
          <WeekDay key={date} {...props} date={date} />
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  monthButton: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
  },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  selectedDay: { backgroundColor: colors.primary },
  dot: { width: leagueSizes.gameDayDot, height: leagueSizes.gameDayDot, borderRadius: radius.pill },
  gameDot: { backgroundColor: colors.accent },
  selectedDot: { backgroundColor: colors.onPrimary },
}));
