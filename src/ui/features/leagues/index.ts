export { FixtureList } from './components/FixtureList';
export { MatchupRow } from './components/MatchupRow';
export { TimezoneNote } from './components/TimezoneNote';
export { PendingEntryRow } from './components/PendingEntryRow';
export {
  formatFixtureStatus,
  formatFixtureTitle,
  formatGroupTitle,
  formatLeagueDetails,
  formatPointsAdjustment,
} from './formatters';
export { hasEnoughTeams, listAcceptedTeams } from './leagueTeams';
export { leaguesRoutes } from './routes';
export { LeaguesScreen } from './screens/LeaguesScreen';
