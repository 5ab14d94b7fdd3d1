import type { ReactNode } from 'react';
import { useExportData } from '@data/queries/account';
import { useMe } from '@data/queries/me';
import { appVersion } from '@domain/appVersion';
import { ConfirmEmailBanner } from '@ui/features/auth';
import {
  Avatar,
  Header,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  ScrollContent,
  Section,
  Text,
} from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { usePlatform } from '@ui/shared/hooks/usePlatform';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { type ThemePreference, useThemePreferenceStore } from '@ui/shared/theme';
import { ChoiceRow } from '../components/ChoiceRow';
import { SignOutSheet } from '../components/SignOutSheet';
import { VisibilityRow } from '../components/VisibilityRow';

const THEME_PREFERENCES: ThemePreference[] = ['system', 'light', 'dark'];
const THEME_OPTIONS = THEME_PREFERENCES.map(value => ({
  value,
  label: t(`account.settings.themes.${value}`),
}));

export function SettingsScreen({ navigation: { navigate } }: ScreenProps<'Settings'>): ReactNode {
  const meQuery = useMe();
  const themePreference = useThemePreferenceStore(state => state.preference);
  const exportData = useExportData(usePlatform().shareSheet);
  const signOutSheet = useDisclosure();
  return (
    <Screen header={<Header title={t('account.settings.title')} />}>
      <QueryView query={meQuery}>
        {me => (
          <ScrollContent>
            <ConfirmEmailBanner />
            <ListGroup>
              <ListRow
                leading={<Avatar player={me} />}
                title={me.displayName}
                subtitle={me.email}
                accessibilityLabel={t('account.editProfile')}
                onPress={() => navigate('EditProfile')}
              />
              <ListRow
                icon="lock-outline"
                title={t('auth.password')}
                onPress={() => navigate('ChangePassword')}
              />
            </ListGroup>
            <Section title={t('account.settings.app')} isMinor>
              <ListGroup>
                <ChoiceRow
                  icon="theme-light-dark"
                  title={t('account.settings.theme')}
                  options={THEME_OPTIONS}
                  value={themePreference}
                  onChange={preference => useThemePreferenceStore.setState({ preference })}
                />
                <ListRow
                  icon="bell-outline"
                  title={t('account.settings.notifications')}
                  onPress={() => navigate('NotificationSettings')}
                />
              </ListGroup>
            </Section>
            <Section title={t('account.settings.privacy')} isMinor>
              <ListGroup>
                <VisibilityRow me={me} />
                <ListRow
                  icon="account-cancel-outline"
                  title={t('safety.block.title')}
                  onPress={() => navigate('BlockedPlayers')}
                />
                <ListRow
                  icon="tray-arrow-down"
                  title={t('account.exportData')}
                  subtitle={exportData.isPending ? t('common.loading') : null}
                  onPress={exportData.isPending ? undefined : exportData.mutate}
                />
              </ListGroup>
            </Section>
            <Section title={t('account.settings.about')} isMinor>
              <ListGroup>
                <ListRow
                  icon="handshake-outline"
                  title={t('safety.rules.title')}
                  onPress={() => navigate('CommunityRules')}
                />
                <ListRow
                  icon="information-outline"
                  title={t('account.credits.title')}
                  onPress={() => navigate('DataCredits')}
                />
              </ListGroup>
            </Section>
            <ListGroup>
              <ListRow
                icon="logout"
                title={t('account.signOut.action')}
                trailing={false}
                onPress={signOutSheet.open}
              />
              <ListRow
                icon="delete-outline"
                title={t('account.deletion.title')}
                titleColor="danger"
                onPress={() => navigate('DeleteAccount')}
              />
            </ListGroup>
            <Text variant="caption" color="secondaryText" align="center">
              {t('account.settings.version', { version: appVersion })}
            </Text>
          </ScrollContent>
        )}
      </QueryView>
      <SignOutSheet isOpen={signOutSheet.isOpen} onClose={signOutSheet.close} />
    </Screen>
  );
}
