"""Makes the gateway call that a payment's status names, and stores its outcome.

Requests and the job can settle one payment at once: the idempotency key makes the call take effect once,
and the booking's row lock lets only the first caller store the outcome.
"""

from typing import Literal
from uuid import UUID

import structlog

from cornerflag.bookings.cancellation import refund_booking
from cornerflag.bookings.notices import send_receipt
from cornerflag.bookings.state import (
    find_payment,
    lock_booking,
    refresh_payment,
    schedule_settlement,
    set_booking_status,
)
from cornerflag.core.database import Transaction
from cornerflag.events.booking_sync import sync_booking_event
from cornerflag.gateways.payment import IntentStatus, PaymentGateway, PaymentTimeoutError
from cornerflag.models.booking import BookingStatus
from cornerflag.models.payment import Payment, PaymentStatus

logger = structlog.get_logger()


def build_idempotency_key(booking_id: UUID, operation: Literal["create", "capture", "void", "refund"]) -> str:
    return f"{booking_id}:{operation}"


async def capture_payment(tx: Transaction, gateway: PaymentGateway, payment: Payment) -> None:
    """Commit, capture, and mark the booking paid, or expired if the capture fails. Raises PaymentTimeoutError."""
    async with tx.release_connection():
        intent = await gateway.capture_intent(
            payment.intent_id, idempotency_key=build_idempotency_key(payment.booking_id, "capture")
        )
    booking = await lock_booking(tx, payment.booking_id)
    await refresh_payment(tx, payment)
    if payment.status != PaymentStatus.CAPTURING:
        return
    if intent.status != IntentStatus.CAPTURED:
        schedule_settlement(tx, payment, PaymentStatus.VOIDING)
        set_booking_status(tx, booking, BookingStatus.EXPIRED)
        return

    payment.status, payment.settle_at = PaymentStatus.CAPTURED, None
    payment.card_brand, payment.card_last4 = intent.card_brand, intent.card_last4
    if booking.status == BookingStatus.CANCELLED:
        await refund_booking(tx, booking, payment, is_cancelled_by_venue=True)
    else:
        set_booking_status(tx, booking, BookingStatus.PAID)
        await send_receipt(tx, booking, payment)
        await sync_booking_event(tx, booking_id=booking.id)


async def void_payment(tx: Transaction, gateway: PaymentGateway, payment: Payment) -> None:
    async with tx.release_connection():
        await gateway.void_intent(payment.intent_id, idempotency_key=build_idempotency_key(payment.booking_id, "void"))
    payment.status, payment.settle_at = PaymentStatus.VOIDED, None


async def refund_payment(tx: Transaction, gateway: PaymentGateway, payment: Payment) -> None:
    async with tx.release_connection():
        await gateway.refund_intent(
            payment.intent_id, idempotency_key=build_idempotency_key(payment.booking_id, "refund")
        )
    payment.status, payment.settle_at = PaymentStatus.REFUNDED, None


async def settle_payment(tx: Transaction, gateway: PaymentGateway | None, *, booking_id: UUID) -> None:
    """Make any outstanding gateway call of the booking, committing first. A timeout leaves it to the job."""
    booking = await lock_booking(tx, booking_id)
    payment = await find_payment(tx, booking_id)
    if gateway is None or payment is None:
        return
    status = booking.get_status(tx.now)
    if payment.status == PaymentStatus.CREATED and status != BookingStatus.HELD:
        # Storing a lapsed hold's status stops a confirmation that read the clock before the hold lapsed.
        set_booking_status(tx, booking, status)
        schedule_settlement(tx, payment, PaymentStatus.VOIDING)
    try:
        if payment.status == PaymentStatus.CAPTURING:
            await capture_payment(tx, gateway, payment)
        # A capture can end in either of these two statuses.
        if payment.status == PaymentStatus.VOIDING:
            await void_payment(tx, gateway, payment)
        elif payment.status == PaymentStatus.REFUNDING:
            await refund_payment(tx, gateway, payment)
    except PaymentTimeoutError as error:
        logger.warning("payment_unsettled", booking_id=str(booking_id), status=payment.status, detail=error.detail)
