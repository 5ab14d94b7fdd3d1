from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from cornerflag.access.current_user import CurrentUser
from cornerflag.access.venue_roles import get_listed_pitch
from cornerflag.core.database import RequestTransaction
from cornerflag.core.pagination import Page, PageQuery
from cornerflag.core.schemas import CalendarDate, CityId, Instant
from cornerflag.venue_search import availability, service
from cornerflag.venue_search.schemas import FreeSlot, PitchSize, SlotResponse, TimeOfDay, VenueSearchResult
from cornerflag.venues.schemas import Latitude, Longitude

router = APIRouter(tags=["venue search"])


@router.get("/venues")
async def search_venues(
    tx: RequestTransaction,
    current_user: CurrentUser,
    page: PageQuery,
    lat: Latitude | None = None,
    lng: Longitude | None = None,
    city_id: Annotated[CityId | None, Query(alias="cityId")] = None,
    date: CalendarDate | None = None,
    time_of_day: Annotated[TimeOfDay | None, Query(alias="timeOfDay")] = None,
    size: PitchSize | None = None,
) -> Page[VenueSearchResult]:
    """Search around the coordinates, else around cityId, else around the caller's city."""
    origin = await service.resolve_origin(tx, lat=lat, lng=lng, city_id=city_id or current_user.city_id)
    slot_filter = service.SlotFilter(date, time_of_day, size)
    return await service.search_venues(tx, origin=origin, slot_filter=slot_filter, page=page)


@router.get("/pitches/{pitch_id}/slots")
async def list_pitch_slots(
    tx: RequestTransaction, _current_user: CurrentUser, pitch_id: UUID, date: CalendarDate
) -> Page[SlotResponse]:
    pitch = await get_listed_pitch(tx, pitch_id=pitch_id)
    return Page(items=await availability.list_pitch_slots(tx, pitch=pitch, day=date))


@router.get("/pitches/{pitch_id}/alternatives")
async def list_alternative_slots(
    tx: RequestTransaction,
    _current_user: CurrentUser,
    pitch_id: UUID,
    starts_at: Annotated[Instant, Query(alias="startsAt")],
) -> Page[FreeSlot]:
    pitch = await get_listed_pitch(tx, pitch_id=pitch_id)
    return Page(items=await availability.list_alternative_slots(tx, requested_pitch=pitch, starts_at=starts_at))
