export { usePlayerSafetyActions } from './hooks/usePlayerSafetyActions';
export { safetyRoutes } from './routes';
