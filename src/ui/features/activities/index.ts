export { FriendActivitySection } from './components/FriendActivitySection';
export { formatMetricCount, METRIC_ICONS, METRICS } from './metrics';
export { activitiesRoutes } from './routes';
