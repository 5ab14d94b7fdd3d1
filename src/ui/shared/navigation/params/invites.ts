export type InvitesRouteParams = {
  InvitePlayers: { teamId: string };
};
