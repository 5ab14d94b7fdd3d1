export type AccountRouteParams = {
  Settings: undefined;
  EditProfile: undefined;
  DataCredits: undefined;
  DeleteAccount: undefined;
};
