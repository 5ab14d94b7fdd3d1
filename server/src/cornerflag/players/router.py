from uuid import UUID

from fastapi import APIRouter

from cornerflag.access.current_user import CurrentUser
from cornerflag.core.database import RequestTransaction
from cornerflag.players import service
from cornerflag.players.schemas import PlayerProfileResponse

router = APIRouter(tags=["players"])


@router.get("/players/{player_id}")
async def get_player_profile(
    tx: RequestTransaction, current_user: CurrentUser, player_id: UUID
) -> PlayerProfileResponse:
    return await service.get_player_profile(tx, viewer_id=current_user.id, player_id=player_id)
