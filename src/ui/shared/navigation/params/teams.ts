export type TeamTab = 'schedule' | 'members' | 'chat' | 'settings';

export type TeamsRouteParams = {
  TeamDetail: { teamId: string; tab?: TeamTab };
  CreateTeam: undefined;
  EditTeam: { teamId: string };
  JoinTeam: { code?: string } | undefined;
};
