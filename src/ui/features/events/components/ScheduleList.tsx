import type { ReactElement, ReactNode } from 'react';
import type { PagedQuery } from '@data/queries/paging';
import { AVAILABILITY_ANSWERS } from '@domain/availability';
import { formatDate } from '@domain/dates';
import { Card, Column, PagedList, Row, Section, SkeletonBlock } from '@ui/shared/components';
import { sizes } from '@ui/shared/theme';
import { eventSizes } from '@ui/shared/theme/features/events';

type ScheduleListProps<Item> = {
  query: PagedQuery<Item>;
  getEntry(item: Item): { startsAt: string; timezone: string } | null;
  renderCard(item: Item): ReactNode;
  empty: ReactElement;
};

function CardSkeleton(): ReactNode {
  return (
    <Card>
      <Row gap="md">
        <SkeletonBlock width={eventSizes.dateBlock} height={eventSizes.dateBlock} />
        <Column gap="sm" flex>
          <SkeletonBlock width="50%" />
          <SkeletonBlock width="70%" />
        </Column>
      </Row>
      <Row>
        {AVAILABILITY_ANSWERS.map(answer => (
          <Column key={answer} flex>
            <SkeletonBlock height={sizes.touchTarget} />
          </Column>
        ))}
      </Row>
      <SkeletonBlock height={sizes.bar} />
      <SkeletonBlock width="35%" />
    </Card>
  );
}

/** Schedule cards under a heading for each month. */
export function ScheduleList<Item extends { id: string }>({
  query,
  getEntry,
  renderCard,
  empty,
}: ScheduleListProps<Item>): ReactNode {
  const formatMonth = (item: Item | undefined): string => {
    const entry = item && getEntry(item);
    return entry ? formatDate(entry.startsAt, entry.timezone, 'monthYear') : '';
  };
  return (
    <PagedList
      query={query}
      layout="cards"
      getKey={item => item.id}
      renderItem={(item, index) => (
        <Column gap="sm">
          {formatMonth(item) !== formatMonth(query.data?.[index - 1]) && (
            <Section title={formatMonth(item)} isMinor />
          )}
          {renderCard(item)}
        </Column>
      )}
      skeleton={
        <Column gap="md">
          <CardSkeleton />
          <CardSkeleton />
          <CardSkeleton />
        </Column>
      }
      empty={empty}
    />
  );
}
