import type { ReactNode } from 'react';
import type { PlayerSummary } from '@data/api/types';
import { type SoleRole, useTransferRole } from '@data/queries/account';
import { useTeamMembers } from '@data/queries/teams';
import {
  EmptyState,
  type IconName,
  ListRow,
  PagedList,
  PlayerPickerSheet,
  PlayerRow,
  Sheet,
} from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { t } from '@ui/shared/i18n';

const KIND_ICONS: Record<SoleRole['kind'], IconName> = {
  team: 'shield-account',
  league: 'trophy',
  venue: 'soccer-field',
};

function SuccessorList({
  teamId,
  onSelect,
}: {
  teamId: string;
  onSelect(player: PlayerSummary): void;
}): ReactNode {
  return (
    <PagedList
      query={useTeamMembers(teamId)}
      getKey={member => member.id}
      renderItem={member =>
        member.role === 'manager' ? (
          <PlayerRow player={member} subtitle={t('common.you')} onPress={undefined} />
        ) : (
          <PlayerRow player={member} onPress={() => onSelect(member)} />
        )
      }
      empty={
        <EmptyState
          icon="account-group"
          title={t('teams.members.emptyTitle')}
          message={t('teams.members.emptyMessage')}
        />
      }
    />
  );
}

/** Says what deletion would do to something that only the user runs, and offers to hand it over. */
export function SoleRoleRow({ role }: { role: SoleRole }): ReactNode {
  const sheet = useDisclosure();
  const transferRole = useTransferRole(role);
  const { kind, name, successor } = role;
  const canTransfer = kind !== 'team' || successor !== null;
  const sheetProps = {
    title: t('account.deletion.transferTitle'),
    isOpen: sheet.isOpen,
    onClose: sheet.close,
  };

  const selectSuccessor = (player: PlayerSummary): void => {
    transferRole.mutate(player.id);
    sheet.close();
  };

  return (
    <>
      <ListRow
        icon={KIND_ICONS[kind]}
        title={name}
        subtitle={
          successor
            ? t('account.deletion.successor', { name: successor.displayName })
            : t(`account.deletion.closes.${kind}`)
        }
        onPress={canTransfer ? sheet.open : undefined}
      />
      {kind === 'team' ? (
        <Sheet {...sheetProps} isFullHeight>
          <SuccessorList teamId={role.id} onSelect={selectSuccessor} />
        </Sheet>
      ) : (
        <PlayerPickerSheet {...sheetProps} onSelect={selectSuccessor} />
      )}
    </>
  );
}
