import { useLinkBuilder } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

/** Returns a function that opens a notification's link. Unlike useLinkTo, it works during the first mount. */
export function useOpenLink(): (link: string) => void {
  const navigation = useAppNavigation();
  const { buildAction } = useLinkBuilder();
  return useCallback(
    link => navigation.dispatch(buildAction(`/${link}`)),
    [navigation, buildAction],
  );
}
