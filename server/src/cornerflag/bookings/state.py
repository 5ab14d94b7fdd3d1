"""Locks bookings, and changes their status and their payment's."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select

from cornerflag.bookings.queries import BOOKINGS_WITH_VENUE
from cornerflag.core.database import Transaction
from cornerflag.core.errors import NotFoundError
from cornerflag.core.parameters import BOOKING_ID, USER_ID
from cornerflag.models.booking import Booking, BookingStatus
from cornerflag.models.payment import Payment, PaymentStatus

# Longer than a gateway call, so that the job leaves a payment to the request that is settling it.
SETTLEMENT_RETRY_DELAY = timedelta(seconds=30)

LOCKED_BOOKINGS = BOOKINGS_WITH_VENUE.order_by(Booking.id).with_for_update(of=Booking, key_share=True)
BOOKING_LOCK_QUERY = LOCKED_BOOKINGS.where(Booking.id == BOOKING_ID)
OWN_BOOKING_LOCK_QUERY = BOOKING_LOCK_QUERY.where(Booking.user_id == USER_ID)
PAYMENT_QUERY = select(Payment).where(Payment.booking_id == BOOKING_ID).execution_options(populate_existing=True)


async def lock_bookings(tx: Transaction, *conditions: ColumnElement[bool]) -> list[Booking]:
    """Lock the matching bookings, and return them with their pitch and venue."""
    return list(await tx.session.scalars(LOCKED_BOOKINGS.where(*conditions)))


async def lock_booking(
    tx: Transaction, booking_id: UUID, statement: Select[Booking] = BOOKING_LOCK_QUERY, **parameters: object
) -> Booking:
    """statement is BOOKING_LOCK_QUERY with any further conditions. Raises NotFoundError unless it selects a row."""
    booking = await tx.session.scalar(statement, {"booking_id": booking_id, **parameters})
    if booking is None:
        raise NotFoundError(f"booking {booking_id} does not exist")
    return booking


async def lock_own_booking(tx: Transaction, booking_id: UUID, user_id: UUID) -> Booking:
    return await lock_booking(tx, booking_id, OWN_BOOKING_LOCK_QUERY, user_id=user_id)


async def find_payment(tx: Transaction, booking_id: UUID) -> Payment | None:
    return await tx.session.scalar(PAYMENT_QUERY, {"booking_id": booking_id})


async def refresh_payment(tx: Transaction, payment: Payment) -> None:
    """PAYMENT_QUERY overwrites the attributes of the instance that the session holds."""
    await find_payment(tx, payment.booking_id)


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
