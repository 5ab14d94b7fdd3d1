import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { City } from '@data/api/types';
import { type Me, useUpdateProfile } from '@data/queries/me';
import { useFormSubmit } from '@ui/shared/hooks/useFormSubmit';
import { t } from '@ui/shared/i18n';

export const MAX_DISPLAY_NAME_LENGTH = 40;

export const profileSchema = z.object({
  displayName: z.string().trim().min(2, t('account.displayNameRule')),
  birthYear: z.number().nullable(),
  position: z.enum(['GK', 'DEF', 'MID', 'FWD'], t('account.positionRequired')),
  foot: z.enum(['L', 'R', 'B']),
  city: z.custom<City>(Boolean, t('account.cityRequired')),
  visibility: z.enum(['public', 'friends']),
});

export type ProfileValues = z.infer<typeof profileSchema>;
export type ProfileForm = UseFormReturn<ProfileValues, unknown, ProfileValues>;

export function useProfileForm(
  me: Me,
  onSaved?: () => void,
): { form: ProfileForm; submitForm(): Promise<void> } {
  const updateProfile = useUpdateProfile();
  const form = useForm<ProfileValues>({
    resolver: zodResolver(profileSchema),
    mode: 'onChange',
    defaultValues: {
      displayName: me.isProfileComplete ? me.displayName : '',
      birthYear: me.birthYear,
      position: me.position ?? undefined,
      foot: me.foot ?? 'R',
      city: me.city ?? undefined,
      visibility: me.isProfileComplete ? me.visibility : 'public',
    },
  });
  const submitForm = useFormSubmit(form, async ({ city, ...profile }) => {
    await updateProfile.mutateAsync({ ...profile, cityId: city.id });
    onSaved?.();
  });
  return { form, submitForm };
}
