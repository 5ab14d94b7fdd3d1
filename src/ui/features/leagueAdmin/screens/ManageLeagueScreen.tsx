import type { ReactNode } from 'react';
import { type League, useCloseLeague } from '@data/queries/leagues';
import { hasStarted } from '@domain/fixtures';
import { formatLeagueDetails, hasEnoughTeams } from '@ui/features/leagues';
import {
  ActionSheet,
  ConfirmRow,
  Header,
  ListGroup,
  ListRow,
  type ListRowProps,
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
import { AdminSeasonLoader, type Season } from '../components/AdminLoaders';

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
      icon="lock-outline"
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

export function ManageLeagueScreen({
  navigation,
  route: { params },
}: ScreenProps<'ManageLeague'>): ReactNode {
  const goBack = useGoBack();
  const closeLeague = useCloseLeague(params.leagueId);
  const submitClosure = (): void =>
    closeLeague.mutate(undefined, {
      onSuccess() {
        showToast(t('leagueAdmin.manage.closed'));
        goBack();
      },
    });

  return (
    <AdminSeasonLoader leagueId={params.leagueId} title={t('leagues.manage')}>
      {({ league, fixtures }) => (
        <Screen header={<Header title={t('leagues.manage')} subtitle={league.name} />}>
          <ScrollContent>
            <Section title={t('leagueAdmin.manage.games')} isMinor>
              <FixtureActions league={league} fixtures={fixtures} />
            </Section>
            <Section title={t('leagueAdmin.manage.league')} isMinor>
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
        </Screen>
      )}
    </AdminSeasonLoader>
  );
}
