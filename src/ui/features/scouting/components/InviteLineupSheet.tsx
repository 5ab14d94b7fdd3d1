import type { ReactNode } from 'react';
import { type DreamTeam, useInviteDreamTeam } from '@data/queries/dreamTeams';
import type { InviteResult } from '@data/queries/invites';
import { useMe } from '@data/queries/me';
import type { Mutation } from '@data/queries/mutation';
import { useCreateTeam, useMyTeams } from '@data/queries/teams';
import { joinDetails } from '@domain/names';
import { InviteOutcomeBadge } from '@ui/features/invites';
import {
  Button,
  Crest,
  ErrorBanner,
  ListGroup,
  ListRow,
  LoadingState,
  PlayerRow,
  Sheet,
  type SheetStateProps,
  SkeletonRows,
  Text,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { getErrorMessage } from '@ui/shared/i18n/formatters';

type TeamPickerProps = { dreamTeam: DreamTeam; inviteDreamTeam: Mutation<string, InviteResult[]> };

function TeamPicker({ dreamTeam, inviteDreamTeam }: TeamPickerProps): ReactNode {
  const city = useMe().data?.city;
  const teamsQuery = useMyTeams();
  const createTeam = useCreateTeam();
  const error = inviteDreamTeam.error ?? createTeam.error ?? teamsQuery.error;

  if (teamsQuery.isPending || createTeam.isPending || inviteDreamTeam.isPending) {
    return (
      <LoadingState>
        <SkeletonRows rowCount={2} />
      </LoadingState>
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

function InviteResults({
  dreamTeam,
  results,
}: {
  dreamTeam: DreamTeam;
  results: InviteResult[];
}): ReactNode {
  return (
    <ListGroup>
      {dreamTeam.slots.map(({ player }) => (
        <PlayerRow
          key={player.id}
          player={player}
          onPress={undefined}
          trailing={
            <InviteOutcomeBadge
              outcome={results.find(({ userId }) => userId === player.id)?.outcome ?? 'unavailable'}
            />
          }
        />
      ))}
    </ListGroup>
  );
}

export function InviteLineupSheet({
  dreamTeam,
  ...sheet
}: SheetStateProps & { dreamTeam: DreamTeam }): ReactNode {
  const inviteDreamTeam = useInviteDreamTeam(dreamTeam.id);
  const results = inviteDreamTeam.data;
  return (
    <Sheet
      {...sheet}
      title={t('scouting.invite.title')}
      footer={results && <Button label={t('common.done')} onPress={sheet.onClose} />}
      onHidden={inviteDreamTeam.reset}
    >
      {results ? (
        <InviteResults dreamTeam={dreamTeam} results={results} />
      ) : (
        <TeamPicker dreamTeam={dreamTeam} inviteDreamTeam={inviteDreamTeam} />
      )}
    </Sheet>
  );
}
