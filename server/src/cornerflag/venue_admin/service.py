"""An operator's changes to a venue's bookings."""

from datetime import timedelta
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert

from cornerflag.bookings.cancellation import release_booking
from cornerflag.bookings.errors import SlotUnavailableError
from cornerflag.bookings.holds import expire_pitch_holds
from cornerflag.bookings.state import BOOKING_LOCK_QUERY, lock_booking, lock_bookings, publish_booking_change
from cornerflag.core.database import Transaction
from cornerflag.core.errors import InvalidInputError
from cornerflag.models.booking import Booking, BookingKind, BookingStatus, build_is_active_booking
from cornerflag.models.venue import Pitch
from cornerflag.venue_admin.schemas import ManualBookingRequest, ManualBookingResponse
from cornerflag.venues.money import round_amount, validate_amount
from cornerflag.venues.service import lock_pitches, unlist_venue
from cornerflag.venues.slots import (
    TimeRange,
    build_time_range,
    calculate_slot_price,
    get_first_bookable_date,
    get_last_bookable_date,
)


def calculate_manual_amount(pitch: Pitch, time_range: TimeRange, request: ManualBookingRequest) -> Decimal:
    """Without request.amount, charge each slot length at its own price, and a remainder pro rata."""
    if request.kind == BookingKind.CLOSURE:
        return round_amount(Decimal(0), pitch.currency)
    if request.amount is not None:
        return validate_amount(request.amount, pitch.currency, field="amount")
    total_minutes = (time_range.ends_at - time_range.starts_at) // timedelta(minutes=1)
    amount = Decimal(0)
    for offset in range(0, total_minutes, pitch.slot_minutes):
        price = calculate_slot_price(pitch, time_range.starts_at + timedelta(minutes=offset), pitch.venue.timezone)
        amount += price * min(pitch.slot_minutes, total_minutes - offset) / pitch.slot_minutes
    return round_amount(amount, pitch.currency)


async def create_manual_bookings(
    tx: Transaction, *, pitch: Pitch, request: ManualBookingRequest
) -> ManualBookingResponse:
    """Enter a phone booking or a closure on each weekly date that is free, at the same local time.

    Raises InvalidInputError, or SlotUnavailableError if every date conflicts.
    """
    venue = pitch.venue
    first_date, last_date = get_first_bookable_date(venue, tx.now), get_last_bookable_date(venue, tx.now)
    if not first_date <= request.date <= last_date:
        raise InvalidInputError("date", f"date must be between {first_date} and {last_date}, got {request.date}")
    days = [request.date + timedelta(weeks=index) for index in range(request.week_count)]
    ranges_by_day = {day: build_time_range(day, request.start_time, request.end_time, venue.timezone) for day in days}
    series_id = uuid4() if request.week_count > 1 else None
    rows = [
        {
            "kind": request.kind,
            "pitch_id": pitch.id,
            "starts_at": time_range.starts_at,
            "ends_at": time_range.ends_at,
            "status": BookingStatus.PAID,
            "amount": calculate_manual_amount(pitch, time_range, request),
            "currency": pitch.currency,
            "note": request.note,
            "series_id": series_id,
        }
        for time_range in ranges_by_day.values()
        # A clock change can skip the whole range.
        if time_range.ends_at > time_range.starts_at
    ]
    if not rows:
        raise InvalidInputError("startTime", f"startTime {request.start_time} does not exist on {request.date}")

    await lock_pitches(tx, pitch_ids=[pitch.id])
    await expire_pitch_holds(tx, pitch_ids=[pitch.id])
    result = await tx.session.execute(
        insert(Booking).values(rows).on_conflict_do_nothing().returning(Booking.starts_at, Booking.id)
    )
    ids_by_start = dict(result.all())
    if not ids_by_start:
        raise SlotUnavailableError(f"pitch {pitch.id} is held or booked on every requested date")
    publish_booking_change(tx, venue_id=venue.id, user_id=None)
    return ManualBookingResponse(
        booking_ids=list(ids_by_start.values()),
        conflict_dates=[day for day in days if ranges_by_day[day].starts_at not in ids_by_start],
    )


async def cancel_venue_booking(
    tx: Transaction, *, venue_id: UUID, booking_id: UUID, includes_later_dates: bool
) -> None:
    """Cancel a booking at any time, and optionally the rest of its series. Raises NotFoundError."""
    selected = await lock_booking(tx, booking_id, BOOKING_LOCK_QUERY.where(Pitch.venue_id == venue_id))
    bookings = [selected]
    if includes_later_dates and selected.series_id:
        bookings += await lock_bookings(
            tx,
            Booking.pitch_id == selected.pitch_id,
            Booking.series_id == selected.series_id,
            Booking.ends_at > selected.ends_at,
        )
    for booking in bookings:
        await release_booking(tx, booking, is_cancelled_by_venue=True)


async def close_venue(tx: Transaction, *, venue_id: UUID) -> None:
    """Hide the venue, and cancel its upcoming bookings with a notice. The settlement job makes the refunds."""
    await unlist_venue(tx, venue_id=venue_id)
    bookings = await lock_bookings(
        tx, Pitch.venue_id == venue_id, Booking.ends_at > tx.now, build_is_active_booking(tx.now)
    )
    for booking in bookings:
        await release_booking(tx, booking, is_cancelled_by_venue=True)
