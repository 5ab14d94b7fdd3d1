export { ProfileSetupScreen } from './screens/ProfileSetupScreen';
