export type ScoutingRouteParams = {
  Scout: undefined;
  DreamTeams: undefined;
  /** Without an id, the board starts empty. */
  DreamTeamBoard: { dreamTeamId?: string } | undefined;
};
