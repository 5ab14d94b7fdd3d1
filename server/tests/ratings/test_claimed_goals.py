import pytest

from tests.assertions import get_json
from tests.factories.ratings import get_profile_values, put_activity


@pytest.fixture
async def player(started_fixture, home_players):
    """Logged 3 goals and 4 assists before the result, in which their side scored 2."""
    get_json(await put_activity(home_players[0], fixtureId=started_fixture.id, goals=3, assists=4))
    await started_fixture.save_result(2, 1)
    return home_players[0]


async def test_lineup_limits_claims_to_the_sides_goals(started_fixture, player):
    [entry] = (await started_fixture.get_lineups(player))["lineups"][0]["entries"]
    assert (entry["goals"], entry["assists"]) == (2, 2)


async def test_recent_game_limits_claims_to_the_sides_goals(player):
    [[game]] = await get_profile_values(player, player, "recentGames")
    assert (game["goals"], game["assists"]) == (2, 2)
