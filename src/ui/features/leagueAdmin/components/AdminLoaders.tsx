import type { ReactNode } from 'react';
import { type Fixture, useLeagueFixtures } from '@data/queries/fixtures';
import { type League, useLeague } from '@data/queries/leagues';
import {
  EmptyState,
  type EmptyStateProps,
  FormLoader,
  Header,
  Screen,
  ScrollContent,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useGoBack } from '@ui/shared/navigation/useAppNavigation';

export type Season = { league: League; fixtures: Fixture[] };

type LoaderProps<Data> = { leagueId: string; title: string; children(data: Data): ReactNode };

function UnavailableState(reason: EmptyStateProps): ReactNode {
  const goBack = useGoBack();
  return (
    <ScrollContent>
      <EmptyState
        {...reason}
        tone="neutral"
        action={{ label: t('common.goBack'), onPress: goBack }}
      />
    </ScrollContent>
  );
}

export function AdminsOnlyState({ league }: { league: League }): ReactNode {
  return (
    <UnavailableState
      icon="lock-outline"
      title={t('common.forbiddenTitle')}
      message={t(league.isClosed ? 'leagues.closed' : 'leagueAdmin.adminsOnly')}
    />
  );
}

/** Replaces a form that cannot be used with the reason and a back button. */
export function UnavailableForm({
  screenTitle,
  ...reason
}: EmptyStateProps & { screenTitle: string }): ReactNode {
  return (
    <Screen header={<Header title={screenTitle} isModal />}>
      <UnavailableState {...reason} />
    </Screen>
  );
}

/** Loads a league, and renders children only for its admins. */
export function AdminLeagueLoader({ leagueId, title, children }: LoaderProps<League>): ReactNode {
  return (
    <FormLoader title={title} query={useLeague(leagueId)}>
      {league =>
        league.isAdmin ? (
          children(league)
        ) : (
          <Screen header={<Header title={title} isModal />}>
            <AdminsOnlyState league={league} />
          </Screen>
        )
      }
    </FormLoader>
  );
}

/** An AdminLeagueLoader that also loads the league's fixtures. */
export function AdminSeasonLoader({ leagueId, title, children }: LoaderProps<Season>): ReactNode {
  const fixturesQuery = useLeagueFixtures(leagueId);
  return (
    <AdminLeagueLoader leagueId={leagueId} title={title}>
      {league => (
        <FormLoader title={title} query={fixturesQuery}>
          {fixtures => children({ league, fixtures })}
        </FormLoader>
      )}
    </AdminLeagueLoader>
  );
}
