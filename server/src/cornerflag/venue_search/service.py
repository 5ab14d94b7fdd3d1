"""Finds venues by distance, each with its next free slots."""

import math
from collections import defaultdict
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Double, Integer, and_, bindparam, cast, exists, func, or_, select

from cornerflag.access.venue_roles import IS_LISTED_PITCH, IS_LISTED_VENUE
from cornerflag.cities.service import get_city
from cornerflag.core.database import Transaction
from cornerflag.core.errors import InvalidInputError
from cornerflag.core.pagination import Page, PagedQuery, PageRequest
from cornerflag.models.venue import Pitch, Venue
from cornerflag.venue_search.availability import SlotsByPitch, build_free_slots, filter_free_slots, get_time_of_day
from cornerflag.venue_search.schemas import FreeSlot, PitchSize, TimeOfDay, VenueSearchResult
from cornerflag.venues.queries import list_pitches
from cornerflag.venues.schemas import VenueListing
from cornerflag.venues.slots import ONE_DAY, get_first_bookable_date, list_bookable_slots

EARTH_RADIUS_METERS = 6_371_000
SEARCH_RADIUS_METERS = 40_000
SEARCH_DAY_COUNT = 7
FREE_SLOT_COUNT = 6
SEARCH_RADIUS_DEGREES = math.degrees(SEARCH_RADIUS_METERS / EARTH_RADIUS_METERS)

ORIGIN_LAT = bindparam("origin_lat", type_=Double[float]())
ORIGIN_LNG = bindparam("origin_lng", type_=Double[float]())
LAT_HAVERSINE = func.power(func.sind((Venue.lat - ORIGIN_LAT) * 0.5), 2)
LNG_HAVERSINE = func.power(func.sind((Venue.lng - ORIGIN_LNG) * 0.5), 2)
HAVERSINE = LAT_HAVERSINE + func.cosd(Venue.lat) * func.cosd(ORIGIN_LAT) * LNG_HAVERSINE
DISTANCE_METERS = cast(func.asin(func.sqrt(func.least(HAVERSINE, 1.0))) * (2 * EARTH_RADIUS_METERS), Integer)
IS_NEARBY = and_(
    Venue.lat.between(ORIGIN_LAT - SEARCH_RADIUS_DEGREES, ORIGIN_LAT + SEARCH_RADIUS_DEGREES),
    DISTANCE_METERS <= SEARCH_RADIUS_METERS,
)
NEAREST_VENUES = PagedQuery(
    select(Venue, DISTANCE_METERS).where(
        IS_LISTED_VENUE,
        or_(IS_NEARBY, Venue.city_id == bindparam("city_id")),
        exists().where(Pitch.venue_id == Venue.id, IS_LISTED_PITCH, Pitch.size.in_(bindparam("sizes"))),
    ),
    order_by=[DISTANCE_METERS, Venue.id],
)


@dataclass(frozen=True)
class SearchOrigin:
    lat: float
    lng: float
    # This city's venues match even beyond the search radius.
    city_id: int | None = None


@dataclass(frozen=True)
class SlotFilter:
    # Without a day, each venue offers its first day with a free slot, within SEARCH_DAY_COUNT days.
    day: date | None
    time_of_day: TimeOfDay | None
    size: PitchSize | None


@dataclass(frozen=True)
class DaySlots:
    day: date
    slots_by_pitch: SlotsByPitch


async def resolve_origin(tx: Transaction, *, lat: float | None, lng: float | None, city_id: int | None) -> SearchOrigin:
    """Prefer the coordinates to the city's centre. Raises InvalidInputError without either."""
    if lat is not None and lng is not None:
        return SearchOrigin(lat, lng)
    if lat is not None or lng is not None:
        raise InvalidInputError("lat" if lat is None else "lng", "lat and lng must be given together")
    if city_id is None:
        raise InvalidInputError("cityId", "cityId, or lat and lng, is required")
    city = await get_city(tx, city_id=city_id)
    return SearchOrigin(city.lat, city.lng, city.id)


def list_matching_slots(
    venue: Venue, pitches: list[Pitch], day: date, time_of_day: TimeOfDay | None, now: datetime
) -> SlotsByPitch:
    slots_by_length = {
        slot_minutes: [
            slot
            for slot in list_bookable_slots(venue, slot_minutes, day, now)
            if time_of_day is None or get_time_of_day(slot.starts_at, day, venue.timezone) == time_of_day
        ]
        for slot_minutes in {pitch.slot_minutes for pitch in pitches}
    }
    return {pitch: slots_by_length[pitch.slot_minutes] for pitch in pitches}


async def find_free_slots(
    tx: Transaction, venues: list[Venue], pitches_by_venue: dict[UUID, list[Pitch]], slot_filter: SlotFilter
) -> dict[UUID, DaySlots]:
    """Return one day's free slots for each venue that has any, with at most one query per day searched."""
    slots_by_venue: dict[UUID, DaySlots] = {}
    for day_offset in range(1 if slot_filter.day else SEARCH_DAY_COUNT):
        candidates: SlotsByPitch = {}
        days_by_venue = {}
        for venue in venues:
            if venue.id not in slots_by_venue:
                day = slot_filter.day or get_first_bookable_date(venue, tx.now) + day_offset * ONE_DAY
                days_by_venue[venue.id] = day
                pitches = pitches_by_venue[venue.id]
                candidates |= list_matching_slots(venue, pitches, day, slot_filter.time_of_day, tx.now)
        for pitch, slots in (await filter_free_slots(tx, candidates)).items():
            day_slots = slots_by_venue.setdefault(pitch.venue_id, DaySlots(days_by_venue[pitch.venue_id], {}))
            day_slots.slots_by_pitch[pitch] = slots
    return slots_by_venue


def select_earliest_slots(slots_by_pitch: SlotsByPitch, timezone: str) -> list[FreeSlot]:
    """Keep the first start times, each on the free pitch with the lowest standard price."""
    start_times = {slot.starts_at for slots in slots_by_pitch.values() for slot in slots}
    unassigned_times = set(sorted(start_times)[:FREE_SLOT_COUNT])
    selected_slots = {}
    for pitch in sorted(slots_by_pitch, key=lambda pitch: pitch.price_per_slot):
        if slots := [slot for slot in slots_by_pitch[pitch] if slot.starts_at in unassigned_times]:
            selected_slots[pitch] = slots
            unassigned_times -= {slot.starts_at for slot in slots}
    return sorted(build_free_slots(selected_slots, timezone), key=lambda slot: slot.starts_at)


def build_search_result(
    venue: Venue, distance_meters: int, pitches: list[Pitch], day_slots: DaySlots | None
) -> VenueSearchResult:
    free_slots = select_earliest_slots(day_slots.slots_by_pitch, venue.timezone) if day_slots else []
    slot_prices = [(slot.price, slot.currency) for slot in free_slots]
    min_price, currency = min(slot_prices or [(pitch.price_per_slot, pitch.currency) for pitch in pitches])
    return VenueSearchResult(
        **dict(VenueListing.model_validate(venue)),
        distance_meters=distance_meters,
        pitch_sizes=sorted({pitch.size for pitch in pitches}),
        min_price=min_price,
        currency=currency,
        free_slots=free_slots,
        free_slots_date=day_slots.day if day_slots else None,
    )


async def search_venues(
    tx: Transaction, *, origin: SearchOrigin, slot_filter: SlotFilter, page: PageRequest
) -> Page[VenueSearchResult]:
    """List the venues that have a pitch of the requested size, nearest first."""
    sizes = [size.value for size in PitchSize if slot_filter.size in (None, size)]
    rows, next_cursor = await NEAREST_VENUES.fetch_page(
        tx.session, page, origin_lat=origin.lat, origin_lng=origin.lng, city_id=origin.city_id, sizes=sizes
    )
    venues = [venue for venue, _ in rows]
    pitches_by_venue: dict[UUID, list[Pitch]] = defaultdict(list)
    for pitch in await list_pitches(tx, venue_ids=[venue.id for venue in venues]):
        if pitch.size in sizes:
            pitches_by_venue[pitch.venue_id].append(pitch)
    slots_by_venue = await find_free_slots(tx, venues, pitches_by_venue, slot_filter)
    results = [
        build_search_result(venue, distance, pitches_by_venue[venue.id], slots_by_venue.get(venue.id))
        for venue, distance in rows
        # The last pitch can be removed between the two queries.
        if pitches_by_venue[venue.id]
    ]
    return Page(items=results, next_cursor=next_cursor)
