"""Each player's average in a fixture, and the player of the match."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select

from cornerflag.core.database import Transaction
from cornerflag.core.parameters import match_bound_ids
from cornerflag.models.rating import MIN_RATING_COUNT, Rating

MEAN_SCORE = func.avg(Rating.score)
RANK_IN_FIXTURE = func.row_number().over(
    partition_by=Rating.fixture_id, order_by=(MEAN_SCORE.desc(), func.count().desc(), Rating.ratee_id)
)
AVERAGES = (
    select(Rating.fixture_id, Rating.ratee_id, func.round(MEAN_SCORE, 1), RANK_IN_FIXTURE)
    .where(match_bound_ids(Rating.fixture_id, "fixture_ids"), Rating.is_counted)
    .group_by(Rating.fixture_id, Rating.ratee_id)
    .having(func.count() >= MIN_RATING_COUNT)
    .subquery()
)
AVERAGES_QUERY = select(AVERAGES).where(match_bound_ids(AVERAGES.c.ratee_id, "user_ids"))


@dataclass(frozen=True)
class FixtureAverage:
    rating_avg: float | None = None
    is_player_of_match: bool = False


async def get_fixture_averages(
    tx: Transaction, *, fixture_ids: Collection[UUID], user_ids: Collection[UUID]
) -> dict[tuple[UUID, UUID], FixtureAverage]:
    """Return the averages of at least MIN_RATING_COUNT ratings, by fixture id and user id."""
    rows = await tx.session.execute(AVERAGES_QUERY, {"fixture_ids": list(fixture_ids), "user_ids": list(user_ids)})
    return {
        (fixture_id, user_id): FixtureAverage(float(rating_avg), is_player_of_match=rank == 1)
        for fixture_id, user_id, rating_avg, rank in rows
    }
