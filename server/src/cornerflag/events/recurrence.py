"""Date arithmetic for weekly events, which keep their local time across a clock change."""

from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo


def list_weekly_start_times(first_starts_at: datetime, *, week_count: int, timezone: str) -> list[datetime]:
    local_start = first_starts_at.astimezone(ZoneInfo(timezone))
    repeats = [(local_start + timedelta(weeks=index)).astimezone(UTC) for index in range(1, week_count)]
    return [first_starts_at, *repeats]


def shift_start_time(starts_at: datetime, *, moved_from: datetime, moved_to: datetime, timezone: str) -> datetime:
    """Move starts_at by the number of days from moved_from to moved_to, and to the local time of moved_to."""
    zone = ZoneInfo(timezone)
    local_target = moved_to.astimezone(zone)
    day_offset = local_target.date() - moved_from.astimezone(zone).date()
    return datetime.combine(starts_at.astimezone(zone).date() + day_offset, local_target.timetz()).astimezone(UTC)
