from typing import Annotated

from fastapi import APIRouter, Query

from cornerflag.access.current_user import CurrentUser
from cornerflag.core.database import RequestTransaction
from cornerflag.core.pagination import PageQuery
from cornerflag.core.schemas import CityId
from cornerflag.models.ranking import RankingPeriod
from cornerflag.models.user import Position
from cornerflag.rankings import queries
from cornerflag.rankings.schemas import RankingResponse

router = APIRouter(tags=["rankings"])


@router.get("/rankings")
async def get_ranking(
    tx: RequestTransaction,
    current_user: CurrentUser,
    page: PageQuery,
    period: RankingPeriod = RankingPeriod.ALL_TIME,
    city_id: Annotated[CityId | None, Query(alias="cityId")] = None,
    position: Position | None = None,
) -> RankingResponse:
    board = queries.Board(period, city_id, position)
    return await queries.get_ranking(tx, board=board, viewer_id=current_user.id, page=page)
