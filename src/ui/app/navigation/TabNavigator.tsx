import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { refetchStaleQueries } from '@data/queries/queryClient';
import { FieldsScreen } from '@ui/features/fields';
import { HomeScreen } from '@ui/features/home';
import { LeaguesScreen } from '@ui/features/leagues';
import { MeScreen } from '@ui/features/me';
import { TeamsScreen } from '@ui/features/teams';
import type { TabParams } from '@ui/shared/navigation/types';
import { renderRoute, Stack, stackOptions } from './stack';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

// A team or a league opened from its own tab keeps the tab bar. From elsewhere it opens above the tabs.
function TeamsStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="TabRoot" component={TeamsScreen} />
      {renderRoute('TeamDetail')}
    </Stack.Navigator>
  );
}

function LeaguesStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="TabRoot" component={LeaguesScreen} />
      {renderRoute('LeagueDetail')}
    </Stack.Navigator>
  );
}

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      // A tab stays mounted, so its queries do not refetch by themselves when it reopens.
      screenListeners={{ focus: refetchStaleQueries }}
      tabBar={props => <TabBar {...props} />}
    >
      <Tab.Screen name="HomeTab" component={HomeScreen} />
      <Tab.Screen name="TeamsTab" component={TeamsStack} />
      <Tab.Screen name="LeaguesTab" component={LeaguesStack} />
      <Tab.Screen name="FieldsTab" component={FieldsScreen} />
      <Tab.Screen name="MeTab" component={MeScreen} />
    </Tab.Navigator>
  );
}
