import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useChangePassword } from '@data/queries/auth';
import { useMe } from '@data/queries/me';
import { FormScreen, IntroCard, showToast } from '@ui/shared/components';
import { useFormSubmit } from '@ui/shared/hooks/useFormSubmit';
import { t } from '@ui/shared/i18n';
import { newPasswordSchema } from '../credentialSchemas';
import { PasswordField } from './CredentialFields';

const passwordFormSchema = z.object({
  currentPassword: z.string(),
  newPassword: newPasswordSchema,
});

type PasswordFormProps = { message: string; onSaved?(): void; onClose?(): void };

export function PasswordForm({ message, onSaved, onClose }: PasswordFormProps): ReactNode {
  const hasPassword = useMe().data?.hasPassword;
  const changePassword = useChangePassword();
  const form = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submitForm = useFormSubmit(form, async values => {
    await changePassword.mutateAsync(values);
    showToast(t('auth.change.done'));
    onSaved?.();
  });

  return (
    <FormScreen title={t('auth.password')} form={form} onSubmit={submitForm} onClose={onClose}>
      <IntroCard icon="lock-outline" title={t('auth.change.headline')} message={message} />
      {hasPassword && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('auth.change.current')}
          autoComplete="current-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
      )}
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('auth.change.new')}
        hint={t('auth.passwordRule')}
        autoComplete="new-password"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
