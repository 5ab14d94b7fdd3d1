from uuid import UUID

from sqlalchemy import ForeignKey, false
from sqlalchemy.orm import Mapped, mapped_column

from cornerflag.models.base import Base


class Appearance(Base):
    """A player on a fixture's team sheet. The primary key allows one side only."""

    __tablename__ = "appearances"

    fixture_id: Mapped[UUID] = mapped_column(ForeignKey("fixtures.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"))
    is_removed: Mapped[bool] = mapped_column(default=False, server_default=false())
