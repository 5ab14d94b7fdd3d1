export { playersRoutes } from './routes';
