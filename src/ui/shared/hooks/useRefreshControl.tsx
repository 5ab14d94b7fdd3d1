import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { refetchActiveQueries } from '@data/queries/queryClient';
import { useTheme } from '../theme';

/** Returns a pull-to-refresh control that refetches every mounted query, so no section of a screen stays stale. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const startRefresh = (): void => {
    setIsRefreshing(true);
    void refetchActiveQueries().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
