"""Finds venues by distance, each with its next free slots."""

import math
from collections import defaultdict
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, and_, cast, exists, func, or_, select, true

from cornerflag.access.venue_roles import IS_LISTED_PITCH, IS_LISTED_VENUE
from cornerflag.cities.service import get_city
from cornerflag.core.database import Transaction
from cornerflag.core.errors import InvalidInputError
from cornerflag.core.pagination import Page, PageRequest, fetch_page
from cornerflag.models.venue import Pitch, Venue
from cornerflag.venue_search.availability import PitchSlot, build_free_slot, filter_free_slots, get_time_of_day
from cornerflag.venue_search.schemas import FreeSlot, PitchSize, TimeOfDay, VenueSearchResult
from cornerflag.venues.queries import select_pitches
from cornerflag.venues.schemas import VenueListing
from cornerflag.venues.slots import ONE_DAY, get_first_bookable_date, list_bookable_slots

EARTH_RADIUS_METERS = 6_371_000
SEARCH_RADIUS_METERS = 40_000
SEARCH_DAY_COUNT = 7
FREE_SLOT_COUNT = 6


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


def build_distance_meters(origin: SearchOrigin) -> ColumnElement[int]:
    """Return the haversine distance from origin to a query's `Venue` row."""
    lat_term = func.power(func.sind((Venue.lat - origin.lat) * 0.5), 2)
    lng_term = func.power(func.sind((Venue.lng - origin.lng) * 0.5), 2)
    haversine = lat_term + func.cosd(Venue.lat) * math.cos(math.radians(origin.lat)) * lng_term
    return cast(func.asin(func.sqrt(func.least(haversine, 1.0))) * (2 * EARTH_RADIUS_METERS), Integer)


def list_matching_slots(
    venue: Venue, pitches: list[Pitch], day: date, time_of_day: TimeOfDay | None, now: datetime
) -> list[PitchSlot]:
    return [
        (pitch, slot)
        for pitch in pitches
        for slot in list_bookable_slots(venue, pitch.slot_minutes, day, now)
        if time_of_day is None or get_time_of_day(slot.starts_at, day, venue.timezone) == time_of_day
    ]


async def find_free_slots(
    tx: Transaction, venues: list[Venue], pitches_by_venue: dict[UUID, list[Pitch]], slot_filter: SlotFilter
) -> dict[UUID, list[PitchSlot]]:
    """Return one day's free slots by venue id, with at most one query per day searched."""
    slots_by_venue: dict[UUID, list[PitchSlot]] = defaultdict(list)
    for day_offset in range(1 if slot_filter.day else SEARCH_DAY_COUNT):
        candidates = []
        for venue in venues:
            if venue.id not in slots_by_venue:
                day = slot_filter.day or get_first_bookable_date(venue, tx.now) + day_offset * ONE_DAY
                pitches = pitches_by_venue[venue.id]
                candidates += list_matching_slots(venue, pitches, day, slot_filter.time_of_day, tx.now)
        for pitch, slot in await filter_free_slots(tx, candidates):
            slots_by_venue[pitch.venue_id].append((pitch, slot))
    return slots_by_venue


def select_earliest_slots(pitch_slots: list[PitchSlot], timezone: str) -> list[FreeSlot]:
    """Keep the first start times, each on the free pitch with the lowest standard price."""
    slots_by_start: dict[datetime, PitchSlot] = {}
    for pitch, slot in sorted(pitch_slots, key=lambda pair: (pair[1].starts_at, pair[0].price_per_slot)):
        slots_by_start.setdefault(slot.starts_at, (pitch, slot))
    return [build_free_slot(pitch, slot, timezone) for pitch, slot in list(slots_by_start.values())[:FREE_SLOT_COUNT]]


def build_search_result(
    venue: Venue, distance_meters: int, pitches: list[Pitch], pitch_slots: list[PitchSlot]
) -> VenueSearchResult:
    free_slots = select_earliest_slots(pitch_slots, venue.timezone)
    slot_prices = [(slot.price, slot.currency) for slot in free_slots]
    min_price, currency = min(slot_prices or [(pitch.price_per_slot, pitch.currency) for pitch in pitches])
    return VenueSearchResult(
        **dict(VenueListing.model_validate(venue)),
        distance_meters=distance_meters,
        pitch_sizes=sorted({pitch.size for pitch in pitches}),
        min_price=min_price,
        currency=currency,
        free_slots=free_slots,
    )


async def search_venues(
    tx: Transaction, *, origin: SearchOrigin, slot_filter: SlotFilter, page: PageRequest
) -> Page[VenueSearchResult]:
    """List the venues that have a pitch of the requested size, nearest first."""
    distance_meters = build_distance_meters(origin)
    radius_degrees = math.degrees(SEARCH_RADIUS_METERS / EARTH_RADIUS_METERS)
    is_nearby = and_(
        Venue.lat.between(origin.lat - radius_degrees, origin.lat + radius_degrees),
        distance_meters <= SEARCH_RADIUS_METERS,
    )
    has_size = Pitch.size == slot_filter.size.value if slot_filter.size else true()
    statement = select(Venue, distance_meters).where(
        IS_LISTED_VENUE,
        or_(is_nearby, Venue.city_id == origin.city_id),
        exists().where(Pitch.venue_id == Venue.id, IS_LISTED_PITCH, has_size),
    )
    rows, next_cursor = await fetch_page(tx.session, statement, order_by=[distance_meters, Venue.id], page=page)

    venues = [venue for venue, _ in rows]
    pitches_by_venue: dict[UUID, list[Pitch]] = defaultdict(list)
    for pitch in await tx.session.scalars(select_pitches(*(venue.id for venue in venues)).where(has_size)):
        pitches_by_venue[pitch.venue_id].append(pitch)
    slots_by_venue = await find_free_slots(tx, venues, pitches_by_venue, slot_filter)
    results = [
        build_search_result(venue, distance, pitches_by_venue[venue.id], slots_by_venue[venue.id])
        for venue, distance in rows
        # The last pitch can be removed between the two queries.
        if pitches_by_venue[venue.id]
    ]
    return Page(items=results, next_cursor=next_cursor)
