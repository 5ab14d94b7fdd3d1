export { FriendActivitySection } from './components/FriendActivitySection';
export { LogFixtureRow } from './components/LogFixtureRow';
export { COUNT_METRICS, formatCounts, formatMetricCount, METRIC_ICONS, METRICS } from './metrics';
export { activitiesRoutes } from './routes';
