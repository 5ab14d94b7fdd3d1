import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { useRequestCode } from '@data/queries/auth';
import { Button, FormScreen, IntroCard, showToast, TextField } from '@ui/shared/components';
import { useFormSubmit } from '@ui/shared/hooks/useFormSubmit';
import { t } from '@ui/shared/i18n';
import { getErrorMessage } from '@ui/shared/i18n/formatters';
import { fonts, spacing, textVariants } from '@ui/shared/theme';

const CODE_LENGTH = 6;
const codeSchema = z.object({ code: z.string().length(CODE_LENGTH, t('auth.code.rule')) });

type CodeFormProps = { title: string; email: string; onSubmit(code: string): Promise<unknown> };

export function CodeForm({ title, email, onSubmit }: CodeFormProps): ReactNode {
  const requestCode = useRequestCode();
  const form = useForm({ resolver: zodResolver(codeSchema), defaultValues: { code: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const submitForm = useFormSubmit(form, ({ code }) => onSubmit(code));

  // There is no maxLength, because it would cut pasted text before its other characters are removed.
  const changeCode = (text: string): void => {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    field.onChange(code);
    if (code.length === CODE_LENGTH && code !== field.value) {
      void submitForm();
    }
  };

  const resendCode = (): void => {
    form.reset();
    requestCode.mutate(email, {
      onSuccess: () => showToast(t('auth.code.resent')),
      onError: error => form.setError('root', { message: getErrorMessage(error) }),
    });
  };

  return (
    <FormScreen title={title} form={form} submitLabel={t('auth.code.submit')} onSubmit={submitForm}>
      <IntroCard
        icon="email-check-outline"
        title={t('auth.checkEmail')}
        message={t('auth.code.sentTo', { email })}
      />
      <TextField
        label={t('auth.code.label')}
        value={field.value}
        onChangeText={changeCode}
        error={fieldState.error?.message}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <Button
        label={t('auth.code.resend')}
        variant="secondary"
        isBusy={requestCode.isPending}
        onPress={resendCode}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: fonts.bold,
    fontSize: textVariants.display.fontSize,
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
});
