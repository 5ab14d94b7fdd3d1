from uuid import UUID

from fastapi import APIRouter

from cornerflag.access.current_user import CurrentUser
from cornerflag.appearances import queries, service
from cornerflag.appearances.schemas import AppearanceRequest
from cornerflag.core.database import RequestTransaction
from cornerflag.core.pagination import Page, PageQuery
from cornerflag.summaries import PlayerSummary

router = APIRouter(tags=["appearances"])


@router.put("/fixtures/{fixture_id}/appearances/{user_id}", status_code=204)
async def add_appearance(
    tx: RequestTransaction, current_user: CurrentUser, fixture_id: UUID, user_id: UUID, body: AppearanceRequest
) -> None:
    await service.add_appearance(
        tx, fixture_id=fixture_id, team_id=body.team_id, user_id=user_id, actor_id=current_user.id
    )


@router.delete("/fixtures/{fixture_id}/appearances/{user_id}", status_code=204)
async def remove_appearance(tx: RequestTransaction, current_user: CurrentUser, fixture_id: UUID, user_id: UUID) -> None:
    await service.remove_appearance(tx, fixture_id=fixture_id, user_id=user_id, actor_id=current_user.id)


@router.get("/fixtures/{fixture_id}/lineups/{team_id}/candidates")
async def list_lineup_candidates(
    tx: RequestTransaction, current_user: CurrentUser, fixture_id: UUID, team_id: UUID, page: PageQuery
) -> Page[PlayerSummary]:
    return await queries.list_lineup_candidates(
        tx, fixture_id=fixture_id, team_id=team_id, viewer_id=current_user.id, page=page
    )
