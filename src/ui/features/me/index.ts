export { PendingScreen as MeScreen } from '@ui/shared/navigation/PendingScreen';
