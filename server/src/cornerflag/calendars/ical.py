"""Serialises a feed as iCalendar."""

from collections.abc import Iterable
from datetime import datetime, timedelta

from icalendar import STATUS, Calendar, Event

from cornerflag.calendars.entries import CalendarEntry
from cornerflag.models.event import EventStatus

REFRESH_INTERVAL = timedelta(hours=1)
# Some calendar apps ignore STATUS:CANCELLED in a subscription, so the summary says it too.
SUMMARY_PREFIXES = {EventStatus.POSTPONED: "Postponed: ", EventStatus.CANCELLED: "Cancelled: "}


def build_calendar_event(entry: CalendarEntry, now: datetime) -> Event:
    # A fixture that is played before its kick-off is a walkover.
    is_walkover = entry.status == EventStatus.PLAYED and entry.starts_at > now
    prefix = SUMMARY_PREFIXES.get(EventStatus.CANCELLED if is_walkover else entry.status, "")
    return Event.new(
        uid=f"{entry.target_id}@cornerflag",
        stamp=now,
        sequence=entry.revision,
        summary=prefix + entry.title,
        status=STATUS.CANCELLED if prefix else STATUS.CONFIRMED,
        start=entry.starts_at,
        end=entry.ends_at,
        location=entry.location_name,
        description=entry.description or None,
    )


def serialize_calendar(name: str, entries: Iterable[CalendarEntry], now: datetime) -> bytes:
    calendar = Calendar()
    calendar.add("prodid", "-//Cornerflag//Schedule//EN")
    calendar.add("version", "2.0")
    calendar.calendar_name = name
    calendar.refresh_interval = REFRESH_INTERVAL
    for entry in entries:
        calendar.add_component(build_calendar_event(entry, now))
    content: bytes = calendar.to_ical()
    return content
