"""Reads venues for their screens."""

from uuid import UUID

from babel.numbers import get_territory_currencies
from sqlalchemy import func, select

from cornerflag.access.venue_roles import IS_LISTED_PITCH, IS_LISTED_VENUE, build_is_operator
from cornerflag.core.database import Transaction
from cornerflag.core.errors import NotFoundError
from cornerflag.core.pagination import Page, PageRequest, fetch_page
from cornerflag.core.parameters import match_bound_ids
from cornerflag.models.city import City
from cornerflag.models.venue import Pitch, Venue
from cornerflag.runtime import Runtime
from cornerflag.summaries import CitySummary
from cornerflag.venues.schemas import OpeningPeriod, PitchResponse, VenueListing, VenueResponse
from cornerflag.venues.slots import get_first_bookable_date, get_last_bookable_date

FALLBACK_CURRENCY = "USD"


PITCH_QUERY = (
    select(Pitch)
    .where(match_bound_ids(Pitch.venue_id, "venue_ids"), IS_LISTED_PITCH)
    # Sorting by length first puts "Pitch 2" before "Pitch 10".
    .order_by(func.length(Pitch.name), Pitch.name, Pitch.id)
)


async def list_pitches(tx: Transaction, *, venue_ids: list[UUID]) -> list[Pitch]:
    return list(await tx.session.scalars(PITCH_QUERY, {"venue_ids": venue_ids}))


async def get_venue(tx: Transaction, runtime: Runtime, *, venue_id: UUID, viewer_id: UUID) -> VenueResponse:
    """Raises NotFoundError for an unknown or closed venue."""
    result = await tx.session.execute(
        select(Venue, City, build_is_operator(viewer_id))
        .join(City, City.id == Venue.city_id)
        .where(Venue.id == venue_id, IS_LISTED_VENUE)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"venue {venue_id} does not exist")
    venue, city, is_operator = row
    pitches = await list_pitches(tx, venue_ids=[venue_id])
    currencies = get_territory_currencies(city.country_code, tx.now.date())
    return VenueResponse(
        **dict(VenueListing.model_validate(venue)),
        city=CitySummary.model_validate(city),
        facilities=venue.facilities,
        open_hours=[OpeningPeriod.model_validate(period) for period in venue.open_hours],
        pitches=[PitchResponse.model_validate(pitch) for pitch in pitches],
        default_currency=currencies[0] if currencies else FALLBACK_CURRENCY,
        first_bookable_date=get_first_bookable_date(venue, tx.now),
        last_bookable_date=get_last_bookable_date(venue, tx.now),
        is_online_booking_available=runtime.gateways.payment is not None,
        is_operator=is_operator,
    )


async def list_operated_venues(tx: Transaction, *, user_id: UUID, page: PageRequest) -> Page[VenueListing]:
    statement = select(Venue).where(build_is_operator(user_id), IS_LISTED_VENUE)
    rows, next_cursor = await fetch_page(tx.session, statement, order_by=[Venue.name, Venue.id], page=page)
    return Page(items=[VenueListing.model_validate(venue) for (venue,) in rows], next_cursor=next_cursor)
