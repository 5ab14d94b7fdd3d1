export type AuthRouteParams = {
  SignIn: { registeredEmail?: string } | undefined;
  SignUp: undefined;
  RequestCode: { email?: string } | undefined;
  VerifyCode: { email: string };
  ForgotPassword: { email?: string } | undefined;
  ConfirmEmail: { email: string };
  ChangePassword: undefined;
};
