export type LeagueAdminRouteParams = {
  CreateLeague: undefined;
  ManageLeague: { leagueId: string };
  EditLeague: { leagueId: string };
  LeagueAdmins: { leagueId: string };
  LeagueTeams: { leagueId: string };
  AddLeagueTeams: { leagueId: string };
  RenameLeagueTeam: { leagueId: string; teamId: string };
  ClaimTeam: { code?: string } | undefined;
  GenerateFixtures: { leagueId: string };
  AddFixture: { leagueId: string };
  MoveFixture: { leagueId: string; fixtureId: string };
  MoveRound: { leagueId: string; round: string };
  /** With fixtureId, only that fixture of the round is shown. */
  EnterResults: { leagueId: string; round: string; fixtureId?: string };
  AdjustPoints: { leagueId: string };
};
