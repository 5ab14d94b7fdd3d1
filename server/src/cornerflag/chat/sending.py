"""Stores and broadcasts what users write. A send to a group takes two statements, both built once."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Boolean, Row, Text, bindparam, exists, func, select, update
from sqlalchemy.dialects.postgresql import insert

from cornerflag.chat.columns import CHAT_PHOTO_ID, build_peer_id
from cornerflag.chat.history import build_chat_user, find_messages
from cornerflag.chat.notices import NOTIFICATION_DELAY
from cornerflag.chat.schemas import MessageResponse, SendPayload
from cornerflag.chat.service import require_can_message
from cornerflag.chat_rooms.participants import FORMER_PARTICIPANT_SOCKET_IDS, build_is_participant
from cornerflag.core.database import Transaction
from cornerflag.core.errors import ConflictError, NotFoundError, RateLimitError
from cornerflag.core.parameters import NOW, bind_id
from cornerflag.models.auth import SocketConnection
from cornerflag.models.conversation import Conversation, ConversationKind
from cornerflag.models.friendship import Block
from cornerflag.models.league import LeagueAdmin
from cornerflag.models.message import Message
from cornerflag.models.user import User

MAX_MESSAGES_PER_WINDOW = 60
RATE_LIMIT_WINDOW = timedelta(minutes=1)

SenderContext = Row[*tuple[Any, ...]]

SENDER_ID = bind_id("user_id")
MESSAGE_ID = bind_id("message_id")

IS_TARGET_CONVERSATION = Conversation.id == bindparam("target_id")

BLOCKER_SOCKET_IDS = func.array(
    select(SocketConnection.socket_id)
    .join(Block, Block.blocker_id == SocketConnection.user_id)
    .where(Block.blocked_id == SENDER_ID)
    .scalar_subquery()
)
# Counting the messages themselves saves the write and the commit of a RateLimitCounter.
RECENT_MESSAGE_COUNT = select(func.count()).where(
    Message.sender_id == SENDER_ID, Message.created_at > NOW - RATE_LIMIT_WINDOW
)
SENDER_CONTEXT_QUERY = (
    select(
        Conversation.kind,
        Conversation.chat_channel_id,
        build_peer_id(SENDER_ID).label("peer_id"),
        User.display_name,
        CHAT_PHOTO_ID,
        exists()
        .where(LeagueAdmin.league_id == Conversation.ref_id, LeagueAdmin.user_id == SENDER_ID)
        .label("is_admin"),
        exists().where(Message.id == MESSAGE_ID).label("is_retry"),
        RECENT_MESSAGE_COUNT.label("recent_message_count"),
        func.array_cat(BLOCKER_SOCKET_IDS, FORMER_PARTICIPANT_SOCKET_IDS).label("excluded_socket_ids"),
    )
    .join_from(Conversation, User, User.id == SENDER_ID)
    .where(IS_TARGET_CONVERSATION, build_is_participant(SENDER_ID), User.suspended_at.is_(None))
)

UPDATED_CONVERSATION = (
    update(Conversation)
    .where(IS_TARGET_CONVERSATION)
    .values(
        last_sequence=Conversation.last_sequence + 1,
        last_activity_at=NOW,
        notify_at=func.coalesce(Conversation.notify_at, NOW + NOTIFICATION_DELAY),
    )
    .returning(Conversation.id, Conversation.last_sequence)
    .cte()
)
INSERT_MESSAGE = (
    insert(Message)
    .from_select(
        ["conversation_id", "sequence", "id", "sender_id", "created_at", "text", "is_from_admin"],
        select(
            UPDATED_CONVERSATION,
            MESSAGE_ID,
            SENDER_ID,
            NOW,
            bindparam("message_text", type_=Text),
            bindparam("is_admin", type_=Boolean),
        ),
    )
    .on_conflict_do_nothing(index_elements=["id"])
    .returning(Message.sequence)
    # The parameters are bound values, not rows of an ORM bulk insert.
    .execution_options(dml_strategy="raw")
)


def serialize_message(message: MessageResponse) -> dict[str, object]:
    return message.model_dump(mode="json", by_alias=True)


async def authorize_sender(
    tx: Transaction, *, conversation_id: UUID, sender_id: UUID, message_id: UUID | None = None
) -> SenderContext:
    """Return a row of SENDER_CONTEXT_QUERY. Raises NotFoundError or MessagingNotAllowedError."""
    parameters = {"target_id": conversation_id, "user_id": sender_id, "message_id": message_id, "now": tx.now}
    context = (await tx.session.execute(SENDER_CONTEXT_QUERY, parameters)).one_or_none()
    if context is None:
        raise NotFoundError(f"conversation {conversation_id} does not exist")
    if context.kind == ConversationKind.DIRECT:
        await require_can_message(tx, sender_id=sender_id, player_id=context.peer_id)
    return context


def broadcast_from_sender(tx: Transaction, context: SenderContext, *, event: str, payload: object) -> None:
    tx.emit_after_commit(
        event, payload, rooms=[context.chat_channel_id], excluded_socket_ids=context.excluded_socket_ids
    )


async def get_retried_message(tx: Transaction, *, sender_id: UUID, payload: SendPayload) -> MessageResponse:
    messages = await find_messages(
        tx, Message.id == payload.id, Message.sender_id == sender_id, Message.conversation_id == payload.conversation_id
    )
    if not messages:
        raise ConflictError(f"id {payload.id} belongs to another sender or conversation")
    return messages[0]


async def send_message(tx: Transaction, *, sender_id: UUID, payload: SendPayload) -> MessageResponse:
    """Return the stored message, also for a repeated payload.id.

    Raises NotFoundError, MessagingNotAllowedError, ConflictError or RateLimitError.
    """
    context = await authorize_sender(
        tx, conversation_id=payload.conversation_id, sender_id=sender_id, message_id=payload.id
    )
    if context.is_retry:
        return await get_retried_message(tx, sender_id=sender_id, payload=payload)
    if context.recent_message_count >= MAX_MESSAGES_PER_WINDOW:
        raise RateLimitError(
            f"a user can send {MAX_MESSAGES_PER_WINDOW} messages in {RATE_LIMIT_WINDOW}",
            retry_after_seconds=RATE_LIMIT_WINDOW.seconds,
        )
    parameters = {
        "target_id": payload.conversation_id,
        "user_id": sender_id,
        "message_id": payload.id,
        "now": tx.now,
        "message_text": payload.text,
        "is_admin": context.is_admin,
    }
    sequence = await tx.session.scalar(INSERT_MESSAGE, parameters)
    if sequence is None:
        # A concurrent retry stored it first. The unused sequence number costs each client one fetch.
        return await get_retried_message(tx, sender_id=sender_id, payload=payload)
    message = MessageResponse(
        **dict(payload),
        sequence=sequence,
        created_at=tx.now,
        sender=build_chat_user(sender_id, context.display_name, context.photo_id),
        is_from_admin=context.is_admin,
    )
    broadcast_from_sender(tx, context, event="message:new", payload=serialize_message(message))
    return message


async def broadcast_typing(tx: Transaction, *, conversation_id: UUID, sender_id: UUID) -> None:
    """Raises NotFoundError or MessagingNotAllowedError."""
    context = await authorize_sender(tx, conversation_id=conversation_id, sender_id=sender_id)
    payload = {"conversationId": str(conversation_id), "userId": str(sender_id), "displayName": context.display_name}
    broadcast_from_sender(tx, context, event="typing", payload=payload)
