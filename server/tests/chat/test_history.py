from uuid import UUID, uuid4

from cornerflag.chat.editing import erase_user_messages
from cornerflag.moderation.service import list_open_reports, remove_reported_content
from tests.assertions import get_error, get_json
from tests.factories.chat import list_conversation_values, list_message_texts, list_messages
from tests.factories.events import cancel_event, create_event, update_event
from tests.factories.friends import block_player
from tests.factories.leagues import FUTURE_KICKOFF


async def get_history_version(user, team):
    return get_json(await user.get(f"/conversations/{team['id']}/messages"))["historyVersion"]


async def delete_message(user, team, message_id):
    return await user.delete(f"/conversations/{team['id']}/messages/{message_id}")


async def report_message(user, message_id):
    return await user.post("/reports", json={"targetType": "message", "targetId": message_id, "reason": "abuse"})


async def test_before_id_returns_older_messages(manager, team, send_text):
    message_ids = [await send_text(manager, team["id"], text) for text in "abcd"]

    assert await list_message_texts(manager, team["id"], beforeId=message_ids[2]) == ["b", "a"]


async def test_unknown_after_id_returns_422(manager, team):
    response = await manager.get(f"/conversations/{team['id']}/messages", params={"afterId": str(uuid4())})

    assert get_error(response) == (422, "invalid_input")


async def test_messages_of_blocked_player_are_hidden(manager, player, team, send_text):
    await send_text(manager, team["id"])

    await block_player(player, manager)

    assert await list_message_texts(player, team["id"]) == []
    assert await list_conversation_values(player, "lastMessage") == [None]
    assert await list_conversation_values(player, "unreadCount") == [0]


async def test_deleted_message_loses_its_text(manager, player, team, send_text):
    await delete_message(manager, team, await send_text(manager, team["id"]))

    assert [(item["text"], item["isDeleted"]) for item in await list_messages(player, team["id"])] == [("", True)]


async def test_message_of_another_sender_cannot_be_deleted(manager, player, team, send_text):
    assert get_error(await delete_message(manager, team, await send_text(player, team["id"]))) == (403, "forbidden")


async def test_history_version_changes_after_deletion_and_block(manager, player, team, send_text):
    versions = {await get_history_version(player, team)}

    await delete_message(manager, team, await send_text(manager, team["id"]))
    versions.add(await get_history_version(player, team))
    await block_player(player, manager)
    versions.add(await get_history_version(player, team))

    assert len(versions) == 3


async def test_erase_user_messages_keeps_those_of_others(manager, player, team, send_text, runtime):
    await send_text(player, team["id"], "Erased")
    await send_text(manager, team["id"], "Kept")

    async with runtime.database.begin() as tx:
        await erase_user_messages(tx, user_id=UUID(player.id))

    assert await list_message_texts(manager, team["id"]) == ["Kept", ""]


async def test_nonparticipant_cannot_report_message(manager, unrelated_user, team, send_text):
    assert get_error(await report_message(unrelated_user, await send_text(manager, team["id"]))) == (404, "not_found")


async def test_report_keeps_text_and_sender_after_deletion(manager, player, team, send_text, runtime):
    message_id = await send_text(manager, team["id"], "Offensive text")
    await report_message(player, message_id)
    await delete_message(manager, team, message_id)

    async with runtime.database.begin() as tx:
        [report] = await list_open_reports(tx)

    assert (report["target_text"], str(report["sender_id"])) == ("Offensive text", manager.id)


async def test_remove_content_deletes_reported_message(manager, player, team, send_text, runtime):
    report = get_json(await report_message(player, await send_text(manager, team["id"])))

    async with runtime.database.begin() as tx:
        await remove_reported_content(tx, report_id=UUID(report["id"]))

    assert await list_message_texts(player, team["id"]) == [""]


async def test_moved_game_posts_card(manager, player, team, connect_socket):
    event = await create_event(manager, team)
    socket = await connect_socket(player.token)

    await update_event(manager, event, startsAt="2027-03-07T11:00:00Z")

    message = await socket.receive_event("message:new")
    assert message["text"] == "Kick-off moved to 11:00"
    assert message["card"] == {"subtitle": "Friendly · Sun 7 Mar, 11:00", "eventId": event["id"]}


async def test_cancelled_event_posts_card(manager, team):
    await cancel_event(manager, await create_event(manager, team))

    assert await list_message_texts(manager, team["id"]) == ["Cancelled"]


async def test_postponed_fixture_posts_card(admin, player, team, league):
    await league.add_named_team("Bow United")
    fixture = await league.create_fixture("Marsh Athletic", "Bow United", FUTURE_KICKOFF)

    get_json(await admin.post(f"/fixtures/{fixture['id']}/postpone"))

    assert await list_message_texts(player, team["id"]) == ["Postponed"]
