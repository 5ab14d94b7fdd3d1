import type { Team, TeamMember } from '@data/queries/teams';
import { buildTeam } from '../../factories/teams';
import { buildPage, type FakeRouter, getRowById } from '../FakeRouter';

export function registerTeamsRoutes(router: FakeRouter) {
  const teams: Team[] = [];
  const teamMembers: TeamMember[] = [];

  function insertTeam(overrides: Partial<Team>): Team {
    const team = buildTeam(overrides);
    teams.push(team);
    return team;
  }

  router.setHandler('get', '/v1/me/teams', () => buildPage(teams));
  router.setHandler('get', '/v1/teams/{team_id}', ({ path }) => getRowById(teams, path.team_id));
  router.setHandler('get', '/v1/teams/{team_id}/members', () => buildPage(teamMembers));
  router.setHandler('post', '/v1/teams', ({ body }) =>
    insertTeam({ name: body.name, myRole: 'manager' }),
  );
  router.setHandler('post', '/v1/teams/join', () => insertTeam({}));
  return { teams, teamMembers };
}
