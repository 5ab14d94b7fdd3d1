import type { ReactNode } from 'react';
import {
  type NotificationKind,
  useNotificationPreferences,
  useSetNotificationPreference,
} from '@data/queries/notifications';
import {
  Header,
  ListGroup,
  QueryView,
  Screen,
  ScrollContent,
  Section,
  SwitchRow,
  Text,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { NotificationPermissionBanner } from '../components/NotificationPermissionBanner';
import { KIND_GROUPS, KIND_ICONS } from '../notificationKinds';

function PreferenceRow({
  kind,
  isEnabled,
}: {
  kind: NotificationKind;
  isEnabled: boolean;
}): ReactNode {
  const setPreference = useSetNotificationPreference(kind);
  return (
    <SwitchRow
      icon={KIND_ICONS[kind]}
      title={t(`notifications.kinds.${kind}.title`)}
      subtitle={t(`notifications.kinds.${kind}.description`)}
      value={setPreference.isPending ? setPreference.variables : isEnabled}
      onChange={setPreference.mutate}
    />
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const preferencesQuery = useNotificationPreferences();
  return (
    <Screen header={<Header title={t('notifications.settings.title')} />}>
      <QueryView query={preferencesQuery}>
        {({ disabledKinds }) => (
          <ScrollContent>
            <NotificationPermissionBanner isShownBeforePrompt />
            {KIND_GROUPS.map(({ name, kinds }) => (
              <Section key={name} title={t(`notifications.settings.${name}`)} isMinor>
                <ListGroup>
                  {kinds.map(kind => (
                    <PreferenceRow
                      key={kind}
                      kind={kind}
                      isEnabled={!disabledKinds.includes(kind)}
                    />
                  ))}
                </ListGroup>
              </Section>
            ))}
            <Text variant="caption" color="secondaryText">
              {t('notifications.settings.footnote')}
            </Text>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
