import datetime
from enum import StrEnum

from pydantic import computed_field

from cornerflag.core.schemas import ResponseModel
from cornerflag.stats.per_90 import calculate_per_90
from cornerflag.stats.periods import BucketUnit


class StatsMetric(StrEnum):
    GOALS = "goals"
    ASSISTS = "assists"
    SAVES = "saves"
    MINUTES = "minutes"


class Per90Stats(ResponseModel):
    goals: float | None
    assists: float | None
    goals_and_assists: float | None
    saves: float | None


class MatchStats(ResponseModel):
    """Totals over matches only."""

    matches: int
    minutes: int
    goals: int
    assists: int
    # Null for a professional outfield player.
    saves: int | None

    @computed_field  # type: ignore[prop-decorator]  # mypy does not support a decorated property.
    @property
    def per_90(self) -> Per90Stats:
        return Per90Stats(
            goals=calculate_per_90(self.goals, self.minutes),
            assists=calculate_per_90(self.assists, self.minutes),
            goals_and_assists=calculate_per_90(self.goals + self.assists, self.minutes),
            saves=calculate_per_90(self.saves, self.minutes),
        )


class MetricTotals(ResponseModel):
    """Totals over matches and training."""

    minutes: int
    goals: int
    assists: int
    saves: int


class StatsBucket(ResponseModel):
    start_date: datetime.date
    totals: MetricTotals


class PeriodStats(ResponseModel):
    totals: MetricTotals
    training_count: int
    match_stats: MatchStats


class PersonalBest(ResponseModel):
    """The highest value in one match, and the first date on which it was reached."""

    metric: StatsMetric
    value: int
    date: datetime.date


class StatsResponse(ResponseModel):
    has_activities: bool
    bucket_unit: BucketUnit
    buckets: list[StatsBucket]
    current: PeriodStats
    previous: PeriodStats
    personal_bests: list[PersonalBest]
