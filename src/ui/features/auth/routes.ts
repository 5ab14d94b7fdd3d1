import type { AuthRouteParams } from '@ui/shared/navigation/params/auth';
import type { RouteTable } from '@ui/shared/navigation/types';
import { SignInScreen } from './screens/SignInScreen';
import { SignUpScreen } from './screens/SignUpScreen';

export const authRoutes: RouteTable<AuthRouteParams> = {
  SignIn: { component: SignInScreen, path: 'sign-in', access: 'signedOut' },
  SignUp: { component: SignUpScreen, path: 'sign-up', access: 'signedOut' },
};
