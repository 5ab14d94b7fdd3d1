import type { LinkingOptions } from '@react-navigation/native';
import type { RouteParams } from '@ui/shared/navigation/types';
import { featureRoutes } from './featureRoutes';
import { featureRouteNames } from './stack';

export function buildLinkingOptions(
  apiUrl: string,
  launchUrl?: string,
): LinkingOptions<RouteParams> {
  return {
    prefixes: ['cornerflag://', apiUrl],
    ...(launchUrl && { getInitialURL: () => launchUrl }),
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: {
            HomeTab: '',
            TeamsTab: 'teams',
            LeaguesTab: 'leagues',
            FieldsTab: 'fields',
            MeTab: 'me',
          },
        },
        ProfileSetup: 'profile-setup',
        ...Object.fromEntries(featureRouteNames.map(name => [name, featureRoutes[name].path])),
      },
    },
  };
}
