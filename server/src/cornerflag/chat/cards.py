"""Posts cards in team conversations."""

from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import select

from cornerflag.chat.editing import lock_conversations
from cornerflag.chat.history import find_messages
from cornerflag.chat.sending import serialize_message
from cornerflag.chat_rooms.participants import FORMER_PARTICIPANT_SOCKET_IDS
from cornerflag.core.database import Transaction
from cornerflag.models.conversation import Conversation
from cornerflag.models.message import Message


@dataclass(frozen=True)
class EventCard:
    title: str
    subtitle: str
    # None opens the team's schedule.
    event_id: UUID | None


async def broadcast_cards(tx: Transaction, *, message_ids: list[UUID]) -> None:
    messages = {message.conversation_id: message for message in await find_messages(tx, Message.id.in_(message_ids))}
    rows = await tx.session.execute(
        select(Conversation.id, Conversation.chat_channel_id, FORMER_PARTICIPANT_SOCKET_IDS).where(
            Conversation.id.in_(messages)
        )
    )
    for conversation_id, room, excluded_socket_ids in rows:
        payload = serialize_message(messages[conversation_id])
        tx.emit_after_commit("message:new", payload, rooms=[room], excluded_socket_ids=excluded_socket_ids)


async def post_event_cards(tx: Transaction, *, cards_by_team_id: Mapping[UUID, EventCard]) -> None:
    message_ids = []
    for conversation in await lock_conversations(tx, Conversation.id.in_(list(cards_by_team_id))):
        card = cards_by_team_id[conversation.ref_id]
        conversation.last_sequence += 1
        conversation.last_activity_at = tx.now
        message_id = uuid4()
        message_ids.append(message_id)
        tx.session.add(
            Message(
                id=message_id,
                conversation_id=conversation.id,
                sequence=conversation.last_sequence,
                text=card.title,
                card_subtitle=card.subtitle,
                card_event_id=card.event_id,
                created_at=tx.now,
            )
        )
    await broadcast_cards(tx, message_ids=message_ids)
