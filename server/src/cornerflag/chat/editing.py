"""Pins and deletes stored messages. Each change locks the conversation before its messages."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update

from cornerflag.chat.notices import delete_message_notices, notify_announcement
from cornerflag.core.database import Transaction
from cornerflag.core.errors import ConflictError, ForbiddenError, NotFoundError
from cornerflag.core.sockets import Resource
from cornerflag.models.conversation import Conversation, ParticipantState
from cornerflag.models.message import Message


def publish_conversation_change(tx: Transaction, conversation: Conversation, *resources: Resource) -> None:
    tx.emit_after_commit("change", {"resources": list(resources)}, rooms=[conversation.chat_channel_id])


async def lock_conversations(tx: Transaction, condition: ColumnElement[bool]) -> list[Conversation]:
    statement = select(Conversation).where(condition).order_by(Conversation.id).with_for_update(key_share=True)
    return list(await tx.session.scalars(statement.execution_options(populate_existing=True)))


async def lock_message(tx: Transaction, *, conversation_id: UUID, message_id: UUID) -> Message:
    await lock_conversations(tx, Conversation.id == conversation_id)
    message = await tx.session.get(Message, message_id)
    if message is None or message.conversation_id != conversation_id:
        raise NotFoundError(f"message {message_id} does not exist in conversation {conversation_id}")
    return message


async def erase_messages(tx: Transaction, condition: ColumnElement[bool]) -> None:
    """Erase the text of the messages that match condition. Their rows stay, so the sequence has no gap."""
    conversation_ids = select(Message.conversation_id).where(condition)
    for conversation in await lock_conversations(tx, Conversation.id.in_(conversation_ids)):
        conversation.revision += 1
        publish_conversation_change(tx, conversation, "conversations", "messages")
    await tx.session.execute(update(Message).where(condition).values(text="", is_pinned=False, deleted_at=tx.now))


async def delete_message(tx: Transaction, *, message: Message) -> None:
    if message.deleted_at is None:
        await delete_message_notices(tx, message=message)
        await erase_messages(tx, Message.id == message.id)


async def delete_own_message(tx: Transaction, *, conversation_id: UUID, message_id: UUID, user_id: UUID) -> None:
    """Raises NotFoundError, or ForbiddenError for another sender's message."""
    message = await lock_message(tx, conversation_id=conversation_id, message_id=message_id)
    if message.sender_id != user_id:
        raise ForbiddenError(f"caller is not the sender of message {message_id}")
    await delete_message(tx, message=message)


async def erase_user_messages(tx: Transaction, *, user_id: UUID) -> None:
    """Erase everything that a deleted user wrote, and their read marks and settings."""
    await erase_messages(tx, Message.sender_id == user_id)
    await tx.session.execute(delete(ParticipantState).where(ParticipantState.user_id == user_id))


async def unpin_announcement(tx: Transaction, *, conversation: Conversation) -> None:
    await tx.session.execute(
        update(Message).where(Message.conversation_id == conversation.id, Message.is_pinned).values(is_pinned=False)
    )
    publish_conversation_change(tx, conversation, "conversations")


async def pin_announcement(tx: Transaction, *, conversation: Conversation, message_id: UUID, admin_id: UUID) -> None:
    """Replace the pinned message and notify everybody. Raises NotFoundError or ConflictError."""
    message = await lock_message(tx, conversation_id=conversation.id, message_id=message_id)
    if message.deleted_at or not message.is_from_admin:
        raise ConflictError(f"messageId {message_id} is deleted or is not from an admin")
    if not message.is_pinned:
        await unpin_announcement(tx, conversation=conversation)
        message.is_pinned = True
        await notify_announcement(tx, conversation=conversation, message=message, admin_id=admin_id)
