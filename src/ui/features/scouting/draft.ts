import type { DreamTeam, DreamTeamRequest } from '@data/queries/dreamTeams';
import type { PlayerSearchResult } from '@data/queries/playerSearch';
import { type Formation, getFormationSlots } from '@domain/formations';
import { calculateAverageRating, type Lineup } from '@domain/lineup';
import { joinDetails } from '@domain/names';
import { t } from '@ui/shared/i18n';

/** A dream team as it is on the board, saved or not. */
export type Draft = { name: string; formation: Formation; lineup: Lineup<PlayerSearchResult> };

export function buildDraft(dreamTeam: DreamTeam | undefined): Draft {
  const {
    name = t('scouting.board.defaultName'),
    formation = '4-3-3',
    slots = [],
  } = dreamTeam ?? {};
  const lineup = getFormationSlots(formation).map(
    (_, index) => slots.find(({ slot }) => slot === index)?.player ?? null,
  );
  return { name, formation, lineup };
}

export function buildDreamTeamRequest({ name, formation, lineup }: Draft): DreamTeamRequest {
  return {
    name,
    formation,
    slots: lineup.flatMap((player, slot) => (player ? { slot, userId: player.id } : [])),
  };
}

export function isSameDraft(draft: Draft, otherDraft: Draft): boolean {
  return (
    JSON.stringify(buildDreamTeamRequest(draft)) ===
    JSON.stringify(buildDreamTeamRequest(otherDraft))
  );
}

export function formatDraftSummary({ lineup }: Draft): string {
  const rating = calculateAverageRating(lineup)?.toFixed(1);
  return joinDetails(
    t('scouting.board.filledCount', { count: lineup.filter(Boolean).length }),
    rating && t('scouting.board.average', { rating }),
  );
}
