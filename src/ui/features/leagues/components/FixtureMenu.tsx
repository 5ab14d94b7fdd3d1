import type { ReactNode } from 'react';
import type { TeamSummary } from '@data/api/types';
import { type FixtureDetail, useDeleteFixture, useSetFixtureStatus } from '@data/queries/fixtures';
import { useAwardWalkover, useClearResult } from '@data/queries/results';
import { isUnplayed } from '@domain/fixtures';
import { ActionSheet, Button, MenuButton, type SheetAction } from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { t } from '@ui/shared/i18n';
import { useAppNavigation, useGoBack } from '@ui/shared/navigation/useAppNavigation';

function useResultAction(fixture: FixtureDetail): SheetAction {
  const navigation = useAppNavigation();
  const { id: fixtureId, leagueId, round, status } = fixture;
  return {
    label: t(status === 'played' ? 'leagueAdmin.results.correct' : 'leagueAdmin.results.enter'),
    icon: 'scoreboard-outline',
    onPress: () =>
      navigation.navigate('EnterResults', { leagueId, round: String(round), fixtureId }),
  };
}

export function EnterResultButton({ fixture }: { fixture: FixtureDetail }): ReactNode {
  return <Button {...useResultAction(fixture)} />;
}

/** An admin's actions on one fixture. */
export function FixtureMenu({ fixture }: { fixture: FixtureDetail }): ReactNode {
  const { id: fixtureId, leagueId, status } = fixture;
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const walkoverSheet = useDisclosure();
  const resultAction = useResultAction(fixture);
  const setFixtureStatus = useSetFixtureStatus(fixtureId);
  const clearResult = useClearResult(fixtureId);
  const awardWalkover = useAwardWalkover(fixtureId);
  const deleteFixture = useDeleteFixture(fixtureId);

  const buildWalkoverAction = (team: TeamSummary): SheetAction => ({
    label: t('leagueAdmin.fixture.walkoverTo', { team: team.name }),
    description: t('leagueAdmin.fixture.walkoverHint'),
    icon: 'flag-checkered',
    onPress: () => awardWalkover.mutate(team.id),
  });

  return (
    <>
      <MenuButton
        title={t('leagueAdmin.fixture.menuTitle')}
        actions={[
          fixture.acceptsResult && resultAction,
          status !== 'played' && {
            label: t(
              status === 'scheduled'
                ? 'leagueAdmin.fixture.move'
                : 'leagueAdmin.fixture.reschedule',
            ),
            icon: 'calendar-arrow-right',
            onPress: () => navigation.navigate('MoveFixture', { leagueId, fixtureId }),
          },
          status === 'scheduled' && {
            label: t('leagueAdmin.fixture.postpone'),
            icon: 'weather-pouring',
            confirmation: {
              title: t('leagueAdmin.fixture.postponeTitle'),
              message: t('leagueAdmin.postponeMessage', { count: 1 }),
            },
            onPress: () => setFixtureStatus.mutate('postpone'),
          },
          status !== 'cancelled' && {
            label: t('leagueAdmin.fixture.walkover'),
            icon: 'flag-checkered',
            onPress: walkoverSheet.open,
          },
          status === 'played' && {
            label: t('leagueAdmin.fixture.clear'),
            icon: 'eraser',
            isDestructive: true,
            confirmation: {
              title: t('leagueAdmin.fixture.clearTitle'),
              message: t('leagueAdmin.fixture.clearMessage'),
            },
            onPress: () => clearResult.mutate(),
          },
          isUnplayed(fixture) && {
            label: t('leagueAdmin.fixture.cancel'),
            icon: 'calendar-remove-outline',
            isDestructive: true,
            confirmation: {
              title: t('leagueAdmin.fixture.cancelTitle'),
              message: t('leagueAdmin.cancelMessage', { count: 1 }),
            },
            onPress: () => setFixtureStatus.mutate('cancel'),
          },
          status === 'cancelled' && {
            label: t('leagueAdmin.fixture.delete'),
            icon: 'trash-can-outline',
            isDestructive: true,
            confirmation: {
              title: t('leagueAdmin.fixture.deleteTitle'),
              message: t('leagueAdmin.fixture.deleteMessage'),
            },
            onPress: () => deleteFixture.mutate(undefined, { onSuccess: goBack }),
          },
        ]}
      />
      <ActionSheet
        title={t('leagueAdmin.fixture.walkover')}
        actions={[fixture.homeTeam, fixture.awayTeam].map(buildWalkoverAction)}
        isOpen={walkoverSheet.isOpen}
        onClose={walkoverSheet.close}
      />
    </>
  );
}
