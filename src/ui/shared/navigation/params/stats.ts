export type StatsRouteParams = {
  Stats: undefined;
  LogActivity: undefined;
};
