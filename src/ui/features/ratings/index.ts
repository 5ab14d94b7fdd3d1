export { FixtureLineupsSection } from './components/FixtureLineupsSection';
export { GameRating } from './components/GameRating';
export { OptionalAvatar } from './components/OptionalAvatar';
export { SectionPlaceholder } from './components/SectionPlaceholder';
export { UnratedFixtureCard } from './components/UnratedFixtureCard';
export { formatGameStats } from './formatters';
export { ratingsRoutes } from './routes';
