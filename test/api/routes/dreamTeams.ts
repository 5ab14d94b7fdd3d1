import type { DreamTeam } from '@data/queries/dreamTeams';
import { buildPlayerSearchResult } from '../../factories/playerSearch';
import { buildPage, type FakeRouter, getRowById } from '../FakeRouter';

export function registerDreamTeamsRoutes(router: FakeRouter) {
  const dreamTeams: DreamTeam[] = [];

  router.setHandler('get', '/v1/dream-teams', () => buildPage(dreamTeams));
  router.setHandler('get', '/v1/dream-teams/{dream_team_id}', ({ path }) =>
    getRowById(dreamTeams, path.dream_team_id),
  );
  router.setHandler('post', '/v1/dream-teams', ({ body }) => {
    const slots = body.slots.map(slot => ({
      ...slot,
      player: buildPlayerSearchResult({ id: slot.userId }),
      membershipStatus: null,
    }));
    const dreamTeam = { ...body, id: `dream-team-${dreamTeams.length + 1}`, slots };
    dreamTeams.push(dreamTeam);
    return dreamTeam;
  });
  return { dreamTeams };
}
