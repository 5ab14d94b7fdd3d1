import pytest

from tests.assertions import get_error, get_json
from tests.factories.chat import (
    count_received_events,
    emit_message,
    get_conversation,
    start_direct_conversation,
    start_team_conversation,
)
from tests.factories.events import cancel_event, create_event
from tests.factories.friends import block_player
from tests.factories.teams import create_team, join_team


async def remove_member(manager, team, member):
    get_json(await manager.delete(f"/teams/{team['id']}/members/{member.id}"))


async def test_member_who_joins_while_connected_receives_messages(
    manager, unrelated_user, team, league, connect_socket, send_text
):
    socket = await connect_socket(unrelated_user.token)
    await join_team(unrelated_user, team)

    await send_text(manager, team["id"])
    await send_text(manager, league.id)

    assert await count_received_events(socket, "message:new") == 2


async def test_first_direct_message_reaches_connected_recipient(manager, unrelated_user, connect_socket, send_text):
    socket = await connect_socket(unrelated_user.token)
    conversation = get_json(await start_direct_conversation(manager, unrelated_user))

    await send_text(manager, conversation["id"])

    assert await count_received_events(socket, "message:new") == 1


async def test_removed_member_receives_nothing(
    manager, player, unrelated_user, team, league, connect_socket, send_text
):
    other_team = await create_team(unrelated_user, "Bow United")
    team_to_team = get_json(await start_team_conversation(manager, team, other_team["id"]))
    socket = await connect_socket(player.token)
    await remove_member(manager, team, player)

    for conversation_id in (team["id"], league.id, team_to_team["id"]):
        await send_text(manager, conversation_id)

    assert await count_received_events(socket, "message:new") == 0


async def test_removed_member_cannot_read_history(manager, player, team):
    await remove_member(manager, team, player)

    assert get_error(await player.get(f"/conversations/{team['id']}/messages")) == (403, "forbidden")


async def test_removed_member_stays_in_league_through_other_team(
    manager, player, team, league, connect_socket, send_text
):
    await league.add_registered_team(await create_team(player, "Bow United"), player)
    socket = await connect_socket(player.token)
    await remove_member(manager, team, player)

    await send_text(manager, league.id)

    assert await count_received_events(socket, "message:new") == 1


async def test_withdrawn_team_receives_no_league_messages(admin, player, team, league, connect_socket, send_text):
    socket = await connect_socket(player.token)
    get_json(await admin.post(f"{league.path}/teams/{team['id']}/withdraw", json={"keepResults": True}))

    await send_text(admin, league.id)

    assert await count_received_events(socket, "message:new") == 0


async def test_nonparticipant_events_are_refused(unrelated_user, team, connect_socket):
    socket = await connect_socket(unrelated_user.token)

    results = [
        await emit_message(socket, team["id"]),
        await socket.call("typing", {"conversationId": team["id"]}),
        await socket.call("message:read", {"conversationId": team["id"], "sequence": 1}),
    ]

    assert [result["code"] for result in results] == ["not_found"] * 3


async def test_league_topic_subscriber_sees_no_typing(admin, unrelated_user, league, connect_socket):
    socket = await connect_socket(unrelated_user.token)
    await socket.call("topics:set", {"topics": [{"kind": "league", "id": league.id}]})

    await (await connect_socket(admin.token)).call("typing", {"conversationId": league.id})

    assert await count_received_events(socket, "typing") == 0


async def test_chat_room_cannot_be_joined_as_topic(manager, unrelated_user, team, connect_socket):
    kind, channel_id = (await get_conversation(manager, team["id"]))["chatChannelId"].split(":")
    socket = await connect_socket(unrelated_user.token)

    acknowledgement = await socket.call("topics:set", {"topics": [{"kind": kind, "id": channel_id}]})

    assert acknowledgement["code"] == "invalid_input"


async def test_blocker_receives_no_messages_from_blocked_player(manager, player, team, connect_socket, send_text):
    socket = await connect_socket(player.token)
    await block_player(player, manager)

    await send_text(manager, team["id"])

    assert await count_received_events(socket, "message:new") == 0


async def test_job_removes_socket_that_missed_its_removal(
    manager, unrelated_user, team, connect_socket, send_text, runtime, run_jobs
):
    socket = await connect_socket(unrelated_user.token)
    room = (await get_conversation(manager, team["id"]))["chatChannelId"]
    await runtime.gateways.socket_server.enter_room(socket.get_sid(), room)

    await run_jobs()
    await send_text(manager, team["id"])

    assert await count_received_events(socket, "message:new") == 0


@pytest.fixture
async def stale_socket(manager, player, team, league, connect_socket, runtime):
    """The socket of a removed player that is still in its rooms, as after a removal that Redis did not deliver."""
    socket = await connect_socket(player.token)
    await remove_member(manager, team, player)
    for conversation_id in (team["id"], league.id):
        room = (await get_conversation(manager, conversation_id))["chatChannelId"]
        await runtime.gateways.socket_server.enter_room(socket.get_sid(), room)
    return socket


async def test_socket_that_missed_its_removal_receives_no_message(manager, team, league, stale_socket, send_text):
    await send_text(manager, team["id"])
    await send_text(manager, league.id)

    assert await count_received_events(stale_socket, "message:new") == 0


async def test_socket_that_missed_its_removal_receives_no_card(manager, team, stale_socket):
    await cancel_event(manager, await create_event(manager, team))

    assert await count_received_events(stale_socket, "message:new") == 0


@pytest.mark.parametrize("event", ["typing", "message:read"])
async def test_socket_that_missed_its_removal_receives_no_activity(
    manager, team, stale_socket, connect_socket, send_text, event
):
    await send_text(manager, team["id"])

    await (await connect_socket(manager.token)).call(event, {"conversationId": team["id"], "sequence": 1})

    assert await count_received_events(stale_socket, event) == 0
