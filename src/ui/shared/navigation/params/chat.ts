export type ChatRouteParams = {
  Chats: undefined;
};
