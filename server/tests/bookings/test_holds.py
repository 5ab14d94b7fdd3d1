import asyncio
from collections import Counter
from dataclasses import replace

import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from cornerflag.models.booking import Booking, BookingStatus
from tests.assertions import get_error, get_json
from tests.factories.bookings import cancel_booking, create_hold, get_booking_status, get_slot_status, request_hold
from tests.factories.teams import create_team
from tests.factories.venues import build_open_hours, create_pitch, create_venue

LATER_START = "2027-03-05T20:00:00Z"


async def test_hold_lasts_10_minutes_at_the_slot_price(player, pitch):
    hold = await create_hold(player, pitch)

    assert (hold["status"], hold["amount"], hold["heldUntil"]) == ("held", "54.00", "2027-03-01T12:10:00Z")


async def test_50_concurrent_holds_give_one_hold(create_user, pitch):
    users = [await create_user() for _ in range(50)]

    responses = await asyncio.gather(*(request_hold(user, pitch) for user in users))

    assert Counter(map(get_error, responses)) == {(201, None): 1, (409, "slot_unavailable"): 49}


async def test_concurrent_holds_by_one_user_leave_one_live(player, pitch):
    holds = await asyncio.gather(*(create_hold(player, pitch, f"2027-03-05T{hour}:00:00Z") for hour in range(10, 20)))

    assert Counter([await get_booking_status(player, hold) for hold in holds]) == {"held": 1, "cancelled": 9}


async def test_users_requesting_each_others_slots_do_not_deadlock(operator, player, venue, pitch):
    other_pitch = await create_pitch(operator, venue, name="Pitch 2")
    await create_hold(player, pitch)
    await create_hold(operator, other_pitch)

    responses = await asyncio.gather(request_hold(player, other_pitch), request_hold(operator, pitch))

    assert [response.status_code for response in responses] == [409, 409]


async def test_holding_own_slot_returns_the_same_hold(player, pitch, clock):
    first_hold = await create_hold(player, pitch)
    clock.advance(minutes=5)

    assert await create_hold(player, pitch) == first_hold


async def test_new_hold_cancels_the_previous_one(player, pitch):
    first_hold = await create_hold(player, pitch)

    await create_hold(player, pitch, LATER_START)

    assert await get_booking_status(player, first_hold) == "cancelled"


async def test_refused_hold_keeps_the_previous_one(operator, player, pitch):
    first_hold = await create_hold(player, pitch)
    await create_hold(operator, pitch, LATER_START)

    await request_hold(player, pitch, LATER_START)

    assert get_json(await player.get("/me/hold"))["booking"] == first_hold


async def test_cancelled_hold_frees_its_slot(player, pitch):
    await cancel_booking(player, await create_hold(player, pitch))

    assert await get_slot_status(player, pitch) == "free"


async def test_released_hold_is_cancelled(player, pitch):
    hold = await create_hold(player, pitch)

    await player.delete(f"/bookings/{hold['id']}/hold")

    assert await get_booking_status(player, hold) == "cancelled"


async def test_releasing_leaves_a_paid_booking_unchanged(player, paid_booking):
    await player.delete(f"/bookings/{paid_booking['id']}/hold")

    assert await get_booking_status(player, paid_booking) == "paid"


async def test_lapsed_hold_is_expired_without_a_job(player, pitch, clock):
    hold = await create_hold(player, pitch)

    clock.advance(minutes=10)

    assert (await get_booking_status(player, hold), await get_slot_status(player, pitch)) == ("expired", "free")


async def test_lapsed_hold_can_be_taken_without_a_job(operator, player, pitch, clock):
    await create_hold(player, pitch)
    clock.advance(minutes=10)

    assert (await request_hold(operator, pitch)).status_code == 201


async def test_expiry_job_refreshes_open_slot_grids(operator, player, venue, pitch, clock, run_jobs, connect_socket):
    await create_hold(player, pitch)
    socket_client = await connect_socket(operator.token)
    await socket_client.call("topics:set", {"topics": [{"kind": "venue", "id": venue["id"]}]})
    clock.advance(minutes=10)

    await run_jobs()

    assert await socket_client.receive_event("change") == {"resources": ["slots"]}


@pytest.mark.parametrize(
    "starts_at",
    ["2027-03-05T19:30:00Z", "2027-03-01T11:00:00Z", "2027-03-05T23:00:00Z", "2028-04-05T18:00:00Z"],
    ids=["off_grid", "past", "outside_hours", "beyond_horizon"],
)
async def test_hold_returns_422_for_an_invalid_slot(player, pitch, starts_at):
    assert get_error(await request_hold(player, pitch, starts_at)) == (422, "invalid_slot")


async def test_slot_past_midnight_can_be_held(operator):
    venue = await create_venue(operator, openHours=build_open_hours("18:00", "02:00", weekdays=[5]))

    response = await request_hold(operator, await create_pitch(operator, venue), "2027-03-06T01:00:00Z")

    assert response.status_code == 201


async def test_hold_for_a_team_requires_its_manager(operator, player, pitch):
    team = await create_team(operator, members=[player])

    assert get_error(await request_hold(player, pitch, teamId=team["id"])) == (403, "forbidden")


async def test_database_rejects_overlapping_bookings(player, pitch, runtime):
    await cancel_booking(player, await create_hold(player, pitch))
    await create_hold(player, pitch)

    with pytest.raises(IntegrityError, match="ex_bookings_overlap"):
        async with runtime.database.begin() as tx:
            await tx.session.execute(update(Booking).values(status=BookingStatus.PAID))


async def test_slots_are_visible_but_not_bookable_without_a_payment_gateway(app, runtime, player, venue, pitch):
    app.state.runtime = replace(runtime, gateways=replace(runtime.gateways, payment=None))

    assert get_json(await player.get(f"/venues/{venue['id']}"))["isOnlineBookingAvailable"] is False
    assert await get_slot_status(player, pitch) == "free"
    assert get_error(await request_hold(player, pitch)) == (409, "online_booking_unavailable")
