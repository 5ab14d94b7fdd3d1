import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import type { ReactNode } from 'react';
import { queryClient } from '@data/queries/queryClient';
import { persistOptions } from '@data/queries/queryStorage';
import type { PlatformServices } from '@platform/services';
import { RejectedWriteNotice } from '@ui/features/offline';
import { AppEffects } from './AppEffects';
import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';

type AppProps = {
  services: PlatformServices;
  /** The link that opened the app on iOS, from SceneDelegate. */
  launchUrl?: string;
};

export function App({ services, launchUrl }: AppProps): ReactNode {
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <AppProviders services={services}>
        <AppEffects />
        <RootNavigator launchUrl={launchUrl} />
        <RejectedWriteNotice />
      </AppProviders>
    </PersistQueryClientProvider>
  );
}
