from uuid import UUID

from fastapi import APIRouter

from cornerflag.access.current_user import CurrentUser
from cornerflag.access.league_roles import AdministeredLeague
from cornerflag.core.database import RequestTransaction
from cornerflag.standings import queries, service
from cornerflag.standings.calculation import StandingsScope
from cornerflag.standings.schemas import PointsAdjustmentRequest, PointsAdjustmentResponse, StandingsResponse

router = APIRouter(tags=["standings"])


@router.get("/leagues/{league_id}/standings")
async def get_standings(
    tx: RequestTransaction, _current_user: CurrentUser, league_id: UUID, scope: StandingsScope = "overall"
) -> StandingsResponse:
    return await queries.get_standings(tx, league_id=league_id, scope=scope)


@router.post("/leagues/{league_id}/points-adjustments", status_code=201)
async def create_points_adjustment(
    tx: RequestTransaction, league: AdministeredLeague, body: PointsAdjustmentRequest
) -> PointsAdjustmentResponse:
    return PointsAdjustmentResponse.model_validate(await service.create_adjustment(tx, league=league, request=body))


@router.delete("/leagues/{league_id}/points-adjustments/{adjustment_id}", status_code=204)
async def delete_points_adjustment(tx: RequestTransaction, league: AdministeredLeague, adjustment_id: UUID) -> None:
    await service.delete_adjustment(tx, league_id=league.id, adjustment_id=adjustment_id)
