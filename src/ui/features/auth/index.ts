export { ConfirmEmailBanner } from './components/ConfirmEmailBanner';
export { PasswordForm } from './components/PasswordForm';
export { authRoutes } from './routes';
