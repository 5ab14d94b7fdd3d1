import type { ReactNode } from 'react';
import { useMe } from '@data/queries/me';
import { PasswordForm } from '@ui/features/auth';
import { IconButton, QueryView, Screen, SkeletonDetail, TabHeader } from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { t } from '@ui/shared/i18n';
import { ProfileSetupSteps } from '../components/ProfileSetupSteps';
import { SignOutSheet } from '../components/SignOutSheet';

function AccountSetup({ onExit }: { onExit(): void }): ReactNode {
  const meQuery = useMe();
  const me = meQuery.data;
  if (me?.needsNewPassword) {
    return <PasswordForm message={t('auth.change.revokedMessage')} onClose={onExit} />;
  }
  if (me) {
    return <ProfileSetupSteps me={me} onExit={onExit} />;
  }
  const signOutButton = meQuery.isError && (
    <IconButton icon="logout" label={t('account.signOut.action')} onPress={onExit} />
  );
  return (
    <Screen header={<TabHeader title={t('common.appName')} actions={signOutButton} />}>
      <QueryView query={meQuery} skeleton={<SkeletonDetail />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

/** Shown after sign-in until the account has a usable password and a complete profile. */
export function ProfileSetupScreen(): ReactNode {
  const signOutSheet = useDisclosure();
  return (
    <>
      <AccountSetup onExit={signOutSheet.open} />
      <SignOutSheet isOpen={signOutSheet.isOpen} onClose={signOutSheet.close} />
    </>
  );
}
