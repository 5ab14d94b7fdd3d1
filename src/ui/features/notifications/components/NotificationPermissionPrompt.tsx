import type { ReactNode } from 'react';
import { Button, Card, Column, IconTile, Row, Text } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

/** Gives the reason for notifications before the system's dialog, which can be shown only once. */
export function NotificationPermissionPrompt(): ReactNode {
  const { shouldPrompt, requestPermission, dismissPrompt } = useNotificationPermission();
  if (!shouldPrompt) {
    return null;
  }
  return (
    <Card padding="md">
      <Row gap="md" align="flex-start">
        <IconTile name="bell-ring-outline" />
        <Column flex>
          <Text variant="bodyStrong">{t('notifications.permission.title')}</Text>
          <Text variant="caption" color="secondaryText">
            {t('notifications.permission.reason')}
          </Text>
        </Column>
      </Row>
      <Row>
        <Button
          label={t('notifications.permission.dismiss')}
          variant="secondary"
          isSmall
          onPress={dismissPrompt}
        />
        <Button
          label={t('notifications.permission.accept')}
          isSmall
          flex
          onPress={requestPermission}
        />
      </Row>
    </Card>
  );
}
