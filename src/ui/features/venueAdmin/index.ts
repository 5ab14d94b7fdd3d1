export { venueAdminRoutes } from './routes';
