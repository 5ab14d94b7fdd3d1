export type ChatRouteParams = {
  Chats: undefined;
  Conversation: { conversationId: string };
};
