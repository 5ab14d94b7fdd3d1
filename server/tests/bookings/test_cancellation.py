import asyncio

import pytest

from tests.assertions import get_error, get_items, get_json
from tests.factories.bookings import cancel_booking, create_paid_booking, get_slot_status


async def test_cancel_24_hours_and_1_second_before_start_refunds(player, paid_booking, payment_gateway, clock):
    clock.set_time("2027-03-04T18:59:59Z")

    booking = get_json(await cancel_booking(player, paid_booking))

    assert (booking["status"], payment_gateway.refunds) == ("refunded", ["54.00 GBP"])


async def test_cancel_exactly_24_hours_before_start_returns_409(player, paid_booking, clock):
    clock.set_time("2027-03-04T19:00:00Z")

    assert get_error(await cancel_booking(player, paid_booking)) == (409, "cancellation_deadline_exceeded")


async def test_cancelling_twice_refunds_once(player, paid_booking, payment_gateway):
    responses = await asyncio.gather(cancel_booking(player, paid_booking), cancel_booking(player, paid_booking))

    assert [get_json(response)["status"] for response in responses] == ["refunded", "refunded"]
    assert payment_gateway.refunds == ["54.00 GBP"]


async def test_cancellation_frees_the_slot(player, pitch, paid_booking):
    await cancel_booking(player, paid_booking)

    assert await get_slot_status(player, pitch) == "free"


async def test_job_settles_a_refund_that_timed_out(player, paid_booking, payment_gateway, clock, run_jobs):
    payment_gateway.timeout_counts["refund"] = 1
    unsettled = get_json(await cancel_booking(player, paid_booking))
    clock.advance(minutes=1)

    await run_jobs()

    settled = get_json(await player.get(f"/bookings/{paid_booking['id']}"))
    assert (unsettled["isRefundPending"], settled["isRefundPending"]) == (True, False)
    assert payment_gateway.refunds == ["54.00 GBP"]


async def test_operator_cancels_after_the_deadline_with_a_refund(operator, paid_booking, payment_gateway, clock):
    clock.set_time("2027-03-05T18:55:00Z")

    await cancel_booking(operator, paid_booking)

    assert payment_gateway.refunds == ["54.00 GBP"]


@pytest.mark.parametrize(("period", "expected_statuses"), [("upcoming", ["paid"]), ("past", ["refunded"])])
async def test_refunded_booking_is_listed_as_past(
    player, pitch, paid_booking, payment_gateway, period, expected_statuses
):
    await cancel_booking(player, paid_booking)
    await create_paid_booking(player, pitch, payment_gateway)

    bookings = get_items(await player.get("/me/bookings", params={"period": period}))

    assert [booking["status"] for booking in bookings] == expected_statuses
