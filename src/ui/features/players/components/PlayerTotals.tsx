import type { ReactNode } from 'react';
import type { PlayerProfile } from '@data/queries/players';
import { formatInteger } from '@domain/numbers';
import { Row, StatTile } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';

export function PlayerTotals({
  profile: { totals, position },
}: {
  profile: PlayerProfile;
}): ReactNode {
  if (!totals) {
    return null;
  }
  const names = ['games', position === 'GK' ? 'saves' : 'goals', 'assists', 'minutes'] as const;
  return (
    <Row>
      {names.map(name => (
        <StatTile
          key={name}
          value={formatInteger(totals[name])}
          label={t(`players.totals.${name}`)}
        />
      ))}
    </Row>
  );
}
