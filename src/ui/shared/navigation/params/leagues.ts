export type LeagueTab = 'calendar' | 'table' | 'results' | 'messages';

export type LeaguesRouteParams = {
  LeagueDetail: { leagueId: string; tab?: LeagueTab };
  FixtureDetail: { fixtureId: string };
  TeamProfile: { teamId: string };
};
