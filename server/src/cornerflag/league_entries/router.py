from uuid import UUID

from fastapi import APIRouter

from cornerflag.access.current_user import CurrentUser
from cornerflag.access.league_roles import AdministeredLeague, OpenLeague, ReadOnlyAdministeredLeague
from cornerflag.access.team_roles import require_team_manager
from cornerflag.core.database import RequestTransaction
from cornerflag.core.errors import InvalidInputError
from cornerflag.core.pagination import Page, PageQuery
from cornerflag.core.schemas import SearchText
from cornerflag.league_entries import queries, service, unclaimed_teams, withdrawal
from cornerflag.league_entries.schemas import (
    AddLeagueTeamRequest,
    ClaimTeamRequest,
    LeagueEntryRequest,
    RenameLeagueTeamRequest,
    TeamCandidateResponse,
    WithdrawTeamRequest,
)
from cornerflag.leagues.schemas import LeagueEntryResponse
from cornerflag.summaries import TeamSummary

router = APIRouter(tags=["leagues"])


@router.get("/leagues/{league_id}/team-candidates")
async def search_team_candidates(
    tx: RequestTransaction, league: ReadOnlyAdministeredLeague, page: PageQuery, query: SearchText = ""
) -> Page[TeamCandidateResponse]:
    return await queries.search_team_candidates(tx, league=league, query=query, page=page)


@router.post("/leagues/{league_id}/teams", status_code=201)
async def add_league_team(
    tx: RequestTransaction, current_user: CurrentUser, league: AdministeredLeague, body: AddLeagueTeamRequest
) -> LeagueEntryResponse:
    if body.team_id and not body.name:
        entry = await service.enter_team(tx, league=league, team_id=body.team_id, actor_id=current_user.id)
    elif body.name and not body.team_id:
        entry = await unclaimed_teams.add_unclaimed_team(tx, league=league, name=body.name, actor_id=current_user.id)
    else:
        raise InvalidInputError("name", "exactly one of teamId and name is required")
    return await queries.get_entry_response(tx, entry=entry, viewer_id=current_user.id, is_admin=True)


@router.post("/leagues/{league_id}/entry-requests", status_code=201)
async def request_league_entry(
    tx: RequestTransaction, current_user: CurrentUser, league: OpenLeague, body: LeagueEntryRequest
) -> LeagueEntryResponse:
    await require_team_manager(tx, current_user, body.team_id)
    entry = await service.enter_team(tx, league=league, team_id=body.team_id, actor_id=current_user.id)
    return await queries.get_entry_response(tx, entry=entry, viewer_id=current_user.id, is_admin=False)


@router.post("/leagues/{league_id}/teams/{team_id}/accept", status_code=204)
async def accept_league_entry(
    tx: RequestTransaction, current_user: CurrentUser, league: OpenLeague, team_id: UUID
) -> None:
    """An admin accepts a team's request, or a manager accepts an admin's invite."""
    await service.accept_entry(tx, league=league, team_id=team_id, actor_id=current_user.id)


@router.post("/leagues/{league_id}/teams/{team_id}/decline", status_code=204)
async def decline_league_entry(
    tx: RequestTransaction, current_user: CurrentUser, league: OpenLeague, team_id: UUID
) -> None:
    """Either side declines or retracts a pending entry."""
    await service.delete_pending_entry(tx, league=league, team_id=team_id, actor_id=current_user.id)


@router.post("/leagues/{league_id}/teams/{team_id}/withdraw", status_code=204)
async def withdraw_league_team(
    tx: RequestTransaction, league: AdministeredLeague, team_id: UUID, body: WithdrawTeamRequest
) -> None:
    await withdrawal.withdraw_team(tx, league=league, team_id=team_id, keep_results=body.keep_results)


@router.put("/leagues/{league_id}/teams/{team_id}/name", status_code=204)
async def rename_league_team(
    tx: RequestTransaction, league: AdministeredLeague, team_id: UUID, body: RenameLeagueTeamRequest
) -> None:
    await unclaimed_teams.rename_unclaimed_team(tx, league_id=league.id, team_id=team_id, name=body.name)


@router.post("/teams/claim")
async def claim_team(tx: RequestTransaction, current_user: CurrentUser, body: ClaimTeamRequest) -> TeamSummary:
    team = await unclaimed_teams.claim_team(tx, user_id=current_user.id, claim_code=body.claim_code)
    return TeamSummary.model_validate(team)


@router.delete("/leagues/{league_id}", status_code=204)
async def close_league(tx: RequestTransaction, league: AdministeredLeague) -> None:
    await withdrawal.close_league(tx, league_id=league.id)
