import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { useIsRestoring } from '@tanstack/react-query';
import { type ReactNode, useMemo } from 'react';
import { useSessionStore } from '@data/auth/session';
import { useMe } from '@data/queries/me';
import { ProfileSetupScreen } from '@ui/features/account';
import { useTappedNotification } from '@ui/features/notifications';
import { usePlatform } from '@ui/shared/hooks/usePlatform';
import { useTheme } from '@ui/shared/theme';
import { buildLinkingOptions } from './linking';
import { renderRoutes, Stack, stackOptions } from './stack';
import { TabNavigator } from './TabNavigator';

function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  return useMemo(() => {
    const { background, surface, text, border, accent } = colors;
    return {
      ...DefaultTheme,
      dark: isDark,
      colors: { background, card: surface, text, border, primary: accent, notification: accent },
    };
  }, [colors, isDark]);
}

function TabsScreen(): ReactNode {
  useTappedNotification();
  return <TabNavigator />;
}

type RootNavigatorProps = { initialState?: InitialState; launchUrl?: string };

export function RootNavigator({ initialState, launchUrl }: RootNavigatorProps): ReactNode {
  const { apiUrl } = usePlatform().buildSettings;
  const linking = useMemo(() => buildLinkingOptions(apiUrl, launchUrl), [apiUrl, launchUrl]);
  const theme = useNavigationTheme();
  const { isRestored, credentials } = useSessionStore();
  const isRestoringCache = useIsRestoring();
  const me = useMe().data;
  const isAccountReady = me?.isProfileComplete && !me.needsNewPassword;

  if (!isRestored || isRestoringCache) {
    return null;
  }
  return (
    <NavigationContainer theme={theme} linking={linking} initialState={initialState}>
      {/* "lastUnhandled" opens a deep link that arrived before sign-in, once its screen exists. */}
      <Stack.Navigator
        screenOptions={stackOptions}
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      >
        {!credentials && renderRoutes('signedOut')}
        {credentials && !isAccountReady && (
          <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
        )}
        {credentials && isAccountReady && (
          <>
            <Stack.Screen name="Tabs" component={TabsScreen} />
            {renderRoutes('signedIn')}
          </>
        )}
        <Stack.Group navigationKey={credentials?.userId ?? 'signedOut'}>
          {renderRoutes('any')}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
