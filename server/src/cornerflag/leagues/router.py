from uuid import UUID

from fastapi import APIRouter

from cornerflag.access.current_user import CurrentUser
from cornerflag.access.league_roles import AdministeredLeague
from cornerflag.core.database import RequestTransaction
from cornerflag.core.pagination import Page
from cornerflag.leagues import queries, service
from cornerflag.leagues.schemas import LeagueAdminRequest, LeagueRequest, LeagueResponse
from cornerflag.summaries import PlayerSummary

router = APIRouter(tags=["leagues"])


@router.post("/leagues", status_code=201)
async def create_league(tx: RequestTransaction, current_user: CurrentUser, body: LeagueRequest) -> LeagueResponse:
    league = await service.create_league(tx, creator_id=current_user.id, request=body)
    return await queries.get_league(tx, league_id=league.id, viewer_id=current_user.id)


@router.get("/leagues/{league_id}")
async def get_league(tx: RequestTransaction, current_user: CurrentUser, league_id: UUID) -> LeagueResponse:
    return await queries.get_league(tx, league_id=league_id, viewer_id=current_user.id)


@router.put("/leagues/{league_id}")
async def update_league(
    tx: RequestTransaction, current_user: CurrentUser, league: AdministeredLeague, body: LeagueRequest
) -> LeagueResponse:
    await service.update_league(tx, league=league, request=body)
    return await queries.get_league(tx, league_id=league.id, viewer_id=current_user.id)


@router.get("/leagues/{league_id}/admins")
async def list_league_admins(tx: RequestTransaction, current_user: CurrentUser, league_id: UUID) -> Page[PlayerSummary]:
    return Page(items=await queries.list_admins(tx, league_id=league_id, viewer_id=current_user.id))


@router.post("/leagues/{league_id}/admins", status_code=204)
async def add_league_admin(
    tx: RequestTransaction, current_user: CurrentUser, league: AdministeredLeague, body: LeagueAdminRequest
) -> None:
    await service.add_admin(tx, league=league, user_id=body.user_id, actor_id=current_user.id)


@router.delete("/leagues/{league_id}/admins/{user_id}", status_code=204)
async def remove_league_admin(tx: RequestTransaction, league: AdministeredLeague, user_id: UUID) -> None:
    await service.remove_admin(tx, league=league, user_id=user_id)
