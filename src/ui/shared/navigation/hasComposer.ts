import type { LeagueTab } from './params/leagues';
import type { TeamTab } from './params/teams';

const COMPOSER_TABS: unknown[] = ['chat', 'messages'] satisfies (TeamTab | LeagueTab)[];

/** True for a team's Chat tab and a league's Messages tab, where the composer replaces the tab bar. */
export function hasComposer(routeParams: object | undefined): boolean {
  return (
    routeParams !== undefined && 'tab' in routeParams && COMPOSER_TABS.includes(routeParams.tab)
  );
}
