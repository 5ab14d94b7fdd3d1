from uuid import UUID, uuid4

from cornerflag.chat.schemas import SendPayload
from cornerflag.chat.sending import send_message
from tests.assertions import get_items, get_json


async def emit_message(socket_client, conversation_id, text="Hello", **fields):
    """Send `message:send`, and return its acknowledgement."""
    payload = {"conversationId": conversation_id, "id": str(uuid4()), "text": text, **fields}
    return await socket_client.call("message:send", payload, timeout=10)


async def create_message(runtime, sender, conversation_id, text="Hello"):
    """Send a message without a socket, and return its id."""
    payload = SendPayload(conversation_id=conversation_id, id=uuid4(), text=text)
    async with runtime.database.begin() as tx:
        await send_message(tx, sender_id=UUID(sender.id), payload=payload)
    return str(payload.id)


async def list_messages(user, conversation_id, **params):
    return get_items(await user.get(f"/conversations/{conversation_id}/messages", params=params))


async def list_message_texts(user, conversation_id, **params):
    return [message["text"] for message in await list_messages(user, conversation_id, **params)]


async def list_conversation_values(user, field_name):
    return [conversation[field_name] for conversation in get_items(await user.get("/conversations"))]


async def get_conversation(user, conversation_id):
    return get_json(await user.get(f"/conversations/{conversation_id}"))


async def start_direct_conversation(user, player):
    return await user.post("/conversations", json={"playerId": player.id})


async def start_team_conversation(manager, team, other_team_id):
    return await manager.post(f"/teams/{team['id']}/conversations", json={"otherTeamId": other_team_id})


async def count_received_events(socket_client, event):
    """The acknowledgement follows everything that the server sent earlier, so no wait is needed."""
    await socket_client.call("topics:set", {"topics": []})
    return socket_client.queues[event].qsize()
