import asyncio
from uuid import uuid4

import pytest

from tests.assertions import get_error, get_items, get_json
from tests.factories.leagues import FUTURE_KICKOFF, create_league
from tests.factories.teams import create_team
from tests.factories.users import LONDON_ID, MONTEVIDEO_ID

LEAGUE_BODY = {"name": "Hackney League", "season": "2027", "cityId": LONDON_ID}
ADMIN_ROUTES = [
    "PUT {league}",
    "DELETE {league}",
    "POST {league}/admins",
    "DELETE {league}/admins/{team_id}",
    "GET {league}/team-candidates",
    "POST {league}/teams",
    "GET {league}/teams/{team_id}/players",
    "PUT {league}/teams/{team_id}/name",
    "POST {league}/teams/{team_id}/accept",
    "POST {league}/teams/{team_id}/decline",
    "POST {league}/teams/{team_id}/withdraw",
    "POST {league}/fixtures",
    "POST {league}/fixtures/preview",
    "POST {league}/fixtures/generate",
    "POST {league}/results",
    "POST {league}/rounds/1/move",
    "POST {league}/rounds/1/postpone",
    "POST {league}/rounds/1/cancel",
    "POST {league}/points-adjustments",
    "DELETE {league}/points-adjustments/{team_id}",
    "DELETE {fixture}",
    "PUT {fixture}/result",
    "DELETE {fixture}/result",
    "POST {fixture}/walkover",
    "POST {fixture}/move",
    "POST {fixture}/postpone",
    "POST {fixture}/cancel",
]


async def search_league_names(user, query=""):
    return [league["name"] for league in get_items(await user.get("/leagues", params={"query": query}))]


async def test_team_manager_gets_403_on_every_admin_route(league, team, manager):
    await league.add_registered_team(team, manager)
    fixture = await league.create_fixture("Marsh", "Bow")
    parameters = {"league": league.path, "fixture": f"/fixtures/{fixture['id']}", "team_id": league.team_ids["Bow"]}

    statuses = {
        route: (await manager.request(*route.format(**parameters).split(), json={})).status_code
        for route in ADMIN_ROUTES
    }

    assert statuses == dict.fromkeys(ADMIN_ROUTES, 403)


@pytest.mark.parametrize("suffix", ["", "/admins", "/fixtures", "/standings", "/top-scorers", "/rounds/1/fixtures"])
async def test_unknown_league_returns_404(admin, suffix):
    assert get_error(await admin.get(f"/leagues/{uuid4()}{suffix}")) == (404, "not_found")


async def test_draw_cannot_be_worth_more_than_a_win(admin):
    response = await admin.post("/leagues", json={**LEAGUE_BODY, "pointsWin": 2, "pointsDraw": 3})

    assert list(response.json()["fields"]) == ["pointsDraw"]


async def test_editing_points_recalculates_standings(admin, league):
    await league.create_result("Bow", 1, 0, "Clapton")

    await admin.put(league.path, json={**LEAGUE_BODY, "pointsWin": 2})

    assert (await league.list_standings("points"))[0] == ("Bow", 2)


async def test_added_admin_can_remove_the_creator(admin, league, manager):
    await admin.post(f"{league.path}/admins", json={"userId": manager.id})

    await manager.delete(f"{league.path}/admins/{admin.id}")

    assert [user["displayName"] for user in get_items(await admin.get(f"{league.path}/admins"))] == ["Priya Shah"]


async def test_unrelated_friends_only_player_cannot_be_made_admin(admin, league, create_user):
    private_player = await create_user(visibility="friends")

    response = await admin.post(f"{league.path}/admins", json={"userId": private_player.id})

    assert get_error(response) == (403, "private_player")


async def test_friends_only_teammate_can_be_made_admin(admin, league, create_user):
    teammate = await create_user(visibility="friends")
    await create_team(admin, members=[teammate])

    await admin.post(f"{league.path}/admins", json={"userId": teammate.id})

    assert get_json(await teammate.get(league.path))["isAdmin"] is True


async def test_admins_who_leave_concurrently_keep_one_admin(admin, league, manager):
    await admin.post(f"{league.path}/admins", json={"userId": manager.id})

    responses = await asyncio.gather(*(user.delete(f"{league.path}/admins/{user.id}") for user in (admin, manager)))

    assert [get_error(response) for response in responses if response.is_error] == [(409, "last_admin")]


async def test_closed_league_keeps_results_and_cancels_other_fixtures(admin, league):
    await league.create_result("Bow", 1, 0, "Clapton")
    await league.create_fixture("Bow", "Dalston", FUTURE_KICKOFF)

    await admin.delete(league.path)

    assert await league.list_fixture_values("status") == ["played", "cancelled"]


async def test_closed_league_is_unlisted(admin, league):
    await admin.delete(league.path)

    assert get_items(await admin.get("/me/leagues")) == []
    assert await search_league_names(admin, "london") == []


async def test_closed_league_refuses_changes(admin, league):
    await admin.delete(league.path)

    assert get_error(await league.generate_fixtures()) == (404, "not_found")


async def test_own_league_has_own_teams_position_and_next_fixture(league, team, manager):
    await league.add_registered_team(team, manager)
    await league.create_result("Marsh", 2, 0, "Bow")
    await league.create_fixture("Bow", "Clapton", FUTURE_KICKOFF)
    own_fixture = await league.create_fixture("Dalston", "Marsh", "2027-03-14T10:30:00Z")

    [own_league] = get_items(await manager.get("/me/leagues"))

    assert [(row["teamName"], row["position"]) for row in own_league["standings"]] == [("Marsh", 1)]
    assert own_league["nextFixture"] == own_fixture


async def test_entry_request_appears_in_both_sides_league_lists(admin, league, team, manager):
    entry = get_json(await manager.post(f"{league.path}/entry-requests", json={"teamId": team["id"]}))

    assert get_items(await admin.get("/me/leagues"))[0]["requestCount"] == 1
    assert get_items(await manager.get("/me/leagues"))[0]["pendingEntries"] == [entry]


async def test_empty_search_lists_other_leagues_of_own_city(admin, manager):
    await create_league(admin, name="Hackney League")
    await create_league(admin, name="Liga del Cordón", cityId=MONTEVIDEO_ID)
    await create_league(manager, name="Own League")

    assert await search_league_names(manager) == ["Hackney League"]


async def test_search_ignores_accents_and_lists_own_city_first(admin):
    await create_league(admin, name="Liga del Cordón", cityId=MONTEVIDEO_ID)
    await create_league(admin, name="West Cordon Cup")

    assert await search_league_names(admin, " CORDON") == ["West Cordon Cup", "Liga del Cordón"]


async def test_unrelated_user_reads_team_profile_with_form_and_fixtures(league, manager):
    result = await league.create_result("Bow", 1, 0, "Clapton")
    fixture = await league.create_fixture("Dalston", "Bow", FUTURE_KICKOFF)

    profile = get_json(await manager.get(f"/teams/{league.team_ids['Bow']}/profile"))

    assert (profile["results"], profile["upcomingFixtures"]) == ([result], [fixture])
    assert profile["leagues"][0]["standing"]["form"] == ["win"]


async def test_search_cursor_continues_into_other_cities(admin):
    await create_league(admin, name="Away Cup", cityId=MONTEVIDEO_ID)
    await create_league(admin, name="Home Cup")
    cursor = get_json(await admin.get("/leagues", params={"query": "cup", "limit": 1}))["nextCursor"]

    leagues = get_items(await admin.get("/leagues", params={"query": "cup", "cursor": cursor}))

    assert [league["name"] for league in leagues] == ["Away Cup"]


async def test_team_profile_shows_own_join_request(admin, manager):
    team = await create_team(manager, isRecruiting=True)

    get_json(await admin.put(f"/me/join-requests/{team['id']}"))

    profile = get_json(await admin.get(f"/teams/{team['id']}/profile"))
    assert (profile["hasRequested"], profile["isMember"]) == (True, False)
