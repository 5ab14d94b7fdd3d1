from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from cornerflag.models.base import Base, UuidPrimaryKey


class FixtureStatus(StrEnum):
    SCHEDULED = "scheduled"
    PLAYED = "played"
    POSTPONED = "postponed"
    CANCELLED = "cancelled"


class Fixture(Base):
    __tablename__ = "fixtures"

    id: Mapped[UuidPrimaryKey]
    league_id: Mapped[UUID] = mapped_column(ForeignKey("leagues.id"), index=True)
    round: Mapped[int]
    home_team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"), index=True)
    away_team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"), index=True)
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    venue_id: Mapped[UUID | None] = mapped_column(ForeignKey("venues.id"))
    status: Mapped[FixtureStatus]
    home_goals: Mapped[int | None]
    away_goals: Mapped[int | None]
