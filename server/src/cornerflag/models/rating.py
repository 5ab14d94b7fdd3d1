from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    Double,
    ForeignKey,
    Index,
    UniqueConstraint,
    case,
    cast,
    text,
    true,
)
from sqlalchemy.orm import Mapped, mapped_column

from cornerflag.models.base import Base, UuidPrimaryKey

MIN_SCORE = 1
MAX_SCORE = 10
# Below this count, no average, ranking score or rank is sent.
MIN_RATING_COUNT = 3
# Measured from kick-off.
RATING_WINDOW = timedelta(days=14)
# The Bayesian prior: every player starts with this many ratings of this score.
PRIOR_RATING_COUNT = 5
PRIOR_SCORE = 6


def build_ranking_score(score_sum: ColumnElement[int], rating_count: ColumnElement[int]) -> ColumnElement[float]:
    """Return a SQL expression for the score by which players are ranked. It is null below MIN_RATING_COUNT."""
    # One division of two integers, so that equal fractions give equal scores and tie.
    score = cast(score_sum + PRIOR_RATING_COUNT * PRIOR_SCORE, Double) / cast(rating_count + PRIOR_RATING_COUNT, Double)
    return case((rating_count >= MIN_RATING_COUNT, score))


class Rating(Base):
    __tablename__ = "ratings"
    __table_args__ = (
        UniqueConstraint("fixture_id", "rater_id", "ratee_id"),
        CheckConstraint(f"score BETWEEN {MIN_SCORE} AND {MAX_SCORE}", name="score_range"),
        CheckConstraint("rater_id <> ratee_id", name="distinct_players"),
        Index(
            "ix_ratings_counted",
            "ratee_id",
            postgresql_include=["score", "fixture_starts_at", "created_at"],
            postgresql_where=text("is_counted"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    fixture_id: Mapped[UUID] = mapped_column(ForeignKey("fixtures.id", ondelete="CASCADE"))
    rater_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    ratee_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    score: Mapped[int]
    created_at: Mapped[datetime]
    # These two are derived by sync_counted_ratings, so that the ranking aggregates a single index.
    fixture_starts_at: Mapped[datetime]
    is_counted: Mapped[bool] = mapped_column(server_default=true())
