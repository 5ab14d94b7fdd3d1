import type { ReactNode } from 'react';
import type { TeamSummary } from '@data/api/types';
import { type FixtureDetail, useDeleteFixture, useSetFixtureStatus } from '@data/queries/fixtures';
import { useAwardWalkover, useClearResult } from '@data/queries/results';
import { formatScore, isUnplayed } from '@domain/fixtures';
import { ActionSheet, MenuButton, type SheetAction } from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { t } from '@ui/shared/i18n';
import { useGoBack } from '@ui/shared/navigation/useAppNavigation';
import { useFixtureActions } from '../hooks/useFixtureActions';

/** An admin's actions on one fixture. */
export function FixtureMenu({ fixture }: { fixture: FixtureDetail }): ReactNode {
  const { id: fixtureId, status } = fixture;
  const goBack = useGoBack();
  const walkoverSheet = useDisclosure();
  const { resultAction, moveAction } = useFixtureActions(fixture);
  const setFixtureStatus = useSetFixtureStatus(fixtureId);
  const clearResult = useClearResult(fixtureId);
  const awardWalkover = useAwardWalkover(fixtureId);
  const deleteFixture = useDeleteFixture(fixtureId);

  const buildWalkoverAction = (team: TeamSummary): SheetAction => ({
    label: t('leagueAdmin.fixture.walkoverTo', { team: team.name }),
    description: t('leagueAdmin.fixture.walkoverHint'),
    icon: 'flag-checkered',
    isDestructive: status === 'played',
    confirmation:
      status === 'played'
        ? {
            title: t('leagueAdmin.fixture.replaceTitle', { score: formatScore(fixture) }),
            message: t('leagueAdmin.fixture.replaceMessage'),
          }
        : undefined,
    onPress: () => awardWalkover.mutate(team.id),
  });

  return (
    <>
      <MenuButton
        title={t('leagues.fixture.title')}
        actions={[
          fixture.acceptsResult && resultAction,
          status !== 'played' && moveAction,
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
