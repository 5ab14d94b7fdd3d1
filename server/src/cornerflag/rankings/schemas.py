from datetime import datetime

from cornerflag.core.pagination import Page
from cornerflag.core.schemas import ResponseModel
from cornerflag.models.rating import MIN_RATING_COUNT, PRIOR_RATING_COUNT, PRIOR_SCORE
from cornerflag.summaries import PlayerSummary


class RankingRow(ResponseModel):
    rank: int
    # Ranks gained in 7 days. Null for a player who was unranked then.
    movement: int | None
    score: float
    rating_count: int
    # These two are null for a private player.
    player: PlayerSummary | None
    city_name: str | None


class OwnRanking(ResponseModel):
    """The caller's numbers in the period."""

    rating_count: int
    missing_rating_count: int
    # Null until the caller is in a snapshot.
    rating_avg: float | None = None
    score: float | None = None
    # Also null on the board of another city or position.
    rank: int | None = None
    movement: int | None = None
    top_percent: int | None = None


class RankingFormula(ResponseModel):
    prior_rating_count: int = PRIOR_RATING_COUNT
    prior_score: int = PRIOR_SCORE
    min_rating_count: int = MIN_RATING_COUNT


class RankingResponse(Page[RankingRow]):
    # Null before the first computation.
    computed_at: datetime | None
    me: OwnRanking
    formula: RankingFormula = RankingFormula()
