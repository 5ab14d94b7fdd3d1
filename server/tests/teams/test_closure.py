import asyncio
from uuid import UUID

from cornerflag.team_closure.service import close_team
from tests.assertions import get_error, get_items, get_json
from tests.factories.bookings import create_paid_booking
from tests.factories.events import create_event, list_notifications, list_reminders
from tests.factories.teams import create_team, join_team
from tests.factories.venues import create_pitch, create_venue
from tests.lock_waits import wait_until_blocked


async def test_closing_team_removes_members_reminders(manager, player):
    team = await create_team(manager, members=[player])
    await create_event(manager, team)

    get_json(await manager.delete(f"/teams/{team['id']}"))

    assert (get_items(await player.get("/me/teams")), await list_reminders(player)) == ([], [])


async def test_join_that_waits_for_a_closure_is_refused(manager, player, runtime):
    team = await create_team(manager)

    async with runtime.database.begin() as tx:
        await close_team(tx, team_id=UUID(team["id"]))
        join_task = asyncio.create_task(join_team(player, team))
        await wait_until_blocked(tx, join_task)

    assert get_error(await join_task) == (404, "invite_not_found")


async def test_customer_is_told_that_the_closed_teams_booking_remains(manager, player, payment_gateway):
    team = await create_team(manager)
    pitch = await create_pitch(player, await create_venue(player))
    booking = await create_paid_booking(manager, pitch, payment_gateway, teamId=team["id"])

    get_json(await manager.delete(f"/teams/{team['id']}"))

    notifications = await list_notifications(manager, "booking")
    assert [(item["title"], item["link"]) for item in notifications] == [
        ("Your pitch is still booked", f"bookings/{booking['id']}")
    ]
