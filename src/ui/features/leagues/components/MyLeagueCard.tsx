import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Fixture } from '@data/queries/fixtures';
import type { MyLeague } from '@data/queries/leagues';
import type { Standing } from '@data/queries/standings';
import {
  Badge,
  Column,
  Crest,
  HeroCard,
  Icon,
  ListGroup,
  ListRow,
  Pressable,
  Row,
  Text,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import {
  formatFixtureStatus,
  formatFixtureTitle,
  formatPosition,
  formatLeagueSummary,
} from '../formatters';
import { getStandingTeam } from '../leagueTeams';
import { FormBadges } from './FormBadges';
import { PendingEntryRow } from './PendingEntryRow';

function OwnStanding({ standing }: { standing: Standing }): ReactNode {
  return (
    <Row gap="md">
      <Crest team={getStandingTeam(standing)} size="lg" hasOutline />
      <Column gap="xs" flex>
        <Text variant="bodyBold" color="heroText" numberOfLines={2}>
          {standing.teamName}
        </Text>
        {standing.played > 0 ? (
          <FormBadges form={standing.form} />
        ) : (
          <Text variant="caption" color="heroSecondaryText">
            {t('leagues.list.notStarted')}
          </Text>
        )}
      </Column>
      {standing.played > 0 && (
        <Column align="flex-end">
          <Text variant="display" color="heroText" isCompact>
            {formatPosition(standing.position)}
          </Text>
          <Text variant="caption" color="heroSecondaryText" isCompact>
            {t('leagues.points', { count: standing.points })}
          </Text>
        </Column>
      )}
    </Row>
  );
}

function NextFixtureRow({ fixture }: { fixture: Fixture }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="calendar-clock"
      title={formatFixtureTitle(fixture)}
      subtitle={t('leagues.list.nextGame', { time: formatFixtureStatus(fixture) })}
      onPress={() => navigation.navigate('FixtureDetail', { fixtureId: fixture.id })}
    />
  );
}

export function MyLeagueCard({ league }: { league: MyLeague }): ReactNode {
  const navigation = useAppNavigation();
  const params = { leagueId: league.id };
  const positions = league.standings
    .filter(standing => standing.played > 0)
    .map(standing => `${standing.teamName} ${formatPosition(standing.position)}`);
  return (
    <ListGroup>
      <Pressable
        role="button"
        label={[league.name, league.season, ...positions].join(', ')}
        onPress={() => navigation.navigate('LeagueDetail', params)}
      >
        <HeroCard gap="lg" style={styles.hero}>
          <Column gap="xxs">
            <Row>
              <Text variant="title" color="heroText" flex>
                {league.name}
              </Text>
              <Icon name="chevron-right" color="heroText" />
            </Row>
            <Row gap="xs" justify="space-between" wrap>
              <Text variant="caption" color="heroSecondaryText">
                {formatLeagueSummary(league)}
              </Text>
              {league.isAdmin && <Badge label={t('leagues.admin')} tone="hero" />}
            </Row>
          </Column>
          {league.standings.map(standing => (
            <OwnStanding key={standing.teamId} standing={standing} />
          ))}
        </HeroCard>
      </Pressable>
      {league.pendingEntries.map(entry => (
        <PendingEntryRow key={entry.teamId} entry={entry} isAdmin={league.isAdmin} />
      ))}
      {league.requestCount > 0 && (
        <ListRow
          icon="shield-plus-outline"
          title={t('leagues.list.requestCount', { count: league.requestCount })}
          onPress={() => navigation.navigate('LeagueTeams', params)}
        />
      )}
      {league.nextFixture && <NextFixtureRow fixture={league.nextFixture} />}
      {league.isAdmin && (
        <ListRow
          icon="cog-outline"
          title={t('leagues.manage')}
          subtitle={t('leagues.manageHint')}
          onPress={() => navigation.navigate('ManageLeague', params)}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: 0 },
});
