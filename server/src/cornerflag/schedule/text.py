"""How notifications and mail write an event's time and location."""

from datetime import datetime
from zoneinfo import ZoneInfo

BOOKING_TITLE = "Pitch booking"
AVAILABILITY_QUESTION = "Can you make it?"


def format_time(instant: datetime, timezone: str) -> str:
    return f"{instant.astimezone(ZoneInfo(timezone)):%H:%M}"


def format_date_time(instant: datetime, timezone: str) -> str:
    """Return text such as "Sun 10 Jan, 10:30"."""
    local = instant.astimezone(ZoneInfo(timezone))
    return f"{local:%a} {local.day} {local:%b, %H:%M}"


def format_time_and_location(starts_at: datetime, timezone: str, location_name: str | None) -> str:
    """Return text such as "Sun 10 Jan, 10:30 at Lea Valley Pitches"."""
    date_time = format_date_time(starts_at, timezone)
    return f"{date_time} at {location_name}" if location_name else date_time
