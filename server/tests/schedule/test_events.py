from uuid import uuid4

import pytest

from tests.assertions import get_error, get_json
from tests.factories.events import (
    build_event,
    cancel_event,
    create_event,
    list_events,
    list_notifications,
    update_event,
)
from tests.factories.venues import create_venue


async def list_start_times(user, team):
    return [event["startsAt"] for event in await list_events(user, team)]


async def test_create_event_normalizes_typed_text(manager, team):
    event = await create_event(manager, team, title="  Cup \n final ", location="  ", note=" Red kit ")

    assert (event["title"], event["locationName"], event["note"]) == ("Cup final", None, "Red kit")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", " "),
        ("endsAt", "2027-03-07T10:30:00Z"),
        ("endsAt", "2027-04-07T10:30:00Z"),
        ("startsAt", "2027-03-07T10:30:00"),
        ("venueId", "00000000-0000-4000-8000-000000000000"),
        ("weekCount", 53),
        ("meetMinutesBefore", -5),
    ],
)
async def test_create_event_returns_422_naming_the_field(manager, team, field, value):
    response = await manager.post(f"/teams/{team['id']}/events", json=build_event(**{field: value}))

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


async def test_create_event_returns_422_for_closed_venue(manager, team):
    venue = await create_venue(manager)
    get_json(await manager.delete(f"/venues/{venue['id']}"))

    response = await manager.post(f"/teams/{team['id']}/events", json=build_event(venueId=venue["id"]))

    assert get_error(response) == (422, "invalid_input")


async def test_event_stays_editable_after_its_venue_closes(manager, team):
    venue = await create_venue(manager)
    event = await create_event(manager, team, venueId=venue["id"])
    get_json(await manager.delete(f"/venues/{venue['id']}"))

    assert (await update_event(manager, event, title="Cup final", venueId=venue["id"]))["title"] == "Cup final"


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/teams/{team_id}/events"),
        ("PATCH", "/events/{event_id}"),
        ("POST", "/events/{event_id}/cancel"),
        ("POST", "/events/{event_id}/availability-requests"),
    ],
)
async def test_manager_action_returns_403_for_player(player, team, event, method, path):
    response = await player.request(method, path.format(team_id=team["id"], event_id=event["id"]), json=build_event())

    assert get_error(response) == (403, "forbidden")


async def test_get_event_returns_403_outside_the_team(create_user, event):
    unrelated_user = await create_user()

    assert get_error(await unrelated_user.get(f"/events/{event['id']}")) == (403, "forbidden")


async def test_get_event_returns_404_for_unknown_id(player):
    assert get_error(await player.get(f"/events/{uuid4()}")) == (404, "not_found")


async def test_weekly_event_keeps_local_time_across_clock_change(manager, team):
    await create_event(manager, team, "2027-03-23T19:00:00Z", weekCount=2)

    assert await list_start_times(manager, team) == ["2027-03-23T19:00:00Z", "2027-03-30T18:00:00Z"]


async def test_weekly_event_notifies_members_once(manager, player, team):
    await create_event(manager, team, weekCount=10)

    notifications = await list_notifications(player, "schedule")

    assert [item["title"] for item in notifications] == ["New: Friendly · Marsh Athletic, and 9 more"]


async def test_new_event_notification_asks_for_an_answer(player, event):
    [notification] = await list_notifications(player, "schedule")

    assert (notification["body"], notification["answerEventId"]) == (
        "Sun 7 Mar, 10:30 at Victoria Park. Can you make it?",
        event["id"],
    )


async def test_new_start_keeps_duration(manager, event):
    moved_event = await update_event(manager, event, startsAt="2027-03-07T14:00:00Z")

    assert moved_event["endsAt"] == "2027-03-07T15:30:00Z"


async def test_null_clears_only_optional_details(manager, event):
    updated_event = await update_event(manager, event, title=None, startsAt=None, location=None)

    assert (updated_event["title"], updated_event["location"]) == ("Friendly", None)


@pytest.mark.parametrize(
    ("scope", "expected_last_start"), [("this", "2027-03-30T18:00:00Z"), ("thisAndLater", "2027-03-31T19:00:00Z")]
)
async def test_move_applies_to_occurrences_in_scope(manager, team, scope, expected_last_start):
    await create_event(manager, team, "2027-03-16T19:00:00Z", weekCount=3)
    second_event = (await list_events(manager, team))[1]

    await update_event(manager, second_event, startsAt="2027-03-24T20:00:00Z", scope=scope)

    assert await list_start_times(manager, team) == [
        "2027-03-16T19:00:00Z",
        "2027-03-24T20:00:00Z",
        expected_last_start,
    ]


async def test_cancel_applies_to_later_occurrences(manager, team):
    await create_event(manager, team, weekCount=3)

    await cancel_event(manager, (await list_events(manager, team))[1], scope="thisAndLater")

    assert [event["status"] for event in await list_events(manager, team)] == ["scheduled", "cancelled", "cancelled"]


async def test_update_returns_409_for_cancelled_event(manager, event):
    await cancel_event(manager, event)

    response = await manager.patch(f"/events/{event['id']}", json={"title": "Cup final"})

    assert get_error(response) == (409, "event_cancelled")


async def test_past_period_lists_finished_events_latest_first(manager, team, clock):
    await create_event(manager, team, weekCount=3)
    clock.set_time("2027-03-21T11:00:00Z")

    events = await list_events(manager, team, period="past")

    assert [event["startsAt"] for event in events] == ["2027-03-14T10:30:00Z", "2027-03-07T10:30:00Z"]


async def test_agenda_pages_by_cursor(manager, team):
    await create_event(manager, team, weekCount=3)
    first_page = get_json(await manager.get("/me/agenda", params={"limit": 2}))

    second_page = get_json(await manager.get("/me/agenda", params={"cursor": first_page["nextCursor"]}))

    assert [item["event"]["startsAt"] for item in second_page["items"]] == ["2027-03-21T10:30:00Z"]
