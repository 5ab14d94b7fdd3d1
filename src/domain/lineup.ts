import { type Formation, getFormationSlots, type SlotPosition } from './formations';

type LineupPlayer = { id: string; position: SlotPosition | null; ratingAvg: number | null };

/** The player in each slot of a formation, or null for an empty slot. */
export type Lineup<Player> = (Player | null)[];

/** Puts player in a slot. If they were already in another, the two slots swap. */
export function assignSlot<Player extends LineupPlayer>(
  lineup: Lineup<Player>,
  slotIndex: number,
  player: Player,
): Lineup<Player> {
  return lineup.map((occupant, index) => {
    if (index === slotIndex) {
      return player;
    }
    return occupant?.id === player.id ? (lineup[slotIndex] ?? null) : occupant;
  });
}

export function removePlayer<Player extends LineupPlayer>(
  lineup: Lineup<Player>,
  playerId: string,
): Lineup<Player> {
  return lineup.map(occupant => (occupant?.id === playerId ? null : occupant));
}

export function listUnassignedPlayers<Player extends LineupPlayer>(
  lineup: Lineup<Player>,
  players: Player[],
): Player[] {
  return players.filter(player => !lineup.some(occupant => occupant?.id === player.id));
}

/** Gives each empty slot to the first unassigned candidate who plays in its position. */
export function fillEmptySlots<Player extends LineupPlayer>(
  lineup: Lineup<Player>,
  formation: Formation,
  candidates: Player[],
): Lineup<Player> {
  const filledLineup = [...lineup];
  getFormationSlots(formation).forEach((slot, index) => {
    filledLineup[index] ??=
      listUnassignedPlayers(filledLineup, candidates).find(
        player => player.position === slot.position,
      ) ?? null;
  });
  return filledLineup;
}

export function calculateAverageRating(lineup: Lineup<LineupPlayer>): number | null {
  const ratings = lineup.flatMap(player => player?.ratingAvg ?? []);
  return ratings.length > 0 ? ratings.reduce((sum, rating) => sum + rating) / ratings.length : null;
}
