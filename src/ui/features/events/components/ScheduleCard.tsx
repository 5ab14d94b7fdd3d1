import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatDate } from '@domain/dates';
import { Badge, Card, Column, Pressable, Row, Text } from '@ui/shared/components';
import { useHasLargeText } from '@ui/shared/hooks/useHasLargeText';
import { spacing } from '@ui/shared/theme';
import { eventSizes } from '@ui/shared/theme/features/events';
import type { BadgeContent } from '../eventBadge';

type ScheduleCardProps = {
  entry: { startsAt: string; timezone: string };
  title: string;
  subtitle: string;
  badge: BadgeContent | null;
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
  const hasLargeText = useHasLargeText();
  const labelParts = [title, formatDate(startsAt, timezone), subtitle, badge?.label];
  return (
    <Card>
      <Pressable
        role="button"
        label={labelParts.filter(Boolean).join(', ')}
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
          <Row gap="xs" align="flex-start" justify="space-between" wrap={hasLargeText}>
            <Text variant="bodyStrong" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            {badge && <Badge {...badge} />}
          </Row>
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        </Column>
      </Pressable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { paddingVertical: spacing.xxs },
  date: { minWidth: eventSizes.dateBlock },
});
