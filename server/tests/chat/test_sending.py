import asyncio
from uuid import uuid4

import pytest

from tests.assertions import get_json
from tests.factories.chat import (
    emit_message,
    get_conversation,
    list_conversation_values,
    list_message_texts,
    start_direct_conversation,
)
from tests.factories.friends import block_player
from tests.factories.teams import create_team


async def test_message_reaches_teammate(manager, player, team, connect_socket):
    sender, receiver = await connect_socket(manager.token), await connect_socket(player.token)

    acknowledgement = await emit_message(sender, team["id"], "  Bring bibs  ")

    assert acknowledgement["message"]["text"] == "Bring bibs"
    assert await receiver.receive_event("message:new") == acknowledgement["message"]


async def test_concurrent_retries_store_one_message(manager, team, connect_socket):
    sockets = [await connect_socket(manager.token) for _ in range(3)]
    message_id = str(uuid4())

    results = await asyncio.gather(*(emit_message(socket, team["id"], id=message_id) for socket in sockets * 2))

    assert [result["message"]["sequence"] for result in results] == [1] * 6
    assert await list_message_texts(manager, team["id"]) == ["Hello"]


async def test_id_of_another_sender_is_refused(manager, player, team, connect_socket, send_text):
    message_id = await send_text(manager, team["id"])

    acknowledgement = await emit_message(await connect_socket(player.token), team["id"], id=message_id)

    assert acknowledgement["code"] == "conflict"


@pytest.mark.parametrize(
    ("text", "expected_ok"),
    [("⚽" * 2000, True), ("a" * 2001, False), (" \n ", False), ("a\x00", False), (7, False)],
    ids=["maximum", "too_long", "blank", "nul", "number"],
)
async def test_text_is_validated(manager, team, connect_socket, text, expected_ok):
    assert (await emit_message(await connect_socket(manager.token), team["id"], text))["ok"] is expected_ok


@pytest.mark.parametrize("event", ["message:send", "message:read", "typing", "room:join"])
async def test_malformed_event_gets_error_and_keeps_connection(manager, team, connect_socket, event):
    socket = await connect_socket(manager.token)

    results = [await socket.call(event, payload) for payload in (None, "text", [], {"conversationId": 1}, (1, 2))]

    assert [result["ok"] for result in results] == [False] * 5
    assert (await emit_message(socket, team["id"]))["ok"] is True


async def test_rate_limit_allows_60_messages_a_minute(manager, team, connect_socket, clock):
    socket = await connect_socket(manager.token)

    results = await asyncio.gather(*(emit_message(socket, team["id"]) for _ in range(61)))
    clock.advance(minutes=1)

    assert [result.get("code") for result in results] == [None] * 60 + ["rate_limited"]
    assert (await emit_message(socket, team["id"]))["ok"] is True


async def test_block_stops_existing_direct_conversation(manager, unrelated_user, connect_socket):
    conversation = get_json(await start_direct_conversation(unrelated_user, manager))
    await block_player(manager, unrelated_user)

    acknowledgement = await emit_message(await connect_socket(unrelated_user.token), conversation["id"])

    assert acknowledgement["code"] == "messaging_not_allowed"


async def test_typing_names_the_sender(manager, player, team, connect_socket):
    sender, receiver = await connect_socket(manager.token), await connect_socket(player.token)

    await sender.call("typing", {"conversationId": team["id"]})

    assert (await receiver.receive_event("typing"))["displayName"] == "Priya Shah"


async def test_read_mark_is_limited_to_last_message(manager, player, team, connect_socket):
    sender, reader = await connect_socket(manager.token), await connect_socket(player.token)
    await emit_message(sender, team["id"])

    await reader.call("message:read", {"conversationId": team["id"], "sequence": 99})

    assert (await sender.receive_event("message:read"))["sequence"] == 1
    assert {"userId": player.id, "sequence": 1} in (await get_conversation(manager, team["id"]))["readMarks"]


async def test_read_mark_does_not_move_back(manager, player, team, connect_socket, send_text):
    for _ in range(3):
        await send_text(manager, team["id"])
    reader = await connect_socket(player.token)

    for sequence in (2, 1):
        await reader.call("message:read", {"conversationId": team["id"], "sequence": sequence})

    assert await list_conversation_values(player, "unreadCount") == [1]


async def fetch_missed_messages(user, conversation_id, held_messages):
    params = {"limit": 7, **({"afterId": held_messages[-1]["id"]} if held_messages else {})}
    missed_messages = []
    while True:
        page = get_json(await user.get(f"/conversations/{conversation_id}/messages", params=params))
        missed_messages += page["items"]
        if page["nextCursor"] is None:
            return missed_messages[::-1]
        params["cursor"] = page["nextCursor"]


async def test_reconnecting_reader_gets_every_message_once_in_order(create_user, manager, connect_socket):
    writers = [await create_user(f"Writer {index}") for index in range(8)]
    team = await create_team(manager, members=writers)

    async def write_messages(writer):
        socket = await connect_socket(writer.token)
        return [(await emit_message(socket, team["id"]))["message"]["id"] for _ in range(40)]

    writing = asyncio.gather(*map(write_messages, writers))
    messages, connection_count = [], 0
    while not writing.done():
        reader = await connect_socket(manager.token)
        connection_count += 1
        messages += await fetch_missed_messages(manager, team["id"], messages)
        await reader.disconnect()
        while not reader.queues["message:new"].empty():
            message = await reader.receive_event("message:new")
            if message["sequence"] == len(messages) + 1:
                messages.append(message)
    messages += await fetch_missed_messages(manager, team["id"], messages)

    assert connection_count > 1
    assert [message["sequence"] for message in messages] == list(range(1, 321))
    assert {message["id"] for message in messages} == {message_id for ids in await writing for message_id in ids}
