"""Reads a conversation's messages."""

import hashlib
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, select

from cornerflag.chat.columns import CHAT_PHOTO_ID, build_is_visible
from cornerflag.chat.schemas import ChatUser, MessageCard, MessagePage, MessageResponse
from cornerflag.core.database import Transaction
from cornerflag.core.errors import InvalidInputError
from cornerflag.core.pagination import PagedQuery, PageRequest
from cornerflag.core.parameters import CONVERSATION_ID, VIEWER_ID
from cornerflag.core.schemas import INT4_MAX
from cornerflag.models.conversation import Conversation
from cornerflag.models.friendship import Block
from cornerflag.models.message import Message
from cornerflag.models.photo import build_photo_url
from cornerflag.models.user import User

MESSAGE_QUERY: Select[*tuple[Any, ...]] = (
    select(*Message.__table__.c, User.display_name, CHAT_PHOTO_ID)
    .join_from(Message, Conversation)
    .outerjoin(User, User.id == Message.sender_id)
)
COLUMN_NAMES = MESSAGE_QUERY.selected_columns.keys()
VISIBLE_MESSAGES = MESSAGE_QUERY.where(Message.conversation_id == CONVERSATION_ID, build_is_visible(VIEWER_ID))
HISTORY = PagedQuery(
    VISIBLE_MESSAGES.where(
        Message.sequence > bindparam("after_sequence"), Message.sequence < bindparam("before_sequence")
    ),
    order_by=[Message.sequence],
    descending=True,
)
BLOCKED_IDS_QUERY = select(Block.blocked_id).where(Block.blocker_id == VIEWER_ID)


def build_chat_user(user_id: UUID, display_name: str, photo_id: UUID | None) -> ChatUser:
    return ChatUser(id=user_id, display_name=display_name, photo_url=build_photo_url(photo_id))


def build_message_response(values: Sequence[Any]) -> MessageResponse:
    row = dict(zip(COLUMN_NAMES, values, strict=True))
    if row["sender_id"] is None:
        return MessageResponse(**row, card=MessageCard(subtitle=row["card_subtitle"], event_id=row["card_event_id"]))
    sender = build_chat_user(row["sender_id"], row["display_name"], row["photo_id"])
    return MessageResponse(**row, sender=sender, is_deleted=row["deleted_at"] is not None)


async def fetch_messages(
    tx: Transaction, statement: Select[*tuple[Any, ...]], **parameters: object
) -> list[MessageResponse]:
    """statement is MESSAGE_QUERY with further conditions."""
    return [build_message_response(row) for row in await tx.session.execute(statement, parameters)]


async def find_messages(tx: Transaction, *conditions: ColumnElement[bool]) -> list[MessageResponse]:
    return await fetch_messages(tx, MESSAGE_QUERY.where(*conditions))


async def get_sequence(tx: Transaction, *, conversation_id: UUID, message_id: UUID, field: str) -> int:
    sequence = await tx.session.scalar(
        select(Message.sequence).where(Message.id == message_id, Message.conversation_id == conversation_id)
    )
    if sequence is None:
        raise InvalidInputError(field, f"{field} {message_id} is not a message of conversation {conversation_id}")
    return sequence


async def get_history_version(tx: Transaction, *, conversation: Conversation, viewer_id: UUID) -> str:
    blocked_ids = await tx.session.scalars(BLOCKED_IDS_QUERY, {"viewer_id": viewer_id})
    digest = hashlib.blake2b(b"".join(sorted(user_id.bytes for user_id in blocked_ids)), digest_size=8)
    return f"{conversation.revision}-{digest.hexdigest()}"


async def list_messages(
    tx: Transaction,
    *,
    conversation: Conversation,
    viewer_id: UUID,
    page: PageRequest,
    after_id: UUID | None,
    before_id: UUID | None,
) -> MessagePage:
    """Return the messages between two others, newest first. Raises InvalidInputError for an unknown bound."""
    history_version = await get_history_version(tx, conversation=conversation, viewer_id=viewer_id)
    after_sequence, before_sequence = 0, INT4_MAX
    if after_id:
        after_sequence = await get_sequence(tx, conversation_id=conversation.id, message_id=after_id, field="afterId")
    if before_id:
        before_sequence = await get_sequence(
            tx, conversation_id=conversation.id, message_id=before_id, field="beforeId"
        )
    rows, next_cursor = await HISTORY.fetch_page(
        tx.session,
        page,
        conversation_id=conversation.id,
        viewer_id=viewer_id,
        after_sequence=after_sequence,
        before_sequence=before_sequence,
    )
    messages = [build_message_response(row) for row in rows]
    return MessagePage(items=messages, next_cursor=next_cursor, history_version=history_version)
