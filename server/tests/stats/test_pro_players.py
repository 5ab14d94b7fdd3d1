import pytest

from cornerflag.pro_players.loader import load_pro_players
from tests.assertions import get_items, get_json


@pytest.fixture
async def player(create_user):
    return await create_user()


async def search_pro_players(user, **params):
    return get_items(await user.get("/pro-players", params={"limit": 200, **params}))


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("mbappe", ["Kylian Mbappé"]),
        ("  MBAPPÉ kylian ", ["Kylian Mbappé"]),
        ("ngolo", ["N'Golo Kanté"]),
        ("everton", ["Wayne Rooney", "Jordan Pickford"]),
        ("%", []),
    ],
)
async def test_search_matches_name_or_team(player, query, expected_names):
    assert [item["name"] for item in await search_pro_players(player, query=query)] == expected_names


async def test_outfield_pro_has_per_90_figures_without_saves(player):
    [item] = await search_pro_players(player, query="mbappe")

    assert item["per90"] == {"goals": 0.56, "assists": 0.39, "goalsAndAssists": 0.95, "saves": None}


@pytest.mark.parametrize("position", ["GK", "DEF", "MID", "FWD"])
async def test_search_filters_by_position(player, position):
    assert {item["position"] for item in await search_pro_players(player, position=position)} == {position}


async def test_pages_cover_every_player_once(player):
    first_page = get_json(await player.get("/pro-players"))

    remaining_items = await search_pro_players(player, cursor=first_page["nextCursor"])

    assert first_page["items"] + remaining_items == await search_pro_players(player)


async def test_loading_again_changes_nothing(player, runtime):
    expected_items = await search_pro_players(player)

    async with runtime.database.engine.begin() as connection:
        await load_pro_players(connection)

    assert await search_pro_players(player) == expected_items
