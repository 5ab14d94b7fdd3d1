import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@data/api/types';
import type { Venue } from '@data/queries/venues';
import { useVenueRevenue } from '@data/queries/venueSchedule';
import { addMonths, formatCalendarDate } from '@domain/dates';
import { formatShortAmount } from '@domain/money';
import { ProgressBar } from '@ui/features/fields';
import {
  Badge,
  Column,
  EmptyState,
  HeroCard,
  IconButton,
  ListGroup,
  Pressable,
  QueryView,
  Row,
  ScrollContent,
  SkeletonDetail,
  Text,
  Toolbar,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { spacing } from '@ui/shared/theme';

type DateSelectProps = { onSelectDate(date: string): void };
type CurrencyRevenueProps = DateSelectProps & {
  total: Schemas['RevenueTotal'];
  days: Schemas['DailyRevenue'][];
};

function CurrencyRevenue({ total, days, onSelectDate }: CurrencyRevenueProps): ReactNode {
  const formatRevenue = (amount: string): string => formatShortAmount(amount, total.currency);
  const maxAmount = Math.max(1, ...days.map(day => Number(day.amount)));
  return (
    <>
      <HeroCard>
        <Column gap="xxs">
          <Text variant="overline" color="heroSecondaryText">
            {t('venueAdmin.revenue.bookingCount', { count: total.bookingCount })}
          </Text>
          <Text variant="display" color="heroText" isCompact adjustsFontSizeToFit>
            {formatRevenue(total.amount)}
          </Text>
        </Column>
        <Row wrap>
          <Badge
            tone="hero"
            icon="credit-card-outline"
            label={t('venueAdmin.revenue.online', { amount: formatRevenue(total.onlineAmount) })}
          />
          <Badge
            tone="hero"
            icon="phone-outline"
            label={t('venueAdmin.revenue.phone', { amount: formatRevenue(total.phoneAmount) })}
          />
        </Row>
      </HeroCard>
      <Text variant="caption" color="secondaryText">
        {t('venueAdmin.revenue.note')}
      </Text>
      <ListGroup>
        {days.map(day => {
          const date = formatCalendarDate(day.date);
          const bookingCount = t('venueAdmin.revenue.bookingCount', { count: day.bookingCount });
          const amount = formatRevenue(day.amount);
          return (
            <Pressable
              key={day.date}
              role="button"
              label={`${date}, ${bookingCount}, ${amount}`}
              onPress={() => onSelectDate(day.date)}
              style={styles.day}
            >
              <Row>
                <Row align="baseline" wrap flex>
                  <Text variant="bodyStrong">{date}</Text>
                  <Text variant="caption" color="secondaryText" isCompact>
                    {bookingCount}
                  </Text>
                </Row>
                <Text variant="bodyBold" isTabular>
                  {amount}
                </Text>
              </Row>
              <ProgressBar fraction={Number(day.amount) / maxAmount} color="primary" />
            </Pressable>
          );
        })}
      </ListGroup>
    </>
  );
}

export function RevenueTab({ venue, onSelectDate }: DateSelectProps & { venue: Venue }): ReactNode {
  const [date, setDate] = useState(venue.firstBookableDate);
  const revenueQuery = useVenueRevenue(venue.id, date);
  return (
    <>
      <Toolbar>
        <Row>
          <Text role="heading" variant="heading" isCompact flex>
            {formatCalendarDate(date, 'monthYear')}
          </Text>
          <IconButton
            icon="chevron-left"
            label={t('common.previousMonth')}
            onPress={() => setDate(addMonths(date, -1))}
          />
          <IconButton
            icon="chevron-right"
            label={t('common.nextMonth')}
            onPress={() => setDate(addMonths(date, 1))}
          />
        </Row>
      </Toolbar>
      <QueryView
        query={revenueQuery}
        skeleton={<SkeletonDetail />}
        unavailableMessage={t('venueAdmin.notOperator')}
      >
        {({ totals, days }) => (
          <ScrollContent isRefreshable>
            {totals.map(total => (
              <CurrencyRevenue
                key={total.currency}
                total={total}
                days={days.filter(day => day.currency === total.currency)}
                onSelectDate={onSelectDate}
              />
            ))}
            {totals.length === 0 && (
              <EmptyState
                icon="cash-multiple"
                title={t('venueAdmin.revenue.emptyTitle')}
                message={t('venueAdmin.revenue.emptyMessage')}
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  day: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
