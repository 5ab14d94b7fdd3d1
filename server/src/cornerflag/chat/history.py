"""Reads a conversation's messages."""

import hashlib
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select

from cornerflag.chat.columns import CHAT_PHOTO_ID, build_is_visible
from cornerflag.chat.schemas import ChatUser, MessageCard, MessagePage, MessageResponse
from cornerflag.core.database import Transaction
from cornerflag.core.errors import InvalidInputError
from cornerflag.core.pagination import PageRequest, fetch_page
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


def build_chat_user(user_id: UUID, display_name: str, photo_id: UUID | None) -> ChatUser:
    return ChatUser(id=user_id, display_name=display_name, photo_url=build_photo_url(photo_id))


def build_message_response(values: Sequence[Any]) -> MessageResponse:
    row = dict(zip(COLUMN_NAMES, values, strict=True))
    if row["sender_id"] is None:
        return MessageResponse(**row, card=MessageCard(subtitle=row["card_subtitle"], event_id=row["card_event_id"]))
    sender = build_chat_user(row["sender_id"], row["display_name"], row["photo_id"])
    return MessageResponse(**row, sender=sender, is_deleted=row["deleted_at"] is not None)


async def find_messages(tx: Transaction, *conditions: ColumnElement[bool]) -> list[MessageResponse]:
    return [build_message_response(row) for row in await tx.session.execute(MESSAGE_QUERY.where(*conditions))]


async def get_sequence(tx: Transaction, *, conversation_id: UUID, message_id: UUID, field: str) -> int:
    sequence = await tx.session.scalar(
        select(Message.sequence).where(Message.id == message_id, Message.conversation_id == conversation_id)
    )
    if sequence is None:
        raise InvalidInputError(field, f"{field} {message_id} is not a message of conversation {conversation_id}")
    return sequence


async def get_history_version(tx: Transaction, *, conversation: Conversation, viewer_id: UUID) -> str:
    blocked_ids = await tx.session.scalars(select(Block.blocked_id).where(Block.blocker_id == viewer_id))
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
    statement = MESSAGE_QUERY.where(Message.conversation_id == conversation.id, build_is_visible(viewer_id))
    if after_id:
        sequence = await get_sequence(tx, conversation_id=conversation.id, message_id=after_id, field="afterId")
        statement = statement.where(Message.sequence > sequence)
    if before_id:
        sequence = await get_sequence(tx, conversation_id=conversation.id, message_id=before_id, field="beforeId")
        statement = statement.where(Message.sequence < sequence)
    rows, next_cursor = await fetch_page(tx.session, statement, order_by=[Message.sequence], page=page, descending=True)
    messages = [build_message_response(row) for row in rows]
    return MessagePage(items=messages, next_cursor=next_cursor, history_version=history_version)
