from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from cornerflag.access.current_user import CurrentUser
from cornerflag.core.database import RequestTransaction
from cornerflag.core.pagination import Page, PageQuery
from cornerflag.core.schemas import CityId, SearchText
from cornerflag.league_directory import queries, team_profiles
from cornerflag.league_directory.schemas import LeagueSearchResult, MyLeagueResponse, TeamProfileResponse

router = APIRouter(tags=["leagues"])


@router.get("/me/leagues")
async def list_my_leagues(tx: RequestTransaction, current_user: CurrentUser, page: PageQuery) -> Page[MyLeagueResponse]:
    return await queries.list_own_leagues(tx, user_id=current_user.id, page=page)


@router.get("/leagues")
async def search_leagues(
    tx: RequestTransaction,
    current_user: CurrentUser,
    page: PageQuery,
    query: SearchText = "",
    city_id: Annotated[CityId | None, Query(alias="cityId")] = None,
) -> Page[LeagueSearchResult]:
    """`cityId` defaults to the caller's city."""
    return await queries.search_leagues(
        tx, viewer_id=current_user.id, city_id=city_id or current_user.city_id, query=query, page=page
    )


@router.get("/teams/{team_id}/profile")
async def get_team_profile(tx: RequestTransaction, current_user: CurrentUser, team_id: UUID) -> TeamProfileResponse:
    return await team_profiles.get_team_profile(tx, team_id=team_id, viewer_id=current_user.id)
