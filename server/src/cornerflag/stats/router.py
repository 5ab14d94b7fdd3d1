from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from cornerflag.access.current_user import CurrentUser
from cornerflag.core.database import RequestTransaction
from cornerflag.core.schemas import CalendarDate
from cornerflag.stats import service
from cornerflag.stats.periods import StatsPeriod
from cornerflag.stats.schemas import MatchStats, StatsResponse

router = APIRouter(tags=["stats"])

TodayQuery = Annotated[CalendarDate | None, Query(description="The caller's date. Defaults to the date in UTC.")]


@router.get("/me/stats")
async def get_own_stats(
    tx: RequestTransaction,
    current_user: CurrentUser,
    period: StatsPeriod = StatsPeriod.SIX_MONTHS,
    today: TodayQuery = None,
) -> StatsResponse:
    return await service.get_own_stats(tx, user_id=current_user.id, period=period, today=today or tx.now.date())


@router.get("/players/{player_id}/match-stats")
async def get_player_match_stats(
    tx: RequestTransaction,
    current_user: CurrentUser,
    player_id: UUID,
    period: StatsPeriod = StatsPeriod.SIX_MONTHS,
    today: TodayQuery = None,
) -> MatchStats:
    return await service.get_match_stats(
        tx, viewer_id=current_user.id, player_id=player_id, period=period, today=today or tx.now.date()
    )
