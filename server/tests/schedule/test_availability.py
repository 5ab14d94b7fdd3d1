import pytest

from tests.assertions import get_error, get_json
from tests.factories.events import SUNDAY_KICKOFF, cancel_event, create_event, list_notifications, set_availability
from tests.factories.teams import join_team


async def get_event(user, event):
    return get_json(await user.get(f"/events/{event['id']}"))


async def request_availability(manager, event):
    return await manager.post(f"/events/{event['id']}/availability-requests")


async def test_changed_answer_counts_once(manager, player, event):
    await set_availability(player, event, "yes")
    await set_availability(player, event, "maybe")

    detail = await get_event(manager, event)

    assert (detail["availabilityCounts"], detail["noReplyCount"]) == ({"yes": 0, "no": 0, "maybe": 1}, 1)


async def test_event_lists_each_members_answer(manager, player, event):
    await set_availability(player, event, "no")

    members = (await get_event(manager, event))["members"]

    assert [(item["player"]["displayName"], item["answer"]) for item in members] == [
        ("Leah Novak", "no"),
        ("Priya Shah", None),
    ]


async def test_answer_is_accepted_until_the_start(player, event, clock):
    clock.set_time("2027-03-07T10:29:59Z")

    assert get_json(await set_availability(player, event, "yes"))["myAnswer"] == "yes"


async def test_answer_returns_409_at_the_start(player, event, clock):
    clock.set_time(SUNDAY_KICKOFF)

    assert get_error(await set_availability(player, event, "yes")) == (409, "availability_locked")


@pytest.fixture
async def started_event(player, event, clock):
    """An event to which the player answered Yes before it started."""
    get_json(await set_availability(player, event, "yes"))
    clock.set_time(SUNDAY_KICKOFF)
    return event


async def test_repeated_answer_succeeds_after_the_start(player, started_event):
    assert get_json(await set_availability(player, started_event, "yes"))["myAnswer"] == "yes"


async def test_changed_answer_returns_409_after_the_start(player, started_event):
    assert get_error(await set_availability(player, started_event, "no")) == (409, "availability_locked")


async def test_upcoming_event_omits_answer_of_former_member(manager, player, team, event):
    await set_availability(player, event, "yes")

    await player.delete(f"/teams/{team['id']}/members/{player.id}")

    assert (await get_event(manager, event))["availabilityCounts"]["yes"] == 0


async def test_attendance_ignores_later_membership_changes(create_user, manager, player, team, clock):
    event = await create_event(manager, team, "2027-03-02T19:00:00Z")
    await set_availability(player, event, "yes")
    clock.advance(days=2)

    await player.delete(f"/teams/{team['id']}/members/{player.id}")
    get_json(await join_team(await create_user(), team))

    detail = await get_event(manager, event)
    assert (detail["availabilityCounts"]["yes"], detail["noReplyCount"]) == (1, 1)


async def test_answer_sends_change_event_to_teammates(manager, player, event, connect_socket):
    socket_client = await connect_socket(manager.token)

    await set_availability(player, event, "yes")

    assert await socket_client.receive_event("change") == {"resources": ["events", "home"]}


async def test_manual_request_reaches_only_unanswered_members(create_user, manager, player, team, event):
    unanswered_member = await create_user()
    await join_team(unanswered_member, team)
    await set_availability(player, event, "maybe")

    await request_availability(manager, event)

    counts = [
        len(await list_notifications(user, "availabilityRequest")) for user in (manager, player, unanswered_member)
    ]
    assert counts == [0, 0, 1]


async def test_manual_request_returns_429_within_12_hours(manager, event, clock):
    await request_availability(manager, event)
    clock.advance(hours=11, minutes=59)

    response = await request_availability(manager, event)

    assert (*get_error(response), response.headers["Retry-After"]) == (429, "availability_request_limited", "60")


async def test_manual_request_is_allowed_after_12_hours(manager, event, clock):
    await request_availability(manager, event)
    clock.advance(hours=12)

    assert get_json(await request_availability(manager, event)) == {"recipientCount": 1}


async def test_automatic_request_is_sent_once_48_hours_before(player, event, clock, run_jobs):
    counts = []
    for current_time in ("2027-03-05T10:29:59Z", "2027-03-05T10:30:00Z", "2027-03-05T11:00:00Z"):
        clock.set_time(current_time)
        await run_jobs()
        counts.append(len(await list_notifications(player, "availabilityRequest")))

    assert counts == [0, 1, 1]


async def test_automatic_request_is_skipped_for_cancelled_event(manager, player, event, clock, run_jobs):
    await cancel_event(manager, event)
    clock.set_time("2027-03-05T10:30:00Z")

    await run_jobs()

    assert await list_notifications(player, "availabilityRequest") == []
