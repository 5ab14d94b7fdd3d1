import { z } from 'zod';
import { t } from '@ui/shared/i18n';

export const MAX_TEAM_NAME_LENGTH = 50;

export const teamNameSchema = z.string().trim().min(2, t('teams.form.nameRule'));
