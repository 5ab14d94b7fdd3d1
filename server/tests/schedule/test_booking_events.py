import pytest

from tests.assertions import get_error, get_json
from tests.factories.bookings import cancel_booking, create_hold, create_paid_booking
from tests.factories.events import list_events, list_feed_entries, list_notifications, list_reminders
from tests.factories.venues import create_pitch, create_venue


@pytest.fixture
async def pitch(create_user):
    operator = await create_user()
    return await create_pitch(operator, await create_venue(operator))


@pytest.fixture
async def own_booking(player, pitch, payment_gateway):
    return await create_paid_booking(player, pitch, payment_gateway)


@pytest.fixture
async def team_booking(manager, team, pitch, payment_gateway):
    return await create_paid_booking(manager, pitch, payment_gateway, teamId=team["id"])


async def get_home_schedule(user):
    return get_json(await user.get("/me/home"))["schedule"]


async def test_paid_booking_shows_on_home_with_its_reminders(player, own_booking):
    booking = (await get_home_schedule(player))["featured"]["booking"]

    assert (booking["locationName"], booking["reminderLeadHours"]) == ("Canalside Arena · Pitch 1", [24, 2])


async def test_hold_does_not_show_on_home(player, pitch):
    await create_hold(player, pitch)

    assert await get_home_schedule(player) == {"featured": None, "upcoming": []}


async def test_booking_reminder_links_to_the_receipt(player, own_booking, clock, run_jobs):
    clock.set_time("2027-03-04T19:00:00Z")

    await run_jobs()

    [notification] = await list_notifications(player, "reminder")
    assert (notification["body"], notification["link"]) == (
        "Fri 5 Mar, 19:00 at Canalside Arena · Pitch 1.",
        f"bookings/{own_booking['id']}",
    )


async def test_team_booking_gives_each_member_one_pair_of_reminders(manager, player, team_booking):
    target_types = [[item["targetType"] for item in await list_reminders(user)] for user in (manager, player)]

    assert target_types == [["booking", "booking"], ["booking", "booking"]]


async def test_team_booking_shows_once_on_home(manager, team_booking):
    schedule = await get_home_schedule(manager)

    assert (schedule["featured"]["event"]["bookingId"], schedule["upcoming"]) == (team_booking["id"], [])


async def test_refund_removes_the_event_and_all_reminders(manager, player, team, team_booking):
    get_json(await cancel_booking(manager, team_booking))

    assert [await list_events(player, team), await list_reminders(player), await list_reminders(manager)] == [
        [],
        [],
        [],
    ]


async def test_cancelling_booking_event_returns_409(manager, team, team_booking):
    [event] = await list_events(manager, team)

    assert get_error(await manager.post(f"/events/{event['id']}/cancel")) == (409, "event_linked")


async def test_refunded_booking_is_cancelled_in_the_feed(client, player, own_booking):
    get_json(await cancel_booking(player, own_booking))

    [entry] = await list_feed_entries(client, player)

    assert (entry["STATUS"], entry.sequence) == ("CANCELLED", 1)
