import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '@data/offline/connectivity';
import { clearQueryCache } from '@data/queries/queryClient';
import { EmptyState } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { createThemedStyles, gutter } from '@ui/shared/theme';

type ErrorBoundaryProps = { onError(error: unknown): void; children: ReactNode };
type ErrorBoundaryState = { hasError: boolean };

function CrashScreen({ onRestart }: { onRestart(): void }): ReactNode {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const restartApp = async (): Promise<void> => {
    // A cached response can be the cause. Offline, the cache is kept because it cannot be refetched.
    if (isOnline) {
      await clearQueryCache();
    }
    onRestart();
  };
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="whistle"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.restart'), onPress: restartApp }}
      />
    </View>
  );
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

const useStyles = createThemedStyles(colors => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    padding: gutter,
    backgroundColor: colors.background,
  },
}));
