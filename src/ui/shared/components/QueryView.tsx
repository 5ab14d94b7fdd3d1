import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ApiError, isAccessError, OfflineError } from '@data/api/errors';
import { useIsOnline } from '@data/offline/connectivity';
import { refetchFailedQueries } from '@data/queries/queryClient';
import { t } from '../i18n';
import { formatElapsedTime, getErrorMessage } from '../i18n/formatters';
import { useGoBack } from '../navigation/useAppNavigation';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { ScrollContent, Toolbar } from './Screen';
import { LoadingState, SkeletonRows } from './Skeleton';

export type QueryState<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'dataUpdatedAt'> & {
  refetch(): Promise<unknown>;
};

type QueryViewProps<Data> = {
  query: QueryState<Data>;
  /** Defaults to rows. */
  skeleton?: ReactNode;
  /** Explains a 403 or a 404 in this screen's words. */
  unavailableMessage?: string;
  children(data: Data): ReactNode;
};

function AccessErrorState({ error, message }: { error: ApiError; message?: string }): ReactNode {
  const goBack = useGoBack();
  const isForbidden = error.status === 403;
  return (
    <EmptyState
      icon={isForbidden ? 'lock-outline' : 'map-marker-question-outline'}
      tone="neutral"
      title={t(isForbidden ? 'common.forbiddenTitle' : 'common.notFoundTitle')}
      message={message ?? getErrorMessage(error)}
      action={{ label: t('common.goBack'), onPress: goBack }}
    />
  );
}

function LoadErrorState({ error }: { error: Error }): ReactNode {
  // The screen's other queries, such as its header's, have usually failed too.
  const action = { label: t('common.tryAgain'), onPress: refetchFailedQueries };
  if (error instanceof OfflineError) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title={t('common.offlineTitle')}
        message={t('common.offlineEmpty')}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-outline"
      tone="warning"
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
      action={action}
    />
  );
}

/**
 * Renders a query's loading, error, offline, not-found and not-allowed states, and otherwise its data.
 * It fills a screen's body, so `children` returns a ScrollContent or a list.
 */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonRows />,
  unavailableMessage,
  children,
}: QueryViewProps<Data>): ReactNode {
  const isOnline = useIsOnline();
  const { data, error } = query;

  // Checked before `data`: a user who has lost access must not keep seeing the cached copy.
  if (isAccessError(error)) {
    return (
      <ScrollContent>
        <AccessErrorState error={error} message={unavailableMessage} />
      </ScrollContent>
    );
  }
  if (data === undefined) {
    return (
      <ScrollContent>
        {error ? <LoadErrorState error={error} /> : <LoadingState>{skeleton}</LoadingState>}
      </ScrollContent>
    );
  }
  return (
    <>
      {(!isOnline || error instanceof ApiError) && (
        <Toolbar>
          <Banner
            icon={isOnline ? 'sync-alert' : 'cloud-off-outline'}
            tone="neutral"
            message={t(isOnline ? 'common.refreshFailed' : 'common.offlineTitle')}
            detail={
              query.dataUpdatedAt
                ? t('common.updated', {
                    elapsedTime: formatElapsedTime(query.dataUpdatedAt, Date.now()),
                  })
                : undefined
            }
          />
        </Toolbar>
      )}
      {children(data)}
    </>
  );
}
