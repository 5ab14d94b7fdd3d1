from fastapi import APIRouter

from cornerflag.access.current_user import CurrentUser
from cornerflag.core.database import RequestTransaction
from cornerflag.core.pagination import Page, PageQuery
from cornerflag.core.schemas import SearchText
from cornerflag.models.user import Position
from cornerflag.pro_players import service
from cornerflag.pro_players.schemas import ProPlayerResponse

router = APIRouter(tags=["stats"])


@router.get("/pro-players")
async def search_pro_players(
    tx: RequestTransaction,
    _current_user: CurrentUser,
    page: PageQuery,
    query: SearchText = "",
    position: Position | None = None,
) -> Page[ProPlayerResponse]:
    return await service.search_pro_players(tx, query=query, position=position, page=page)
