import asyncio

import pytest

from cornerflag.gateways.payment import IntentStatus
from tests.assertions import get_error, get_items, get_json
from tests.factories.bookings import (
    authorize_payment,
    cancel_booking,
    confirm_payment,
    create_hold,
    create_paid_booking,
    get_booking_status,
    get_slot_status,
    request_hold,
)
from tests.factories.venues import create_pitch
from tests.fakes.payment import DECLINED_CARD


def list_intent_statuses(payment_gateway):
    return [record.intent.status for record in payment_gateway.records.values()]


@pytest.fixture
async def pending_capture(player, authorized_hold, payment_gateway):
    payment_gateway.timeout_counts["capture"] = 1
    await confirm_payment(player, authorized_hold)
    return authorized_hold


async def test_payment_books_the_slot(operator, pitch, paid_booking):
    assert (paid_booking["status"], paid_booking["cardLast4"]) == ("paid", "4242")
    assert await get_slot_status(operator, pitch) == "booked"


@pytest.mark.parametrize(
    ("price", "currency", "expected_charge"), [("19.99", "GBP", "19.99 GBP"), ("10000", "JPY", "10000 JPY")]
)
async def test_price_is_charged_exactly(operator, player, venue, payment_gateway, price, currency, expected_charge):
    pitch = await create_pitch(operator, venue, pricePerSlot=price, currency=currency)

    booking = await create_paid_booking(player, pitch, payment_gateway)

    assert (booking["amount"], payment_gateway.charges) == (price, [expected_charge])


async def test_paid_booking_has_two_reminders(player, paid_booking):
    reminders = get_items(await player.get(f"/bookings/{paid_booking['id']}/reminders"))

    assert reminders == [{"sendAt": "2027-03-04T19:00:00Z"}, {"sendAt": "2027-03-05T17:00:00Z"}]


async def test_declined_card_leaves_the_hold_unchanged(player, pitch, payment_gateway):
    hold = await create_hold(player, pitch)
    await authorize_payment(player, hold, payment_gateway, DECLINED_CARD)

    assert get_error(await confirm_payment(player, hold)) == (409, "payment_declined")
    assert get_json(await player.get("/me/hold"))["booking"] == hold


async def test_capture_that_times_out_3_times_charges_once(player, authorized_hold, payment_gateway):
    payment_gateway.timeout_counts["capture"] = 3

    responses = [await confirm_payment(player, authorized_hold) for _ in range(4)]

    assert [response.status_code for response in responses] == [503, 503, 503, 200]
    assert payment_gateway.charges == ["54.00 GBP"]


async def test_concurrent_confirmations_charge_once(player, authorized_hold, payment_gateway):
    responses = await asyncio.gather(*(confirm_payment(player, authorized_hold) for _ in range(5)))

    assert [get_json(response)["status"] for response in responses] == ["paid"] * 5
    assert payment_gateway.charges == ["54.00 GBP"]


async def test_authorized_payment_needs_no_second_authorization(player, authorized_hold):
    session = get_json(await player.post(f"/bookings/{authorized_hold['id']}/payment"))

    assert session["requiresAuthorization"] is False


async def test_pending_capture_protects_the_hold_from_expiry(operator, pitch, pending_capture, clock):
    clock.advance(minutes=30)

    assert get_error(await request_hold(operator, pitch)) == (409, "slot_unavailable")


async def test_pending_capture_protects_the_hold_from_cancellation(player, pending_capture):
    assert get_error(await cancel_booking(player, pending_capture)) == (409, "payment_in_progress")


async def test_pending_capture_survives_a_new_hold(player, pitch, pending_capture):
    await create_hold(player, pitch, "2027-03-05T20:00:00Z")

    assert get_json(await confirm_payment(player, pending_capture))["status"] == "paid"


async def test_job_settles_a_pending_capture(player, pending_capture, clock, run_jobs):
    clock.advance(minutes=1)

    await run_jobs()

    assert await get_booking_status(player, pending_capture) == "paid"


async def test_operator_cancellation_refunds_a_pending_capture(operator, pending_capture, payment_gateway):
    booking = get_json(await cancel_booking(operator, pending_capture))

    assert (booking["status"], payment_gateway.refunds) == ("refunded", ["54.00 GBP"])


async def test_confirming_a_lapsed_hold_voids_the_authorization(player, authorized_hold, payment_gateway, clock):
    clock.advance(minutes=10)

    assert get_error(await confirm_payment(player, authorized_hold)) == (409, "hold_expired")
    assert list_intent_statuses(payment_gateway) == [IntentStatus.VOIDED]


async def test_job_voids_an_abandoned_authorization(authorized_hold, payment_gateway, clock, run_jobs):
    clock.advance(minutes=10)

    await run_jobs()

    assert list_intent_statuses(payment_gateway) == [IntentStatus.VOIDED]


async def test_refused_capture_frees_the_slot(player, pitch, authorized_hold, payment_gateway):
    await payment_gateway.void_intent(next(iter(payment_gateway.records)), idempotency_key="issuer")

    assert get_error(await confirm_payment(player, authorized_hold)) == (409, "payment_declined")
    assert await get_slot_status(player, pitch) == "free"


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("POST", "/payment"), ("POST", "/confirm"), ("POST", "/cancel")]
)
async def test_another_users_booking_returns_404(create_user, authorized_hold, method, suffix):
    other_user = await create_user()

    response = await other_user.request(method, f"/bookings/{authorized_hold['id']}{suffix}")

    assert get_error(response) == (404, "not_found")
