"""Sums a player's activities over a period."""

from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Date, DateTime, exists, func, literal, select, union_all

from cornerflag.access.visibility import PlayerAccess, get_visible_player
from cornerflag.core.database import Transaction
from cornerflag.core.errors import ForbiddenError
from cornerflag.models.activity import Activity, ActivityType
from cornerflag.stats.periods import PERIOD_LENGTHS, StatsPeriod, list_bucket_starts
from cornerflag.stats.schemas import (
    MatchStats,
    MetricTotals,
    PeriodStats,
    PersonalBest,
    StatsBucket,
    StatsMetric,
    StatsResponse,
)

METRIC_COLUMNS = {
    StatsMetric.GOALS: Activity.goals,
    StatsMetric.ASSISTS: Activity.assists,
    StatsMetric.SAVES: Activity.saves,
    StatsMetric.MINUTES: Activity.minutes,
}


class ActivityGroup(NamedTuple):
    """The activities of one type in one bucket."""

    start_date: date
    type: ActivityType
    activity_count: int
    goals: int
    assists: int
    saves: int
    minutes: int


async def list_activity_groups(
    tx: Transaction, *, user_id: UUID, period: StatsPeriod, first_date: date
) -> list[ActivityGroup]:
    _, unit = PERIOD_LENGTHS[period]
    # Without the cast, date_trunc would convert the date through the connection's time zone.
    start_date = func.date_trunc(unit, Activity.date.cast(DateTime)).cast(Date).label("start_date")
    result = await tx.session.execute(
        select(start_date, Activity.type, func.count().label("activity_count"))
        .add_columns(*(func.sum(column).label(metric) for metric, column in METRIC_COLUMNS.items()))
        .where(Activity.user_id == user_id, Activity.date >= first_date)
        .group_by(start_date, Activity.type)
    )
    return [ActivityGroup(**row) for row in result.mappings()]


def filter_groups(groups: list[ActivityGroup], bucket_starts: list[date]) -> list[ActivityGroup]:
    return [group for group in groups if group.start_date in bucket_starts]


def sum_metrics(groups: list[ActivityGroup]) -> MetricTotals:
    return MetricTotals(
        minutes=sum(group.minutes for group in groups),
        goals=sum(group.goals for group in groups),
        assists=sum(group.assists for group in groups),
        saves=sum(group.saves for group in groups),
    )


def build_period_stats(groups: list[ActivityGroup]) -> PeriodStats:
    match_groups = [group for group in groups if group.type == ActivityType.MATCH]
    match_count = sum(group.activity_count for group in match_groups)
    return PeriodStats(
        totals=sum_metrics(groups),
        training_count=sum(group.activity_count for group in groups) - match_count,
        match_stats=MatchStats(matches=match_count, **sum_metrics(match_groups).model_dump()),
    )


async def list_personal_bests(tx: Transaction, *, user_id: UUID) -> list[PersonalBest]:
    statements = [
        select(literal(metric.value).label("metric"), column.label("value"), Activity.date)
        .where(Activity.user_id == user_id, Activity.type == ActivityType.MATCH, column > 0)
        .order_by(column.desc(), Activity.date)
        .limit(1)
        for metric, column in METRIC_COLUMNS.items()
    ]
    bests = [PersonalBest.model_validate(row) for row in await tx.session.execute(union_all(*statements))]
    return sorted(bests, key=lambda best: list(StatsMetric).index(best.metric))


async def get_own_stats(tx: Transaction, *, user_id: UUID, period: StatsPeriod, today: date) -> StatsResponse:
    previous_starts, current_starts = list_bucket_starts(period, today)
    groups = await list_activity_groups(tx, user_id=user_id, period=period, first_date=previous_starts[0])
    return StatsResponse(
        has_activities=bool(groups or await tx.session.scalar(select(exists().where(Activity.user_id == user_id)))),
        bucket_unit=PERIOD_LENGTHS[period][1],
        buckets=[
            StatsBucket(start_date=start, totals=sum_metrics(filter_groups(groups, [start])))
            for start in current_starts
        ],
        current=build_period_stats(filter_groups(groups, current_starts)),
        previous=build_period_stats(filter_groups(groups, previous_starts)),
        personal_bests=await list_personal_bests(tx, user_id=user_id),
    )


async def get_match_stats(
    tx: Transaction, *, viewer_id: UUID, player_id: UUID, period: StatsPeriod, today: date
) -> MatchStats:
    """Raises NotFoundError if the viewer has no access to the player, and ForbiddenError with basic access."""
    _, access = await get_visible_player(tx, viewer_id=viewer_id, player_id=player_id)
    if access != PlayerAccess.FULL:
        raise ForbiddenError(f"stats of player {player_id} are visible to friends only")
    _, current_starts = list_bucket_starts(period, today)
    groups = await list_activity_groups(tx, user_id=player_id, period=period, first_date=current_starts[0])
    return build_period_stats(filter_groups(groups, current_starts)).match_stats
