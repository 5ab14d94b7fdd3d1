import { z } from 'zod';
import { t } from '@ui/shared/i18n';

/** A typed amount, with a decimal point or comma. The server checks the currency's number of decimals. */
export const amountSchema = z
  .string()
  .trim()
  .regex(/^(\d{1,8}([.,]\d{1,3})?)?$/, t('venueAdmin.pitchForm.priceRule'));

/** An amount above zero. */
export const priceSchema = amountSchema.regex(/[1-9]/, t('venueAdmin.pitchForm.priceRule'));
