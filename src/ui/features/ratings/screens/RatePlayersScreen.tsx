import type { ReactNode } from 'react';
import { type FixtureLineups, useFixtureLineups } from '@data/queries/lineups';
import { formatResult } from '@domain/fixtures';
import { EmptyState, Header, QueryView, Screen, ScrollContent } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { useGoBack } from '@ui/shared/navigation/useAppNavigation';
import { JoinLineupCard } from '../components/JoinLineupCard';
import { RatingForm } from '../components/RatingForm';
import { listRatees } from '../hooks/useRatingForm';

function getUnavailableMessage({ fixture, ratingStatus, isCallerRemoved }: FixtureLineups): string {
  if (fixture.status !== 'played') {
    return t('ratings.unavailable.noResult');
  }
  if (fixture.isWalkover) {
    return t('ratings.unavailable.walkover');
  }
  return isCallerRemoved
    ? t('errors.appearance_removed')
    : t(`ratings.unavailable.${ratingStatus}`);
}

export function RatePlayersScreen({ route }: ScreenProps<'RatePlayers'>): ReactNode {
  const { fixtureId, playerId } = route.params;
  const goBack = useGoBack();
  const lineupsQuery = useFixtureLineups(fixtureId);
  const { data } = lineupsQuery;
  const subtitle = data?.fixture.status === 'played' ? formatResult(data.fixture) : undefined;
  const header = <Header title={t('ratings.title')} subtitle={subtitle} isModal />;

  if (data && listRatees(data.lineups).length > 0) {
    return <RatingForm header={header} fixtureLineups={data} initialPlayerId={playerId} />;
  }
  return (
    <Screen header={header}>
      <QueryView query={lineupsQuery}>
        {fixtureLineups => (
          <ScrollContent isRefreshable>
            <JoinLineupCard {...fixtureLineups} />
            <EmptyState
              icon="star-off-outline"
              tone="neutral"
              title={t('ratings.unavailable.title')}
              message={getUnavailableMessage(fixtureLineups)}
              secondaryAction={{ label: t('common.goBack'), onPress: goBack }}
            />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
