from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from cornerflag.access.current_user import CurrentUser
from cornerflag.calendars import service
from cornerflag.calendars.schemas import CalendarSubscriptionResponse
from cornerflag.core.database import RequestTransaction
from cornerflag.runtime import CurrentRuntime

router = APIRouter(tags=["calendars"])


@router.get("/me/calendar-subscription")
async def get_calendar_subscription(
    tx: RequestTransaction,
    runtime: CurrentRuntime,
    current_user: CurrentUser,
    league_id: Annotated[UUID | None, Query(alias="leagueId")] = None,
) -> CalendarSubscriptionResponse:
    url = await service.get_feed_url(tx, runtime.settings, user_id=current_user.id, league_id=league_id)
    return CalendarSubscriptionResponse(url=url)


@router.delete("/me/calendar-subscription", status_code=204)
async def reset_calendar_subscription(tx: RequestTransaction, current_user: CurrentUser) -> None:
    """Revokes all of the caller's feed URLs. The next GET returns a new one."""
    await service.revoke_feed_urls(tx, user_id=current_user.id)
