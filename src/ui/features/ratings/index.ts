export { FixtureLineupsSection } from './components/FixtureLineupsSection';
export { GameRating } from './components/GameRating';
export { OptionalAvatar } from './components/OptionalAvatar';
export { UnratedFixtureCard } from './components/UnratedFixtureCard';
export { ratingsRoutes } from './routes';
