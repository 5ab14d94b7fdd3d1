"""The pure rules that turn opening hours into slots and prices."""

from collections.abc import Iterable
from datetime import UTC, date, datetime, time, timedelta
from decimal import Decimal
from functools import lru_cache
from itertools import permutations
from typing import NamedTuple
from zoneinfo import ZoneInfo

from cornerflag.models.venue import Pitch, Venue

BOOKING_HORIZON = timedelta(days=400)
ONE_DAY = timedelta(days=1)
MINUTES_PER_DAY = 24 * 60
MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY


class TimeRange(NamedTuple):
    starts_at: datetime
    ends_at: datetime

    def overlaps(self, other: "TimeRange") -> bool:
        return self.starts_at < other.ends_at and other.starts_at < self.ends_at

    def overlaps_any(self, others: Iterable["TimeRange"]) -> bool:
        return any(map(self.overlaps, others))


class WeeklyRange(NamedTuple):
    """A range of local time that repeats each week. start_minute counts from Monday 00:00."""

    start_minute: int
    duration_minutes: int

    def contains_minute(self, minute_of_week: int) -> bool:
        return (minute_of_week - self.start_minute) % MINUTES_PER_WEEK < self.duration_minutes


def parse_minute_of_day(local_time: str) -> int:
    return int(local_time[:2]) * 60 + int(local_time[3:])


def calculate_duration_minutes(start_time: str, end_time: str) -> int:
    """An end_time at or before start_time is on the next day."""
    return (parse_minute_of_day(end_time) - parse_minute_of_day(start_time)) % MINUTES_PER_DAY or MINUTES_PER_DAY


@lru_cache(maxsize=4096)
def build_weekly_range(weekday: int, start_time: str, end_time: str) -> WeeklyRange:
    start_minute = (weekday - 1) * MINUTES_PER_DAY + parse_minute_of_day(start_time)
    return WeeklyRange(start_minute, calculate_duration_minutes(start_time, end_time))


def has_weekly_overlap(ranges: Iterable[WeeklyRange]) -> bool:
    return any(first.contains_minute(second.start_minute) for first, second in permutations(ranges, 2))


def get_local_date(instant: datetime, timezone: str) -> date:
    return instant.astimezone(ZoneInfo(timezone)).date()


@lru_cache(maxsize=4096)
def build_time_range(day: date, start_time: str, end_time: str, timezone: str) -> TimeRange:
    """Convert local times that begin on day into UTC."""
    local_start = datetime.combine(day, time.fromisoformat(start_time), ZoneInfo(timezone))
    local_end = local_start + timedelta(minutes=calculate_duration_minutes(start_time, end_time))
    return TimeRange(local_start.astimezone(UTC), local_end.astimezone(UTC))


def build_day_range(day: date, timezone: str) -> TimeRange:
    return build_time_range(day, "00:00", "24:00", timezone)


def list_opening_ranges(venue: Venue, day: date) -> list[TimeRange]:
    """List the opening periods that begin on day, in order."""
    return sorted(
        build_time_range(day, period["opens_at"], period["closes_at"], venue.timezone)
        for period in venue.open_hours
        if period["weekday"] == day.isoweekday()
    )


@lru_cache(maxsize=1024)
def split_time_range(time_range: TimeRange, slot_minutes: int) -> tuple[TimeRange, ...]:
    starts_at, ends_at = time_range
    duration = timedelta(minutes=slot_minutes)
    return tuple(
        TimeRange(starts_at + index * duration, starts_at + (index + 1) * duration)
        for index in range((ends_at - starts_at) // duration)
    )


def generate_slots(venue: Venue, slot_minutes: int, day: date) -> list[TimeRange]:
    """List the slots of the periods that begin on day. They step in UTC, so a clock change alters their count."""
    return [slot for period in list_opening_ranges(venue, day) for slot in split_time_range(period, slot_minutes)]


def get_first_bookable_date(venue: Venue, now: datetime) -> date:
    """Return today, or yesterday while one of its periods is still open past midnight."""
    today = get_local_date(now, venue.timezone)
    is_previous_day_open = any(period.ends_at > now for period in list_opening_ranges(venue, today - ONE_DAY))
    return today - ONE_DAY if is_previous_day_open else today


def get_last_bookable_date(venue: Venue, now: datetime) -> date:
    return get_local_date(now, venue.timezone) + BOOKING_HORIZON


def list_bookable_slots(venue: Venue, slot_minutes: int, day: date, now: datetime) -> list[TimeRange]:
    if day > get_last_bookable_date(venue, now):
        return []
    return [slot for slot in generate_slots(venue, slot_minutes, day) if slot.starts_at > now]


def find_bookable_slot(venue: Venue, slot_minutes: int, starts_at: datetime, now: datetime) -> TimeRange | None:
    local_date = get_local_date(starts_at, venue.timezone)
    for day in (local_date, local_date - ONE_DAY):
        for slot in list_bookable_slots(venue, slot_minutes, day, now):
            if slot.starts_at == starts_at:
                return slot
    return None


def is_within_opening_hours(venue: Venue, time_range: TimeRange) -> bool:
    local_date = get_local_date(time_range.starts_at, venue.timezone)
    open_until = time_range.starts_at
    for day in (local_date - ONE_DAY, local_date, local_date + ONE_DAY):
        for period in list_opening_ranges(venue, day):
            if period.starts_at <= open_until < period.ends_at:
                open_until = period.ends_at
    return open_until >= time_range.ends_at


def calculate_slot_price(pitch: Pitch, starts_at: datetime, timezone: str) -> Decimal:
    """Return the peak price that applies at starts_at, or else the pitch's standard price."""
    local_start = starts_at.astimezone(ZoneInfo(timezone))
    minute_of_week = local_start.weekday() * MINUTES_PER_DAY + local_start.hour * 60 + local_start.minute
    for peak in pitch.peak_prices:
        for weekday in peak["weekdays"]:
            if build_weekly_range(weekday, peak["starts_at"], peak["ends_at"]).contains_minute(minute_of_week):
                return Decimal(peak["price"])
    return pitch.price_per_slot
