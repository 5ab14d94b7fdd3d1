// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { configureApiClient } from '@data/api/client';
import { restoreSession } from '@data/auth/session';
import { configureSocket } from '@data/realtime/socket';
import type { PlatformServices } from '@platform/services';
import { initializeNotifications } from '@ui/features/notifications';
import { name as appName } from '../../../app.json';
import { App } from './App';

/** Starts the app on the services that an entry point hands in. Also runs for a background task. */
export function registerApp(services: PlatformServices): void {
  services.crashReporter.startReporting();
  configureApiClient(services.buildSettings.apiUrl);
  configureSocket(services.buildSettings.apiUrl);
  const { reportError } = services.crashReporter;
  const sessionRestoration = restoreSession(services.tokenStorage).catch(reportError);
  initializeNotifications(services, sessionRestoration).catch(reportError);
  AppRegistry.registerComponent(appName, () => ({ launchUrl }: { launchUrl?: string }) => (
    <App services={services} launchUrl={launchUrl} />
  ));
}
