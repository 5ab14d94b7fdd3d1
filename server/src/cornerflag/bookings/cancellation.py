"""Cancels bookings. A refund is recorded here and carried out by settlement."""

from uuid import UUID

from cornerflag.bookings.errors import CancellationDeadlineError, PaymentInProgressError
from cornerflag.bookings.notices import send_refund_notice
from cornerflag.bookings.queries import IS_VISIBLE_BOOKING, get_cancel_deadline
from cornerflag.bookings.state import (
    BOOKING_LOCK_QUERY,
    find_payment,
    lock_booking,
    schedule_settlement,
    set_booking_status,
)
from cornerflag.core.database import Transaction
from cornerflag.events.booking_sync import sync_booking_event
from cornerflag.models.booking import Booking, BookingStatus
from cornerflag.models.payment import Payment, PaymentStatus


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
    deadline = get_cancel_deadline(booking)
    if is_own_booking and booking.status == BookingStatus.PAID and tx.now >= deadline:
        raise CancellationDeadlineError(f"booking {booking_id} could be cancelled before {deadline.isoformat()}")
    await release_booking(tx, booking, is_cancelled_by_venue=not is_own_booking)
