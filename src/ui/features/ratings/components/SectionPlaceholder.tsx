import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner, type QueryState, SkeletonRows } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { getErrorMessage } from '@ui/shared/i18n/formatters';

/** The loading, error and offline states of a query that fills one section of a screen. */
export function SectionPlaceholder({ query }: { query: QueryState<unknown> }): ReactNode {
  if (query.error) {
    return (
      <Banner
        icon="sync-alert"
        tone="neutral"
        message={getErrorMessage(query.error)}
        action={{ label: t('common.tryAgain'), onPress: query.refetch }}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <SkeletonRows rowCount={3} />
    </View>
  );
}
