import asyncio
from collections import Counter
from datetime import date, timedelta
from itertools import count

import pytest

from cornerflag.bookings.jobs import JOBS
from tests.factories.bookings import authorize_payment, confirm_payment, create_hold, get_booking_status, request_hold

RACE_COUNT = 200
# More than the clock reads of one race, so that the hold lapses before, at and after every step.
CLOCK_READ_LIMIT = 16


def build_lapsing_clock(start_time, read_count):
    """Return a `now` function that jumps past the hold's end after read_count reads."""
    read_indexes = count()
    return lambda: start_time + timedelta(minutes=10 if next(read_indexes) >= read_count else 9)


async def test_200_races_between_payment_and_expiry_charge_only_for_booked_slots(
    create_user, player, pitch, payment_gateway, clock, runtime, monkeypatch
):
    other_player = await create_user()
    outcomes = Counter()
    for index in range(RACE_COUNT):
        starts_at = f"{date(2027, 4, 1) + timedelta(days=index)}T18:00:00Z"
        hold = await create_hold(player, pitch, starts_at)
        await authorize_payment(player, hold, payment_gateway)

        with monkeypatch.context() as patch:
            patch.setattr(clock, "now", build_lapsing_clock(clock.now(), index % CLOCK_READ_LIMIT))
            _, competing_response, *_ = await asyncio.gather(
                confirm_payment(player, hold),
                request_hold(other_player, pitch, starts_at),
                *(job.run(runtime) for job in JOBS),
            )
        clock.advance(minutes=10)
        outcomes[await get_booking_status(player, hold), competing_response.status_code] += 1

    assert {("paid", 409), ("expired", 201)} <= set(outcomes) <= {("paid", 409), ("expired", 201), ("expired", 409)}
    assert len(payment_gateway.charges) == outcomes["paid", 409]


async def test_request_killed_between_capture_and_commit_ends_paid(
    player, authorized_hold, payment_gateway, clock, run_jobs, monkeypatch
):
    capture_intent = payment_gateway.capture_intent

    async def capture_and_abort(intent_id, *, idempotency_key):
        await capture_intent(intent_id, idempotency_key=idempotency_key)
        raise asyncio.CancelledError

    with monkeypatch.context() as patch:
        patch.setattr(payment_gateway, "capture_intent", capture_and_abort)
        with pytest.raises(asyncio.CancelledError):
            await asyncio.create_task(confirm_payment(player, authorized_hold))
    clock.advance(hours=1)

    await run_jobs()

    assert (await get_booking_status(player, authorized_hold), payment_gateway.charges) == ("paid", ["54.00 GBP"])
