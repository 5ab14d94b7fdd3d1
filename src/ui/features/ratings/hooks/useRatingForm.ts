import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { PlayerSummary } from '@data/api/types';
import type { FixtureLineups, Lineup, LineupEntry } from '@data/queries/lineups';
import {
  type PlayerRating,
  type RatingDraft,
  setDraftScore,
  useRatingDraft,
} from '@data/queries/ratings';
import { usePlatform } from '@ui/shared/hooks/usePlatform';
import { t } from '@ui/shared/i18n';

export type Ratee = LineupEntry & {
  player: PlayerSummary;
  teamId: string;
  /** The draft's score, else the saved one. */
  score: number | null;
};

type RatingFormState = {
  ratees: Ratee[];
  selectedRatee: Ratee | undefined;
  unsentRatings: PlayerRating[];
  selectPlayer(playerId: string): void;
  selectTeam(teamId: string): void;
  selectNextPlayer(): void;
  /** Scores the selected player and selects the next one. */
  setScore(score: number): void;
  resetScore(): void;
};

export function listRatees(lineups: Lineup[], draft: RatingDraft = {}): Ratee[] {
  return lineups.flatMap(({ team, entries }) =>
    entries.flatMap(({ player, ...entry }) =>
      player && entry.canRate
        ? [{ ...entry, player, teamId: team.id, score: draft[player.id] ?? entry.myScore }]
        : [],
    ),
  );
}

function findInitialPlayerId(ratees: Ratee[]): string | undefined {
  return (ratees.find(ratee => ratee.score === null) ?? ratees[0])?.player.id;
}

export function useRatingForm(
  { fixture, lineups }: FixtureLineups,
  initialPlayerId: string | undefined,
): RatingFormState {
  const { haptics } = usePlatform();
  const ratees = listRatees(lineups, useRatingDraft(fixture.id).data);
  const [playerId, setPlayerId] = useState(initialPlayerId ?? findInitialPlayerId(ratees));
  const selectedIndex = Math.max(
    0,
    ratees.findIndex(ratee => ratee.player.id === playerId),
  );
  const selectedRatee = ratees[selectedIndex];

  const selectNextPlayer = (): void => {
    const nextPlayer = ratees[selectedIndex + 1]?.player;
    if (nextPlayer) {
      setPlayerId(nextPlayer.id);
      // A screen reader's focus stays on the keypad.
      AccessibilityInfo.announceForAccessibility(
        t('ratings.scoreFor', { name: nextPlayer.displayName }),
      );
    }
  };
  const updateDraft = (score: number | null): void => {
    if (selectedRatee) {
      haptics.playSelection();
      setDraftScore(fixture.id, selectedRatee.player.id, score);
    }
  };

  return {
    ratees,
    selectedRatee,
    unsentRatings: ratees.flatMap(({ player, score, myScore }) =>
      score !== null && score !== myScore ? [{ rateeId: player.id, score }] : [],
    ),
    selectPlayer: setPlayerId,
    selectTeam: teamId =>
      setPlayerId(findInitialPlayerId(ratees.filter(ratee => ratee.teamId === teamId))),
    selectNextPlayer,
    setScore(score) {
      updateDraft(score);
      selectNextPlayer();
    },
    resetScore: () => updateDraft(null),
  };
}
