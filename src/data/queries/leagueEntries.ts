import { keepPreviousData, useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { api, unwrapResponse } from '../api/client';
import type { Resource, Schemas, TeamSummary } from '../api/types';
import { LEAGUE_RESOURCES } from './leagues';
import type { Mutation } from './mutation';
import { cursorPaging, flattenPages, type PagedQuery } from './paging';
import { MEMBERSHIP_RESOURCES } from './teams';

export type LeagueEntry = Schemas['LeagueEntryResponse'];
export type TeamCandidate = Schemas['TeamCandidateResponse'];

type EntryKey = { leagueId: string; teamId: string };

const ENTRY_RESOURCES: Resource[] = [...LEAGUE_RESOURCES, 'search'];

function buildEntryParams({ leagueId, teamId }: EntryKey): {
  path: { league_id: string; team_id: string };
} {
  return { path: { league_id: leagueId, team_id: teamId } };
}

export function useTeamCandidates(leagueId: string, query: string): PagedQuery<TeamCandidate> {
  const path = { league_id: leagueId };
  return useInfiniteQuery({
    queryKey: ['search', 'teamCandidates', leagueId, query],
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/v1/leagues/{league_id}/team-candidates', {
          params: { path, query: { query, cursor } },
        }),
      ),
    ...cursorPaging,
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}

export function useAddLeagueTeam(
  leagueId: string,
): Mutation<Schemas['AddLeagueTeamRequest'], LeagueEntry> {
  const path = { league_id: leagueId };
  return useMutation({
    mutationFn: body =>
      unwrapResponse(api.POST('/v1/leagues/{league_id}/teams', { params: { path }, body })),
    meta: { invalidates: ENTRY_RESOURCES },
  });
}

export function useRequestLeagueEntry(leagueId: string): Mutation<string> {
  const path = { league_id: leagueId };
  return useMutation({
    mutationFn: teamId =>
      unwrapResponse(
        api.POST('/v1/leagues/{league_id}/entry-requests', { params: { path }, body: { teamId } }),
      ),
    meta: { invalidates: ENTRY_RESOURCES },
  });
}

export function useAnswerLeagueEntry(entry: EntryKey): Mutation<'accept' | 'decline'> {
  const params = buildEntryParams(entry);
  return useMutation({
    mutationFn: answer =>
      unwrapResponse(api.POST(`/v1/leagues/{league_id}/teams/{team_id}/${answer}`, { params })),
    meta: { invalidates: ENTRY_RESOURCES },
  });
}

export function useWithdrawLeagueTeam(entry: EntryKey): Mutation<Schemas['WithdrawTeamRequest']> {
  const params = buildEntryParams(entry);
  return useMutation({
    mutationFn: body =>
      unwrapResponse(
        api.POST('/v1/leagues/{league_id}/teams/{team_id}/withdraw', { params, body }),
      ),
    meta: { invalidates: ENTRY_RESOURCES },
  });
}

export function useRenameLeagueTeam(entry: EntryKey): Mutation<Schemas['RenameLeagueTeamRequest']> {
  const params = buildEntryParams(entry);
  return useMutation({
    mutationFn: body =>
      unwrapResponse(api.PUT('/v1/leagues/{league_id}/teams/{team_id}/name', { params, body })),
    meta: { invalidates: LEAGUE_RESOURCES, hasInlineError: true },
  });
}

export function useClaimTeam(): Mutation<Schemas['ClaimTeamRequest'], TeamSummary> {
  return useMutation({
    mutationFn: body => unwrapResponse(api.POST('/v1/teams/claim', { body })),
    meta: { invalidates: MEMBERSHIP_RESOURCES, hasInlineError: true },
  });
}
