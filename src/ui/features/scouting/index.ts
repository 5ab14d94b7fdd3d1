export { scoutingRoutes } from './routes';
