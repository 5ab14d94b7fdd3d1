import asyncio

from tests.assertions import get_error, get_json
from tests.factories.chat import (
    get_conversation,
    list_conversation_values,
    list_message_texts,
    start_direct_conversation,
    start_team_conversation,
)
from tests.factories.friends import block_player, create_friendship
from tests.factories.leagues import create_league
from tests.factories.teams import create_team, join_team


async def test_team_and_league_are_listed_before_any_message(player, team, league):
    assert set(await list_conversation_values(player, "refId")) == {team["id"], league.id}


async def test_pending_team_cannot_read_league_conversation(admin, player, team):
    league = await create_league(admin)
    get_json(await admin.post(f"{league.path}/teams", json={"teamId": team["id"]}))

    assert get_error(await player.get(f"/conversations/{league.id}/messages")) == (403, "forbidden")


async def test_most_recently_active_conversation_is_first(player, team, league, send_text, clock):
    clock.advance(minutes=1)
    await send_text(player, league.id)

    assert await list_conversation_values(player, "title") == ["East London Sunday League", "Marsh Athletic"]


async def test_list_has_last_message(manager, player, team, send_text):
    await send_text(manager, team["id"], "First")
    await send_text(manager, team["id"], "Second")

    assert (await list_conversation_values(player, "lastMessage"))[0]["text"] == "Second"


async def test_unread_count_excludes_own_messages(manager, player, team, league, send_text, clock):
    clock.advance(minutes=1)
    for sender in (manager, player, manager):
        await send_text(sender, team["id"])

    assert await list_conversation_values(player, "unreadCount") == [2, 0]


async def test_new_member_reads_history_without_unread_count(manager, unrelated_user, team, send_text):
    await send_text(manager, team["id"])

    await join_team(unrelated_user, team)

    assert await list_message_texts(unrelated_user, team["id"]) == ["Hello"]
    assert await list_conversation_values(unrelated_user, "unreadCount") == [0]


async def test_crossing_requests_create_one_direct_conversation(manager, unrelated_user):
    responses = await asyncio.gather(
        start_direct_conversation(manager, unrelated_user), start_direct_conversation(unrelated_user, manager)
    )

    assert len({get_json(response)["id"] for response in responses}) == 1


async def test_direct_conversation_is_listed_from_first_message(manager, unrelated_user, send_text):
    conversation = get_json(await start_direct_conversation(manager, unrelated_user))
    assert await list_conversation_values(unrelated_user, "title") == []

    await send_text(manager, conversation["id"])

    assert await list_conversation_values(unrelated_user, "title") == ["Priya Shah"]


async def test_unrelated_user_cannot_message_friends_only_player(unrelated_user, player):
    assert get_error(await start_direct_conversation(unrelated_user, player)) == (403, "messaging_not_allowed")


async def test_friend_can_message_friends_only_player(create_user, manager):
    friend = await create_user("Idris Bello", visibility="friends")
    await create_friendship(friend, manager)

    assert get_json(await start_direct_conversation(manager, friend))["title"] == "Idris Bello"


async def test_teammate_can_message_friends_only_player(manager, player, team):
    assert get_json(await start_direct_conversation(manager, player))["title"] == "Leah Novak"


async def test_league_player_can_message_friends_only_admin(player, admin, league):
    assert get_json(await start_direct_conversation(player, admin))["title"] == "Grace Hale"


async def test_recipient_can_reply_to_friends_only_sender(player, unrelated_user, send_text):
    conversation = get_json(await start_direct_conversation(player, unrelated_user))

    await send_text(player, conversation["id"])

    assert (await get_conversation(unrelated_user, conversation["id"]))["canSend"] is True


async def test_blocked_user_cannot_start_conversation(manager, unrelated_user):
    await block_player(manager, unrelated_user)

    assert get_error(await start_direct_conversation(unrelated_user, manager)) == (403, "messaging_not_allowed")


async def test_conversation_with_self_returns_422(manager):
    assert get_error(await start_direct_conversation(manager, manager)) == (422, "invalid_input")


async def test_direct_conversation_returns_404_for_third_user(manager, player, team, unrelated_user):
    conversation = get_json(await start_direct_conversation(manager, player))

    assert get_error(await unrelated_user.get(f"/conversations/{conversation['id']}/messages")) == (404, "not_found")


async def test_team_to_team_conversation_includes_members_of_other_team(unrelated_user, player, team):
    other_team = await create_team(unrelated_user, "Bow United")

    get_json(await start_team_conversation(unrelated_user, other_team, team["id"]))

    assert sorted(await list_conversation_values(player, "kind")) == ["team", "teamToTeam"]


async def test_player_cannot_start_team_to_team_conversation(unrelated_user, player, team):
    other_team = await create_team(unrelated_user, "Bow United")

    assert get_error(await start_team_conversation(player, team, other_team["id"])) == (403, "forbidden")


async def test_unclaimed_team_cannot_be_messaged(manager, team, league):
    entry = await league.add_named_team("Bow United")

    assert get_error(await start_team_conversation(manager, team, entry["teamId"])) == (409, "empty_team")
