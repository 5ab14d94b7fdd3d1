import asyncio
from collections import Counter
from uuid import uuid4

import pytest

from tests.assertions import get_error, get_items, get_json
from tests.factories.leagues import FUTURE_KICKOFF, build_team_names, create_league


async def test_14_teams_give_13_rounds_and_91_fixtures(admin):
    league = await create_league(admin, build_team_names(14))

    assert get_json(await league.generate_fixtures()) == {"roundCount": 13, "fixtureCount": 91}
    assert len(await league.list_fixtures()) == 91


async def test_13_teams_give_78_fixtures_with_6_at_home_and_one_bye_each(admin):
    league = await create_league(admin, build_team_names(13))

    assert get_json(await league.generate_fixtures()) == {"roundCount": 13, "fixtureCount": 78}
    assert list(Counter(await league.list_fixture_values("homeTeamId")).values()) == [6] * 13
    assert list(Counter(await league.list_fixture_values("awayTeamId")).values()) == [6] * 13


async def test_weekly_rounds_keep_local_time_across_daylight_saving_change(league):
    await league.generate_fixtures(firstKickoffAt="2027-10-19T19:00:00+01:00")

    expected = ["2027-10-19T18:00:00Z", "2027-10-26T18:00:00Z", "2027-11-02T19:00:00Z"]
    assert await league.list_fixture_values("startsAt") == expected


async def test_skipped_date_delays_later_rounds_by_one_interval(league):
    await league.generate_fixtures(daysBetweenRounds=3, skipDates=["2027-03-10"])

    expected = ["2027-03-07T10:30:00Z", "2027-03-13T10:30:00Z", "2027-03-16T10:30:00Z"]
    assert await league.list_fixture_values("startsAt") == expected


async def test_round_is_spread_across_kickoff_times(league):
    await league.add_named_team("Leyton")

    await league.generate_fixtures(kickoffTimes=["12:00", "10:30"], durationMinutes=60)

    assert (await league.list_fixture_values("endsAt"))[:2] == ["2027-03-07T11:30:00Z", "2027-03-07T13:00:00Z"]


async def test_preview_matches_generated_fixtures_and_stores_nothing(admin, league):
    body = {"firstKickoffAt": FUTURE_KICKOFF, "legCount": 2}
    plan = get_items(await admin.post(f"{league.path}/fixtures/preview", json=body))
    assert await league.list_fixtures() == []

    await league.generate_fixtures(**body)

    assert [{key: fixture[key] for key in plan[0]} for fixture in await league.list_fixtures()] == plan


async def test_generating_again_replaces_fixtures(league):
    await league.generate_fixtures()

    await league.generate_fixtures(legCount=2)

    assert await league.list_fixture_values("round") == [1, 2, 3, 4, 5, 6]


async def test_concurrent_generation_leaves_one_schedule(league):
    await asyncio.gather(*(league.generate_fixtures() for _ in range(4)))

    assert await league.list_fixture_values("round") == [1, 2, 3]


async def test_generation_is_refused_once_a_result_exists(league):
    await league.create_result("Bow", 1, 0, "Clapton")

    assert get_error(await league.generate_fixtures()) == (409, "result_exists")


async def test_pending_team_does_not_count_towards_minimum(admin, team):
    league = await create_league(admin, ["Bow"])
    await admin.post(f"{league.path}/teams", json={"teamId": team["id"]})

    assert get_error(await league.generate_fixtures()) == (409, "insufficient_teams")


@pytest.mark.parametrize(
    ("field", "value"),
    [("legCount", 3), ("firstKickoffAt", "2027-03-07T10:30:00"), ("daysBetweenRounds", 0), ("durationMinutes", 5)],
)
async def test_invalid_option_names_its_field(league, field, value):
    assert list((await league.generate_fixtures(**{field: value})).json()["fields"]) == [field]


async def test_unknown_venue_names_its_field(league):
    assert list((await league.generate_fixtures(venueId=str(uuid4()))).json()["fields"]) == ["venueId"]


async def test_fixture_list_pages_by_cursor(admin, league):
    await league.generate_fixtures()
    first_page = get_json(await admin.get(f"{league.path}/fixtures", params={"limit": 2}))

    items = get_items(await admin.get(f"{league.path}/fixtures", params={"cursor": first_page["nextCursor"]}))

    assert [fixture["round"] for fixture in items] == [3]
