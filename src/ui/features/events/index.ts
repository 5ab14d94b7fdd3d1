export { eventsRoutes } from './routes';
export { TeamSchedule } from './components/TeamSchedule';
