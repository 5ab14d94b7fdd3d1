export { leaguesRoutes } from './routes';
export { PendingScreen as LeaguesScreen } from '@ui/shared/navigation/PendingScreen';
