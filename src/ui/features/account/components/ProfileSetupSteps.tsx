import { type ReactNode, useState } from 'react';
import type { Me } from '@data/queries/me';
import { Button, ErrorBanner, FormContent, Header, IntroCard, Screen } from '@ui/shared/components';
import { useAndroidBackButton } from '@ui/shared/hooks/useAndroidBackButton';
import { t } from '@ui/shared/i18n';
import { useProfileForm } from '../hooks/useProfileForm';
import { CommunityFields, IdentityFields, PlayingFields } from './ProfileFields';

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

export function ProfileSetupSteps({ me, onExit }: { me: Me; onExit(): void }): ReactNode {
  const { form, submitForm } = useProfileForm(me);
  const [stepIndex, setStepIndex] = useState(0);
  const { name, icon, Fields, fieldNames } = STEPS[stepIndex] ?? STEPS[0];
  const isLastStep = stepIndex === STEPS.length - 1;

  const openNextStep = async (): Promise<void> => {
    if (await form.trigger(fieldNames)) {
      setStepIndex(stepIndex + 1);
    }
  };

  const openPreviousStep = stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined;
  const submitProfile = async (): Promise<void> => {
    await submitForm();
    // The server can refuse a field of an earlier step.
    const invalidStepIndex = STEPS.findIndex(step =>
      step.fieldNames.some(fieldName => form.getFieldState(fieldName).invalid),
    );
    if (invalidStepIndex !== -1) {
      setStepIndex(invalidStepIndex);
    }
  };
  useAndroidBackButton(openPreviousStep);

  return (
    <Screen
      header={
        <Header
          title={t('account.setup.step', { step: stepIndex + 1, stepCount: STEPS.length })}
          onBack={openPreviousStep ?? onExit}
        />
      }
      footer={
        <>
          <ErrorBanner message={form.formState.errors.root?.message} />
          <Button
            label={t(isLastStep ? 'account.setup.finish' : 'account.setup.continue')}
            isBusy={form.formState.isSubmitting}
            onPress={isLastStep ? submitProfile : openNextStep}
          />
        </>
      }
    >
      <FormContent key={name} submitCount={form.formState.submitCount}>
        <IntroCard
          icon={icon}
          title={t(`account.setup.${name}Title`)}
          message={t(`account.setup.${name}Message`)}
        />
        <Fields form={form} />
      </FormContent>
    </Screen>
  );
}
