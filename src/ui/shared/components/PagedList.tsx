import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { PagedQuery } from '@data/queries/paging';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { t } from '../i18n';
import { gutter, spacing, useTheme } from '../theme';
import { ListGroupCell } from './Card';
import { QueryView } from './QueryView';
import { VirtualList } from './VirtualList';

type PagedListProps<Item> = {
  query: PagedQuery<Item>;
  getKey(item: Item): string;
  renderItem(item: Item, index: number): ReactElement;
  /** Usually an EmptyState. */
  empty: ReactElement;
  /** "rows" joins the items into one card; "cards" leaves a gap between them. */
  layout?: 'rows' | 'cards';
  header?: ReactNode;
  footer?: ReactNode;
  skeleton?: ReactNode;
};

/** A virtualised list with every query state, pull to refresh and endless scroll. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  empty,
  layout = 'rows',
  header,
  footer,
  skeleton,
}: PagedListProps<Item>): ReactNode {
  const { colors } = useTheme();
  const refreshControl = useRefreshControl();

  const loadNextPage = (): void => {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage();
    }
  };

  return (
    <QueryView query={query} skeleton={skeleton}>
      {items => (
        <VirtualList
          data={items}
          keyExtractor={getKey}
          renderItem={({ item, index }) =>
            layout === 'rows' ? (
              <ListGroupCell isFirst={index === 0} isLast={index === items.length - 1}>
                {renderItem(item, index)}
              </ListGroupCell>
            ) : (
              <View style={styles.block}>{renderItem(item, index)}</View>
            )
          }
          ListHeaderComponent={header ? <View style={styles.block}>{header}</View> : null}
          ListEmptyComponent={empty}
          ListFooterComponent={
            <View style={styles.footer}>
              {query.isFetchingNextPage && (
                <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
              )}
              {footer}
            </View>
          }
          onEndReached={loadNextPage}
          refreshControl={refreshControl}
          // An item added at the top must appear, not be scrolled out of view.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: gutter, paddingTop: spacing.xs },
  block: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingVertical: spacing.md },
});
