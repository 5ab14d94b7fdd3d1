import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import type { City, Schemas } from '@data/api/types';
import { CityField, FormScreen, FormTextField, ListGroup, SwitchRow } from '@ui/shared/components';
import { useFormSubmit } from '@ui/shared/hooks/useFormSubmit';
import { t } from '@ui/shared/i18n';

const MAX_NAME_LENGTH = 50;

const teamSchema = z.object({
  name: z.string().trim().min(2, t('teams.form.nameRule')),
  city: z.custom<City>(Boolean, t('teams.form.cityRequired')),
  isRecruiting: z.boolean(),
});

type TeamValues = z.infer<typeof teamSchema>;

type TeamFormProps = {
  title: string;
  submitLabel?: string;
  defaultValues: Partial<TeamValues>;
  onSubmit(request: Schemas['TeamRequest']): Promise<void>;
  /** Shown above the fields. */
  children: ReactNode;
};

export function TeamForm({
  defaultValues,
  onSubmit,
  children,
  ...screen
}: TeamFormProps): ReactNode {
  const form = useForm<TeamValues>({ resolver: zodResolver(teamSchema), defaultValues });
  const submitForm = useFormSubmit(form, ({ city, ...team }) =>
    onSubmit({ ...team, cityId: city.id }),
  );
  return (
    <FormScreen {...screen} form={form} onSubmit={submitForm}>
      {children}
      <FormTextField
        control={form.control}
        name="name"
        label={t('teams.form.name')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <Controller
        control={form.control}
        name="city"
        render={({ field, fieldState }) => (
          <CityField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={form.control}
        name="isRecruiting"
        render={({ field }) => (
          <ListGroup>
            <SwitchRow
              title={t('teams.form.isRecruiting')}
              subtitle={t('teams.form.isRecruitingHint')}
              value={field.value}
              onChange={field.onChange}
            />
          </ListGroup>
        )}
      />
    </FormScreen>
  );
}
