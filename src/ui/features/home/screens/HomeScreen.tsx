import type { ReactNode } from 'react';
import { useHome } from '@data/queries/home';
import { FriendActivitySection } from '@ui/features/activities';
import { InviteCard } from '@ui/features/invites';
import {
  NotificationPermissionBanner,
  NotificationPermissionPrompt,
} from '@ui/features/notifications';
import { UnratedFixtureCard } from '@ui/features/ratings';
import { QueryView, Screen, ScrollContent, SkeletonDetail } from '@ui/shared/components';
import { FindTeamSection } from '../components/FindTeamSection';
import { HomeHeader } from '../components/HomeHeader';
import { NextGameSection } from '../components/NextGameSection';
import { UpcomingSection } from '../components/UpcomingSection';

export function HomeScreen(): ReactNode {
  const homeQuery = useHome();
  return (
    <Screen header={<HomeHeader home={homeQuery.data} />}>
      <QueryView query={homeQuery} skeleton={<SkeletonDetail />}>
        {home => (
          <ScrollContent isRefreshable>
            <NotificationPermissionBanner />
            <NextGameSection home={home} />
            {home.invites.map(invite => (
              <InviteCard key={invite.team.id} invite={invite} />
            ))}
            {home.schedule.featured && <NotificationPermissionPrompt />}
            {home.unratedFixtures.map(item => (
              <UnratedFixtureCard key={item.fixture.id} {...item} />
            ))}
            <UpcomingSection home={home} />
            <FindTeamSection home={home} />
            <FriendActivitySection activities={home.friendActivities} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
