"""The ownership check for dream teams. The dependency reads the `dream_team_id` path parameter."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends

from cornerflag.access.current_user import CurrentUser
from cornerflag.core.database import RequestTransaction
from cornerflag.core.errors import NotFoundError
from cornerflag.models.dream_team import DreamTeam


async def require_dream_team_owner(tx: RequestTransaction, current_user: CurrentUser, dream_team_id: UUID) -> DreamTeam:
    dream_team = await tx.session.get(DreamTeam, dream_team_id)
    if dream_team is None or dream_team.owner_id != current_user.id:
        raise NotFoundError(f"dream team {dream_team_id} does not exist")
    return dream_team


OwnDreamTeam = Annotated[DreamTeam, Depends(require_dream_team_owner)]
