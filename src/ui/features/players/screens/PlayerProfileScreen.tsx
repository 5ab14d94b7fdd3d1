import type { ReactNode } from 'react';
import { hasErrorCode } from '@data/api/errors';
import type { TeamSummary } from '@data/api/types';
import { type PlayerProfile, usePlayerProfile } from '@data/queries/players';
import { getFirstName } from '@domain/names';
import { FriendButton } from '@ui/features/friends';
import { usePlayerSafetyActions } from '@ui/features/safety';
import {
  Button,
  Crest,
  EmptyState,
  Header,
  ListGroup,
  ListRow,
  MenuButton,
  QueryView,
  Row,
  Screen,
  ScrollContent,
  Section,
  SkeletonDetail,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { useAppNavigation, useGoBack } from '@ui/shared/navigation/useAppNavigation';
import { PlayerActions } from '../components/PlayerActions';
import { PlayerHero } from '../components/PlayerHero';
import { PlayerHistory } from '../components/PlayerHistory';
import { PlayerTotals } from '../components/PlayerTotals';

function PlayerMenu({ profile }: { profile: PlayerProfile }): ReactNode {
  const actions = usePlayerSafetyActions(profile);
  return (
    <MenuButton label={t('common.moreOptions')} title={profile.displayName} actions={actions} />
  );
}

function PlayerTeams({ teams }: { teams: TeamSummary[] }): ReactNode {
  const { navigate } = useAppNavigation();
  return (
    <Section title={t('players.teams')}>
      <ListGroup>
        {teams.map(team => (
          <ListRow
            key={team.id}
            title={team.name}
            leading={<Crest team={team} size="sm" />}
            onPress={() => navigate('TeamProfile', { teamId: team.id })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

function ProfileSections({ profile }: { profile: PlayerProfile }): ReactNode {
  return (
    <>
      <PlayerHero player={profile} profile={profile} />
      {!profile.isMe && <PlayerActions profile={profile} />}
      <PlayerTotals profile={profile} />
      {profile.isRestricted ? (
        <EmptyState
          icon="lock-outline"
          tone="neutral"
          title={t('players.restrictedTitle')}
          message={t('players.restrictedMessage', { name: getFirstName(profile.displayName) })}
        />
      ) : (
        <PlayerHistory profile={profile} />
      )}
      {profile.teams.length > 0 && <PlayerTeams teams={profile.teams} />}
    </>
  );
}

/** The API answers 404 for a private, a deleted and an unknown player alike. */
function PrivateProfile({ playerId }: { playerId: string }): ReactNode {
  const goBack = useGoBack();
  return (
    <Screen header={<Header title={t('players.title')} />}>
      <ScrollContent>
        <EmptyState
          icon="lock-outline"
          tone="neutral"
          title={t('players.privateTitle')}
          message={t('players.privateMessage')}
        />
        <Row>
          <Button label={t('common.goBack')} variant="secondary" isSmall flex onPress={goBack} />
          <FriendButton player={{ id: playerId, displayName: t('players.unnamedPlayer') }} />
        </Row>
      </ScrollContent>
    </Screen>
  );
}

export function PlayerProfileScreen({ route }: ScreenProps<'PlayerProfile'>): ReactNode {
  const { playerId } = route.params;
  const profileQuery = usePlayerProfile(playerId);
  const { data, error } = profileQuery;
  if (hasErrorCode(error, 'not_found')) {
    return <PrivateProfile playerId={playerId} />;
  }
  return (
    <Screen
      header={
        <Header
          title={t('players.title')}
          actions={data && !data.isMe && <PlayerMenu profile={data} />}
        />
      }
    >
      <QueryView query={profileQuery} skeleton={<SkeletonDetail />}>
        {profile => (
          <ScrollContent isRefreshable>
            <ProfileSections profile={profile} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
