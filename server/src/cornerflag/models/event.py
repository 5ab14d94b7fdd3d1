from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from cornerflag.models.base import Base, UuidPrimaryKey


class EventType(StrEnum):
    GAME = "game"
    TRAINING = "training"
    OTHER = "other"


class EventStatus(StrEnum):
    """Has the values of FixtureStatus. Only a fixture's event is ever played or postponed."""

    SCHEDULED = "scheduled"
    PLAYED = "played"
    POSTPONED = "postponed"
    CANCELLED = "cancelled"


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
        CheckConstraint("title IS NOT NULL OR fixture_id IS NOT NULL", name="title_unless_fixture"),
        Index(None, "team_id", "starts_at"),
        Index(None, "series_id", postgresql_where=text("series_id IS NOT NULL")),
        Index(None, "automatic_request_at", postgresql_where=text("automatic_request_at IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id", ondelete="CASCADE"))
    # Null for a fixture's event that is named after the opponent.
    title: Mapped[str | None]
    type: Mapped[EventType]
    status: Mapped[EventStatus] = mapped_column(server_default=EventStatus.SCHEDULED.value)
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    venue_id: Mapped[UUID | None] = mapped_column(ForeignKey("venues.id"))
    fixture_id: Mapped[UUID | None] = mapped_column(ForeignKey("fixtures.id", ondelete="CASCADE"))
    booking_id: Mapped[UUID | None] = mapped_column(ForeignKey("bookings.id"), unique=True)
    # Free text, instead of a venue or in addition to it.
    location: Mapped[str | None]
    meet_minutes_before: Mapped[int | None]
    note: Mapped[str | None]
    # Shared by the occurrences of a weekly event.
    series_id: Mapped[UUID | None]
    # The number of changes, which is the SEQUENCE in iCalendar.
    revision: Mapped[int] = mapped_column(server_default=text("0"))
    # When a manager last sent an availability request.
    manual_request_at: Mapped[datetime | None]
    # When the automatic availability request is due. Null once it is sent or skipped.
    automatic_request_at: Mapped[datetime | None]


class Availability(Base):
    __tablename__ = "availabilities"

    event_id: Mapped[UUID] = mapped_column(ForeignKey("team_events.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    answer: Mapped[AvailabilityAnswer]
    updated_at: Mapped[datetime]
