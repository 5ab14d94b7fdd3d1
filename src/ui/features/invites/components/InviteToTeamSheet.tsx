import type { ReactNode } from 'react';
import type { TeamSummary } from '@data/api/types';
import { Crest, ListGroup, ListRow, Sheet, type SheetStateProps } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { InviteControl } from './InviteControl';

type InviteToTeamSheetProps = SheetStateProps & { playerId: string; managedTeams: TeamSummary[] };

export function InviteToTeamSheet({
  playerId,
  managedTeams,
  ...sheet
}: InviteToTeamSheetProps): ReactNode {
  return (
    <Sheet {...sheet} title={t('invites.inviteToTeam')}>
      <ListGroup>
        {managedTeams.map(team => (
          <ListRow
            key={team.id}
            title={team.name}
            leading={<Crest team={team} />}
            controls={
              <InviteControl
                teamId={team.id}
                userId={playerId}
                accessibilityLabel={t('invites.inviteToNamedTeam', { team: team.name })}
              />
            }
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
