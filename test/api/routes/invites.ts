import type { Invite, PendingMember, RecruitingTeam } from '@data/queries/invites';
import { buildPage, type FakeRouter } from '../FakeRouter';

export function registerInvitesRoutes(router: FakeRouter) {
  const invites: Invite[] = [];
  const pendingMembers: PendingMember[] = [];
  const recruitingTeams: RecruitingTeam[] = [];

  router.setHandler('get', '/v1/me/invites', () => buildPage(invites));
  router.setHandler('get', '/v1/me/recruiting-teams', () => buildPage(recruitingTeams));
  router.setHandler('get', '/v1/teams/{team_id}/pending-members', () => buildPage(pendingMembers));
  router.setHandler('post', '/v1/me/invites/{team_id}/accept', () => {
    invites.shift();
  });
  router.setHandler('post', '/v1/teams/{team_id}/pending-members/{user_id}/accept', () => {
    pendingMembers.shift();
  });
  router.setHandler('put', '/v1/me/join-requests/{team_id}', ({ path }) => {
    Object.assign(
      recruitingTeams.find(({ team }) => team.id === path.team_id)!,
      { hasRequested: true },
    );
  });
  router.setHandler('post', '/v1/teams/{team_id}/invites', ({ body }) =>
    buildPage(body.userIds.map(userId => ({ userId, outcome: 'invited' }))),
  );
  return { invites, pendingMembers, recruitingTeams };
}
