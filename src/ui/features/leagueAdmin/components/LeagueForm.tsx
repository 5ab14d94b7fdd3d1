import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { City, Schemas } from '@data/api/types';
import {
  CityField,
  Field,
  FormScreen,
  FormStepperRow,
  FormTextField,
  ListGroup,
} from '@ui/shared/components';
import { useFormField } from '@ui/shared/hooks/useFormField';
import { useFormSubmit } from '@ui/shared/hooks/useFormSubmit';
import { t } from '@ui/shared/i18n';

const MAX_NAME_LENGTH = 60;
const MAX_SEASON_LENGTH = 30;
const MAX_POINTS_PER_GAME = 10;

const leagueSchema = z
  .object({
    name: z.string().trim().min(2, t('leagueAdmin.form.nameRule')),
    season: z.string().trim().min(1, t('leagueAdmin.form.seasonRule')),
    city: z.custom<City>(Boolean, t('leagueAdmin.form.cityRequired')),
    pointsWin: z.number(),
    pointsDraw: z.number(),
  })
  .refine(league => league.pointsDraw <= league.pointsWin, {
    path: ['pointsDraw'],
    error: t('leagueAdmin.form.pointsRule'),
  });

type LeagueValues = z.infer<typeof leagueSchema>;

type LeagueFormProps = {
  title: string;
  submitLabel?: string;
  defaultValues: Partial<LeagueValues>;
  onSubmit(request: Schemas['LeagueRequest']): Promise<void>;
  /** Shown above the fields. */
  children?: ReactNode;
};

export function LeagueForm({
  defaultValues,
  onSubmit,
  children,
  ...screen
}: LeagueFormProps): ReactNode {
  const form = useForm<LeagueValues>({ resolver: zodResolver(leagueSchema), defaultValues });
  const { control } = form;
  const cityField = useFormField(control, 'city');
  const submitForm = useFormSubmit(form, ({ city, ...league }) =>
    onSubmit({ ...league, cityId: city.id }),
  );
  return (
    <FormScreen {...screen} form={form} onSubmit={submitForm}>
      {children}
      <FormTextField
        control={control}
        name="name"
        label={t('leagueAdmin.form.name')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('season')}
      />
      <FormTextField
        control={control}
        name="season"
        label={t('leagueAdmin.form.season')}
        maxLength={MAX_SEASON_LENGTH}
        enterKeyHint="done"
      />
      <CityField {...cityField} />
      <Field
        label={t('leagueAdmin.points.points')}
        error={form.formState.errors.pointsDraw?.message}
      >
        <ListGroup>
          <FormStepperRow
            control={control}
            name="pointsWin"
            label={t('leagueAdmin.form.pointsWin')}
            min={1}
            max={MAX_POINTS_PER_GAME}
          />
          <FormStepperRow
            control={control}
            name="pointsDraw"
            label={t('leagueAdmin.form.pointsDraw')}
            min={0}
            max={MAX_POINTS_PER_GAME}
          />
        </ListGroup>
      </Field>
    </FormScreen>
  );
}
