"""The SQL that scores and ranks every player for one period."""

from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import ColumnElement, Label, Select, Subquery, case, func, literal, select, true

from cornerflag.access.visibility import IS_ACTIVE_USER
from cornerflag.models.ranking import RankingEntry, RankingPeriod, RankingSnapshot
from cornerflag.models.rating import MIN_RATING_COUNT, Rating, build_ranking_score
from cornerflag.models.user import User

MOVEMENT_INTERVAL = timedelta(days=7)
PERIOD_LENGTHS = {
    RankingPeriod.LAST_12_MONTHS: timedelta(days=365),
    RankingPeriod.LAST_90_DAYS: timedelta(days=90),
    RankingPeriod.LAST_30_DAYS: timedelta(days=30),
}


def build_period_filter(period: RankingPeriod, ends_at: datetime) -> ColumnElement[bool]:
    if period == RankingPeriod.ALL_TIME:
        return true()
    return Rating.fixture_starts_at >= ends_at - PERIOD_LENGTHS[period]


def build_aggregates(condition: ColumnElement[bool], *, prefix: str) -> list[Label[Any]]:
    """Aggregate the ratings that match condition. The score is null below MIN_RATING_COUNT."""
    rating_count = func.count().filter(condition)
    score_sum = func.sum(Rating.score).filter(condition)
    return [
        rating_count.label(f"{prefix}rating_count"),
        score_sum.label(f"{prefix}score_sum"),
        build_ranking_score(score_sum, rating_count).label(f"{prefix}score"),
    ]


def select_scores(snapshot: RankingSnapshot) -> Subquery:
    """Select each player's score at the snapshot's time, and from the ratings given until MOVEMENT_INTERVAL before."""
    previous_time = snapshot.computed_at - MOVEMENT_INTERVAL
    totals = (
        select(
            Rating.ratee_id.label("user_id"),
            *build_aggregates(build_period_filter(snapshot.period, snapshot.computed_at), prefix=""),
            *build_aggregates(Rating.created_at <= previous_time, prefix="previous_"),
        )
        .where(Rating.is_counted, build_period_filter(snapshot.period, previous_time))
        .group_by(Rating.ratee_id)
        .having(func.count() >= MIN_RATING_COUNT)
        .subquery()
    )
    return (
        select(totals, User.city_id, User.position)
        .join(User, User.id == totals.c.user_id)
        .where(IS_ACTIVE_USER, User.city_id.is_not(None))
        .subquery()
    )


def add_rank_columns(scores: Subquery, *, prefix: str) -> Subquery:
    """Add the rank on each of the four boards. Players without a score sort last and get null ranks."""
    order = (scores.c[f"{prefix}score"].desc().nulls_last(), scores.c[f"{prefix}rating_count"].desc(), scores.c.user_id)
    ordered = select(scores, func.row_number().over(order_by=order).label(f"{prefix}row_number")).subquery()
    row_number = ordered.c[f"{prefix}row_number"]
    city_id, position = ordered.c.city_id, ordered.c.position.collate("C")
    ranks: dict[str, ColumnElement[int]] = {
        "global_rank": row_number,
        "position_rank": func.row_number().over(partition_by=position, order_by=row_number),
        "city_rank": func.row_number().over(partition_by=city_id, order_by=row_number),
        "city_position_rank": func.row_number().over(partition_by=(city_id, position), order_by=row_number),
    }
    has_score = ordered.c[f"{prefix}score"].is_not(None)
    return select(ordered, *(case((has_score, rank)).label(prefix + name) for name, rank in ranks.items())).subquery()


def select_ranking_entries(snapshot: RankingSnapshot) -> Select[*tuple[Any, ...]]:
    """Select the snapshot's entries, in the column order of RankingEntry."""
    ranked = add_rank_columns(add_rank_columns(select_scores(snapshot), prefix="previous_"), prefix="")
    columns = {"snapshot_id": literal(snapshot.id), **dict(ranked.c.items())}
    entries = select(*(columns[column.name] for column in RankingEntry.__table__.c))
    # In rank order, inserts append to both rank indexes, and the rows of a board's page are adjacent on disk.
    return entries.where(ranked.c.score.is_not(None)).order_by(ranked.c.global_rank)
