import type { ReactNode } from 'react';
import { IconButton, Screen, ScrollContent, TabHeader } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { MeMenu } from '../components/MeMenu';

export function MeScreen(): ReactNode {
  const { navigate } = useAppNavigation();
  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.me')}
          actions={
            <>
              <IconButton
                icon="pencil-outline"
                label={t('account.editProfile')}
                onPress={() => navigate('EditProfile')}
              />
              <IconButton
                icon="cog-outline"
                label={t('account.settings.title')}
                onPress={() => navigate('Settings')}
              />
            </>
          }
        />
      }
    >
      <ScrollContent>
        <MeMenu />
      </ScrollContent>
    </Screen>
  );
}
