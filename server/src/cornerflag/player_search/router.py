from typing import Annotated

from fastapi import APIRouter, Query

from cornerflag.access.current_user import CurrentUser
from cornerflag.core.database import RequestTransaction
from cornerflag.core.pagination import Page, PageQuery
from cornerflag.core.schemas import CityId, QueryText
from cornerflag.models.user import Position
from cornerflag.player_search import service
from cornerflag.player_search.schemas import PlayerFilters, PlayerSearchResult

router = APIRouter(tags=["players"])


@router.get("/players")
async def search_players(
    tx: RequestTransaction,
    current_user: CurrentUser,
    page: PageQuery,
    query: QueryText = "",
    city_id: Annotated[CityId | None, Query(alias="cityId")] = None,
    position: Position | None = None,
    min_rating: Annotated[float | None, Query(alias="minRating", ge=0, le=10)] = None,
) -> Page[PlayerSearchResult]:
    filters = PlayerFilters(query, city_id, position, min_rating)
    return await service.search_players(tx, viewer_id=current_user.id, filters=filters, page=page)
