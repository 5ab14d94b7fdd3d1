import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatDate } from '@domain/dates';
import { Card, Column, Pressable, Text } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';
import { eventSizes } from '@ui/shared/theme/features/events';

type ScheduleCardProps = {
  entry: { startsAt: string; timezone: string };
  title: string;
  subtitle: string;
  badge: ReactNode;
  onPress(): void;
  children?: ReactNode;
};

/** A card that starts with a date, for an event or a booking. */
export function ScheduleCard({
  entry: { startsAt, timezone },
  title,
  subtitle,
  badge,
  onPress,
  children,
}: ScheduleCardProps): ReactNode {
  return (
    <Card>
      <Pressable
        role="button"
        label={`${title}, ${formatDate(startsAt, timezone)}, ${subtitle}`}
        onPress={onPress}
        hitSlop={spacing.md}
        style={styles.header}
      >
        <Column align="center" style={styles.date}>
          <Text variant="overline" color="secondaryText" isCompact>
            {formatDate(startsAt, timezone, 'weekday')}
          </Text>
          <Text variant="title" isCompact>
            {formatDate(startsAt, timezone, 'day')}
          </Text>
        </Column>
        <Column flex>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="secondaryText" numberOfLines={3}>
            {subtitle}
          </Text>
        </Column>
        {badge}
      </Pressable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  date: { minWidth: eventSizes.dateBlock },
});
