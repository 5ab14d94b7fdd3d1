import type { ReactNode } from 'react';
import type { PagedQuery } from '@data/queries/paging';
import { t } from '../i18n';
import { Button } from './Button';

/** Loads the next page of a list that is one section of a screen. */
export function ShowMoreButton<Item>({ query }: { query: PagedQuery<Item> }): ReactNode {
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <Button
      label={t('common.showMore')}
      variant="secondary"
      isSmall
      isBusy={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
