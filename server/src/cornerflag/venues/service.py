"""Creates and edits venues and pitches. No edit alters an existing booking."""

from uuid import UUID

from fastapi import UploadFile
from sqlalchemy import exists, func, select

from cornerflag.access.venue_roles import IS_LISTED_PITCH
from cornerflag.cities.service import get_city
from cornerflag.core.database import Transaction
from cornerflag.core.errors import ConflictError
from cornerflag.core.parameters import match_bound_ids
from cornerflag.models.booking import Booking, build_is_active_booking
from cornerflag.models.venue import Facility, OpeningPeriodJson, PeakPriceJson, Pitch, Venue, VenueOperator
from cornerflag.photos.service import delete_photo, replace_photo
from cornerflag.venues.errors import OverlappingPeriodsError, PitchHasBookingsError
from cornerflag.venues.money import validate_amount
from cornerflag.venues.schemas import PitchRequest, VenueRequest
from cornerflag.venues.slots import build_weekly_range, has_weekly_overlap

MAX_PITCH_COUNT = 40
PITCH_LOCK_QUERY = (
    select(Pitch.id).where(match_bound_ids(Pitch.id, "pitch_ids")).order_by(Pitch.id).with_for_update(key_share=True)
)
PHOTO_EDGE_PIXELS = 1280


def publish_venue_change(tx: Transaction, *, venue_id: UUID) -> None:
    tx.publish_topic_change("venue", venue_id, "venues", "slots")


async def lock_pitches(tx: Transaction, *, pitch_ids: list[UUID]) -> None:
    """Serialise inserts into these pitches' bookings, which would otherwise deadlock on the exclusion constraint."""
    await tx.session.execute(PITCH_LOCK_QUERY, {"pitch_ids": pitch_ids})


async def save_venue(tx: Transaction, *, venue: Venue, request: VenueRequest) -> None:
    """Raises OverlappingPeriodsError, or InvalidInputError for an unknown city."""
    periods = sorted(request.open_hours, key=lambda period: (period.weekday, period.opens_at))
    if has_weekly_overlap(build_weekly_range(period.weekday, period.opens_at, period.closes_at) for period in periods):
        raise OverlappingPeriodsError("openHours", "openHours must not contain overlapping periods")
    venue.city_id = (await get_city(tx, city_id=request.city_id)).id
    venue.name = request.name
    venue.address = request.address
    venue.lat = request.lat
    venue.lng = request.lng
    venue.timezone = request.timezone
    venue.surface = request.surface
    venue.facilities = [facility for facility in Facility if facility in request.facilities]
    venue.open_hours = [
        OpeningPeriodJson(weekday=period.weekday, opens_at=period.opens_at, closes_at=period.closes_at)
        for period in periods
    ]
    tx.session.add(venue)
    await tx.session.flush()
    publish_venue_change(tx, venue_id=venue.id)


async def create_venue(tx: Transaction, *, operator_id: UUID, request: VenueRequest) -> Venue:
    """Create a venue that operator_id operates. Raises as save_venue does."""
    venue = Venue()
    await save_venue(tx, venue=venue, request=request)
    tx.session.add(VenueOperator(venue_id=venue.id, user_id=operator_id))
    return venue


async def set_venue_photo(tx: Transaction, *, venue: Venue, upload: UploadFile) -> None:
    """Raises ImageTooLargeError or InvalidImageError."""
    venue.photo_id = await replace_photo(
        tx, previous_id=venue.photo_id, upload=upload, max_edge_pixels=PHOTO_EDGE_PIXELS
    )
    publish_venue_change(tx, venue_id=venue.id)


async def delete_venue_photo(tx: Transaction, *, venue: Venue) -> None:
    await delete_photo(tx, photo_id=venue.photo_id)
    publish_venue_change(tx, venue_id=venue.id)


async def unlist_venue(tx: Transaction, *, venue_id: UUID) -> None:
    """Hide the venue. Its pitches stay locked until the commit, so no hold can be added meanwhile."""
    pitch_ids = await tx.session.scalars(select(Pitch.id).where(Pitch.venue_id == venue_id))
    await lock_pitches(tx, pitch_ids=list(pitch_ids))
    venue = await tx.session.get_one(Venue, venue_id)
    venue.closed_at = tx.now
    publish_venue_change(tx, venue_id=venue_id)


def build_peak_prices(request: PitchRequest) -> list[PeakPriceJson]:
    if has_weekly_overlap(
        build_weekly_range(weekday, peak.starts_at, peak.ends_at)
        for peak in request.peak_prices
        for weekday in set(peak.weekdays)
    ):
        raise OverlappingPeriodsError("peakPrices", "peakPrices must not contain overlapping periods")
    return [
        PeakPriceJson(
            weekdays=sorted(set(peak.weekdays)),
            starts_at=peak.starts_at,
            ends_at=peak.ends_at,
            price=str(validate_amount(peak.price, request.currency, field="peakPrices")),
        )
        for peak in request.peak_prices
    ]


async def save_pitch(tx: Transaction, *, pitch: Pitch, request: PitchRequest) -> None:
    """Raises OverlappingPeriodsError, or InvalidInputError for a price with too many decimals."""
    pitch.price_per_slot = validate_amount(request.price_per_slot, request.currency, field="pricePerSlot")
    pitch.peak_prices = build_peak_prices(request)
    pitch.name = request.name
    pitch.size = request.size
    pitch.slot_minutes = request.slot_minutes
    pitch.currency = request.currency
    tx.session.add(pitch)
    await tx.session.flush()
    publish_venue_change(tx, venue_id=pitch.venue_id)


async def create_pitch(tx: Transaction, *, venue_id: UUID, request: PitchRequest) -> Pitch:
    """Raises ConflictError above MAX_PITCH_COUNT, and as save_pitch does."""
    result = await tx.session.execute(select(func.count()).where(Pitch.venue_id == venue_id, IS_LISTED_PITCH))
    if result.scalar_one() >= MAX_PITCH_COUNT:
        raise ConflictError(f"venue {venue_id} already has the maximum of {MAX_PITCH_COUNT} pitches")
    pitch = Pitch(venue_id=venue_id)
    await save_pitch(tx, pitch=pitch, request=request)
    return pitch


async def remove_pitch(tx: Transaction, *, pitch: Pitch) -> None:
    """Hide the pitch and keep its past bookings. Raises PitchHasBookingsError if it has an upcoming one."""
    await lock_pitches(tx, pitch_ids=[pitch.id])
    has_bookings = exists().where(
        Booking.pitch_id == pitch.id, Booking.ends_at > tx.now, build_is_active_booking(tx.now)
    )
    if await tx.session.scalar(select(has_bookings)):
        raise PitchHasBookingsError(f"pitch {pitch.id} has upcoming bookings")
    pitch.removed_at = tx.now
    publish_venue_change(tx, venue_id=pitch.venue_id)
