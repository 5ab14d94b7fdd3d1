import pytest

from tests.assertions import get_error, get_items, get_json
from tests.factories.bookings import (
    cancel_booking,
    create_paid_booking,
    get_booking_status,
    get_slot_status,
    request_hold,
    request_manual_booking,
)
from tests.factories.venues import create_venue


async def list_schedule_bookings(operator, venue, date="2027-03-05"):
    return get_json(await operator.get(f"/venues/{venue['id']}/schedule", params={"date": date}))["bookings"]


async def test_schedule_names_who_booked(operator, venue, pitch, paid_booking):
    await request_manual_booking(operator, pitch, startTime="20:00", endTime="21:00", note="Tom Reid")

    online_booking, phone_booking = await list_schedule_bookings(operator, venue)

    assert (online_booking["player"]["displayName"], phone_booking["note"]) == ("Leah Novak", "Tom Reid")


@pytest.mark.parametrize("kind", ["phone", "closure"])
async def test_manual_booking_blocks_holds_without_reaching_the_gateway(operator, player, pitch, payment_gateway, kind):
    await request_manual_booking(operator, pitch, kind=kind, startTime="19:30", endTime="21:00")

    assert get_error(await request_hold(player, pitch)) == (409, "slot_unavailable")
    assert payment_gateway.records == {}


async def test_manual_booking_returns_409_if_every_date_conflicts(operator, pitch, paid_booking):
    assert get_error(await request_manual_booking(operator, pitch)) == (409, "slot_unavailable")


async def test_manual_booking_returns_422_for_a_past_date(operator, pitch):
    assert get_error(await request_manual_booking(operator, pitch, date="2027-02-28")) == (422, "invalid_input")


async def test_weekly_series_names_conflicts_and_takes_the_rest(operator, pitch, paid_booking):
    result = get_json(await request_manual_booking(operator, pitch, weekCount=4))

    assert (len(result["bookingIds"]), result["conflictDates"]) == (3, ["2027-03-05"])


async def test_weekly_series_keeps_its_local_time_after_a_clock_change(operator, venue, pitch):
    await request_manual_booking(operator, pitch, weekCount=5)

    (booking,) = await list_schedule_bookings(operator, venue, "2027-04-02")

    assert booking["startsAt"] == "2027-04-02T18:00:00Z"


@pytest.mark.parametrize(
    ("includes_later_dates", "expected_statuses"),
    [(False, ["booked", "free", "booked"]), (True, ["booked", "free", "free"])],
)
async def test_cancelling_dates_of_a_series(operator, venue, pitch, includes_later_dates, expected_statuses):
    booking_id = get_json(await request_manual_booking(operator, pitch, weekCount=3))["bookingIds"][1]

    await operator.post(
        f"/venues/{venue['id']}/bookings/{booking_id}/cancel", json={"includesLaterDates": includes_later_dates}
    )

    statuses = [await get_slot_status(operator, pitch, f"2027-03-{day}T19:00:00Z") for day in ("05", "12", "19")]
    assert statuses == expected_statuses


async def test_operator_cannot_cancel_another_venues_booking(player, paid_booking):
    other_venue = await create_venue(player)

    response = await player.post(f"/venues/{other_venue['id']}/bookings/{paid_booking['id']}/cancel", json={})

    assert get_error(response) == (404, "not_found")


async def test_revenue_excludes_closures_refunds_and_other_months(
    operator, player, venue, pitch, paid_booking, payment_gateway
):
    await request_manual_booking(operator, pitch, date="2027-03-30", endTime="20:30", weekCount=2)
    await request_manual_booking(operator, pitch, date="2027-03-07", kind="closure")
    await cancel_booking(player, await create_paid_booking(player, pitch, payment_gateway, "2027-03-08T19:00:00Z"))

    revenue = get_json(await operator.get(f"/venues/{venue['id']}/revenue", params={"date": "2027-03-15"}))

    assert revenue["totals"] == [
        {"currency": "GBP", "amount": "135.00", "onlineAmount": "54.00", "phoneAmount": "81.00", "bookingCount": 2}
    ]
    assert {day["date"]: day["amount"] for day in revenue["days"]} == {"2027-03-05": "54.00", "2027-03-30": "81.00"}


async def test_closing_a_venue_refunds_upcoming_bookings(
    operator, player, venue, paid_booking, payment_gateway, run_jobs
):
    await operator.delete(f"/venues/{venue['id']}")

    await run_jobs()

    assert (await get_booking_status(player, paid_booking), payment_gateway.refunds) == ("refunded", ["54.00 GBP"])


async def test_closed_venue_is_hidden(operator, player, venue, pitch):
    await operator.delete(f"/venues/{venue['id']}")

    assert get_items(await player.get("/venues")) == []
    assert get_error(await request_hold(player, pitch)) == (404, "not_found")
