"""Divides a period into calendar weeks, which start on Monday, or calendar months."""

from datetime import date, timedelta
from enum import StrEnum
from typing import Literal

BucketUnit = Literal["week", "month"]


class StatsPeriod(StrEnum):
    FOUR_WEEKS = "4weeks"
    TWELVE_WEEKS = "12weeks"
    SIX_MONTHS = "6months"
    TWELVE_MONTHS = "12months"


PERIOD_LENGTHS: dict[StatsPeriod, tuple[int, BucketUnit]] = {
    StatsPeriod.FOUR_WEEKS: (4, "week"),
    StatsPeriod.TWELVE_WEEKS: (12, "week"),
    StatsPeriod.SIX_MONTHS: (6, "month"),
    StatsPeriod.TWELVE_MONTHS: (12, "month"),
}


def calculate_bucket_start(today: date, unit: BucketUnit, offset: int) -> date:
    """Return the first date of the week or month that is `offset` units after the one that contains today."""
    if unit == "week":
        return today + timedelta(days=-today.weekday(), weeks=offset)
    year, month_index = divmod(today.year * 12 + today.month - 1 + offset, 12)
    return date(year, month_index + 1, 1)


def list_bucket_starts(period: StatsPeriod, today: date) -> tuple[list[date], list[date]]:
    """Return the bucket start dates of the previous period, and of the period that ends with today's bucket."""
    bucket_count, unit = PERIOD_LENGTHS[period]
    starts = [calculate_bucket_start(today, unit, offset) for offset in range(1 - 2 * bucket_count, 1)]
    return starts[:bucket_count], starts[bucket_count:]
