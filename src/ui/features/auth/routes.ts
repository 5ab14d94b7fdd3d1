import type { AuthRouteParams } from '@ui/shared/navigation/params/auth';
import type { RouteTable } from '@ui/shared/navigation/types';
import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { ConfirmEmailScreen } from './screens/ConfirmEmailScreen';
import { ForgotPasswordScreen } from './screens/ForgotPasswordScreen';
import { RequestCodeScreen } from './screens/RequestCodeScreen';
import { SignInScreen } from './screens/SignInScreen';
import { SignUpScreen } from './screens/SignUpScreen';
import { VerifyCodeScreen } from './screens/VerifyCodeScreen';

export const authRoutes: RouteTable<AuthRouteParams> = {
  SignIn: { component: SignInScreen, path: 'sign-in', access: 'signedOut' },
  SignUp: { component: SignUpScreen, path: 'sign-up', access: 'signedOut' },
  RequestCode: { component: RequestCodeScreen, path: 'code', access: 'signedOut' },
  VerifyCode: { component: VerifyCodeScreen, path: 'code/:email', access: 'signedOut' },
  ForgotPassword: { component: ForgotPasswordScreen, path: 'forgot-password', access: 'signedOut' },
  ConfirmEmail: { component: ConfirmEmailScreen, path: 'confirm-email/:email', isModal: true },
  ChangePassword: { component: ChangePasswordScreen, path: 'settings/password', isModal: true },
};
