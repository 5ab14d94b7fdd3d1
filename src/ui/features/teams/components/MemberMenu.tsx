import type { ReactNode } from 'react';
import { useCurrentUserId } from '@data/auth/session';
import type { TeamMember } from '@data/queries/teams';
import { useRemoveMember, useSetMemberRole } from '@data/queries/teamSettings';
import { ActionSheet, type SheetAction } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';

type MemberMenuProps = { teamId: string; member: TeamMember | null; onClose(): void };

export function MemberMenu({ teamId, member, onClose }: MemberMenuProps): ReactNode {
  const currentUserId = useCurrentUserId();
  const setMemberRole = useSetMemberRole(teamId);
  const removeMember = useRemoveMember(teamId);

  const listActions = ({ id: userId, displayName: name, role }: TeamMember): SheetAction[] => {
    const newRole = role === 'manager' ? 'player' : 'manager';
    const roleAction: SheetAction = {
      label: t(`teams.members.setRole.${newRole}`),
      icon: 'shield-account-outline',
      onPress: () => setMemberRole.mutate({ userId, role: newRole }),
    };
    if (userId === currentUserId) {
      const confirmation = {
        title: t('teams.members.demoteSelfTitle'),
        message: t('teams.members.demoteSelfMessage'),
      };
      return [
        { ...roleAction, label: t('teams.members.demoteSelf'), isDestructive: true, confirmation },
      ];
    }
    return [
      roleAction,
      {
        label: t('teams.members.remove'),
        icon: 'account-remove-outline',
        isDestructive: true,
        confirmation: {
          title: t('teams.members.removeTitle', { name }),
          message: t('teams.members.removeMessage'),
        },
        onPress: () => removeMember.mutate(userId),
      },
    ];
  };

  return (
    <ActionSheet
      title={member?.displayName ?? ''}
      actions={member ? listActions(member) : []}
      isOpen={member !== null}
      onClose={onClose}
    />
  );
}
