from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ColumnElement, ForeignKey, and_, false
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from cornerflag.models.base import Base, UuidPrimaryKey

MAX_GOALS = 99


class FixtureStatus(StrEnum):
    SCHEDULED = "scheduled"
    PLAYED = "played"
    POSTPONED = "postponed"
    CANCELLED = "cancelled"


class Fixture(Base):
    __tablename__ = "fixtures"
    __table_args__ = (
        CheckConstraint("home_team_id <> away_team_id", name="distinct_teams"),
        CheckConstraint("ends_at > starts_at", name="positive_duration"),
        CheckConstraint(
            "num_nonnulls(home_goals, away_goals) = CASE WHEN status = 'played' THEN 2 ELSE 0 END",
            name="goals_when_played",
        ),
        CheckConstraint(
            f"home_goals BETWEEN 0 AND {MAX_GOALS} AND away_goals BETWEEN 0 AND {MAX_GOALS}", name="goal_range"
        ),
        CheckConstraint("status = 'played' OR NOT is_walkover", name="walkover_when_played"),
    )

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
    is_walkover: Mapped[bool] = mapped_column(default=False, server_default=false())

    @property
    def team_ids(self) -> tuple[UUID, UUID]:
        return self.home_team_id, self.away_team_id

    @hybrid_property
    def is_rateable(self) -> bool:
        """Whether the fixture has a result that was decided on the pitch."""
        return self.status == FixtureStatus.PLAYED and not self.is_walkover

    @is_rateable.inplace.expression
    @classmethod
    def _build_is_rateable(cls) -> ColumnElement[bool]:
        return and_(cls.status == FixtureStatus.PLAYED, ~cls.is_walkover)


class FixtureScorer(Base):
    """One player's goals in a fixture. The player is a user or a typed name."""

    __tablename__ = "fixture_scorers"
    __table_args__ = (
        CheckConstraint("num_nonnulls(user_id, name) = 1", name="user_or_name"),
        CheckConstraint("goals > 0", name="positive_goals"),
    )

    fixture_id: Mapped[UUID] = mapped_column(ForeignKey("fixtures.id", ondelete="CASCADE"), primary_key=True)
    sort_index: Mapped[int] = mapped_column(primary_key=True)
    team_id: Mapped[UUID] = mapped_column(ForeignKey("teams.id"))
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    name: Mapped[str | None]
    # normalize_search_text(name), by which top scorers are grouped.
    search_name: Mapped[str | None]
    goals: Mapped[int]
