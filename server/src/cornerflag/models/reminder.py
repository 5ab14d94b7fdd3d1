from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from cornerflag.models.base import Base


class ReminderTargetType(StrEnum):
    EVENT = "event"
    FIXTURE = "fixture"
    BOOKING = "booking"


class Reminder(Base):
    """A row derived by reminders.service.sync_reminders."""

    __tablename__ = "reminders"
    __table_args__ = (
        Index(None, "user_id", "send_at"),
        Index(None, "target_id", "user_id"),
        Index("ix_reminders_unsent", "send_at", postgresql_where=text("NOT sent")),
        Index("ix_reminders_sent", "starts_at", postgresql_where=text("sent")),
    )

    # A hash of user_id, target_id and send_at, so the primary key also rejects duplicates.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    target_type: Mapped[ReminderTargetType]
    target_id: Mapped[UUID]
    # The event through which the user takes part. Null for a booking that is in none of their schedules.
    event_id: Mapped[UUID | None]
    starts_at: Mapped[datetime]
    send_at: Mapped[datetime]
    sent: Mapped[bool] = mapped_column(server_default=false())
