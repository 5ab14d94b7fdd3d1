import { useNavigation } from '@react-navigation/native';
import type { AppNavigation } from './types';

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Returns a function that goes back, or to the tabs if a deep link opened the only screen. */
export function useGoBack(): () => void {
  const navigation = useAppNavigation();
  return () => {
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      navigation.reset({
        routes: navigation
          .getState()
          .routeNames.slice(0, 1)
          .map(name => ({ name })),
      });
    }
  };
}
