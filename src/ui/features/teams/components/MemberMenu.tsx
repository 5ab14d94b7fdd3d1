import type { ReactNode } from 'react';
import { useCurrentUserId } from '@data/auth/session';
import type { TeamMember } from '@data/queries/teams';
import { useRemoveMember, useSetMemberRole } from '@data/queries/teamSettings';
import { ActionSheet } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';

type MemberMenuProps = { teamId: string; member: TeamMember | null; onClose(): void };

export function MemberMenu({ teamId, member, onClose }: MemberMenuProps): ReactNode {
  const currentUserId = useCurrentUserId();
  const setMemberRole = useSetMemberRole(teamId);
  const removeMember = useRemoveMember(teamId);
  const name = member?.displayName ?? '';
  const newRole = member?.role === 'manager' ? 'player' : 'manager';
  return (
    <ActionSheet
      title={name}
      isOpen={member !== null}
      onClose={onClose}
      actions={[
        member !== null && {
          label: t(`teams.members.setRole.${newRole}`),
          icon: 'shield-account-outline',
          onPress: () => setMemberRole.mutate({ userId: member.id, role: newRole }),
        },
        member !== null &&
          member.id !== currentUserId && {
            label: t('teams.members.remove'),
            icon: 'account-remove-outline',
            isDestructive: true,
            confirmation: {
              title: t('teams.members.removeTitle', { name }),
              message: t('teams.members.removeMessage'),
            },
            onPress: () => removeMember.mutate(member.id),
          },
      ]}
    />
  );
}
