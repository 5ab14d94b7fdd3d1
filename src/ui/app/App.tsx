import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import type { ReactNode } from 'react';
import { persistOptions, queryClient } from '@data/queries/queryClient';
import type { PlatformServices } from '@platform/services';
import { AppEffects } from './AppEffects';
import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';

export function App({ services }: { services: PlatformServices }): ReactNode {
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <AppProviders services={services}>
        <AppEffects />
        <RootNavigator />
      </AppProviders>
    </PersistQueryClientProvider>
  );
}
