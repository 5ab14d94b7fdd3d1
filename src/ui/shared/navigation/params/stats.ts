export type StatsRouteParams = {
  Stats: undefined;
};
