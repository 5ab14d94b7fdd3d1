import { type ReactNode, useState } from 'react';
import { type FixtureLineups, type Lineup, useFixtureLineups } from '@data/queries/lineups';
import { joinDetails } from '@domain/names';
import { formatCounts, LogFixtureRow } from '@ui/features/activities';
import {
  Button,
  Card,
  IconNote,
  ListGroup,
  Row,
  Section,
  SectionPlaceholder,
  SegmentedControl,
  Text,
  TextButton,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { listRatees } from '../hooks/useRatingForm';
import { JoinLineupCard } from './JoinLineupCard';
import { LineupEntryRow } from './LineupEntryRow';
import { LineupList } from './LineupList';
import { RemainingTimeBadge } from './RemainingTimeBadge';

function RatingPrompt({ fixture, lineups, ratingClosesAt }: FixtureLineups): ReactNode {
  const { navigate } = useAppNavigation();
  const ratees = listRatees(lineups);
  const ratedCount = ratees.filter(ratee => ratee.myScore !== null).length;
  if (ratees.length === 0) {
    return null;
  }
  return (
    <Card padding="md">
      <Row>
        <Text variant="bodyStrong" flex>
          {ratedCount === 0
            ? t('ratings.prompt')
            : t('ratings.progress', { ratedCount, totalCount: ratees.length })}
        </Text>
        <RemainingTimeBadge closesAt={ratingClosesAt} />
      </Row>
      <Button
        label={t(ratedCount === 0 ? 'ratings.title' : 'ratings.change')}
        icon="star"
        variant={ratedCount === 0 ? 'primary' : 'secondary'}
        isSmall
        onPress={() => navigate('RatePlayers', { fixtureId: fixture.id })}
      />
    </Card>
  );
}

function PlayerOfMatch({ team, entries }: Lineup): ReactNode {
  const entry = entries.find(({ isPlayerOfMatch }) => isPlayerOfMatch);
  if (!entry) {
    return null;
  }
  return (
    <Section title={t('ratings.playerOfMatch')}>
      <ListGroup>
        <LineupEntryRow entry={entry} subtitle={joinDetails(team.name, formatCounts(entry))} />
      </ListGroup>
    </Section>
  );
}

function LineupTabs({
  fixture,
  lineups,
  ratingStatus,
  isCallerRemoved,
}: FixtureLineups): ReactNode {
  const ownLineup = lineups.find(
    ({ canJoin, entries }) => canJoin || entries.some(entry => entry.isMe),
  );
  const [teamId, setTeamId] = useState(ownLineup?.team.id ?? fixture.homeTeamId);
  const [isEditing, setIsEditing] = useState(false);
  const lineup = lineups.find(({ team }) => team.id === teamId);
  if (!lineup) {
    return null;
  }
  return (
    <Section
      title={t('ratings.lineup.title')}
      trailing={
        lineup.canEdit && (
          <TextButton
            label={t(isEditing ? 'common.done' : 'common.edit')}
            onPress={() => setIsEditing(!isEditing)}
          />
        )
      }
    >
      <SegmentedControl
        options={lineups.map(({ team }) => ({ value: team.id, label: team.name }))}
        value={teamId}
        onChange={setTeamId}
      />
      <LineupList fixtureId={fixture.id} lineup={lineup} isEditing={isEditing && lineup.canEdit} />
      <IconNote
        icon="information-outline"
        message={t(
          fixture.status === 'played'
            ? 'ratings.lineup.averageNote'
            : 'ratings.unavailable.noResult',
        )}
      />
      {ratingStatus === 'windowClosed' && (
        <IconNote icon="timer-off-outline" message={t('errors.rating_window_closed')} />
      )}
      {isCallerRemoved && (
        <IconNote icon="account-off-outline" message={t('errors.appearance_removed')} />
      )}
    </Section>
  );
}

/** The prompts to rate and to log the game, the player of the match and both lineups. */
export function FixtureLineupsSection({ fixtureId }: { fixtureId: string }): ReactNode {
  const lineupsQuery = useFixtureLineups(fixtureId);
  const { data } = lineupsQuery;
  if (!data) {
    return <SectionPlaceholder query={lineupsQuery} />;
  }
  const isInLineup = data.lineups.some(({ entries }) => entries.some(entry => entry.isMe));
  return (
    <>
      <JoinLineupCard {...data} />
      <RatingPrompt {...data} />
      {isInLineup && <LogFixtureRow fixtureId={fixtureId} />}
      {data.lineups.map(lineup => (
        <PlayerOfMatch key={lineup.team.id} {...lineup} />
      ))}
      <LineupTabs key={fixtureId} {...data} />
    </>
  );
}
