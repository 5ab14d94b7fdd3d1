from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from cornerflag.models.base import Base, UuidPrimaryKey


class EventType(StrEnum):
    GAME = "game"
    TRAINING = "training"
    OTHER = "other"


class AvailabilityAnswer(StrEnum):
    YES = "yes"
    NO = "no"
    MAYBE = "maybe"


class TeamEvent(Base):
    """An entry in a team's schedule. One with a fixture_id or a booking_id mirrors that row."""

    __tablename__ = "team_events"
    __table_args__ = (
        CheckConstraint("ends_at > starts_at", name="positive_duration"),
        UniqueConstraint("fixture_id", "team_id"),
        Index(None, "team_id", "starts_at"),
    )

    id: Mapped[UuidPrimaryKey]
    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id", ondelete="CASCADE"))
    title: Mapped[str]
    type: Mapped[EventType]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    venue_id: Mapped[UUID | None] = mapped_column(ForeignKey("venues.id"))
    fixture_id: Mapped[UUID | None] = mapped_column(ForeignKey("fixtures.id", ondelete="CASCADE"))
    booking_id: Mapped[UUID | None] = mapped_column(ForeignKey("bookings.id"), unique=True)


class Availability(Base):
    __tablename__ = "availabilities"

    event_id: Mapped[UUID] = mapped_column(ForeignKey("team_events.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    answer: Mapped[AvailabilityAnswer]
    updated_at: Mapped[datetime]
