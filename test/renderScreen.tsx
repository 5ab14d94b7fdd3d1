import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStateFromPath } from '@react-navigation/native';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { configureApiClient } from '@data/api/client';
import { recordServerTime } from '@data/api/serverTime';
import { restoreSession } from '@data/auth/session';
import { queryClient } from '@data/queries/queryClient';
import { useOutboxStore } from '@data/realtime/outbox';
import { configureSocket } from '@data/realtime/socket';
import { useTypingStore } from '@data/realtime/typing';
import { usePermissionStore } from '@data/reminders/permission';
import { AppProviders } from '@ui/app/AppProviders';
import { buildLinkingOptions } from '@ui/app/navigation/linking';
import { RootNavigator } from '@ui/app/navigation/RootNavigator';
import { useToastStore } from '@ui/shared/components';
import { createFakeApi, type FakeApi } from './api/createFakeApi';
import { createFakePlatformServices } from './platform';

/** A Friday. Tests run in the Europe/London time zone. */
export const SERVER_TIME = '2027-01-08T12:00:00Z';

type TestEnvironment = { api: FakeApi; services: ReturnType<typeof createFakePlatformServices> };
type TestOptions = Partial<TestEnvironment> & { isSignedIn?: boolean };

/** Resets the data layer and connects it to the fakes. */
export async function configureTestEnvironment({
  api = createFakeApi(),
  services = createFakePlatformServices(),
  isSignedIn = true,
}: TestOptions = {}): Promise<TestEnvironment> {
  const { apiUrl } = services.buildSettings;
  const { me } = api.tables;
  await AsyncStorage.clear();
  queryClient.clear();
  onlineManager.setOnline(!api.isOffline);
  useToastStore.setState({ toast: null });
  usePermissionStore.setState(usePermissionStore.getInitialState());
  useOutboxStore.setState(useOutboxStore.getInitialState());
  useTypingStore.setState(useTypingStore.getInitialState());
  recordServerTime(SERVER_TIME);
  configureApiClient(apiUrl, api.fetchResponse);
  configureSocket(apiUrl);
  if (isSignedIn) {
    await services.tokenStorage.saveCredentials({ userId: me.id, token: 'token' });
    queryClient.setQueryData(['me', me.id], { ...me });
  }
  await restoreSession(services.tokenStorage);
  return { api, services };
}

/** Renders the app's navigator at a deep-link path, such as "teams/team-1?tab=members". */
export async function renderScreen(path: string, options?: TestOptions): Promise<TestEnvironment> {
  const environment = await configureTestEnvironment(options);
  const { config } = buildLinkingOptions(environment.services.buildSettings.apiUrl);
  await render(
    <QueryClientProvider client={queryClient}>
      <AppProviders services={environment.services}>
        <RootNavigator initialState={getStateFromPath(path, config)} />
      </AppProviders>
    </QueryClientProvider>,
  );
  return environment;
}
