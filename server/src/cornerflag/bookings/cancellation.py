"""Cancels bookings. A refund is recorded here and carried out by settlement."""

from datetime import datetime
from uuid import UUID

from cornerflag.bookings.errors import CancellationDeadlineError, PaymentInProgressError
from cornerflag.bookings.notices import send_refund_notice
from cornerflag.bookings.queries import IS_VISIBLE_BOOKING, get_cancel_deadline
from cornerflag.bookings.state import (
    BOOKING_LOCK_QUERY,
    find_payment,
    lock_booking,
    lock_bookings,
    schedule_settlement,
    set_booking_status,
)
from cornerflag.core.database import Transaction
from cornerflag.events.booking_sync import sync_booking_event
from cornerflag.models.booking import Booking, BookingStatus, build_is_active_booking
from cornerflag.models.payment import Payment, PaymentStatus


def is_past_cancel_deadline(booking: Booking, now: datetime) -> bool:
    """The deadline applies only to a paid booking."""
    return booking.status == BookingStatus.PAID and now >= get_cancel_deadline(booking)


async def refund_booking(tx: Transaction, booking: Booking, payment: Payment, *, is_cancelled_by_venue: bool) -> None:
    set_booking_status(tx, booking, BookingStatus.REFUNDED)
    schedule_settlement(tx, payment, PaymentStatus.REFUNDING)
    await send_refund_notice(tx, booking, is_cancelled_by_venue=is_cancelled_by_venue)
    await sync_booking_event(tx, booking_id=booking.id)


async def release_booking(tx: Transaction, booking: Booking, *, is_cancelled_by_venue: bool) -> None:
    """Free a locked booking's slot and refund any charge. A pending capture is refunded when it settles."""
    if booking.get_status(tx.now) not in (BookingStatus.HELD, BookingStatus.PAID):
        return
    payment = await find_payment(tx, booking.id)
    if payment and payment.status == PaymentStatus.CAPTURED:
        await refund_booking(tx, booking, payment, is_cancelled_by_venue=is_cancelled_by_venue)
    else:
        set_booking_status(tx, booking, BookingStatus.CANCELLED)


async def cancel_booking(tx: Transaction, *, booking_id: UUID, actor_id: UUID) -> None:
    """Cancel as the player who booked, or else as an operator of the venue. A repeat does nothing.

    Raises NotFoundError, and for the player CancellationDeadlineError or PaymentInProgressError.
    """
    booking = await lock_booking(tx, booking_id, BOOKING_LOCK_QUERY.where(IS_VISIBLE_BOOKING), viewer_id=actor_id)
    is_own_booking = booking.user_id == actor_id
    if is_own_booking and booking.is_capture_pending:
        raise PaymentInProgressError(f"booking {booking_id} cannot be cancelled while its capture is pending")
    if is_own_booking and is_past_cancel_deadline(booking, tx.now):
        deadline = get_cancel_deadline(booking)
        raise CancellationDeadlineError(f"booking {booking_id} could be cancelled before {deadline.isoformat()}")
    await release_booking(tx, booking, is_cancelled_by_venue=not is_own_booking)


async def lock_user_bookings(tx: Transaction, *, user_id: UUID) -> list[Booking]:
    """Lock the holds and paid bookings of user_id that have not ended."""
    return await lock_bookings(
        tx, Booking.user_id == user_id, Booking.ends_at > tx.now, build_is_active_booking(tx.now)
    )


async def cancel_refundable_bookings(tx: Transaction, bookings: list[Booking]) -> None:
    """Cancel locked bookings as their player, except those past the deadline. The settlement job makes the refunds."""
    for booking in bookings:
        if not is_past_cancel_deadline(booking, tx.now):
            await release_booking(tx, booking, is_cancelled_by_venue=False)
