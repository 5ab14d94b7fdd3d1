import type { ReactNode } from 'react';
import type { PlayerProfile } from '@data/queries/players';
import { formatInteger } from '@domain/numbers';
import { Row, StatTile } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';

/** Shows dashes until the profile has loaded. */
export function PlayerTotals({ profile }: { profile: PlayerProfile | undefined }): ReactNode {
  const totals = profile?.totals;
  if (totals === null) {
    return null;
  }
  const names = [
    'games',
    profile?.position === 'GK' ? 'saves' : 'goals',
    'assists',
    'minutes',
  ] as const;
  return (
    <Row>
      {names.map(name => (
        <StatTile
          key={name}
          value={totals ? formatInteger(totals[name]) : '–'}
          label={t(`players.totals.${name}`, { count: totals?.[name] ?? 0 })}
        />
      ))}
    </Row>
  );
}
