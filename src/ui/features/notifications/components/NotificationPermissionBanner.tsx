import type { ReactNode } from 'react';
import { Banner } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

type NotificationPermissionBannerProps = {
  /** Also shows the banner to a user who has not been asked yet. */
  isShownBeforePrompt?: boolean;
};

export function NotificationPermissionBanner({
  isShownBeforePrompt,
}: NotificationPermissionBannerProps): ReactNode {
  const { isDenied, shouldPrompt, requestPermission } = useNotificationPermission();
  if (!isDenied && !(isShownBeforePrompt && shouldPrompt)) {
    return null;
  }
  return (
    <Banner
      icon="bell-off-outline"
      message={t('notifications.permission.denied')}
      action={{ label: t('notifications.permission.turnOn'), onPress: requestPermission }}
    />
  );
}
