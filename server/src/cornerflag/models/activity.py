import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from cornerflag.models.base import Base, UuidPrimaryKey

MAX_ACTIVITY_MINUTES = 180


class ActivityType(StrEnum):
    MATCH = "match"
    TRAINING = "training"


class Activity(Base):
    """A game or a training session that a player has logged. The client generates the id."""

    __tablename__ = "activities"
    __table_args__ = (
        UniqueConstraint("fixture_id", "user_id"),
        CheckConstraint(f"minutes BETWEEN 1 AND {MAX_ACTIVITY_MINUTES}", name="minute_range"),
        CheckConstraint("goals >= 0 AND assists >= 0 AND saves >= 0", name="nonnegative_counts"),
        Index(None, "user_id", "date"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    date: Mapped[datetime.date]
    type: Mapped[ActivityType]
    minutes: Mapped[int]
    goals: Mapped[int]
    assists: Mapped[int]
    saves: Mapped[int]
    fixture_id: Mapped[UUID | None] = mapped_column(ForeignKey("fixtures.id", ondelete="SET NULL"))
    note: Mapped[str | None]
    created_at: Mapped[datetime.datetime]


class ActivityTombstone(Base):
    """The id of a deleted activity. It stops a delayed or repeated save from restoring the activity."""

    __tablename__ = "activity_tombstones"

    activity_id: Mapped[UUID] = mapped_column(primary_key=True)
