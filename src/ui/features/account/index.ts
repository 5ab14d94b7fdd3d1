export { accountRoutes } from './routes';
export { ProfileSetupScreen } from './screens/ProfileSetupScreen';
