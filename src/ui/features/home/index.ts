export { PendingScreen as HomeScreen } from '@ui/shared/navigation/PendingScreen';
