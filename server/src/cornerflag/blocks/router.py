from uuid import UUID

from fastapi import APIRouter

from cornerflag.access.current_user import CurrentUser
from cornerflag.blocks import service
from cornerflag.core.database import RequestTransaction
from cornerflag.core.pagination import Page, PageQuery
from cornerflag.summaries import PlayerSummary

router = APIRouter(tags=["blocks"])


@router.get("/me/blocks")
async def list_blocked_players(
    tx: RequestTransaction, current_user: CurrentUser, page: PageQuery
) -> Page[PlayerSummary]:
    return await service.list_blocked_players(tx, user_id=current_user.id, page=page)


@router.put("/me/blocks/{player_id}", status_code=204)
async def block_player(tx: RequestTransaction, current_user: CurrentUser, player_id: UUID) -> None:
    await service.block_player(tx, user_id=current_user.id, player_id=player_id)


@router.delete("/me/blocks/{player_id}", status_code=204)
async def unblock_player(tx: RequestTransaction, current_user: CurrentUser, player_id: UUID) -> None:
    await service.unblock_player(tx, user_id=current_user.id, player_id=player_id)
