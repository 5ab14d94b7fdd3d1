// Only a manager starts a team-to-team conversation, so these render nothing for anybody else.
import type { ReactNode } from 'react';
import type { TeamSummary } from '@data/api/types';
import { type Team, useMyTeams } from '@data/queries/teams';
import { ActionSheet, Button, ListGroup, ListRow } from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { t } from '@ui/shared/i18n';
import { useOpenConversation } from '../hooks/useOpenConversation';

function useManagedTeams(): Team[] {
  return useMyTeams().data?.filter(team => team.myRole === 'manager') ?? [];
}

export function MessageTeamButton({ teamId: otherTeamId }: { teamId: string }): ReactNode {
  const { openConversation, isOpening } = useOpenConversation();
  const teamSheet = useDisclosure();
  const actions = useManagedTeams()
    .filter(team => team.id !== otherTeamId)
    .map(team => ({
      label: team.name,
      icon: 'shield-outline' as const,
      onPress: () => openConversation({ teamId: team.id, otherTeamId }),
    }));
  if (!actions[0]) {
    return null;
  }
  return (
    <>
      <Button
        label={t('chat.message')}
        icon="message-text-outline"
        variant="secondary"
        isSmall
        isBusy={isOpening}
        onPress={actions.length > 1 ? teamSheet.open : actions[0].onPress}
      />
      <ActionSheet
        title={t('chat.chooseTeam')}
        actions={actions}
        isOpen={teamSheet.isOpen}
        onClose={teamSheet.close}
      />
    </>
  );
}

type MessageOpponentRowProps = { fixture: { homeTeam: TeamSummary; awayTeam: TeamSummary } };

export function MessageOpponentRow({
  fixture: { homeTeam, awayTeam },
}: MessageOpponentRowProps): ReactNode {
  const { openConversation } = useOpenConversation();
  const ownTeam = useManagedTeams().find(({ id }) => id === homeTeam.id || id === awayTeam.id);
  if (!ownTeam) {
    return null;
  }
  const opponent = ownTeam.id === homeTeam.id ? awayTeam : homeTeam;
  return (
    <ListGroup>
      <ListRow
        icon="forum-outline"
        title={t('chat.messageTeam', { team: opponent.name })}
        subtitle={t('chat.messageTeamAs', { team: ownTeam.name })}
        onPress={() => openConversation({ teamId: ownTeam.id, otherTeamId: opponent.id })}
      />
    </ListGroup>
  );
}
