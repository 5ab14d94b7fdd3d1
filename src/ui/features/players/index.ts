export { PlayerHero } from './components/PlayerHero';
export { PlayerHistory } from './components/PlayerHistory';
export { PlayerTotals } from './components/PlayerTotals';
export { playersRoutes } from './routes';
