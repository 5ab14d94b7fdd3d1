import asyncio
from uuid import UUID

import pytest

from cornerflag.access.league_roles import lock_open_league
from cornerflag.league_entries.withdrawal import withdraw_team_from_leagues
from tests.assertions import get_error, get_items, get_json
from tests.factories.leagues import FUTURE_KICKOFF, build_team_names, create_league
from tests.factories.teams import create_team, join_team
from tests.factories.users import MONTEVIDEO_ID


async def invite_team(league, team):
    return await league.admin.post(f"{league.path}/teams", json={"teamId": team["id"]})


async def request_entry(user, league, team):
    return await user.post(f"{league.path}/entry-requests", json={"teamId": team["id"]})


async def get_entry_statuses(user, league):
    return {entry["team"]["name"]: entry["status"] for entry in get_json(await user.get(league.path))["entries"]}


async def withdraw_team(league, team_name, *, keep_results):
    path = f"{league.path}/teams/{league.team_ids[team_name]}/withdraw"
    get_json(await league.admin.post(path, json={"keepResults": keep_results}))


async def test_invited_team_is_pending_until_its_manager_accepts(league, team, manager):
    assert get_json(await invite_team(league, team))["status"] == "pending"

    await manager.post(f"{league.path}/teams/{team['id']}/accept")

    assert (await get_entry_statuses(manager, league))["Marsh"] == "accepted"


async def test_team_that_the_admin_manages_is_accepted_at_once(admin, league):
    assert get_json(await invite_team(league, await create_team(admin)))["status"] == "accepted"


async def test_admin_cannot_accept_own_invite(admin, league, team):
    await invite_team(league, team)

    assert get_error(await admin.post(f"{league.path}/teams/{team['id']}/accept")) == (403, "forbidden")


async def test_manager_cannot_accept_own_request(league, team, manager):
    await request_entry(manager, league, team)

    assert get_error(await manager.post(f"{league.path}/teams/{team['id']}/accept")) == (403, "forbidden")


@pytest.mark.parametrize(("action", "expected_status"), [("accept", "accepted"), ("decline", None)])
async def test_admin_answers_entry_request(admin, league, team, manager, action, expected_status):
    get_json(await request_entry(manager, league, team))

    await admin.post(f"{league.path}/teams/{team['id']}/{action}")

    assert (await get_entry_statuses(admin, league)).get("Marsh") == expected_status


async def test_player_cannot_request_entry(league, team, create_user):
    player = await create_user()
    await join_team(player, team)

    assert get_error(await request_entry(player, league, team)) == (403, "forbidden")


async def test_unrelated_user_sees_neither_pending_entries_nor_claim_codes(league, team, create_user):
    await invite_team(league, team)
    unrelated_user = await create_user()

    entries = get_json(await unrelated_user.get(league.path))["entries"]

    assert [entry["claimCode"] for entry in entries] == [None, None, None]


async def test_second_invite_is_a_duplicate(league, team):
    await invite_team(league, team)

    assert get_error(await invite_team(league, team)) == (409, "duplicate_league_team")


async def test_name_that_differs_only_in_case_and_accents_is_a_duplicate(admin, league):
    assert get_error(await admin.post(f"{league.path}/teams", json={"name": " bów"})) == (409, "duplicate_league_team")


async def test_adding_a_team_needs_an_id_or_a_name(admin, league):
    assert get_error(await admin.post(f"{league.path}/teams", json={})) == (422, "invalid_input")


async def test_concurrent_additions_stop_at_32_teams(admin):
    league = await create_league(admin, build_team_names(31))

    responses = await asyncio.gather(
        *(admin.post(f"{league.path}/teams", json={"name": name}) for name in ("Bow", "Wick", "Poplar"))
    )

    assert sorted(map(get_error, responses)) == [(201, None), (409, "league_full"), (409, "league_full")]


async def test_candidates_omit_entered_and_unclaimed_teams(admin, league, team, manager):
    await create_league(manager, ["Wick"])
    await create_team(manager, "Poplar")
    await invite_team(league, team)

    candidates = get_items(await admin.get(f"{league.path}/team-candidates"))

    assert [candidate["name"] for candidate in candidates] == ["Poplar"]


async def test_candidates_page_from_the_leagues_city_into_others(admin, league, manager):
    await create_team(manager, "Aguada Rovers", cityId=MONTEVIDEO_ID)
    await create_team(manager, "Poplar Rovers")
    path = f"{league.path}/team-candidates"
    first_page = get_json(await admin.get(path, params={"query": "rovers", "limit": 1}))

    second_page = get_json(await admin.get(path, params={"query": "rovers", "cursor": first_page["nextCursor"]}))

    assert [team["cityName"] for team in first_page["items"] + second_page["items"]] == ["London", "Montevideo"]


async def test_candidate_search_does_not_wait_for_a_write_to_the_league(admin, league, runtime):
    async with runtime.database.begin() as tx:
        await lock_open_league(tx, UUID(league.id))

        assert (await admin.get(f"{league.path}/team-candidates")).status_code == 200


async def test_claim_code_in_lower_case_makes_the_caller_manager(league, manager):
    entry = await league.add_named_team("Wick")

    await manager.post("/teams/claim", json={"claimCode": f" {entry['claimCode'].lower()}"})

    assert get_json(await manager.get(f"/teams/{entry['teamId']}"))["myRole"] == "manager"


async def test_claim_code_works_once(league, manager, create_user):
    body = {"claimCode": (await league.add_named_team("Wick"))["claimCode"]}
    other_user = await create_user()

    responses = await asyncio.gather(*(user.post("/teams/claim", json=body) for user in (manager, other_user)))

    assert sorted(map(get_error, responses)) == [(200, None), (404, "claim_code_not_found")]


async def test_admin_renames_unclaimed_team(admin, league):
    await admin.put(f"{league.path}/teams/{league.team_ids['Bow']}/name", json={"name": "Bow United"})

    assert await league.list_standings() == [("Bow United",), ("Clapton",), ("Dalston",)]


async def test_admin_cannot_rename_registered_team(admin, league, team, manager):
    await league.add_registered_team(team, manager)

    assert (await admin.put(f"{league.path}/teams/{team['id']}/name", json={"name": "Wick"})).status_code == 403


async def test_withdrawal_that_keeps_results_cancels_only_unplayed_fixtures(league):
    await league.create_result("Bow", 0, 1, "Clapton")
    await league.create_fixture("Dalston", "Bow", FUTURE_KICKOFF)

    await withdraw_team(league, "Bow", keep_results=True)

    assert await league.list_fixture_values("status") == ["played", "cancelled"]
    expected = [("Clapton", 3, False), ("Dalston", 0, False), ("Bow", 0, True)]
    assert await league.list_standings("points", "isWithdrawn") == expected


async def test_withdrawal_without_results_removes_team_and_opponents_points(league):
    await league.create_result("Bow", 0, 1, "Clapton")

    await withdraw_team(league, "Bow", keep_results=False)

    assert await league.list_standings("points") == [("Clapton", 0), ("Dalston", 0)]


async def test_withdrawal_before_any_fixture_deletes_the_entry(admin, league):
    await withdraw_team(league, "Bow", keep_results=True)

    assert list(await get_entry_statuses(admin, league)) == ["Clapton", "Dalston"]


async def test_withdrawn_unclaimed_team_is_reinstated_at_once(league):
    await league.create_fixture("Bow", "Clapton")
    await withdraw_team(league, "Bow", keep_results=True)

    assert get_json(await invite_team(league, {"id": league.team_ids["Bow"]}))["status"] == "accepted"


async def test_fixture_of_withdrawn_team_cannot_be_rescheduled(admin, league):
    fixture = await league.create_fixture("Bow", "Clapton")
    await withdraw_team(league, "Bow", keep_results=True)

    response = await admin.post(f"/fixtures/{fixture['id']}/move", json={"startsAt": FUTURE_KICKOFF})

    assert get_error(response) == (409, "team_withdrawn")


async def test_closing_team_is_withdrawn_from_every_league(admin, league, team, manager, runtime):
    await league.add_registered_team(team, manager)
    await league.create_result("Marsh", 1, 0, "Bow")
    other_league = await create_league(admin)
    await invite_team(other_league, team)

    async with runtime.database.begin() as tx:
        await withdraw_team_from_leagues(tx, team_id=UUID(team["id"]))

    assert (await league.list_standings("points", "isWithdrawn"))[0] == ("Marsh", 3, True)
    assert await get_entry_statuses(admin, other_league) == {}
