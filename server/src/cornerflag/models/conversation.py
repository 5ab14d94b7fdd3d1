from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, false, text
from sqlalchemy.orm import Mapped, mapped_column

from cornerflag.models.base import Base, UuidPrimaryKey

CHAT_ROOM_PREFIX = "chat:"


class ConversationKind(StrEnum):
    DIRECT = "direct"
    TEAM = "team"
    LEAGUE = "league"
    TEAM_TO_TEAM = "teamToTeam"


class Conversation(Base):
    """The conversation of a team or a league has the same id as that team or league."""

    __tablename__ = "conversations"
    __table_args__ = (
        CheckConstraint("(other_ref_id IS NULL) = (kind IN ('team', 'league'))", name="pair_by_kind"),
        CheckConstraint("other_ref_id IS NOT NULL OR id = ref_id", name="shared_id"),
        # Ordering the pair makes the unique constraint reject a crossing request.
        CheckConstraint("ref_id < other_ref_id", name="ordered_pair"),
        UniqueConstraint("ref_id", "other_ref_id"),
        Index(None, "notify_at", postgresql_where=text("notify_at IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    kind: Mapped[ConversationKind]
    # A team or a league, or the first of two users or teams.
    ref_id: Mapped[UUID]
    other_ref_id: Mapped[UUID | None] = mapped_column(index=True)
    # The name of the Socket.IO room.
    chat_channel_id: Mapped[str] = mapped_column(unique=True, default=lambda: f"{CHAT_ROOM_PREFIX}{uuid4()}")
    last_sequence: Mapped[int] = mapped_column(server_default=text("0"))
    last_activity_at: Mapped[datetime]
    # Increases whenever an existing message is deleted.
    revision: Mapped[int] = mapped_column(server_default=text("0"))
    # When to notify the participants who have not read the latest messages.
    notify_at: Mapped[datetime | None]


class ParticipantState(Base):
    """A user's position and settings in a conversation. The row grants no access."""

    __tablename__ = "participant_states"

    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    read_sequence: Mapped[int] = mapped_column(server_default=text("0"))
    # Messages from before the user joined are readable, but do not count as unread.
    join_sequence: Mapped[int] = mapped_column(server_default=text("0"))
    notified_sequence: Mapped[int] = mapped_column(server_default=text("0"))
    is_muted: Mapped[bool] = mapped_column(server_default=false())
