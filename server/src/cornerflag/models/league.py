from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, ForeignKeyConstraint, Index, false
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from cornerflag.core.text import normalize_search_text
from cornerflag.models.base import Base, SearchName, UuidPrimaryKey
from cornerflag.models.city import City
from cornerflag.models.team import Team


class LeagueTeamStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    WITHDRAWN = "withdrawn"


class League(Base):
    """A closed league stays readable, has no admins and appears in no list."""

    __tablename__ = "leagues"
    __table_args__ = (CheckConstraint("points_draw BETWEEN 0 AND points_win", name="points_order"),)

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    search_name: Mapped[SearchName]
    season: Mapped[str]
    city_id: Mapped[int] = mapped_column(ForeignKey("cities.id"), index=True)
    points_win: Mapped[int]
    points_draw: Mapped[int]
    closed_at: Mapped[datetime | None]

    city: Mapped[City] = relationship(lazy="raise")

    @validates("name")
    def update_search_name(self, _key: str, name: str) -> str:
        self.search_name = normalize_search_text(name)
        return name


class LeagueAdmin(Base):
    __tablename__ = "league_admins"

    league_id: Mapped[UUID] = mapped_column(ForeignKey("leagues.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)


class LeagueTeam(Base):
    """A team's entry in a league."""

    __tablename__ = "league_teams"

    league_id: Mapped[UUID] = mapped_column(ForeignKey("leagues.id"), primary_key=True)
    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"), primary_key=True, index=True)
    status: Mapped[LeagueTeamStatus]
    # A pending entry waits for a league admin if this is true, and for a team manager otherwise.
    is_requested_by_team: Mapped[bool] = mapped_column(default=False, server_default=false())
    # Set while a team that was added by name has no manager.
    claim_code: Mapped[str | None] = mapped_column(unique=True)

    team: Mapped[Team] = relationship(lazy="raise")


class PointsAdjustment(Base):
    __tablename__ = "points_adjustments"
    __table_args__ = (
        ForeignKeyConstraint(
            ["league_id", "team_id"], ["league_teams.league_id", "league_teams.team_id"], ondelete="CASCADE"
        ),
        CheckConstraint("points <> 0", name="nonzero_points"),
        Index(None, "league_id", "team_id"),
    )

    id: Mapped[UuidPrimaryKey]
    league_id: Mapped[UUID]
    team_id: Mapped[UUID]
    points: Mapped[int]
    reason: Mapped[str]
    created_at: Mapped[datetime]
