from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from cornerflag.models.base import Base, UuidPrimaryKey


class LeagueTeamStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"


class League(Base):
    __tablename__ = "leagues"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    season: Mapped[str]
    city_id: Mapped[int] = mapped_column(ForeignKey("cities.id"), index=True)
    points_win: Mapped[int]
    points_draw: Mapped[int]


class LeagueAdmin(Base):
    __tablename__ = "league_admins"

    league_id: Mapped[UUID] = mapped_column(ForeignKey("leagues.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)


class LeagueTeam(Base):
    __tablename__ = "league_teams"

    league_id: Mapped[UUID] = mapped_column(ForeignKey("leagues.id"), primary_key=True)
    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"), primary_key=True, index=True)
    status: Mapped[LeagueTeamStatus]
