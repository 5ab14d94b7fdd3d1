import { z } from 'zod';
import { t } from '@ui/shared/i18n';

const MIN_PASSWORD_LENGTH = 8;

export const emailSchema = z
  .string()
  .trim()
  .regex(/^\S+@\S+\.\S+$/, t('auth.emailInvalid'));
export const passwordSchema = z.string().min(1, t('auth.passwordRequired'));
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH, t('auth.passwordRule'));
