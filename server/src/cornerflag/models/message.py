from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, column, false
from sqlalchemy.orm import Mapped, mapped_column

from cornerflag.models.base import Base, UuidPrimaryKey


class Message(Base):
    """A user's text or, without a sender, a card about a changed event."""

    __tablename__ = "messages"
    __table_args__ = (
        CheckConstraint("(text = '') = (deleted_at IS NOT NULL)", name="text_until_deleted"),
        CheckConstraint("(sender_id IS NULL) = (card_subtitle IS NOT NULL)", name="sender_or_card"),
        UniqueConstraint("conversation_id", "sequence"),
        Index(None, "sender_id", "created_at"),
        Index("ix_messages_pinned", "conversation_id", unique=True, postgresql_where=column("is_pinned")),
    )

    id: Mapped[UuidPrimaryKey]
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"))
    # Assigned under the conversation's row lock, so sequence order is commit order.
    sequence: Mapped[int]
    sender_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    text: Mapped[str]
    card_subtitle: Mapped[str | None]
    # Null for a card about several events or a deleted one. The card can outlive the event.
    card_event_id: Mapped[UUID | None]
    is_from_admin: Mapped[bool] = mapped_column(server_default=false())
    is_pinned: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]


class ReportedMessage(Base):
    """A copy of a message's text, kept while a report of it is open."""

    __tablename__ = "reported_messages"

    message_id: Mapped[UUID] = mapped_column(ForeignKey("messages.id"), primary_key=True)
    text: Mapped[str]
