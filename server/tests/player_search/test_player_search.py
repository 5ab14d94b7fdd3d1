import base64
import json

import pytest

from tests.assertions import get_items
from tests.factories.bookings import create_hold
from tests.factories.friends import block_player
from tests.factories.teams import create_team
from tests.factories.venues import create_pitch, create_venue


@pytest.fixture
async def viewer(create_user):
    return await create_user("Sam Okafor")


async def search_names(viewer, query):
    return [player["displayName"] for player in get_items(await viewer.get("/players", params={"query": query}))]


@pytest.mark.parametrize("query", ["joaquin", " PIRIZ ", "piriz joa"])
async def test_search_ignores_case_accents_and_word_order(viewer, create_user, query):
    await create_user("Joaquín Píriz")

    assert await search_names(viewer, query) == ["Joaquín Píriz"]


async def test_search_treats_percent_as_text(viewer, create_user):
    await create_user("Leah Novak")

    assert await search_names(viewer, "%") == []


async def test_unrelated_user_cannot_find_friends_only_player_by_name(viewer, create_user):
    await create_user("Leah Novak", visibility="friends")

    assert await search_names(viewer, "leah") == []


async def test_teammate_finds_friends_only_player_by_name(viewer, create_user):
    await create_team(viewer, members=[await create_user("Leah Novak", visibility="friends")])

    assert await search_names(viewer, "leah") == ["Leah Novak"]


async def test_exact_email_finds_friends_only_player_without_their_name(viewer, create_user):
    player = await create_user("Leah Novak", visibility="friends")

    assert await search_names(viewer, f" {player.email.upper()} ") == ["Private player"]


async def test_cursor_does_not_reveal_name_of_player_found_by_email(viewer, create_user):
    player = await create_user("Leah Novak", visibility="friends")
    cursors = [base64.urlsafe_b64encode(json.dumps([0.0, name, player.id]).encode()).decode() for name in ("k", "m")]

    responses = [await viewer.get("/players", params={"query": player.email, "cursor": cursor}) for cursor in cursors]

    assert get_items(responses[0]) == get_items(responses[1])


async def test_search_omits_player_who_blocked_viewer(viewer, create_user):
    await block_player(await create_user("Leah Novak"), viewer)

    assert await search_names(viewer, "leah") == []


async def test_operator_finds_friends_only_customer_by_name(viewer, create_user):
    pitch = await create_pitch(viewer, await create_venue(viewer))

    await create_hold(await create_user("Leah Novak", visibility="friends"), pitch)

    assert await search_names(viewer, "leah") == ["Leah Novak"]
