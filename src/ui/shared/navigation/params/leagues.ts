export type LeaguesRouteParams = {
  LeagueDetail: { leagueId: string; tab?: 'calendar' | 'table' | 'results' | 'messages' };
  FixtureDetail: { fixtureId: string };
  TeamProfile: { teamId: string };
};
