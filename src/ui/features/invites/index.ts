export { InviteCard } from './components/InviteCard';
export { InviteOutcomeBadge } from './components/InviteControl';
export { InviteToTeamSheet } from './components/InviteToTeamSheet';
export { MyInvites } from './components/MyInvites';
export { PendingMembers } from './components/PendingMembers';
export { RecruitingTeams } from './components/RecruitingTeams';
export { invitesRoutes } from './routes';
