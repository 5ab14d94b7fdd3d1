from fastapi import APIRouter

from cornerflag.access.team_roles import TeamManager
from cornerflag.core.database import RequestTransaction
from cornerflag.team_closure import service

router = APIRouter(tags=["teams"])


@router.delete("/teams/{team_id}", status_code=204)
async def close_team(tx: RequestTransaction, manager: TeamManager) -> None:
    await service.close_team(tx, team_id=manager.team_id)
