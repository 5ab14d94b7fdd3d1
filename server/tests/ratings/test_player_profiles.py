import pytest

from tests.assertions import get_error, get_json
from tests.factories.ratings import get_profile_values, put_activity
from tests.factories.users import build_profile


async def test_profile_has_no_average_score_or_rank_below_three_ratings(played_fixture, admin, home_players, run_jobs):
    await played_fixture.rate_player(home_players[0], [9, 9, 9])
    await run_jobs()
    get_json(await played_fixture.remove_appearance(home_players[1], actor=admin))
    field_names = ("missingRatingCount", "ratingAvg", "score", "rankGlobal", "rankCity")
    assert await get_profile_values(admin, home_players[0], *field_names) == (1, None, None, None, None)


async def test_totals_sum_logged_matches(create_user):
    user = await create_user()
    get_json(await put_activity(user, goals=2, assists=1))
    get_json(await put_activity(user, goals=1, minutes=45))
    get_json(await put_activity(user, goals=9, type="training"))
    [totals] = await get_profile_values(user, user, "totals")
    assert totals == {"games": 2, "goals": 3, "assists": 1, "saves": 0, "minutes": 135}


async def test_recent_game_is_from_the_players_side(played_fixture, admin, away_players):
    player = away_players[1]
    get_json(await put_activity(player, fixtureId=played_fixture.id, goals=1))
    await played_fixture.rate_player(player, [8, 8, 9])
    [[game]] = await get_profile_values(admin, player, "recentGames")
    assert game["opponent"]["name"] == "Marsh Athletic"
    assert [game[name] for name in ("goalsFor", "goalsAgainst", "goals", "ratingAvg")] == [1, 2, 1, 8.3]


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(0, "open"), (14, "windowClosed")])
async def test_eligibility_follows_the_window(played_fixture, home_players, clock, elapsed_days, expected_status):
    clock.advance(days=elapsed_days)
    [eligibility] = await get_profile_values(*home_players[:2], "ratingEligibility")
    assert eligibility == {"status": expected_status, "fixtureId": played_fixture.id}


async def test_eligibility_without_shared_fixture(played_fixture, admin, home_players):
    [eligibility] = await get_profile_values(admin, home_players[0], "ratingEligibility")
    assert eligibility == {"status": "noSharedFixture", "fixtureId": None}


async def test_private_profile_returns_404_to_unrelated_user(create_user):
    player, unrelated_user = await create_user(visibility="friends"), await create_user()
    assert get_error(await unrelated_user.get(f"/players/{player.id}")) == (404, "not_found")


async def test_private_profile_is_restricted_for_opponent(played_fixture, home_players, away_players):
    get_json(await home_players[0].put("/me/profile", json=build_profile(displayName="Ana", visibility="friends")))
    field_names = ("displayName", "isRestricted", "cityName", "ratingCount", "recentGames")
    assert await get_profile_values(away_players[0], home_players[0], *field_names) == ("Ana", True, None, None, [])


async def test_invitable_teams_are_managed_teams_that_the_player_is_not_in(started_fixture, home_players, away_players):
    [teams] = await get_profile_values(home_players[0], away_players[1], "invitableTeams")
    assert [team["name"] for team in teams] == ["Marsh Athletic"]
    assert await get_profile_values(home_players[0], home_players[1], "invitableTeams") == ([],)
    assert await get_profile_values(home_players[1], away_players[1], "invitableTeams") == ([],)
