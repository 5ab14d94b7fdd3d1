import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { City, Schemas } from '@data/api/types';
import { CityField, FormScreen, FormTextField, ListGroup, SwitchRow } from '@ui/shared/components';
import { useFormField } from '@ui/shared/hooks/useFormField';
import { useFormSubmit } from '@ui/shared/hooks/useFormSubmit';
import { t } from '@ui/shared/i18n';
import { MAX_TEAM_NAME_LENGTH, teamNameSchema } from '@ui/shared/schemas/teamName';

const teamSchema = z.object({
  name: teamNameSchema,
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
  const cityField = useFormField(form.control, 'city');
  const isRecruitingField = useFormField(form.control, 'isRecruiting');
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
        maxLength={MAX_TEAM_NAME_LENGTH}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <CityField {...cityField} />
      <ListGroup>
        <SwitchRow
          {...isRecruitingField}
          title={t('teams.form.isRecruiting')}
          subtitle={t('teams.form.isRecruitingHint')}
        />
      </ListGroup>
    </FormScreen>
  );
}
