import type { Page } from '@playwright/test';
import type { QueryClient } from '@tanstack/react-query';
import type { FeatureRouteParams } from '@ui/shared/navigation/params';
import { waitForLayout } from './screenshots';

declare const __TANSTACK_QUERY_CLIENT__: QueryClient;

type SignedOutRouteName = 'SignIn' | 'SignUp' | 'RequestCode' | 'VerifyCode' | 'ForgotPassword';
type RouteOptions = {
  path: string;
  /** The screen shows its content without a request. */
  isStatic?: boolean;
};
export type RouteCase = RouteOptions & { name: string };

// The type requires an entry for every signed-in route.
const STACK_ROUTES: Record<Exclude<keyof FeatureRouteParams, SignedOutRouteName>, RouteOptions> = {
  Settings: { path: 'settings', isStatic: true },
  EditProfile: { path: 'settings/profile', isStatic: true },
  DataCredits: { path: 'settings/credits', isStatic: true },
  DeleteAccount: { path: 'settings/delete-account' },
  Activities: { path: 'activities' },
  LogActivity: { path: 'log-activity', isStatic: true },
  EditActivity: { path: 'activities/:activityId' },
  ConfirmEmail: { path: 'confirm-email/nora@example.com', isStatic: true },
  ChangePassword: { path: 'settings/password', isStatic: true },
  Chats: { path: 'chats' },
  Conversation: { path: 'chats/:teamId' },
  Agenda: { path: 'agenda' },
  EventDetail: { path: 'events/:eventId' },
  CreateEvent: { path: 'teams/:teamId/new-event' },
  EditEvent: { path: 'events/:eventId/edit' },
  // Before VenueDetail, because leaving that screen releases the hold.
  BookingCheckout: { path: 'checkout/:holdId' },
  VenueDetail: { path: 'venues/:venueId' },
  MyBookings: { path: 'bookings' },
  BookingReceipt: { path: 'bookings/:bookingId' },
  Friends: { path: 'friends' },
  FindPlayers: { path: 'friends/search', isStatic: true },
  InvitePlayers: { path: 'teams/:teamId/invite', isStatic: true },
  CreateLeague: { path: 'new-league', isStatic: true },
  ManageLeague: { path: 'leagues/:leagueId/manage' },
  EditLeague: { path: 'leagues/:leagueId/edit' },
  LeagueAdmins: { path: 'leagues/:leagueId/admins' },
  LeagueTeams: { path: 'leagues/:leagueId/teams' },
  AddLeagueTeams: { path: 'leagues/:leagueId/add-teams' },
  RenameLeagueTeam: { path: 'leagues/:leagueId/teams/:unclaimedTeamId/rename' },
  ClaimTeam: { path: 'claim', isStatic: true },
  GenerateFixtures: { path: 'leagues/:leagueId/generate' },
  AddFixture: { path: 'leagues/:leagueId/new-fixture' },
  MoveFixture: { path: 'leagues/:leagueId/fixtures/:fixtureId/move' },
  MoveRound: { path: 'leagues/:leagueId/rounds/2/move' },
  EnterResults: { path: 'leagues/:leagueId/rounds/1/results' },
  AdjustPoints: { path: 'leagues/:leagueId/points' },
  LeagueDetail: { path: 'leagues/:leagueId' },
  FixtureDetail: { path: 'fixtures/:fixtureId' },
  TeamProfile: { path: 'team-profiles/:teamId' },
  Notifications: { path: 'notifications' },
  NotificationSettings: { path: 'settings/notifications' },
  PlayerProfile: { path: 'players/:playerId' },
  Rankings: { path: 'rankings' },
  RatePlayers: { path: 'fixtures/:fixtureId/rate' },
  Report: { path: 'report/player/:playerId', isStatic: true },
  BlockedPlayers: { path: 'settings/blocked' },
  CommunityRules: { path: 'rules', isStatic: true },
  Scout: { path: 'scout' },
  DreamTeams: { path: 'dream-teams' },
  DreamTeamBoard: { path: 'dream-team/:dreamTeamId' },
  Stats: { path: 'stats' },
  TeamDetail: { path: 'teams/:teamId' },
  CreateTeam: { path: 'new-team', isStatic: true },
  EditTeam: { path: 'teams/:teamId/edit' },
  JoinTeam: { path: 'join', isStatic: true },
  OperatorVenues: { path: 'venue-admin' },
  VenueAdmin: { path: 'venue-admin/:venueId' },
  CreateVenue: { path: 'new-venue', isStatic: true },
  EditVenue: { path: 'venue-admin/:venueId/edit' },
  EditPitch: { path: 'venue-admin/:venueId/pitch/:pitchId' },
  CreateManualBooking: { path: 'venue-admin/:venueId/new-booking' },
};

const TAB_ROUTES: Record<string, RouteOptions> = {
  Home: { path: '' },
  Teams: { path: 'teams' },
  Leagues: { path: 'leagues' },
  Fields: { path: 'fields' },
  Me: { path: 'me' },
  TeamMembers: { path: 'teams/:teamId?tab=members' },
  TeamChat: { path: 'teams/:teamId?tab=chat' },
  TeamSettings: { path: 'teams/:teamId?tab=settings' },
  LeagueTable: { path: 'leagues/:leagueId?tab=table' },
  LeagueResults: { path: 'leagues/:leagueId?tab=results' },
  LeagueMessages: { path: 'leagues/:leagueId?tab=messages' },
  VenueRevenue: { path: 'venue-admin/:venueId?tab=revenue' },
  VenueSettings: { path: 'venue-admin/:venueId?tab=settings' },
};

export const ROUTE_CASES: RouteCase[] = Object.entries({ ...TAB_ROUTES, ...STACK_ROUTES }).map(
  ([name, options]) => ({ name, ...options }),
);

/** Replaces the navigation state with that of a deep link, without reloading the page. */
export async function openPath(page: Page, path: string): Promise<void> {
  await page.evaluate(url => {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/${path}`);
  await waitForLayout(page);
}

/** Unmounts the open screen. Home stays mounted, beneath a static screen. */
export async function closeScreen(page: Page): Promise<void> {
  await openPath(page, 'settings/credits');
  await page.getByRole('heading', { name: 'Data credits' }).waitFor();
}

/** Discards every cached response but the account of userId, and refetches the mounted queries. */
export async function resetQueries(page: Page, userId?: string): Promise<void> {
  await page.evaluate(
    accountKey => {
      void __TANSTACK_QUERY_CLIENT__.resetQueries({
        predicate: query => query.queryHash !== accountKey,
      });
    },
    JSON.stringify(['me', userId]),
  );
}

/** Refetches the mounted queries, and resolves when they have settled. */
export async function refetchQueries(page: Page): Promise<void> {
  await page.evaluate(() => __TANSTACK_QUERY_CLIENT__.invalidateQueries());
}

export async function markQueriesStale(page: Page): Promise<void> {
  await page.evaluate(() => __TANSTACK_QUERY_CLIENT__.invalidateQueries({ refetchType: 'none' }));
}
