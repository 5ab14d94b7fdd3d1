import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormScreen } from '@ui/shared/components';
import { useFormSubmit } from '@ui/shared/hooks/useFormSubmit';
import { emailSchema } from '../credentialSchemas';
import { EmailField } from './CredentialFields';

const emailFormSchema = z.object({ email: emailSchema });

type EmailFormProps = {
  title: string;
  submitLabel: string;
  defaultEmail?: string;
  onSubmit(email: string): Promise<unknown>;
  /** Shown above the field. `children` are shown below it. */
  intro: ReactNode;
  children?: ReactNode;
};

export function EmailForm({
  defaultEmail = '',
  onSubmit,
  intro,
  children,
  ...screen
}: EmailFormProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: defaultEmail },
  });
  const submitForm = useFormSubmit(form, ({ email }) => onSubmit(email));
  return (
    <FormScreen {...screen} form={form} onSubmit={submitForm}>
      {intro}
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      {children}
    </FormScreen>
  );
}
