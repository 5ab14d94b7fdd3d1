"""The feeds that calendar apps fetch. The token in the path is their only credential."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Response

from cornerflag.calendars import entries, service
from cornerflag.calendars.ical import serialize_calendar
from cornerflag.core.database import RequestTransaction

router = APIRouter(prefix="/calendars/{token}")


async def require_subscriber(tx: RequestTransaction, token: Annotated[str, Path(pattern="^[0-9a-z]{1,100}$")]) -> UUID:
    return await service.get_subscriber_id(tx, token=token)


def build_feed_response(content: bytes) -> Response:
    return Response(content, media_type="text/calendar", headers={"Cache-Control": "private, no-cache"})


@router.get("/schedule.ics")
async def get_schedule_feed(tx: RequestTransaction, user_id: Annotated[UUID, Depends(require_subscriber)]) -> Response:
    events = await entries.list_event_entries(tx, user_id=user_id)
    bookings = await entries.list_booking_entries(tx, user_id=user_id)
    return build_feed_response(serialize_calendar("Cornerflag", [*events, *bookings], tx.now))


@router.get("/leagues/{league_id}.ics", dependencies=[Depends(require_subscriber)])
async def get_league_feed(tx: RequestTransaction, league_id: UUID) -> Response:
    name = await service.get_league_name(tx, league_id=league_id)
    return build_feed_response(
        serialize_calendar(name, await entries.list_league_entries(tx, league_id=league_id), tx.now)
    )
