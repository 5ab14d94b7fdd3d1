import type { ReactNode } from 'react';
import { type DreamTeam, useInviteDreamTeam } from '@data/queries/dreamTeams';
import { useMe } from '@data/queries/me';
import { useCreateTeam, useMyTeams } from '@data/queries/teams';
import { joinDetails } from '@domain/names';
import { InviteOutcomeBadge } from '@ui/features/invites';
import {
  Button,
  Crest,
  ErrorBanner,
  ListGroup,
  ListRow,
  PlayerRow,
  Sheet,
  SkeletonRows,
  Text,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { getErrorMessage } from '@ui/shared/i18n/formatters';

function InviteSteps({ dreamTeam, onClose }: { dreamTeam: DreamTeam; onClose(): void }): ReactNode {
  const city = useMe().data?.city;
  const teamsQuery = useMyTeams();
  const createTeam = useCreateTeam();
  const inviteDreamTeam = useInviteDreamTeam(dreamTeam.id);
  const results = inviteDreamTeam.data;
  const error = inviteDreamTeam.error ?? createTeam.error ?? teamsQuery.error;

  if (teamsQuery.isPending || createTeam.isPending || inviteDreamTeam.isPending) {
    return <SkeletonRows rowCount={2} />;
  }
  if (results) {
    return (
      <>
        <ListGroup>
          {dreamTeam.slots.map(({ player }) => (
            <PlayerRow
              key={player.id}
              player={player}
              onPress={undefined}
              trailing={
                <InviteOutcomeBadge
                  outcome={
                    results.find(({ userId }) => userId === player.id)?.outcome ?? 'unavailable'
                  }
                />
              }
            />
          ))}
        </ListGroup>
        <Button label={t('common.done')} onPress={onClose} />
      </>
    );
  }
  return (
    <>
      <Text color="secondaryText">{t('scouting.invite.message')}</Text>
      <ListGroup>
        {teamsQuery.data
          ?.filter(team => team.myRole === 'manager')
          .map(team => (
            <ListRow
              key={team.id}
              title={team.name}
              leading={<Crest team={team} />}
              onPress={() => inviteDreamTeam.mutate(team.id)}
            />
          ))}
        {city && !createTeam.isSuccess && (
          <ListRow
            icon="shield-plus-outline"
            title={t('scouting.invite.newTeam')}
            subtitle={joinDetails(dreamTeam.name, city.name)}
            onPress={() =>
              createTeam.mutate(
                { name: dreamTeam.name, cityId: city.id },
                { onSuccess: team => inviteDreamTeam.mutate(team.id) },
              )
            }
          />
        )}
      </ListGroup>
      {error && <ErrorBanner message={getErrorMessage(error)} />}
    </>
  );
}

/** Open while dreamTeam is not null. */
export function InviteLineupSheet({
  dreamTeam,
  onClose,
}: {
  dreamTeam: DreamTeam | null;
  onClose(): void;
}): ReactNode {
  return (
    <Sheet title={t('scouting.invite.title')} isOpen={dreamTeam !== null} onClose={onClose}>
      {dreamTeam && <InviteSteps dreamTeam={dreamTeam} onClose={onClose} />}
    </Sheet>
  );
}
