from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from cornerflag.models.base import Base, UuidPrimaryKey


class NotificationKind(StrEnum):
    """Each kind has its own switch in the app's settings."""

    REMINDER = "reminder"
    SCHEDULE = "schedule"
    AVAILABILITY_REQUEST = "availabilityRequest"
    TEAM = "team"
    LEAGUE = "league"
    RATING = "rating"
    BOOKING = "booking"
    FRIEND = "friend"
    CHAT = "chat"


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
        Index(None, "actor_id", postgresql_where=text("actor_id IS NOT NULL")),
        Index("ix_notifications_undelivered", "created_at", postgresql_where=text("delivered_at IS NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[NotificationKind]
    title: Mapped[str]
    body: Mapped[str]
    # The deep-link path that the notification opens, such as "teams/<id>".
    link: Mapped[str]
    # The event that the notification's Yes and No actions answer. The notification can outlive it.
    answer_event_id: Mapped[UUID | None]
    # The user whose name or words the text holds. Deleting their account deletes the notification.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]
    delivered_at: Mapped[datetime | None]
    read_at: Mapped[datetime | None]


class DisabledNotificationKind(Base):
    """A kind that the user has switched off. Its notifications are listed but not pushed."""

    __tablename__ = "disabled_notification_kinds"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    kind: Mapped[NotificationKind] = mapped_column(primary_key=True)


class OutboundMail(Base):
    """A mail that SMTP has not accepted yet."""

    __tablename__ = "outbound_mails"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    subject: Mapped[str]
    body: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
