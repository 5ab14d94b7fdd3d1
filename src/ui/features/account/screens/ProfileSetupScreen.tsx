import { type ReactNode, useState } from 'react';
import { type Me, useMe } from '@data/queries/me';
import { PasswordForm } from '@ui/features/auth';
import {
  Button,
  ErrorBanner,
  Header,
  IntroCard,
  QueryView,
  Screen,
  ScrollContent,
  SkeletonDetail,
  TabHeader,
} from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { t } from '@ui/shared/i18n';
import { CommunityFields, IdentityFields, PlayingFields } from '../components/ProfileFields';
import { SignOutSheet } from '../components/SignOutSheet';
import { useProfileForm } from '../hooks/useProfileForm';

const STEPS = [
  {
    name: 'identity',
    icon: 'account-outline',
    Fields: IdentityFields,
    fieldNames: ['displayName', 'birthYear'],
  },
  { name: 'playing', icon: 'shoe-cleat', Fields: PlayingFields, fieldNames: ['position', 'foot'] },
  {
    name: 'community',
    icon: 'map-marker-outline',
    Fields: CommunityFields,
    fieldNames: ['city', 'visibility'],
  },
] as const;

function ProfileSetupSteps({ me, onExit }: { me: Me; onExit(): void }): ReactNode {
  const { form, submitForm } = useProfileForm(me);
  const [stepIndex, setStepIndex] = useState(0);
  const { name, icon, Fields, fieldNames } = STEPS[stepIndex] ?? STEPS[0];
  const isLastStep = stepIndex === STEPS.length - 1;

  const openNextStep = async (): Promise<void> => {
    if (await form.trigger(fieldNames)) {
      setStepIndex(stepIndex + 1);
    }
  };

  return (
    <Screen
      header={
        <Header
          title={t('account.setup.step', { step: stepIndex + 1, stepCount: STEPS.length })}
          onBack={stepIndex === 0 ? onExit : () => setStepIndex(stepIndex - 1)}
        />
      }
      footer={
        <>
          <ErrorBanner message={form.formState.errors.root?.message} />
          <Button
            label={t(isLastStep ? 'account.setup.finish' : 'account.setup.continue')}
            isBusy={form.formState.isSubmitting}
            onPress={isLastStep ? submitForm : openNextStep}
          />
        </>
      }
    >
      <ScrollContent key={name} gap="lg">
        <IntroCard
          icon={icon}
          title={t(`account.setup.${name}Title`)}
          message={t(`account.setup.${name}Message`)}
        />
        <Fields form={form} />
      </ScrollContent>
    </Screen>
  );
}

/** Shown after sign-in until the account has a usable password and a complete profile. */
export function ProfileSetupScreen(): ReactNode {
  const meQuery = useMe();
  const signOutSheet = useDisclosure();
  const me = meQuery.data;
  if (me) {
    return (
      <>
        {me.needsNewPassword ? (
          <PasswordForm message={t('auth.change.revokedMessage')} onClose={signOutSheet.open} />
        ) : (
          <ProfileSetupSteps me={me} onExit={signOutSheet.open} />
        )}
        <SignOutSheet isOpen={signOutSheet.isOpen} onClose={signOutSheet.close} />
      </>
    );
  }
  return (
    <Screen header={<TabHeader title={t('common.appName')} />}>
      <QueryView query={meQuery} skeleton={<SkeletonDetail />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
