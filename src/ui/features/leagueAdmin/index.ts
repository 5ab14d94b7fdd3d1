export { leagueAdminRoutes } from './routes';
