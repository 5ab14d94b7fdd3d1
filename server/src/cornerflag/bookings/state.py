"""Locks bookings, and changes their status and their payment's."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement

from cornerflag.bookings.queries import BOOKINGS_WITH_VENUE
from cornerflag.core.database import Transaction
from cornerflag.core.errors import NotFoundError
from cornerflag.models.booking import Booking, BookingStatus
from cornerflag.models.payment import Payment, PaymentStatus

# Longer than a gateway call, so that the job leaves a payment to the request that is settling it.
SETTLEMENT_RETRY_DELAY = timedelta(seconds=30)


async def lock_bookings(tx: Transaction, *conditions: ColumnElement[bool]) -> list[Booking]:
    """Lock the matching bookings, and return them with their pitch and venue."""
    statement = BOOKINGS_WITH_VENUE.where(*conditions).order_by(Booking.id).with_for_update(of=Booking, key_share=True)
    return list(await tx.session.scalars(statement))


async def lock_booking(tx: Transaction, booking_id: UUID, *conditions: ColumnElement[bool]) -> Booking:
    """Raises NotFoundError unless the booking exists and meets the conditions."""
    bookings = await lock_bookings(tx, Booking.id == booking_id, *conditions)
    if not bookings:
        raise NotFoundError(f"booking {booking_id} does not exist")
    return bookings[0]


async def find_payment(tx: Transaction, booking_id: UUID) -> Payment | None:
    return await tx.session.get(Payment, booking_id, populate_existing=True)


def publish_booking_change(tx: Transaction, *, venue_id: UUID, user_id: UUID | None) -> None:
    tx.publish_topic_change("venue", venue_id, "slots")
    if user_id:
        tx.publish_user_change([user_id], "bookings")


def set_booking_status(tx: Transaction, booking: Booking, status: BookingStatus) -> None:
    """Set the status of a locked booking, and stop its hold timer."""
    booking.status = status
    booking.held_until = None
    publish_booking_change(tx, venue_id=booking.pitch.venue_id, user_id=booking.user_id)


def schedule_settlement(
    tx: Transaction, payment: Payment, status: PaymentStatus, *, delay: timedelta = timedelta()
) -> None:
    """Record the gateway call that status names. The settlement job repeats it until its outcome is known."""
    payment.status = status
    payment.settle_at = tx.now + delay
