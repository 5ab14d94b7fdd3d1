export { ChatsButton } from './components/ChatsButton';
export { MuteButton } from './components/ConversationMenu';
export { ConversationView } from './components/ConversationView';
export { MessageButton } from './components/MessageButton';
export { MessageComposer } from './components/MessageComposer';
export { MessageOpponentRow, MessageTeamButton } from './components/TeamMessageControls';
export { chatRoutes } from './routes';
