import { z } from 'zod';
import { t } from '@ui/shared/i18n';
import { priceSchema } from './amountSchema';

export const pitchSchema = z.object({
  name: z.string().trim().min(1, t('venueAdmin.pitchForm.nameRequired')),
  size: z.literal([5, 7, 11]),
  slotMinutes: z.number(),
  pricePerSlot: priceSchema,
  currency: z.string(),
  peakPrices: z.array(
    z.object({
      weekdays: z.array(z.number()).min(1, t('venueAdmin.pitchForm.peakDaysRequired')),
      startsAt: z.string(),
      endsAt: z.string(),
      price: priceSchema,
    }),
  ),
});

export type PitchValues = z.infer<typeof pitchSchema>;
