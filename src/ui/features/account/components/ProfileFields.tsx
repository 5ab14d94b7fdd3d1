import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { getServerTime } from '@data/api/serverTime';
import { useMe, useSetProfilePhoto } from '@data/queries/me';
import {
  Avatar,
  CityField,
  Field,
  FormTextField,
  type Option,
  OptionList,
  PhotoField,
  SegmentedControl,
  SelectField,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import {
  MAX_DISPLAY_NAME_LENGTH,
  type ProfileForm,
  profileSchema,
  type ProfileValues,
} from '../hooks/useProfileForm';

const MINIMUM_AGE = 13;
const BIRTH_YEAR_COUNT = 80;

const POSITION_OPTIONS = profileSchema.shape.position.options.map(value => ({
  value,
  label: t(`common.positions.${value}`),
}));
const FOOT_OPTIONS = profileSchema.shape.foot.options.map(value => ({
  value,
  label: t(`account.feet.${value}`),
}));
export const VISIBILITY_OPTIONS: Option<ProfileValues['visibility']>[] = [
  {
    value: 'public',
    label: t('account.visibilities.public'),
    description: t('account.publicDescription'),
  },
  {
    value: 'friends',
    label: t('account.visibilities.friends'),
    description: t('account.friendsDescription'),
  },
];

function buildBirthYearOptions(): Option<number | null>[] {
  const latestYear = new Date(getServerTime()).getUTCFullYear() - MINIMUM_AGE;
  const years = Array.from({ length: BIRTH_YEAR_COUNT }, (_, index) => latestYear - index);
  return [
    { value: null, label: t('account.noBirthYear') },
    ...years.map(year => ({ value: year, label: String(year) })),
  ];
}

export function IdentityFields({ form }: { form: ProfileForm }): ReactNode {
  const me = useMe().data;
  const setPhoto = useSetProfilePhoto();
  return (
    <>
      {me && (
        <PhotoField
          label={t('account.choosePhoto')}
          hasPhoto={me.photoUrl !== null}
          setPhoto={setPhoto}
        >
          <Avatar
            player={{ ...me, displayName: form.watch('displayName') || me.email }}
            size="xl"
          />
        </PhotoField>
      )}
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('account.displayName')}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <Controller
        control={form.control}
        name="birthYear"
        render={({ field, fieldState }) => (
          <SelectField
            label={t('account.birthYear')}
            hint={t('account.birthYearHint')}
            error={fieldState.error?.message}
            options={buildBirthYearOptions()}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}

export function PlayingFields({ form }: { form: ProfileForm }): ReactNode {
  return (
    <>
      <Controller
        control={form.control}
        name="position"
        render={({ field, fieldState }) => (
          <Field label={t('account.position')} error={fieldState.error?.message}>
            <OptionList options={POSITION_OPTIONS} value={field.value} onChange={field.onChange} />
          </Field>
        )}
      />
      <Controller
        control={form.control}
        name="foot"
        render={({ field }) => (
          <Field label={t('account.foot')}>
            <SegmentedControl
              options={FOOT_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
    </>
  );
}

export function CommunityFields({ form }: { form: ProfileForm }): ReactNode {
  return (
    <>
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
        name="visibility"
        render={({ field }) => (
          <Field label={t('account.visibility')} hint={t('account.minorHint')}>
            <OptionList
              options={VISIBILITY_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
    </>
  );
}
