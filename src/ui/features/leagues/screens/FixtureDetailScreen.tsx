import type { ReactNode } from 'react';
import { type FixtureDetail, useFixture } from '@data/queries/fixtures';
import { useTopicSubscription } from '@data/realtime/useTopicSubscription';
import { joinDetails } from '@domain/names';
import { MessageOpponentRow } from '@ui/features/chat';
import { EventAvailability } from '@ui/features/events';
import { FixtureLineupsSection } from '@ui/features/ratings';
import {
  Button,
  Header,
  IconButton,
  QueryView,
  Screen,
  ScrollContent,
  showErrorToast,
  SkeletonDetail,
} from '@ui/shared/components';
import { usePlatform } from '@ui/shared/hooks/usePlatform';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { FixtureComparison } from '../components/FixtureComparison';
import { FixtureHero } from '../components/FixtureHero';
import { FixtureInfo, FixtureStatusBanner } from '../components/FixtureInfo';
import { FixtureMenu } from '../components/FixtureMenu';
import { formatFixtureSummary } from '../formatters';
import { useFixtureActions } from '../hooks/useFixtureActions';

function FixtureHeader({ fixture }: { fixture: FixtureDetail }): ReactNode {
  const { shareSheet } = usePlatform();
  const shareFixture = (): void => {
    shareSheet
      .shareText(
        joinDetails(formatFixtureSummary(fixture), fixture.venue?.name, fixture.league.name),
      )
      .catch(showErrorToast);
  };
  return (
    <Header
      title={t('leagues.round', { round: fixture.round })}
      subtitle={fixture.league.name}
      actions={
        <>
          <IconButton
            icon="share-variant-outline"
            label={t('common.share')}
            onPress={shareFixture}
          />
          {fixture.isAdmin && <FixtureMenu fixture={fixture} />}
        </>
      }
    />
  );
}

function AdminButton({ fixture }: { fixture: FixtureDetail }): ReactNode {
  const { resultAction, moveAction } = useFixtureActions(fixture);
  return <Button {...(fixture.status === 'postponed' ? moveAction : resultAction)} />;
}

function FixtureSections({ fixture }: { fixture: FixtureDetail }): ReactNode {
  return (
    <>
      <FixtureHero fixture={fixture} />
      <FixtureStatusBanner fixture={fixture} />
      {fixture.myEventId !== null && fixture.status === 'scheduled' && !fixture.acceptsResult && (
        <EventAvailability eventId={fixture.myEventId} />
      )}
      {fixture.acceptsResult && !fixture.isWalkover && (
        <FixtureLineupsSection fixtureId={fixture.id} />
      )}
      <FixtureInfo fixture={fixture} />
      <MessageOpponentRow fixture={fixture} />
      <FixtureComparison fixture={fixture} />
    </>
  );
}

export function FixtureDetailScreen({ route }: ScreenProps<'FixtureDetail'>): ReactNode {
  const fixtureQuery = useFixture(route.params.fixtureId);
  const fixture = fixtureQuery.data;
  useTopicSubscription('league', fixture?.leagueId);
  const needsAdminAction =
    fixture?.isAdmin &&
    (fixture.status === 'postponed' || (fixture.status === 'scheduled' && fixture.acceptsResult));
  return (
    <Screen
      header={
        fixture ? (
          <FixtureHeader fixture={fixture} />
        ) : (
          <Header title={t('leagues.fixture.title')} />
        )
      }
      footer={needsAdminAction && <AdminButton fixture={fixture} />}
    >
      <QueryView query={fixtureQuery} skeleton={<SkeletonDetail />}>
        {loadedFixture => (
          <ScrollContent isRefreshable>
            <FixtureSections fixture={loadedFixture} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
