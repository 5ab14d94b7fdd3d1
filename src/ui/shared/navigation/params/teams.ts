export type TeamTab = 'schedule' | 'members' | 'chat' | 'settings';

export type TeamsRouteParams = {
  TeamDetail: { teamId: string; tab?: TeamTab };
  CreateTeam: undefined;
  JoinTeam: { code?: string } | undefined;
};
