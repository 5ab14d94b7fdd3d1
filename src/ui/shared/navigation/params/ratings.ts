export type RatingsRouteParams = {
  /** `playerId` selects the first player to rate. */
  RatePlayers: { fixtureId: string; playerId?: string };
};
