from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, false
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from cornerflag.core.text import normalize_search_text
from cornerflag.models.base import Base, SearchName, UuidPrimaryKey
from cornerflag.models.city import City
from cornerflag.models.photo import build_photo_url


class TeamRole(StrEnum):
    MANAGER = "manager"
    PLAYER = "player"


class MembershipStatus(StrEnum):
    INVITED = "invited"
    REQUESTED = "requested"
    ACTIVE = "active"
    LEFT = "left"
    REMOVED = "removed"


class Team(Base):
    """A team that a league admin adds by name has no members until a manager claims it."""

    __tablename__ = "teams"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    search_name: Mapped[SearchName]
    city_id: Mapped[int] = mapped_column(ForeignKey("cities.id"), index=True)
    crest_photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("photos.id", ondelete="SET NULL"), index=True)
    invite_code: Mapped[str] = mapped_column(unique=True)
    invite_code_expires_at: Mapped[datetime]
    is_recruiting: Mapped[bool] = mapped_column(default=False, server_default=false())
    created_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    closed_at: Mapped[datetime | None]

    city: Mapped[City] = relationship(lazy="raise")

    @validates("name")
    def update_search_name(self, _key: str, name: str) -> str:
        self.search_name = normalize_search_text(name)
        return name

    @property
    def crest_url(self) -> str | None:
        return build_photo_url(self.crest_photo_id)


class Membership(Base):
    __tablename__ = "memberships"
    __table_args__ = (Index(None, "team_id", "status"),)

    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    role: Mapped[TeamRole]
    status: Mapped[MembershipStatus]
    invited_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    status_changed_at: Mapped[datetime]
    # Set by a removal. Unlike the status, it outlives an invite that is later withdrawn.
    requires_invite: Mapped[bool] = mapped_column(default=False, server_default=false())

    team: Mapped[Team] = relationship(lazy="raise")
