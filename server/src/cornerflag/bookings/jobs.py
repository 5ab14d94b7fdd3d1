import asyncio
from uuid import UUID

from sqlalchemy import select, update

from cornerflag.bookings.holds import EXPIRE_HOLDS, expire_booking_holds
from cornerflag.bookings.settlement import settle_payment
from cornerflag.bookings.state import SETTLEMENT_RETRY_DELAY
from cornerflag.models.booking import Booking
from cornerflag.models.payment import Payment
from cornerflag.runtime import Job, Runtime

SETTLEMENT_BATCH_SIZE = 10


async def expire_lapsed_holds(runtime: Runtime) -> None:
    async with runtime.database.begin() as tx:
        lapsed_ids = select(Booking.id).where(Booking.held_until <= tx.now).with_for_update(skip_locked=True)
        await expire_booking_holds(tx, EXPIRE_HOLDS.where(Booking.id.in_(lapsed_ids.correlate(None))))


async def claim_due_payments(runtime: Runtime) -> list[UUID]:
    """Postpone a batch of due payments, so that other processes skip them, and return their booking ids."""
    async with runtime.database.begin() as tx:
        due_payments = (
            select(Payment.booking_id)
            .where(Payment.settle_at <= tx.now)
            .order_by(Payment.settle_at)
            .limit(SETTLEMENT_BATCH_SIZE)
            .with_for_update(skip_locked=True)
            .cte()
        )
        booking_ids = await tx.session.scalars(
            update(Payment)
            .where(Payment.booking_id == due_payments.c.booking_id)
            .values(settle_at=tx.now + SETTLEMENT_RETRY_DELAY)
            .returning(Payment.booking_id)
        )
        return list(booking_ids)


async def settle_claimed_payment(runtime: Runtime, booking_id: UUID) -> None:
    async with runtime.database.begin() as tx:
        await settle_payment(tx, runtime.gateways.payment, booking_id=booking_id)


async def settle_due_payments(runtime: Runtime) -> None:
    """Finish the captures and refunds whose outcome is unknown, and void abandoned authorisations."""
    while booking_ids := await claim_due_payments(runtime):
        await asyncio.gather(*(settle_claimed_payment(runtime, booking_id) for booking_id in booking_ids))


JOBS = [Job(expire_lapsed_holds, interval_seconds=10), Job(settle_due_payments, interval_seconds=10)]
