from fastapi import APIRouter

from cornerflag.access.current_user import CurrentUser
from cornerflag.core.database import RequestTransaction
from cornerflag.core.pagination import Page, PageQuery
from cornerflag.core.schemas import QueryText
from cornerflag.player_search import service
from cornerflag.player_search.schemas import PlayerSearchResult

router = APIRouter(tags=["players"])


@router.get("/players")
async def search_players(
    tx: RequestTransaction, current_user: CurrentUser, page: PageQuery, query: QueryText = ""
) -> Page[PlayerSearchResult]:
    return await service.search_players(tx, viewer_id=current_user.id, query=query, page=page)
