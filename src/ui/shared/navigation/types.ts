import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { FeatureRouteParams } from './params';

export type TabParams = {
  HomeTab: undefined;
  TeamsTab: undefined;
  LeaguesTab: undefined;
  FieldsTab: undefined;
  MeTab: undefined;
};

export type RouteParams = FeatureRouteParams & {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  TabRoot: undefined;
  ProfileSetup: undefined;
};

export type RouteName = keyof RouteParams;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;
export type AppNavigation = NativeStackNavigationProp<RouteParams>;

export type RouteDefinition<Name extends RouteName> = {
  component: ComponentType<ScreenProps<Name>>;
  /** The deep-link path, such as "teams/:teamId". Params are strings. */
  path: string;
  isModal?: boolean;
  /** Defaults to "signedIn". */
  access?: 'signedIn' | 'signedOut' | 'any';
};

export type RouteTable<Params> = { [Name in keyof Params & RouteName]: RouteDefinition<Name> };
