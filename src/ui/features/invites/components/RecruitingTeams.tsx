import type { ReactNode } from 'react';
import {
  type RecruitingTeam,
  useCancelPendingMembership,
  useCreateJoinRequest,
  useRecruitingTeams,
} from '@data/queries/invites';
import { Button, Crest, ListGroup, ListRow, Section, ShowMoreButton } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

function RecruitingTeamRow({ team, memberCount, hasRequested }: RecruitingTeam): ReactNode {
  const navigation = useAppNavigation();
  const createRequest = useCreateJoinRequest();
  const withdrawRequest = useCancelPendingMembership();
  const mutation = hasRequested ? withdrawRequest : createRequest;
  const action = hasRequested ? 'withdraw' : 'askToJoin';
  return (
    <ListRow
      title={team.name}
      subtitle={
        hasRequested ? t('invites.requestSent') : t('common.playerCount', { count: memberCount })
      }
      leading={<Crest team={team} />}
      onPress={() => navigation.navigate('TeamProfile', { teamId: team.id })}
      controls={
        <Button
          label={t(`invites.${action}`)}
          accessibilityLabel={t(`invites.${action}Named`, { team: team.name })}
          variant="secondary"
          isSmall
          isBusy={mutation.isPending}
          onPress={() => mutation.mutate(team.id)}
        />
      }
    />
  );
}

export function RecruitingTeams(): ReactNode {
  const teamsQuery = useRecruitingTeams();
  if (!teamsQuery.data?.length) {
    return null;
  }
  return (
    <Section title={t('invites.recruiting')}>
      <ListGroup>
        {teamsQuery.data.map(item => (
          <RecruitingTeamRow key={item.team.id} {...item} />
        ))}
      </ListGroup>
      <ShowMoreButton query={teamsQuery} />
    </Section>
  );
}
