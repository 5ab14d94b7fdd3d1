import { type ComponentRef, type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { addDays, formatCalendarDate } from '@domain/dates';
import { DateSheet, Pressable, Section, Text, TextButton } from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { t } from '@ui/shared/i18n';
import { createThemedStyles, gutter, radius, sizes, spacing } from '@ui/shared/theme';
import { fieldsSizes } from '@ui/shared/theme/features/fields';

const DAY_COUNT = 21;
// The number of days that stay in view before the selected one.
const LEADING_DAY_COUNT = 2;

type DateStripProps = {
  value: string;
  onChange(date: string): void;
  minDate?: string;
  maxDate?: string;
};

function listDatesAround(anchorDate: string, minDate?: string, maxDate?: string): string[] {
  return Array.from({ length: DAY_COUNT }, (_, index) => addDays(anchorDate, index - 7)).filter(
    date => date >= (minDate ?? date) && date <= (maxDate ?? date),
  );
}

export function DateStrip(props: DateStripProps): ReactNode {
  const { value, onChange, minDate, maxDate } = props;
  const styles = useStyles();
  const sheet = useDisclosure();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [anchorDate, setAnchorDate] = useState(value);
  const dates = listDatesAround(anchorDate, minDate, maxDate);
  const selectedIndex = dates.indexOf(value);
  if (selectedIndex < 0 && anchorDate !== value) {
    setAnchorDate(value);
  }
  const scrollX =
    Math.max(0, selectedIndex - LEADING_DAY_COUNT) * (fieldsSizes.dateCellWidth + spacing.sm);
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollX });
  }, [scrollX, anchorDate]);

  return (
    <Section
      title={formatCalendarDate(value, 'monthYear')}
      trailing={
        <TextButton label={t('fields.venue.pickDate')} icon="calendar-month" onPress={sheet.open} />
      }
    >
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onLayout={() => scrollRef.current?.scrollTo({ x: scrollX, animated: false })}
        style={styles.strip}
        contentContainerStyle={styles.content}
      >
        {dates.map(date => {
          const isSelected = date === value;
          return (
            <Pressable
              key={date}
              role="radio"
              label={formatCalendarDate(date, 'long')}
              aria-checked={isSelected}
              onPress={() => onChange(date)}
              style={[styles.cell, isSelected && styles.selectedCell]}
            >
              <Text variant="overline" color={isSelected ? 'onPrimary' : 'secondaryText'} isCompact>
                {formatCalendarDate(date, 'weekday')}
              </Text>
              <Text variant="heading" color={isSelected ? 'onPrimary' : 'text'} isCompact>
                {formatCalendarDate(date, 'day')}
              </Text>
            </Pressable>
          );
        })}
      </ScrollView>
      <DateSheet
        {...props}
        title={t('fields.venue.pickDate')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </Section>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: { marginHorizontal: -gutter },
  content: { gap: spacing.sm, paddingHorizontal: gutter },
  cell: {
    width: fieldsSizes.dateCellWidth,
    minHeight: fieldsSizes.dateCellHeight,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedCell: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
