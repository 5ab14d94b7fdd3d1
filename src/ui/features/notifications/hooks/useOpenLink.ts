import { getStateFromPath, LinkingContext, useLinkBuilder } from '@react-navigation/native';
import { use, useCallback } from 'react';
import { showToast } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

/** Returns a function that opens a notification's link. Unlike useLinkTo, it works during the first mount. */
export function useOpenLink(): (link: string) => void {
  const navigation = useAppNavigation();
  const { buildAction } = useLinkBuilder();
  const linkingConfig = use(LinkingContext).options?.config;
  return useCallback(
    link => {
      // A newer server can link to a route that this build does not have.
      if (getStateFromPath(`/${link}`, linkingConfig)) {
        navigation.dispatch(buildAction(`/${link}`));
      } else {
        showToast(t('notifications.unknownLink'), 'error');
      }
    },
    [navigation, buildAction, linkingConfig],
  );
}
