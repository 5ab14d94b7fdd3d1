from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from cornerflag.models.base import Base


class FriendshipStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"


class Friendship(Base):
    __tablename__ = "friendships"
    # Ordering the pair makes the primary key reject a crossing request.
    __table_args__ = (CheckConstraint("user_a_id < user_b_id", name="ordered_pair"),)

    user_a_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    user_b_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    requester_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    status: Mapped[FriendshipStatus]
    created_at: Mapped[datetime]


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),)

    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    blocked_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    # The name as the blocker saw it. A block can end their access to the profile.
    blocked_name: Mapped[str]
