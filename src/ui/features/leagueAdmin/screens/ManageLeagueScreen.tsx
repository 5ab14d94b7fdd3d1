import type { ReactNode } from 'react';
import { useLeagueFixtures } from '@data/queries/fixtures';
import { type League, useCloseLeague, useLeague } from '@data/queries/leagues';
import { hasStarted } from '@domain/fixtures';
import { formatLeagueDetails, hasEnoughTeams } from '@ui/features/leagues';
import {
  ActionSheet,
  ConfirmRow,
  Header,
  IconTile,
  ListGroup,
  ListRow,
  type ListRowProps,
  QueryView,
  Screen,
  ScrollContent,
  Section,
  type SheetAction,
  showToast,
} from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { useServerTime } from '@ui/shared/hooks/useServerTime';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { useAppNavigation, useGoBack } from '@ui/shared/navigation/useAppNavigation';
import { AdminsOnlyState, type Season } from '../components/AdminLoaders';

function getMissingTeamsReason(league: League): string | false {
  return !hasEnoughTeams(league) && t('leagueAdmin.manage.needsTeams');
}

/** A row that shows disabledReason in place of its action. */
function ActionRow({
  disabledReason,
  ...row
}: ListRowProps & { disabledReason: string | false }): ReactNode {
  return disabledReason ? (
    <ListRow
      leading={<IconTile name="lock-outline" tone="neutral" />}
      title={row.title}
      titleColor="secondaryText"
      subtitle={disabledReason}
    />
  ) : (
    <ListRow {...row} />
  );
}

function EnterResultsRow({ league, fixtures }: Season): ReactNode {
  const navigation = useAppNavigation();
  const roundSheet = useDisclosure();
  const nowMs = useServerTime();
  const startedFixtures = fixtures.filter(fixture => hasStarted(fixture, nowMs));
  const rounds = [...new Set(startedFixtures.map(fixture => fixture.round))].sort(
    (first, second) => second - first,
  );

  const buildRoundAction = (round: number): SheetAction => {
    const roundFixtures = startedFixtures.filter(fixture => fixture.round === round);
    const playedCount = roundFixtures.filter(fixture => fixture.status === 'played').length;
    return {
      label: t('leagues.round', { round }),
      description: t('leagueAdmin.manage.roundProgress', {
        playedCount,
        totalCount: roundFixtures.length,
      }),
      icon: playedCount === roundFixtures.length ? 'check' : 'pencil-outline',
      onPress: () =>
        navigation.navigate('EnterResults', { leagueId: league.id, round: String(round) }),
    };
  };

  return (
    <>
      <ActionRow
        icon="scoreboard-outline"
        title={t('leagueAdmin.results.title')}
        subtitle={t('leagueAdmin.manage.resultsHint')}
        disabledReason={rounds.length === 0 && t('leagueAdmin.manage.noStartedGames')}
        onPress={roundSheet.open}
      />
      <ActionSheet
        title={t('leagueAdmin.manage.chooseRound')}
        actions={rounds.map(buildRoundAction)}
        isOpen={roundSheet.isOpen}
        onClose={roundSheet.close}
      />
    </>
  );
}

function FixtureActions({ league, fixtures }: Season): ReactNode {
  const navigation = useAppNavigation();
  const params = { leagueId: league.id };
  const missingTeamsReason = getMissingTeamsReason(league);
  const hasResult = fixtures.some(fixture => fixture.status === 'played');
  return (
    <ListGroup>
      <EnterResultsRow league={league} fixtures={fixtures} />
      <ActionRow
        icon="calendar-sync-outline"
        title={t('leagueAdmin.generate.title')}
        subtitle={t('leagueAdmin.manage.generateHint')}
        disabledReason={hasResult ? t('leagueAdmin.manage.generateLocked') : missingTeamsReason}
        onPress={() => navigation.navigate('GenerateFixtures', params)}
      />
      <ActionRow
        icon="calendar-plus"
        title={t('leagueAdmin.fixture.add')}
        subtitle={t('leagueAdmin.manage.addFixtureHint')}
        disabledReason={missingTeamsReason}
        onPress={() => navigation.navigate('AddFixture', params)}
      />
    </ListGroup>
  );
}

function LeagueActions({ league }: { league: League }): ReactNode {
  const navigation = useAppNavigation();
  const params = { leagueId: league.id };
  return (
    <ListGroup>
      <ListRow
        icon="shield-outline"
        title={t('leagueAdmin.teams.title')}
        subtitle={formatLeagueDetails(league)}
        onPress={() => navigation.navigate('LeagueTeams', params)}
      />
      <ActionRow
        icon="plus-minus-variant"
        title={t('leagueAdmin.points.title')}
        subtitle={t('leagueAdmin.manage.adjustHint')}
        disabledReason={getMissingTeamsReason(league)}
        onPress={() => navigation.navigate('AdjustPoints', params)}
      />
      <ListRow
        icon="pencil-outline"
        title={t('leagueAdmin.form.editTitle')}
        subtitle={t('leagueAdmin.manage.editHint')}
        onPress={() => navigation.navigate('EditLeague', params)}
      />
      <ListRow
        icon="account-tie-outline"
        title={t('leagueAdmin.admins.title')}
        onPress={() => navigation.navigate('LeagueAdmins', params)}
      />
    </ListGroup>
  );
}

function AdminMenu({ league, fixtures }: Season): ReactNode {
  const goBack = useGoBack();
  const closeLeague = useCloseLeague(league.id);
  const submitClosure = (): void =>
    closeLeague.mutate(undefined, {
      onSuccess() {
        showToast(t('leagueAdmin.manage.closed'));
        goBack();
      },
    });

  // Closing the league removes its admins before this screen has left.
  if (!league.isAdmin && (closeLeague.isIdle || closeLeague.isError)) {
    return <AdminsOnlyState league={league} />;
  }
  return (
    <ScrollContent>
      <Section title={t('leagueAdmin.manage.games')} isMinor>
        <FixtureActions league={league} fixtures={fixtures} />
      </Section>
      <Section title={t('leagues.league')} isMinor>
        <LeagueActions league={league} />
      </Section>
      <ListGroup>
        <ConfirmRow
          icon="archive-outline"
          label={t('leagueAdmin.manage.close')}
          title={t('leagueAdmin.manage.closeTitle', { league: league.name })}
          message={t('leagueAdmin.manage.closeMessage')}
          onConfirm={submitClosure}
        />
      </ListGroup>
    </ScrollContent>
  );
}

export function ManageLeagueScreen({ route }: ScreenProps<'ManageLeague'>): ReactNode {
  const leagueQuery = useLeague(route.params.leagueId);
  const fixturesQuery = useLeagueFixtures(route.params.leagueId);
  const league = leagueQuery.data;
  return (
    <Screen header={<Header title={t('leagues.manage')} subtitle={league?.name} />}>
      {league ? (
        <QueryView query={fixturesQuery}>
          {fixtures => <AdminMenu league={league} fixtures={fixtures} />}
        </QueryView>
      ) : (
        <QueryView query={leagueQuery}>{() => null}</QueryView>
      )}
    </Screen>
  );
}
