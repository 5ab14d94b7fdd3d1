import type { Scorer } from '@data/queries/results';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

/** Returns a function that opens a scorer's profile, or their team's if they have none to show. */
export function useOpenScorer(): (scorer: Scorer) => void {
  const navigation = useAppNavigation();
  return ({ player, teamId }) => {
    // A private or deleted player has no position.
    if (player?.position) {
      navigation.navigate('PlayerProfile', { playerId: player.id });
    } else {
      navigation.navigate('TeamProfile', { teamId });
    }
  };
}
