import pytest

from tests.assertions import get_items, get_json
from tests.factories.ratings import create_fixture_between
from tests.factories.users import LONDON_ID, MONTEVIDEO_ID


@pytest.fixture
async def viewer(create_user):
    """An unrated viewer in London. Zed averages 9, Max 7, and the friends-only Bea 10."""
    viewer = await create_user("Ana", position="GK")
    scores = {
        await create_user("Zed", position="FWD"): 9,
        await create_user("Max", cityId=MONTEVIDEO_ID): 7,
        await create_user("Bea", visibility="friends"): 10,
    }
    fixture = await create_fixture_between(viewer, [viewer], list(scores))
    await fixture.save_result_with_all_players()
    for player, score in scores.items():
        await fixture.rate_player(player, [score] * 3)
    return viewer


@pytest.mark.parametrize(
    ("params", "expected_names"),
    [
        ({}, ["Zed", "Max", "Ana", "Bea"]),
        ({"minRating": 7.5}, ["Zed"]),
        ({"position": "GK"}, ["Ana"]),
        ({"cityId": LONDON_ID}, ["Zed", "Ana"]),
    ],
)
async def test_filters_and_order_use_only_visible_values(viewer, params, expected_names):
    assert [
        player["displayName"] for player in get_items(await viewer.get("/players", params=params))
    ] == expected_names


async def test_paging_crosses_from_rated_to_unrated_players(viewer):
    names, cursor = [], ""
    while cursor is not None:
        page = get_json(await viewer.get("/players", params={"limit": 1, "cursor": cursor}))
        names += [player["displayName"] for player in page["items"]]
        cursor = page["nextCursor"]

    assert names == ["Zed", "Max", "Ana", "Bea"]


async def test_name_search_pages_in_score_order(viewer, create_user):
    scores = {await create_user("Maxine"): 9, await create_user("Maxim"): 4, await create_user("Tom"): 8}
    fixture = await create_fixture_between(viewer, [viewer], list(scores))
    await fixture.save_result_with_all_players()
    for player, score in scores.items():
        await fixture.rate_player(player, [score] * 3)

    first_page = get_json(await viewer.get("/players", params={"query": "max", "limit": 2}))
    second_page = get_json(await viewer.get("/players", params={"query": "max", "cursor": first_page["nextCursor"]}))

    assert [player["displayName"] for player in first_page["items"]] == ["Maxine", "Max"]
    assert [player["displayName"] for player in second_page["items"]] == ["Maxim"]
