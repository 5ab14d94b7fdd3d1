export type AuthRouteParams = {
  SignIn: { registeredEmail?: string } | undefined;
  SignUp: undefined;
};
