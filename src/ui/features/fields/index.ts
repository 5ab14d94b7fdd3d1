export { fieldsRoutes } from './routes';
export { PendingScreen as FieldsScreen } from '@ui/shared/navigation/PendingScreen';
