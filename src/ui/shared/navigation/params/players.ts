export type PlayersRouteParams = {
  PlayerProfile: { playerId: string };
  Rankings: undefined;
};
