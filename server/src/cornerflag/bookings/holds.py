"""Creates and expires the holds that reserve a slot during checkout."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Update, select, update
from sqlalchemy.dialects.postgresql import insert

from cornerflag.access.team_roles import require_team_manager
from cornerflag.access.venue_roles import get_listed_pitch
from cornerflag.bookings.errors import HoldExpiredError, InvalidSlotError, SlotUnavailableError
from cornerflag.bookings.schemas import HoldRequest
from cornerflag.bookings.state import lock_bookings, lock_own_booking, publish_booking_change, set_booking_status
from cornerflag.core.database import Transaction
from cornerflag.core.parameters import NOW, USER_ID, match_bound_ids
from cornerflag.models.booking import Booking, BookingStatus
from cornerflag.models.user import User
from cornerflag.models.venue import Pitch
from cornerflag.venues.service import lock_pitches
from cornerflag.venues.slots import TimeRange, calculate_slot_price, find_bookable_slot

HOLD_DURATION = timedelta(minutes=10)

USER_LOCK_QUERY = select(User.id).where(User.id == USER_ID).with_for_update(key_share=True)
IS_HELD = Booking.status == BookingStatus.HELD
HELD_PITCH_IDS_QUERY = select(Booking.pitch_id).where(Booking.user_id == USER_ID, IS_HELD)
INSERT_HOLD = insert(Booking).on_conflict_do_nothing().returning(Booking.id).execution_options(dml_strategy="raw")
BOOKING_VENUE_ID = select(Pitch.venue_id).where(Pitch.id == Booking.pitch_id).correlate(Booking).scalar_subquery()
EXPIRE_HOLDS = (
    update(Booking)
    .where(Booking.held_until <= NOW)
    .values(status=BookingStatus.EXPIRED, held_until=None)
    .returning(BOOKING_VENUE_ID, Booking.user_id)
    .execution_options(synchronize_session=False)
)
EXPIRE_PITCH_HOLDS = EXPIRE_HOLDS.where(match_bound_ids(Booking.pitch_id, "pitch_ids"))


async def expire_booking_holds(tx: Transaction, statement: Update, **parameters: object) -> None:
    """Run EXPIRE_HOLDS with further conditions. The stored status takes a hold out of the exclusion constraint."""
    for venue_id, user_id in await tx.session.execute(statement, {"now": tx.now, **parameters}):
        publish_booking_change(tx, venue_id=venue_id, user_id=user_id)


async def expire_pitch_holds(tx: Transaction, *, pitch_ids: list[UUID]) -> None:
    await expire_booking_holds(tx, EXPIRE_PITCH_HOLDS, pitch_ids=pitch_ids)


async def lock_own_holds(tx: Transaction, *, user_id: UUID, pitch_id: UUID) -> list[Booking]:
    """Lock the user, then the pitches, then the user's live holds. Every hold request uses this order."""
    await tx.session.execute(USER_LOCK_QUERY, {"user_id": user_id})
    held_pitch_ids = list(await tx.session.scalars(HELD_PITCH_IDS_QUERY, {"user_id": user_id}))
    pitch_ids = [pitch_id, *held_pitch_ids]
    await lock_pitches(tx, pitch_ids=pitch_ids)
    await expire_pitch_holds(tx, pitch_ids=pitch_ids)
    return await lock_bookings(tx, Booking.user_id == user_id, IS_HELD) if held_pitch_ids else []


async def insert_hold(tx: Transaction, *, pitch: Pitch, slot: TimeRange, user_id: UUID, team_id: UUID | None) -> UUID:
    values = {
        "pitch_id": pitch.id,
        "user_id": user_id,
        "team_id": team_id,
        "starts_at": slot.starts_at,
        "ends_at": slot.ends_at,
        "status": BookingStatus.HELD,
        "amount": calculate_slot_price(pitch, slot.starts_at, pitch.venue.timezone),
        "currency": pitch.currency,
        "held_until": tx.now + HOLD_DURATION,
    }
    booking_id = await tx.session.scalar(INSERT_HOLD, values)
    if booking_id is None:
        raise SlotUnavailableError(f"pitch {pitch.id} is held or booked at {slot.starts_at.isoformat()}")
    publish_booking_change(tx, venue_id=pitch.venue_id, user_id=user_id)
    return booking_id


async def create_booking_hold(tx: Transaction, *, user: User, request: HoldRequest) -> UUID:
    """Hold a slot in place of the user's previous hold, or return their existing hold on that slot.

    Raises SlotUnavailableError, InvalidSlotError, NotFoundError, or ForbiddenError for a team that the
    user does not manage. After an error, the previous hold remains.
    """
    if request.team_id:
        await require_team_manager(tx, user, request.team_id)
    own_holds = await lock_own_holds(tx, user_id=user.id, pitch_id=request.pitch_id)
    for hold in own_holds:
        if (hold.pitch_id, hold.starts_at) == (request.pitch_id, request.starts_at):
            hold.team_id = request.team_id or hold.team_id
            return hold.id

    pitch = await get_listed_pitch(tx, pitch_id=request.pitch_id)
    slot = find_bookable_slot(pitch.venue, pitch.slot_minutes, request.starts_at, tx.now)
    if slot is None:
        raise InvalidSlotError("startsAt", f"no bookable slot starts at {request.starts_at.isoformat()}")
    for hold in own_holds:
        if not hold.is_capture_pending:
            set_booking_status(tx, hold, BookingStatus.CANCELLED)
    return await insert_hold(tx, pitch=pitch, slot=slot, user_id=user.id, team_id=request.team_id)


async def set_hold_team(tx: Transaction, *, booking_id: UUID, user: User, team_id: UUID | None) -> None:
    """Raises HoldExpiredError, NotFoundError, or ForbiddenError for a team that the user does not manage."""
    booking = await lock_own_booking(tx, booking_id, user.id)
    if team_id:
        await require_team_manager(tx, user, team_id)
    if booking.get_status(tx.now) != BookingStatus.HELD:
        raise HoldExpiredError(f"booking {booking_id} is no longer held")
    booking.team_id = team_id


async def release_hold(tx: Transaction, *, booking_id: UUID, user_id: UUID) -> None:
    """Cancel the booking only if it is a live hold, so that a late request cannot undo a payment.

    Raises NotFoundError.
    """
    booking = await lock_own_booking(tx, booking_id, user_id)
    if booking.is_live_hold(tx.now):
        set_booking_status(tx, booking, BookingStatus.CANCELLED)
