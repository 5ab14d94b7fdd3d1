import type { ReactNode } from 'react';
import type { Standings, StandingsScope } from '@data/queries/standings';
import { Text } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { formatPointsAdjustment } from '../formatters';

type TableNotesProps = { standings: Standings; scope: StandingsScope };

function listNotes({ standings: { items, adjustments }, scope }: TableNotesProps): string[] {
  const adjustmentNotes = adjustments.map(({ teamId, points, reason }) =>
    t('leagues.table.adjustment', {
      team: items.find(standing => standing.teamId === teamId)?.teamName ?? '',
      points: formatPointsAdjustment(points),
      reason,
    }),
  );
  const withdrawalNotes = items
    .filter(standing => standing.isWithdrawn)
    .map(standing => t('leagues.table.withdrawn', { team: standing.teamName }));
  return scope === 'overall' ? [...adjustmentNotes, ...withdrawalNotes] : withdrawalNotes;
}

/** Explains the table's points adjustments and withdrawals. */
export function TableNotes(props: TableNotesProps): ReactNode {
  return listNotes(props).map((note, index) => (
    <Text key={index} variant="caption" color="secondaryText">
      {note}
    </Text>
  ));
}
