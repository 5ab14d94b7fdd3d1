"""Posts cards in team conversations."""

from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID, uuid4

from cornerflag.chat.editing import lock_conversations
from cornerflag.chat.history import find_messages
from cornerflag.chat.sending import serialize_message
from cornerflag.core.database import Transaction
from cornerflag.models.conversation import Conversation
from cornerflag.models.message import Message


@dataclass(frozen=True)
class EventCard:
    title: str
    subtitle: str
    # None opens the team's schedule.
    event_id: UUID | None


async def post_event_cards(tx: Transaction, *, cards_by_team_id: Mapping[UUID, EventCard]) -> None:
    rooms_by_message_id = {}
    for conversation in await lock_conversations(tx, Conversation.id.in_(list(cards_by_team_id))):
        card = cards_by_team_id[conversation.ref_id]
        conversation.last_sequence += 1
        conversation.last_activity_at = tx.now
        message_id = uuid4()
        rooms_by_message_id[message_id] = conversation.chat_channel_id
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
    for message in await find_messages(tx, Message.id.in_(list(rooms_by_message_id))):
        tx.emit_after_commit("message:new", serialize_message(message), rooms=[rooms_by_message_id[message.id]])
