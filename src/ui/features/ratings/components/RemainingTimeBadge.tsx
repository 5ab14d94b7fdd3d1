import type { ReactNode } from 'react';
import { calculateRemainingTime } from '@domain/ratings';
import { Badge } from '@ui/shared/components';
import { useServerTime } from '@ui/shared/hooks/useServerTime';
import { t } from '@ui/shared/i18n';

export function RemainingTimeBadge({ closesAt }: { closesAt: string }): ReactNode {
  const { unit, count } = calculateRemainingTime(closesAt, useServerTime());
  return <Badge tone="warning" label={t(`ratings.remaining.${unit}`, { count })} />;
}
