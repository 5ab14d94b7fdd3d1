import type { ReactNode } from 'react';
import { useCancelPendingMembership, useCreateJoinRequest } from '@data/queries/invites';
import { type TeamProfile, useTeamProfile } from '@data/queries/standings';
import { useTopicSubscription } from '@data/realtime/useTopicSubscription';
import { getOutcome } from '@domain/fixtures';
import { joinDetails } from '@domain/names';
import { MessageTeamButton } from '@ui/features/chat';
import {
  Badge,
  Button,
  Column,
  Crest,
  EmptyState,
  Header,
  HeroCard,
  IconButton,
  ListGroup,
  ListRow,
  QueryView,
  Row,
  Screen,
  ScrollContent,
  Section,
  SkeletonDetail,
  StatTile,
  Text,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { DatedFixtures } from '../components/DatedFixtures';
import { FormBadges } from '../components/FormBadges';
import { TimezoneNote } from '../components/TimezoneNote';
import { formatPosition } from '../formatters';

const FORM_LENGTH = 5;

function TeamHero({ team }: { team: TeamProfile }): ReactNode {
  const form = team.results.slice(0, FORM_LENGTH).map(result => getOutcome(result, team.id));
  return (
    <HeroCard>
      <Row gap="lg">
        <Crest team={team} size="xl" hasOutline />
        <Column gap="sm" align="flex-start" flex>
          <Column gap="xxs">
            <Text role="heading" variant="title" color="heroText">
              {team.name}
            </Text>
            <Text variant="caption" color="heroSecondaryText">
              {joinDetails(
                team.cityName,
                team.memberCount > 0 && t('common.playerCount', { count: team.memberCount }),
              )}
            </Text>
          </Column>
          <FormBadges form={form.reverse()} />
          {(team.isClosed || team.isRecruiting) && (
            <Badge
              label={t(team.isClosed ? 'leagues.profile.closed' : 'leagues.profile.recruiting')}
              tone="hero"
            />
          )}
        </Column>
      </Row>
    </HeroCard>
  );
}

function LeagueRecord({ league, standing }: TeamProfile['leagues'][number]): ReactNode {
  const navigation = useAppNavigation();
  useTopicSubscription('league', league.id);
  return (
    <Column gap="sm">
      <ListGroup>
        <ListRow
          icon="trophy-outline"
          title={league.name}
          subtitle={joinDetails(
            league.season,
            standing.played > 0 && formatPosition(standing.position),
            t('leagues.points', { count: standing.points }),
          )}
          onPress={() => navigation.navigate('LeagueDetail', { leagueId: league.id, tab: 'table' })}
        />
      </ListGroup>
      <Row>
        {(['played', 'wins', 'draws', 'losses'] as const).map(stat => (
          <StatTile
            key={stat}
            value={String(standing[stat])}
            label={t(`leagues.profile.${stat}`)}
          />
        ))}
      </Row>
    </Column>
  );
}

function JoinRequestButton({
  team,
  onChanged,
}: {
  team: TeamProfile;
  onChanged(): void;
}): ReactNode {
  const createRequest = useCreateJoinRequest();
  const withdrawRequest = useCancelPendingMembership();
  const mutation = team.hasRequested ? withdrawRequest : createRequest;
  return (
    <Button
      label={t(team.hasRequested ? 'leagues.profile.withdrawRequest' : 'invites.askToJoin')}
      variant={team.hasRequested ? 'secondary' : 'primary'}
      isBusy={mutation.isPending}
      onPress={() => mutation.mutate(team.id, { onSuccess: () => onChanged() })}
    />
  );
}

export function TeamProfileScreen({ navigation, route }: ScreenProps<'TeamProfile'>): ReactNode {
  const { teamId } = route.params;
  const profileQuery = useTeamProfile(teamId);
  const profile = profileQuery.data;
  return (
    <Screen
      header={
        <Header
          title={t('leagues.profile.title')}
          actions={
            profile && (
              <IconButton
                icon="flag-outline"
                label={t('safety.report.titles.team')}
                onPress={() =>
                  navigation.navigate('Report', { targetType: 'team', targetId: teamId })
                }
              />
            )
          }
        />
      }
      footer={
        profile?.isMember ? (
          <Button
            label={t('leagues.profile.open')}
            onPress={() => navigation.navigate('TeamDetail', { teamId })}
          />
        ) : (
          profile?.isRecruiting &&
          !profile.isClosed && <JoinRequestButton team={profile} onChanged={profileQuery.refetch} />
        )
      }
    >
      <QueryView query={profileQuery} skeleton={<SkeletonDetail />}>
        {team => (
          <ScrollContent isRefreshable>
            <TeamHero team={team} />
            {team.memberCount > 0 && !team.isMember && <MessageTeamButton teamId={teamId} />}
            {team.leagues.map(record => (
              <LeagueRecord key={record.league.id} {...record} />
            ))}
            {team.upcomingFixtures.length > 0 && (
              <Section title={t('leagues.profile.upcoming')}>
                <DatedFixtures fixtures={team.upcomingFixtures} />
                <TimezoneNote fixture={team.upcomingFixtures[0]} />
              </Section>
            )}
            {team.results.length > 0 && (
              <Section title={t('leagues.profile.results')}>
                <DatedFixtures fixtures={team.results} />
              </Section>
            )}
            {team.upcomingFixtures.length + team.results.length === 0 && (
              <EmptyState
                icon="calendar-month"
                title={t('leagues.profile.emptyTitle')}
                message={t('leagues.profile.emptyMessage')}
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
