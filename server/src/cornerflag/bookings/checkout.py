"""Takes the payment for a hold: the app authorises a card, then the server captures."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from cornerflag.bookings.errors import HoldExpiredError, OnlineBookingUnavailableError, PaymentDeclinedError
from cornerflag.bookings.queries import format_reference
from cornerflag.bookings.schemas import PaymentSessionResponse
from cornerflag.bookings.settlement import build_idempotency_key, capture_payment, settle_payment
from cornerflag.bookings.state import (
    SETTLEMENT_RETRY_DELAY,
    find_payment,
    lock_own_booking,
    refresh_payment,
    schedule_settlement,
    set_booking_status,
)
from cornerflag.core.database import Transaction
from cornerflag.gateways.payment import IntentStatus, PaymentGateway
from cornerflag.models.booking import Booking, BookingStatus
from cornerflag.models.payment import Payment, PaymentStatus
from cornerflag.runtime import Runtime

INSERT_PAYMENT = insert(Payment).on_conflict_do_nothing().execution_options(dml_strategy="raw")


def require_payment_gateway(runtime: Runtime) -> PaymentGateway:
    """Raises OnlineBookingUnavailableError if no card processor is configured."""
    if runtime.gateways.payment is None:
        raise OnlineBookingUnavailableError("no card processor is configured")
    return runtime.gateways.payment


async def lock_payable_booking(tx: Transaction, gateway: PaymentGateway, *, booking_id: UUID, user_id: UUID) -> Booking:
    """Lock the user's booking. If its hold ended unpaid, void any authorisation and raise HoldExpiredError."""
    booking = await lock_own_booking(tx, booking_id, user_id)
    if booking.get_status(tx.now) in (BookingStatus.EXPIRED, BookingStatus.CANCELLED):
        await settle_payment(tx, gateway, booking_id=booking_id)
        await tx.commit()
        raise HoldExpiredError(f"booking {booking_id} is no longer held")
    return booking


async def start_payment(
    tx: Transaction, gateway: PaymentGateway, *, booking_id: UUID, user_id: UUID
) -> PaymentSessionResponse:
    """Return the booking's one intent, creating it on the first call.

    Raises NotFoundError, HoldExpiredError, UnsupportedAmountError or PaymentTimeoutError.
    """
    booking = await lock_payable_booking(tx, gateway, booking_id=booking_id, user_id=user_id)
    payment = await find_payment(tx, booking_id)
    async with tx.release_connection():
        if payment:
            intent = await gateway.get_intent(payment.intent_id)
        else:
            intent = await gateway.create_intent(
                amount=booking.amount,
                currency=booking.currency,
                description=f"Pitch booking {format_reference(booking)}",
                idempotency_key=build_idempotency_key(booking_id, "create"),
            )
    # With settle_at, the job voids an authorisation that is never confirmed.
    await tx.session.execute(
        INSERT_PAYMENT,
        {
            "booking_id": booking_id,
            "intent_id": intent.id,
            "status": PaymentStatus.CREATED,
            "settle_at": booking.held_until,
        },
    )
    return PaymentSessionResponse(
        public_key=gateway.public_key,
        client_secret=intent.client_secret,
        requires_authorization=intent.status == IntentStatus.UNAUTHORIZED,
    )


async def begin_capture(tx: Transaction, gateway: PaymentGateway, payment: Payment, *, user_id: UUID) -> None:
    """Check the authorisation and the hold, then protect the hold from expiry and from the player's cancellation."""
    async with tx.release_connection():
        intent = await gateway.get_intent(payment.intent_id)
    booking = await lock_payable_booking(tx, gateway, booking_id=payment.booking_id, user_id=user_id)
    if intent.status == IntentStatus.UNAUTHORIZED:
        raise PaymentDeclinedError(f"booking {booking.id} has no authorised card")
    await refresh_payment(tx, payment)
    if payment.status == PaymentStatus.CREATED:
        set_booking_status(tx, booking, BookingStatus.HELD)
        schedule_settlement(tx, payment, PaymentStatus.CAPTURING, delay=SETTLEMENT_RETRY_DELAY)


async def confirm_payment(tx: Transaction, gateway: PaymentGateway, *, booking_id: UUID, user_id: UUID) -> None:
    """Capture the authorised payment and mark the booking paid. It is safe to repeat.

    Raises NotFoundError, HoldExpiredError, PaymentDeclinedError or PaymentTimeoutError.
    """
    await lock_payable_booking(tx, gateway, booking_id=booking_id, user_id=user_id)
    payment = await find_payment(tx, booking_id)
    if payment is None:
        raise PaymentDeclinedError(f"booking {booking_id} has no payment")
    if payment.status == PaymentStatus.CREATED:
        await begin_capture(tx, gateway, payment, user_id=user_id)
    if payment.status == PaymentStatus.CAPTURING:
        await capture_payment(tx, gateway, payment)
    if payment.status in (PaymentStatus.VOIDING, PaymentStatus.VOIDED):
        await tx.commit()
        raise PaymentDeclinedError(f"the capture for booking {booking_id} was refused")
