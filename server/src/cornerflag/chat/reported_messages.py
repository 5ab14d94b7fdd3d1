"""Keeps the text of a reported message for the moderator, even if its sender deletes it."""

from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert

from cornerflag.chat_rooms.participants import build_is_participant
from cornerflag.core.database import Transaction
from cornerflag.core.errors import NotFoundError
from cornerflag.models.conversation import Conversation
from cornerflag.models.message import Message, ReportedMessage
from cornerflag.models.report import Report


async def copy_reported_message(tx: Transaction, *, message_id: UUID, reporter_id: UUID) -> None:
    """Raises NotFoundError for a card, a deleted message, or a reporter who is not a participant."""
    text = await tx.session.scalar(
        select(Message.text)
        .join(Conversation)
        .where(Message.id == message_id, Message.sender_id.is_not(None), build_is_participant(reporter_id))
    )
    if not text:
        raise NotFoundError(f"message {message_id} does not exist")
    await tx.session.execute(insert(ReportedMessage).values(message_id=message_id, text=text).on_conflict_do_nothing())


async def delete_resolved_copies(tx: Transaction) -> None:
    has_open_report = exists().where(Report.target_id == ReportedMessage.message_id, Report.resolved_at.is_(None))
    await tx.session.execute(delete(ReportedMessage).where(~has_open_report))
