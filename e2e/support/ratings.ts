import { createTeam, createUser, getData, type TestUser } from './api';
import { createLeague, generateFixtures } from './leagues';

type StartedFixture = { fixtureId: string; admin: TestUser };

/** Creates a fixture that kicked off a day ago. The first player of each side is its manager. */
export async function createStartedFixture(
  sides: Record<string, [TestUser, ...TestUser[]]>,
  { absentPlayers = [] }: { absentPlayers?: TestUser[] } = {},
): Promise<StartedFixture> {
  const admin = await createUser('Graciela Etchart');
  const league = await createLeague(admin, 'Copa del Cerro', []);
  const teamIds = new Map<TestUser, string>();
  for (const [teamName, players] of Object.entries(sides)) {
    const [manager, ...members] = players;
    const teamId = (await createTeam(manager, teamName, members)).id;
    const params = { path: { league_id: league.id, team_id: teamId } };
    await getData(admin.api.POST('/v1/leagues/{league_id}/teams', { params, body: { teamId } }));
    await getData(manager.api.POST('/v1/leagues/{league_id}/teams/{team_id}/accept', { params }));
    players.forEach(player => teamIds.set(player, teamId));
  }
  const fixtureId = (await generateFixtures(admin, league.id))[0]!.id;
  for (const [player, teamId] of teamIds) {
    if (!absentPlayers.includes(player)) {
      const params = { path: { fixture_id: fixtureId, user_id: player.userId } };
      await getData(
        player.api.PUT('/v1/fixtures/{fixture_id}/appearances/{user_id}', {
          params,
          body: { teamId },
        }),
      );
    }
  }
  return { fixtureId, admin };
}

export async function saveResult({ fixtureId, admin }: StartedFixture): Promise<void> {
  const params = { path: { fixture_id: fixtureId } };
  await getData(
    admin.api.PUT('/v1/fixtures/{fixture_id}/result', {
      params,
      body: { homeGoals: 2, awayGoals: 2 },
    }),
  );
}
