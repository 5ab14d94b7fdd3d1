import type { ReactNode } from 'react';
import { t } from '../i18n';
import { getErrorMessage } from '../i18n/formatters';
import { Banner } from './Banner';
import type { QueryState } from './QueryView';
import { LoadingState, SkeletonRows } from './Skeleton';

type SectionPlaceholderProps = { query: QueryState<unknown>; skeleton?: ReactNode };

/** The loading, error and offline states of a query that fills one section of a screen. */
export function SectionPlaceholder({
  query,
  skeleton = <SkeletonRows rowCount={3} />,
}: SectionPlaceholderProps): ReactNode {
  if (!query.error) {
    return <LoadingState>{skeleton}</LoadingState>;
  }
  return (
    <Banner
      icon="sync-alert"
      tone="neutral"
      message={getErrorMessage(query.error)}
      action={{ label: t('common.tryAgain'), onPress: query.refetch }}
    />
  );
}
