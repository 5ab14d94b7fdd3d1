from uuid import UUID

import pytest

from cornerflag.models.event import TeamEvent
from tests.assertions import get_error, get_json
from tests.factories.leagues import FUTURE_KICKOFF, create_league


async def move_fixture(admin, fixture, starts_at, **fields):
    return await admin.post(f"/fixtures/{fixture['id']}/move", json={"startsAt": starts_at, **fields})


async def test_team_cannot_play_itself(league):
    assert list((await league.post_fixture("Bow", "Bow")).json()["fields"]) == ["awayTeamId"]


async def test_fixture_needs_teams_of_the_league(league, team):
    response = await league.post_fixture("Bow", "Clapton", homeTeamId=team["id"])

    assert list(response.json()["fields"]) == ["homeTeamId"]


async def test_moving_postponed_fixture_schedules_it_with_the_same_duration(admin, league):
    fixture = await league.create_fixture("Bow", "Clapton", durationMinutes=60)
    await admin.post(f"/fixtures/{fixture['id']}/postpone")

    await move_fixture(admin, fixture, "2027-03-10T19:00:00Z")

    [moved] = await league.list_fixtures()
    assert (moved["status"], moved["endsAt"]) == ("scheduled", "2027-03-10T20:00:00Z")


@pytest.mark.parametrize(
    ("starts_at", "allow_overlap", "expected_status"),
    [("2027-03-07T11:59:00Z", False, 409), ("2027-03-07T11:59:00Z", True, 204), ("2027-03-07T12:00:00Z", False, 204)],
)
async def test_overlapping_move_needs_allow_overlap(admin, league, starts_at, allow_overlap, expected_status):
    await league.create_fixture("Dalston", "Bow", FUTURE_KICKOFF)
    fixture = await league.create_fixture("Bow", "Clapton")

    assert (await move_fixture(admin, fixture, starts_at, allowOverlap=allow_overlap)).status_code == expected_status


async def test_overlap_is_detected_across_leagues(admin, league, team, manager):
    other_league = await create_league(admin, ["Wick"])
    await other_league.add_registered_team(team, manager)
    await other_league.create_fixture("Wick", "Marsh")
    await league.add_registered_team(team, manager)

    assert get_error(await league.post_fixture("Marsh", "Bow", allowOverlap=False)) == (409, "fixture_overlap")


@pytest.mark.parametrize(("method", "suffix"), [("POST", "/move"), ("POST", "/postpone"), ("DELETE", "")])
async def test_played_fixture_cannot_be_rescheduled_or_deleted(admin, league, method, suffix):
    fixture = await league.create_result("Bow", 1, 0, "Clapton")

    response = await admin.request(method, f"/fixtures/{fixture['id']}{suffix}", json={"startsAt": FUTURE_KICKOFF})

    assert get_error(response) == (409, "result_exists")


@pytest.mark.parametrize(("action", "expected_status"), [("postpone", "postponed"), ("cancel", "cancelled")])
async def test_round_action_skips_results_and_other_rounds(admin, league, action, expected_status):
    await league.create_result("Bow", 1, 0, "Clapton")
    await league.create_fixture("Dalston", "Bow", FUTURE_KICKOFF)
    await league.create_fixture("Clapton", "Dalston", "2027-03-14T10:30:00Z", round=2)

    await admin.post(f"{league.path}/rounds/1/{action}")

    assert await league.list_fixture_values("status") == ["played", expected_status, "scheduled"]


async def test_moved_round_keeps_local_kickoff_times(admin, league):
    await league.create_fixture("Bow", "Clapton", "2027-03-07T10:30:00Z")
    await league.create_fixture("Dalston", "Bow", "2027-03-07T14:00:00Z")

    await admin.post(f"{league.path}/rounds/1/move", json={"date": "2027-04-04"})

    assert await league.list_fixture_values("startsAt") == ["2027-04-04T09:30:00Z", "2027-04-04T13:00:00Z"]


async def test_moving_round_onto_another_round_reports_overlap(admin, league):
    await league.generate_fixtures()

    response = await admin.post(f"{league.path}/rounds/1/move", json={"date": "2027-03-14"})

    assert get_error(response) == (409, "fixture_overlap")


@pytest.mark.parametrize(("round_number", "expected_status"), [(7, 404), (0, 422), (2**40, 422)])
async def test_unknown_round_is_refused(admin, league, round_number, expected_status):
    assert (await admin.post(f"{league.path}/rounds/{round_number}/postpone")).status_code == expected_status


async def test_deleted_fixture_leaves_the_calendar(admin, league):
    fixture = await league.create_fixture("Bow", "Clapton")

    await admin.delete(f"/fixtures/{fixture['id']}")

    assert await league.list_fixtures() == []


async def test_team_event_follows_a_moved_fixture(admin, league, team, manager, runtime):
    await league.add_registered_team(team, manager)
    fixture = await league.create_fixture("Bow", "Marsh", FUTURE_KICKOFF)

    await move_fixture(admin, fixture, "2027-03-10T19:00:00Z")

    event_id = get_json(await manager.get(f"/fixtures/{fixture['id']}"))["myEventId"]
    async with runtime.database.begin() as tx:
        event = await tx.session.get_one(TeamEvent, UUID(event_id))
    assert event.starts_at.isoformat() == "2027-03-10T19:00:00+00:00"
