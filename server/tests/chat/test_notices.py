import pytest

from tests.assertions import get_error, get_json
from tests.factories.chat import get_conversation, list_messages
from tests.factories.events import list_notifications


@pytest.fixture
def deliver_notices(clock, run_jobs):
    async def advance_and_run_jobs():
        clock.advance(seconds=10)
        await run_jobs()

    return advance_and_run_jobs


async def list_bodies(user, kind="chat"):
    return [notification["body"] for notification in await list_notifications(user, kind)]


async def pin_message(user, league, message_id):
    return await user.put(f"/conversations/{league.id}/announcement", json={"messageId": message_id})


async def mute_conversation(user, conversation_id):
    get_json(await user.put(f"/conversations/{conversation_id}/mute", json={"isMuted": True}))


async def test_unread_messages_notify_once(manager, player, team, send_text, deliver_notices):
    for text in ("First", "Second"):
        await send_text(manager, team["id"], text)
        await deliver_notices()

    assert await list_bodies(player) == ["Priya Shah: First"]
    assert await list_bodies(manager) == []


async def test_reading_allows_next_notification(manager, player, team, send_text, deliver_notices, connect_socket):
    await send_text(manager, team["id"], "First")
    await deliver_notices()
    await (await connect_socket(player.token)).call("message:read", {"conversationId": team["id"], "sequence": 1})

    await send_text(manager, team["id"], "Second")
    await deliver_notices()

    assert await list_bodies(player) == ["Priya Shah: Second", "Priya Shah: First"]


async def test_reading_marks_notification_read(manager, player, team, send_text, deliver_notices, connect_socket):
    await send_text(manager, team["id"])
    await deliver_notices()

    await (await connect_socket(player.token)).call("message:read", {"conversationId": team["id"], "sequence": 1})

    [notification] = await list_notifications(player, "chat")
    assert notification["readAt"] is not None


async def test_read_message_does_not_notify(manager, player, team, send_text, deliver_notices, connect_socket):
    await send_text(manager, team["id"])
    await (await connect_socket(player.token)).call("message:read", {"conversationId": team["id"], "sequence": 1})

    await deliver_notices()

    assert await list_bodies(player) == []


async def test_muted_conversation_does_not_notify(manager, player, team, send_text, deliver_notices):
    await mute_conversation(player, team["id"])
    await send_text(manager, team["id"])

    await deliver_notices()

    assert await list_bodies(player) == []


async def test_deleting_message_deletes_its_notification(manager, player, team, send_text, deliver_notices):
    message_id = await send_text(manager, team["id"], "100% sure")
    await deliver_notices()

    await manager.delete(f"/conversations/{team['id']}/messages/{message_id}")

    assert await list_bodies(player) == []


async def test_admin_messages_are_marked(admin, player, league, send_text):
    await send_text(player, league.id)
    await send_text(admin, league.id)

    assert [message["isFromAdmin"] for message in await list_messages(player, league.id)] == [True, False]


async def test_repeated_pin_notifies_muted_player_once(admin, player, league, send_text):
    await mute_conversation(player, league.id)
    message_id = await send_text(admin, league.id, "Fees are due")

    for _ in range(2):
        await pin_message(admin, league, message_id)

    assert await list_bodies(player, "league") == ["Announcement: Fees are due"]


async def test_pin_replaces_previous_announcement(admin, player, league, send_text):
    for text in ("First", "Second"):
        await pin_message(admin, league, await send_text(admin, league.id, text))

    assert (await get_conversation(player, league.id))["pinnedMessage"]["text"] == "Second"


async def test_unpin_removes_announcement(admin, player, league, send_text):
    await pin_message(admin, league, await send_text(admin, league.id))

    await admin.delete(f"/conversations/{league.id}/announcement")

    assert (await get_conversation(player, league.id))["pinnedMessage"] is None


async def test_player_cannot_pin(player, league, send_text):
    assert get_error(await pin_message(player, league, await send_text(player, league.id))) == (403, "forbidden")
