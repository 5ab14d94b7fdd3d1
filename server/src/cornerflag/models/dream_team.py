from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from cornerflag.models.base import Base, UuidPrimaryKey

SLOT_COUNT = 11


class Formation(StrEnum):
    F_4_3_3 = "4-3-3"
    F_4_4_2 = "4-4-2"
    F_4_2_3_1 = "4-2-3-1"
    F_3_5_2 = "3-5-2"
    F_5_3_2 = "5-3-2"


class DreamTeam(Base):
    __tablename__ = "dream_teams"

    id: Mapped[UuidPrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    name: Mapped[str]
    formation: Mapped[Formation]
    # The team to which the players were last invited.
    team_id: Mapped[UUID | None] = mapped_column(ForeignKey("teams.id", ondelete="SET NULL"))
    created_at: Mapped[datetime]


class DreamTeamSlot(Base):
    __tablename__ = "dream_team_slots"
    __table_args__ = (
        UniqueConstraint("dream_team_id", "user_id"),
        CheckConstraint(f"slot >= 0 AND slot < {SLOT_COUNT}", name="slot_range"),
    )

    dream_team_id: Mapped[UUID] = mapped_column(ForeignKey("dream_teams.id", ondelete="CASCADE"), primary_key=True)
    # 0 is the goalkeeper. The others run from defence to attack, left to right.
    slot: Mapped[int] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
