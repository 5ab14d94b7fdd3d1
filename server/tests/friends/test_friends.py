import asyncio

import pytest

from tests.assertions import get_error, get_items, get_json
from tests.factories.friends import block_player, create_friendship


@pytest.fixture
async def user(create_user):
    return await create_user("Sam Okafor")


@pytest.fixture
async def private_user(create_user):
    return await create_user("Leah Novak", visibility="friends")


async def list_friends(user, status="accepted"):
    friends = get_items(await user.get("/me/friends", params={"status": status}))
    return [(friend["player"]["displayName"], friend["status"]) for friend in friends]


async def test_crossing_requests_create_one_friendship(user, private_user):
    await asyncio.gather(user.put(f"/me/friends/{private_user.id}"), private_user.put(f"/me/friends/{user.id}"))

    assert await list_friends(user) == [("Leah Novak", "friends")]


async def test_repeated_request_stays_pending(user, private_user):
    await user.put(f"/me/friends/{private_user.id}")

    assert get_json(await user.put(f"/me/friends/{private_user.id}")) == {"status": "requestSent"}


async def test_request_does_not_reveal_private_recipient(user, private_user):
    await user.put(f"/me/friends/{private_user.id}")

    assert await list_friends(user, "pending") == [("Private player", "requestSent")]


async def test_request_shows_private_sender_to_recipient(user, private_user):
    await private_user.put(f"/me/friends/{user.id}")

    assert await list_friends(user, "pending") == [("Leah Novak", "requestReceived")]


async def test_decline_removes_request(user, private_user):
    await user.put(f"/me/friends/{private_user.id}")

    await private_user.delete(f"/me/friends/{user.id}")

    assert await list_friends(user, "pending") == []


async def test_request_to_self_returns_422(user):
    assert get_error(await user.put(f"/me/friends/{user.id}")) == (422, "invalid_input")


async def test_block_ends_friendship(user, private_user):
    await create_friendship(user, private_user)

    await block_player(user, private_user)

    assert await list_friends(private_user) == []


async def test_block_stops_requests_in_both_directions(user, private_user):
    await block_player(user, private_user)

    responses = [await user.put(f"/me/friends/{private_user.id}"), await private_user.put(f"/me/friends/{user.id}")]

    assert [response.status_code for response in responses] == [404, 404]


async def test_blocked_list_keeps_name_of_former_friend(user, private_user):
    await create_friendship(user, private_user)

    await block_player(user, private_user)

    assert [player["displayName"] for player in get_items(await user.get("/me/blocks"))] == ["Leah Novak"]


async def test_unblock_allows_requests_again(user, private_user):
    await block_player(user, private_user)

    await user.delete(f"/me/blocks/{private_user.id}")

    assert get_json(await private_user.put(f"/me/friends/{user.id}")) == {"status": "requestSent"}
