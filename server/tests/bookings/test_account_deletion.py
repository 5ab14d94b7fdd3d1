import asyncio
from uuid import UUID

import pytest

from cornerflag.bookings.state import lock_booking
from cornerflag.gateways.payment import IntentStatus
from cornerflag.teams.locks import lock_teams
from tests.assertions import get_items, get_json
from tests.factories.bookings import confirm_payment, create_paid_booking, get_booking_status, get_slot_status
from tests.factories.teams import create_team
from tests.lock_waits import wait_until_blocked


@pytest.fixture
async def teammate(create_user):
    return await create_user("Ana Duarte")


@pytest.fixture
async def team(player, teammate):
    return await create_team(player, members=[teammate])


@pytest.fixture
async def team_booking(player, pitch, team, payment_gateway):
    return await create_paid_booking(player, pitch, payment_gateway, teamId=team["id"])


async def test_job_refunds_every_cancellable_booking(player, pitch, paid_booking, payment_gateway, clock, run_jobs):
    await create_paid_booking(player, pitch, payment_gateway, "2027-03-12T19:00:00Z")
    clock.set_time("2027-03-04T18:59:59Z")

    get_json(await player.delete("/me"))
    await run_jobs()

    assert payment_gateway.refunds == ["54.00 GBP", "54.00 GBP"]


async def test_booking_exactly_24_hours_ahead_stays_paid(operator, player, paid_booking, clock):
    clock.set_time("2027-03-04T19:00:00Z")

    get_json(await player.delete("/me"))

    assert await get_booking_status(operator, paid_booking) == "paid"


async def test_booking_of_another_user_stays_paid(player, teammate, team_booking):
    get_json(await teammate.delete("/me"))

    assert await get_booking_status(player, team_booking) == "paid"


async def test_booked_slot_becomes_free(operator, player, pitch, paid_booking):
    get_json(await player.delete("/me"))

    assert await get_slot_status(operator, pitch) == "free"


async def test_operator_is_notified(operator, player, paid_booking, clock):
    clock.advance(minutes=1)

    get_json(await player.delete("/me"))

    assert get_items(await operator.get("/me/notifications"))[0]["title"] == "Booking cancelled"


async def test_teammate_is_notified(player, teammate, team_booking, clock):
    clock.advance(minutes=1)

    get_json(await player.delete("/me"))

    assert "cancelled" in get_items(await teammate.get("/me/notifications"))[0]["title"].lower()


@pytest.mark.parametrize("path", ["/me/agenda", "/me/reminders"])
async def test_team_event_is_removed_for_teammate(player, teammate, team_booking, path):
    get_json(await player.delete("/me"))

    assert get_items(await teammate.get(path)) == []


async def test_held_slot_becomes_free(operator, player, pitch, authorized_hold):
    get_json(await player.delete("/me"))

    assert await get_slot_status(operator, pitch) == "free"


async def test_job_voids_authorization_of_hold(player, authorized_hold, payment_gateway, clock, run_jobs):
    get_json(await player.delete("/me"))
    clock.advance(minutes=10)

    await run_jobs()

    assert [record.intent.status for record in payment_gateway.records.values()] == [IntentStatus.VOIDED]


async def test_job_refunds_capture_that_was_pending(player, authorized_hold, payment_gateway, clock, run_jobs):
    payment_gateway.timeout_counts["capture"] = 1
    await confirm_payment(player, authorized_hold)
    get_json(await player.delete("/me"))
    clock.advance(minutes=1)

    await run_jobs()

    assert (payment_gateway.charges, payment_gateway.refunds) == (["54.00 GBP"], ["54.00 GBP"])


async def test_deletion_does_not_deadlock_with_settlement(runtime, operator, player, team, team_booking):
    async with runtime.database.begin() as tx:
        await lock_booking(tx, UUID(team_booking["id"]))
        deletion_task = asyncio.create_task(player.delete("/me"))
        await wait_until_blocked(tx, deletion_task)
        await lock_teams(tx, team_ids=[UUID(team["id"])])

    get_json(await deletion_task)

    assert await get_booking_status(operator, team_booking) == "refunded"
