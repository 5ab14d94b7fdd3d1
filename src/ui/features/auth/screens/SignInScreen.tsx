import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { useSignIn } from '@data/queries/auth';
import {
  Banner,
  Button,
  ErrorBanner,
  FormContent,
  Row,
  Screen,
  Text,
  TextButton,
} from '@ui/shared/components';
import { useFormSubmit } from '@ui/shared/hooks/useFormSubmit';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { spacing } from '@ui/shared/theme';
import { EmailField, PasswordField } from '../components/CredentialFields';
import { WelcomeCard } from '../components/WelcomeCard';
import { emailSchema, passwordSchema } from '../credentialSchemas';

const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactNode {
  const registeredEmail = route.params?.registeredEmail;
  const signIn = useSignIn();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = useFormSubmit(form, values => signIn.mutateAsync(values));
  useEffect(() => {
    if (registeredEmail) {
      form.setValue('email', registeredEmail);
    }
  }, [form, registeredEmail]);

  return (
    <Screen>
      <FormContent submitCount={form.formState.submitCount}>
        <WelcomeCard />
        {registeredEmail ? (
          <Banner
            icon="account-check-outline"
            tone="accent"
            message={t('errors.email_already_registered')}
          />
        ) : null}
        <EmailField
          control={form.control}
          name="email"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t('auth.password')}
          autoComplete="current-password"
          onSubmitEditing={submitForm}
        />
        <Row justify="flex-end">
          <TextButton
            label={t('auth.reset.link')}
            onPress={() =>
              navigation.navigate('ForgotPassword', { email: form.getValues('email') })
            }
          />
        </Row>
        <ErrorBanner message={form.formState.errors.root?.message} />
        <Button
          label={t('auth.signIn')}
          isBusy={form.formState.isSubmitting}
          onPress={submitForm}
        />
        <Button
          label={t('auth.code.request')}
          icon="email-fast-outline"
          variant="secondary"
          onPress={() => navigation.navigate('RequestCode', { email: form.getValues('email') })}
        />
        <Row gap="xs" justify="center" wrap style={styles.signUp}>
          <Text color="secondaryText">{t('auth.newHere')}</Text>
          <TextButton
            label={t('auth.createAccount')}
            onPress={() => navigation.navigate('SignUp')}
          />
        </Row>
      </FormContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  signUp: { paddingVertical: spacing.md },
});
