import type { ReactNode } from 'react';
import { useMyInvites } from '@data/queries/invites';
import { ShowMoreButton } from '@ui/shared/components';
import { InviteCard } from './InviteCard';

export function MyInvites(): ReactNode {
  const invitesQuery = useMyInvites();
  return (
    <>
      {invitesQuery.data?.map(invite => (
        <InviteCard key={invite.team.id} invite={invite} />
      ))}
      <ShowMoreButton query={invitesQuery} />
    </>
  );
}
