import type { TeamSummary } from '@data/api/types';
import type { League } from '@data/queries/leagues';
import type { Standing } from '@data/queries/standings';

export function listAcceptedTeams(league: League): TeamSummary[] {
  return league.entries.filter(entry => entry.status === 'accepted').map(entry => entry.team);
}

/** True if the league has the two teams that a fixture needs. */
export function hasEnoughTeams(league: League): boolean {
  return listAcceptedTeams(league).length >= 2;
}

export function listOwnTeamIds(league: League): string[] {
  return league.entries
    .filter(entry => entry.myRole !== null && entry.status !== 'pending')
    .map(entry => entry.teamId);
}

export function getStandingTeam({ teamId, teamName, crestUrl }: Standing): TeamSummary {
  return { id: teamId, name: teamName, crestUrl };
}
