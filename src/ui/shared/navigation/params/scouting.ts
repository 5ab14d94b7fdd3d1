export type ScoutingRouteParams = {
  Scout: undefined;
  DreamTeams: undefined;
};
