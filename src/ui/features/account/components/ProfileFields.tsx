import type { ReactNode } from 'react';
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
import { useFormField } from '@ui/shared/hooks/useFormField';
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
  const birthYearField = useFormField(form.control, 'birthYear');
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
      <SelectField
        {...birthYearField}
        label={t('account.birthYear')}
        hint={t('account.birthYearHint')}
        options={buildBirthYearOptions()}
      />
    </>
  );
}

export function PlayingFields({ form }: { form: ProfileForm }): ReactNode {
  const positionField = useFormField(form.control, 'position');
  const footField = useFormField(form.control, 'foot');
  return (
    <>
      <Field label={t('account.position')} error={positionField.error}>
        <OptionList {...positionField} options={POSITION_OPTIONS} />
      </Field>
      <Field label={t('account.foot')}>
        <SegmentedControl {...footField} options={FOOT_OPTIONS} />
      </Field>
    </>
  );
}

export function CommunityFields({ form }: { form: ProfileForm }): ReactNode {
  const cityField = useFormField(form.control, 'city');
  const visibilityField = useFormField(form.control, 'visibility');
  return (
    <>
      <CityField {...cityField} />
      <Field label={t('account.visibility')} hint={t('account.minorHint')}>
        <OptionList {...visibilityField} options={VISIBILITY_OPTIONS} />
      </Field>
    </>
  );
}
