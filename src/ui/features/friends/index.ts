export { FriendButton } from './components/FriendButton';
export { friendsRoutes } from './routes';
