import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { hasErrorCode } from '@data/api/errors';
import { useSignUp } from '@data/queries/auth';
import { FormScreen, IntroCard } from '@ui/shared/components';
import { useFormSubmit } from '@ui/shared/hooks/useFormSubmit';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { EmailField, PasswordField } from '../components/CredentialFields';
import { RulesNotice } from '../components/RulesNotice';
import { emailSchema, newPasswordSchema } from '../credentialSchemas';

const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactNode {
  const signUp = useSignUp();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = useFormSubmit(form, async values => {
    try {
      await signUp.mutateAsync(values);
    } catch (error) {
      if (!hasErrorCode(error, 'email_already_registered')) {
        throw error;
      }
      navigation.popTo('SignIn', { registeredEmail: values.email });
    }
  });

  return (
    <FormScreen
      title={t('auth.createAccount')}
      form={form}
      submitLabel={t('auth.signUp')}
      onSubmit={submitForm}
    >
      <IntroCard icon="soccer" title={t('auth.signUpHeadline')} message={t('auth.signUpTagline')} />
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordRule')}
        autoComplete="new-password"
        onSubmitEditing={submitForm}
      />
      <RulesNotice />
    </FormScreen>
  );
}
