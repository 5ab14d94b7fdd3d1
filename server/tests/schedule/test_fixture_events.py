import pytest

from tests.assertions import get_error, get_json
from tests.factories.events import (
    SUNDAY_KICKOFF,
    list_events,
    list_feed_entries,
    list_notifications,
    list_reminder_times,
    list_reminders,
    set_availability,
    update_event,
)
from tests.factories.leagues import create_league
from tests.factories.teams import create_team
from tests.factories.venues import create_venue


@pytest.fixture
async def league(create_user, manager, team):
    league = await create_league(await create_user(), ["Clapton Rovers"])
    await league.add_registered_team(team, manager)
    return league


@pytest.fixture
async def fixture(league):
    return await league.create_fixture("Marsh Athletic", "Clapton Rovers", SUNDAY_KICKOFF)


@pytest.fixture
async def fixture_event(player, team, fixture):
    [event] = await list_events(player, team)
    return event


async def move_fixture(league, fixture, starts_at, **fields):
    get_json(await league.admin.post(f"/fixtures/{fixture['id']}/move", json={"startsAt": starts_at, **fields}))


async def test_reminders_target_the_fixture_and_name_the_opponent(player, fixture):
    reminders = await list_reminders(player)

    assert [(item["targetType"], item["targetId"], item["title"]) for item in reminders] == [
        ("fixture", fixture["id"], "Marsh Athletic vs Clapton Rovers")
    ] * 2


async def test_member_of_both_teams_gets_one_pair_of_reminders(league, player):
    await league.add_registered_team(await create_team(player, "Bow United"), player)

    await league.create_fixture("Marsh Athletic", "Bow United", SUNDAY_KICKOFF)

    assert len(await list_reminders(player)) == 2


async def test_move_leaves_only_the_new_reminders(league, player, fixture):
    await move_fixture(league, fixture, "2027-03-07T14:00:00Z")

    assert await list_reminder_times(player) == ["2027-03-06T14:00:00Z", "2027-03-07T12:00:00Z"]


async def test_reminder_text_uses_the_venue_timezone(league, player, fixture):
    venue = await create_venue(league.admin, timezone="Europe/Paris")

    await move_fixture(league, fixture, SUNDAY_KICKOFF, venueId=venue["id"])

    assert (await list_reminders(player))[0]["body"] == "Sun 7 Mar, 11:30 at Canalside Arena. Can you make it?"


@pytest.mark.parametrize(
    ("method", "suffix", "expected_prefix"),
    [("POST", "/postpone", "Postponed"), ("POST", "/cancel", "Cancelled"), ("DELETE", "", "Cancelled")],
)
async def test_called_off_fixture_replaces_reminders_with_one_mail(
    league, player, fixture, run_jobs, mail_gateway, method, suffix, expected_prefix
):
    get_json(await league.admin.request(method, f"/fixtures/{fixture['id']}{suffix}"))
    await run_jobs()

    assert await list_reminders(player) == []
    assert [mail.subject for mail in mail_gateway.list_mails(player.email)] == [
        f"{expected_prefix}: Marsh Athletic vs Clapton Rovers"
    ]


async def test_rescheduled_fixture_restores_reminders(league, player, fixture):
    await league.admin.post(f"/fixtures/{fixture['id']}/postpone")

    await move_fixture(league, fixture, "2027-03-14T10:30:00Z")

    assert await list_reminder_times(player) == ["2027-03-13T10:30:00Z", "2027-03-14T08:30:00Z"]


async def test_result_keeps_answers(league, player, team, fixture, fixture_event, clock):
    await set_availability(player, fixture_event, "yes")
    clock.advance(days=7)

    get_json(await league.put_result(fixture, 2, 1))

    [event] = await list_events(player, team, period="past")
    assert (event["status"], event["myAnswer"], event["fixture"]["homeGoals"]) == ("played", "yes", 2)


async def test_generated_fixtures_send_one_notification_and_no_mail(league, player, run_jobs, mail_gateway):
    get_json(await league.generate_fixtures(legCount=2))
    await run_jobs()

    assert (len(await list_notifications(player, "schedule")), mail_gateway.list_mails(player.email)) == (1, [])


async def test_moving_fixture_event_returns_409(manager, fixture_event):
    response = await manager.patch(f"/events/{fixture_event['id']}", json={"startsAt": "2027-03-07T14:00:00Z"})

    assert get_error(response) == (409, "event_linked")


async def test_league_feed_omits_the_teams_private_details(client, league, manager, fixture_event):
    await update_event(manager, fixture_event, title="Must win", note="Press their left back")

    [entry] = await list_feed_entries(client, league.admin, leagueId=league.id)

    assert (entry["SUMMARY"], entry.get("DESCRIPTION")) == ("Marsh Athletic vs Clapton Rovers", None)
