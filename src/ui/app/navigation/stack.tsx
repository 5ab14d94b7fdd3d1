import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { FeatureRouteParams } from '@ui/shared/navigation/params';
import type { RouteDefinition, RouteParams } from '@ui/shared/navigation/types';
import { featureRoutes } from './featureRoutes';

type FeatureRouteName = keyof FeatureRouteParams;

export const Stack = createNativeStackNavigator<RouteParams>();
export const stackOptions: NativeStackNavigationOptions = { headerShown: false };
export const featureRouteNames = Object.keys(featureRoutes) as FeatureRouteName[];

const modalOptions: NativeStackNavigationOptions = {
  presentation: 'fullScreenModal',
  animation: 'slide_from_bottom',
};

export function renderRoute<Name extends FeatureRouteName>(name: Name): ReactElement {
  const { component, isModal }: RouteDefinition<Name> = featureRoutes[name];
  return (
    <Stack.Screen
      key={name}
      name={name}
      component={component}
      options={isModal ? modalOptions : undefined}
    />
  );
}

export function renderRoutes(access: 'signedIn' | 'signedOut' | 'any'): ReactElement[] {
  return featureRouteNames
    .filter(name => (featureRoutes[name].access ?? 'signedIn') === access)
    .map(renderRoute);
}
