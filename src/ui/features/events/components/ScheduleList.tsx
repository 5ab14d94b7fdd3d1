import type { ReactElement, ReactNode } from 'react';
import type { PagedQuery } from '@data/queries/paging';
import { formatDate } from '@domain/dates';
import { Column, PagedList, Section, SkeletonBlock } from '@ui/shared/components';
import { eventSizes } from '@ui/shared/theme/features/events';

type ScheduleListProps<Item> = {
  query: PagedQuery<Item>;
  getEntry(item: Item): { startsAt: string; timezone: string } | null;
  renderCard(item: Item): ReactNode;
  empty: ReactElement;
};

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
          <SkeletonBlock height={eventSizes.cardSkeleton} />
          <SkeletonBlock height={eventSizes.cardSkeleton} />
          <SkeletonBlock height={eventSizes.cardSkeleton} />
        </Column>
      }
      empty={empty}
    />
  );
}
