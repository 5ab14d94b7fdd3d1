import type { ReactNode } from 'react';
import type { PlayerSummary } from '@data/api/types';
import {
  type Conversation,
  useConversation,
  useSetConversationMuted,
} from '@data/queries/conversations';
import { usePlayerSafetyActions } from '@ui/features/safety';
import {
  IconButton,
  type IconName,
  MenuButton,
  type SheetAction,
  showToast,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

type MenuProps = { conversation: Conversation };

function useMuteAction({ id, isMuted }: Conversation): SheetAction & { icon: IconName } {
  const setMuted = useSetConversationMuted(id);
  const onSuccess = (): void => showToast(t(isMuted ? 'chat.menu.unmuted' : 'chat.menu.muted'));
  return {
    label: t(isMuted ? 'chat.menu.unmute' : 'chat.menu.mute'),
    description: isMuted ? undefined : t('chat.menu.muteHint'),
    icon: isMuted ? 'bell-off-outline' : 'bell-outline',
    onPress: () => setMuted.mutate(!isMuted, { onSuccess }),
  };
}

function MuteToggle({ conversation }: MenuProps): ReactNode {
  return <IconButton {...useMuteAction(conversation)} />;
}

/** The header action of a team's Chat tab or a league's Messages tab. */
export function MuteButton({ conversationId }: { conversationId: string }): ReactNode {
  const conversation = useConversation(conversationId).data;
  return conversation && <MuteToggle conversation={conversation} />;
}

function OptionsButton({
  conversation,
  actions,
}: MenuProps & { actions: SheetAction[] }): ReactNode {
  const muteAction = useMuteAction(conversation);
  return (
    <MenuButton
      label={t('chat.menu.label')}
      title={conversation.title}
      actions={[muteAction, ...actions]}
    />
  );
}

function DirectMenu({ conversation, player }: MenuProps & { player: PlayerSummary }): ReactNode {
  const navigation = useAppNavigation();
  const safetyActions = usePlayerSafetyActions(player);
  const profileAction: SheetAction = {
    label: t('chat.menu.viewProfile'),
    icon: 'account-outline',
    onPress: () => navigation.navigate('PlayerProfile', { playerId: player.id }),
  };
  return <OptionsButton conversation={conversation} actions={[profileAction, ...safetyActions]} />;
}

export function ConversationMenu({ conversation }: MenuProps): ReactNode {
  const navigation = useAppNavigation();
  const { kind, refId, player, teams } = conversation;
  if (player) {
    return <DirectMenu conversation={conversation} player={player} />;
  }
  const teamActions = teams.map((team): SheetAction => ({
    label: t('chat.menu.viewTeam', { team: team.name }),
    icon: 'shield-outline',
    onPress: () =>
      navigation.navigate(kind === 'team' ? 'TeamDetail' : 'TeamProfile', { teamId: team.id }),
  }));
  const leagueAction: SheetAction = {
    label: t('chat.menu.viewLeague'),
    icon: 'trophy-outline',
    onPress: () => navigation.navigate('LeagueDetail', { leagueId: refId }),
  };
  return (
    <OptionsButton
      conversation={conversation}
      actions={kind === 'league' ? [leagueAction] : teamActions}
    />
  );
}
