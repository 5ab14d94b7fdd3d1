"""Words the changes of one request as a single notice."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from cornerflag.models.event import EventStatus
from cornerflag.schedule.snapshots import EventSnapshot
from cornerflag.schedule.text import AVAILABILITY_QUESTION, format_date_time


class ChangeKind(StrEnum):
    """The values are the words that members read."""

    ADDED = "New"
    MOVED = "Moved"
    POSTPONED = "Postponed"
    CANCELLED = "Cancelled"
    RESTORED = "Back on"
    EDITED = "Updated"


@dataclass(frozen=True)
class EventChange:
    kind: ChangeKind
    # The same as after for a new event.
    before: EventSnapshot
    after: EventSnapshot


@dataclass(frozen=True)
class ChangeNotice:
    title: str
    body: str
    # None unless a change makes the reminders on a closed app wrong.
    mail_body: str | None
    answer_event_id: UUID | None


def classify_change(before: EventSnapshot | None, after: EventSnapshot, now: datetime) -> ChangeKind | None:
    """Return how an event changed, or None if the change does not affect anybody's plans."""
    if before is None:
        return ChangeKind.ADDED if after.is_upcoming(now) else None
    if not before.is_upcoming(now):
        if after.is_upcoming(now):
            return ChangeKind.MOVED if before.status == EventStatus.SCHEDULED else ChangeKind.RESTORED
        is_abandoned = (before.status, after.status) == (EventStatus.POSTPONED, EventStatus.CANCELLED)
        return ChangeKind.CANCELLED if is_abandoned else None
    if after.status == EventStatus.POSTPONED:
        return ChangeKind.POSTPONED
    # A fixture that is played before its kick-off is a walkover.
    if after.status != EventStatus.SCHEDULED:
        return ChangeKind.CANCELLED
    if (before.starts_at, before.location_name) != (after.starts_at, after.location_name):
        return ChangeKind.MOVED
    return ChangeKind.EDITED


def describe_change(change: EventChange) -> str:
    previous_time = format_date_time(change.before.starts_at, change.before.timezone)
    current = change.after.format_time_and_location()
    match change.kind:
        case ChangeKind.ADDED:
            return f"{current}."
        case ChangeKind.MOVED:
            has_same_location = change.before.location_name == change.after.location_name
            previous = previous_time if has_same_location else change.before.format_time_and_location()
            return f"Now {current}. It was {previous}."
        case ChangeKind.POSTPONED:
            return f"It’s off on {previous_time}. A new date will follow."
        case ChangeKind.CANCELLED:
            return f"It’s off on {previous_time}."
        case ChangeKind.RESTORED:
            return f"Now {current}."
        case ChangeKind.EDITED:
            return f"The details have changed for {current}."


def build_mail_body(changes: Sequence[EventChange]) -> str | None:
    if all(change.kind in (ChangeKind.ADDED, ChangeKind.EDITED) for change in changes):
        return None
    paragraphs = [f"{change.kind}: {change.after.title}\n{describe_change(change)}" for change in changes]
    return "\n\n".join([*paragraphs, "Open Cornerflag to update the reminders on your phone."])


def build_change_notice(changes: Sequence[EventChange]) -> ChangeNotice:
    """Summarise changes, which must not be empty. The mail lists every one."""
    first, *others = changes
    title, body = f"{first.kind}: {first.after.title}", describe_change(first)
    answer_event_id = None
    if others:
        title += f", and {len(others)} more"
        body += " See the schedule for the rest."
    elif first.kind == ChangeKind.ADDED:
        body += f" {AVAILABILITY_QUESTION}"
        answer_event_id = first.after.id
    return ChangeNotice(title, body, build_mail_body(changes), answer_event_id)
