import { type ReactNode, useEffect } from 'react';
import { Appearance, StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '@data/queries/queryClient';
import type { PlatformServices } from '@platform/services';
import { showErrorToast } from '@ui/shared/components';
import { PlatformContext } from '@ui/shared/hooks/usePlatform';
import { IsDarkThemeContext, useThemePreferenceStore } from '@ui/shared/theme';
import { ErrorBoundary } from './ErrorBoundary';

type AppProvidersProps = { services: PlatformServices; children: ReactNode };

function subscribeToMutationErrors(): () => void {
  return queryClient.getMutationCache().subscribe(event => {
    if (
      event.type === 'updated' &&
      event.action.type === 'error' &&
      !event.mutation.meta?.hasInlineError
    ) {
      showErrorToast(event.action.error);
    }
  });
}

export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const systemScheme = useColorScheme();
  const { preference } = useThemePreferenceStore();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  // The system's own pickers and share sheet follow this.
  useEffect(
    () => Appearance.setColorScheme(preference === 'system' ? 'auto' : preference),
    [preference],
  );
  useEffect(subscribeToMutationErrors, []);

  return (
    <PlatformContext value={services}>
      <IsDarkThemeContext value={isDark}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <ErrorBoundary onError={services.crashReporter.reportError}>{children}</ErrorBoundary>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </IsDarkThemeContext>
    </PlatformContext>
  );
}
