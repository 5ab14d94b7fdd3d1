import type { ReactNode } from 'react';
import { Badge } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';

/** Shows "24 h and 2 h" on a hero card, for the reminders that are still to come. */
export function ReminderBadge({ leadHours }: { leadHours: number[] }): ReactNode {
  const [first, second] = leadHours.map(hours => t('events.leadTime', { hours }));
  if (!first) {
    return null;
  }
  return (
    <Badge
      icon="bell-ring-outline"
      tone="hero"
      label={second ? t('events.leadTimePair', { first, second }) : first}
    />
  );
}
