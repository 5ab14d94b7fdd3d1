import { createActivity, listActivities } from './activities';
import { createUser, getData, type TestUser } from './api';
import { createBookableVenue, createHold, createPaidBooking } from './bookings';
import { createMessages } from './chat';
import { createEvent } from './events';
import { createLeague, generateFixtures } from './leagues';

export const LONG_NAME = 'Club Social y Deportivo Veteranos de Punta Carreta';
export const LONG_PLAYER_NAME = 'Maximiliano Alexandre Etcheverry Larrosa';

export type RouteFixtures = {
  user: TestUser;
  /** Replaces each `:name` in a route's path with the id of the matching record. */
  resolvePath(path: string): string;
};

/** Creates a user who holds all four roles, and a record with a long name for each route parameter. */
export async function createRouteFixtures(): Promise<RouteFixtures> {
  const venue = await createBookableVenue(LONG_NAME);
  const user = venue.operator;
  const league = await createLeague(user, LONG_NAME, ['Aguada', 'Buceo', LONG_NAME, 'Durazno']);
  const entry = league.entries.find(({ team }) => team.name === LONG_NAME)!;
  const teamId = entry.team.id;
  await getData(user.api.POST('/v1/teams/claim', { body: { claimCode: entry.claimCode! } }));
  const team = await getData(
    user.api.GET('/v1/teams/{team_id}', { params: { path: { team_id: teamId } } }),
  );
  const teammate = await createUser(LONG_PLAYER_NAME);
  await getData(teammate.api.POST('/v1/teams/join', { body: { inviteCode: team.inviteCode! } }));
  await createMessages(teammate, teamId, ['I can drive, three seats free.']);
  await createActivity(user);
  const fixtures = await generateFixtures(user, league.id);
  const dreamTeam = await getData(
    user.api.POST('/v1/dream-teams', { body: { name: LONG_NAME, formation: '4-3-3', slots: [] } }),
  );

  const ids: Record<string, string> = {
    activityId: (await listActivities(user))[0]!.id,
    bookingId: (await createPaidBooking(user, venue)).id,
    dreamTeamId: dreamTeam.id,
    eventId: (await createEvent(user, teamId, { title: LONG_NAME })).id,
    fixtureId: fixtures.find(fixture => [fixture.homeTeamId, fixture.awayTeamId].includes(teamId))!
      .id,
    holdId: (await createHold(user, venue, '21:00')).id,
    leagueId: league.id,
    otherPlayerId: (await createUser('Leah Novak')).userId,
    pitchId: venue.pitchId,
    playerId: teammate.userId,
    teamId,
    unclaimedTeamId: league.entries[0]!.team.id,
    venueId: venue.venueId,
  };
  return { user, resolvePath: path => path.replace(/:(\w+)/g, (_match, name) => ids[name]!) };
}
