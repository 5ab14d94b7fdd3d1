export type FriendsRouteParams = {
  Friends: undefined;
  FindPlayers: undefined;
};
