"""Creates, edits and cancels a team's events."""

from dataclasses import replace
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, and_, delete, select, update

from cornerflag.access.venue_roles import get_open_venue
from cornerflag.core.database import Transaction
from cornerflag.core.errors import InvalidInputError
from cornerflag.core.parameters import match_ids
from cornerflag.events.availability_requests import calculate_automatic_request_time
from cornerflag.events.errors import EventCancelledError, LinkedEventError
from cornerflag.events.locks import lock_event
from cornerflag.events.propagation import propagate_event_changes, propagate_new_events
from cornerflag.events.recurrence import list_weekly_start_times, shift_start_time
from cornerflag.events.schemas import CreateEventRequest, EventDetailsRequest, SeriesScope, UpdateEventRequest
from cornerflag.models.city import City
from cornerflag.models.event import EventStatus, TeamEvent
from cornerflag.models.team import Team
from cornerflag.models.venue import Venue
from cornerflag.schedule.columns import IS_SCHEDULED
from cornerflag.schedule.snapshots import list_event_snapshots
from cornerflag.teams.locks import lock_teams

MAX_EVENT_DURATION = timedelta(days=14)


def calculate_duration(starts_at: datetime, ends_at: datetime) -> timedelta:
    duration = ends_at - starts_at
    if not timedelta() < duration <= MAX_EVENT_DURATION:
        raise InvalidInputError("endsAt", f"endsAt must be after startsAt, by at most {MAX_EVENT_DURATION.days} days")
    return duration


async def get_event_timezone(tx: Transaction, *, team_id: UUID, venue_id: UUID | None) -> str:
    if venue_id is None:
        return (await tx.session.scalars(select(City.timezone).join(Team).where(Team.id == team_id))).one()
    return (await tx.session.get_one(Venue, venue_id)).timezone


async def create_event(tx: Transaction, *, team_id: UUID, actor_id: UUID, request: CreateEventRequest) -> TeamEvent:
    """Create one event per week, and return the first. Raises InvalidInputError."""
    duration = calculate_duration(request.starts_at, request.ends_at)
    if request.venue_id:
        await get_open_venue(tx, venue_id=request.venue_id)
    timezone = await get_event_timezone(tx, team_id=team_id, venue_id=request.venue_id)
    await lock_teams(tx, team_ids=[team_id])
    series_id = uuid4() if request.week_count > 1 else None
    events = [
        TeamEvent(
            **request.model_dump(exclude={"starts_at", "ends_at", "week_count"}),
            team_id=team_id,
            series_id=series_id,
            starts_at=starts_at,
            ends_at=starts_at + duration,
            automatic_request_at=calculate_automatic_request_time(starts_at, tx.now),
        )
        for starts_at in list_weekly_start_times(request.starts_at, week_count=request.week_count, timezone=timezone)
    ]
    tx.session.add_all(events)
    await tx.session.flush()
    await propagate_new_events(tx, event_ids=[event.id for event in events], actor_id=actor_id)
    return events[0]


def is_linked_event(event: TeamEvent) -> bool:
    return event.fixture_id is not None or event.booking_id is not None


def require_unlinked_event(event: TeamEvent) -> None:
    if is_linked_event(event):
        raise LinkedEventError(f"event {event.id} takes its time, location and status from a fixture or a booking")


def match_occurrences(event: TeamEvent, scope: SeriesScope) -> ColumnElement[bool]:
    if scope == SeriesScope.THIS or event.series_id is None:
        return TeamEvent.id == event.id
    return and_(TeamEvent.series_id == event.series_id, TeamEvent.starts_at >= event.starts_at, IS_SCHEDULED)


async def update_event(tx: Transaction, *, event: TeamEvent, actor_id: UUID, request: UpdateEventRequest) -> None:
    """Apply the fields that differ from event to the occurrences in scope. A new start alone keeps the duration.

    Raises EventCancelledError, LinkedEventError or InvalidInputError.
    """
    await lock_event(tx, event=event)
    if event.status == EventStatus.CANCELLED:
        raise EventCancelledError(f"event {event.id} is cancelled")
    changed_fields = {
        name: value
        for name, value in request.model_dump(exclude_unset=True, exclude={"scope", "starts_at", "ends_at"}).items()
        if value != getattr(event, name) and (value is not None or name in EventDetailsRequest.model_fields)
    }
    moved_from, moved_to = event.starts_at, request.starts_at or event.starts_at
    ends_at = request.ends_at or event.ends_at + (moved_to - moved_from)
    has_new_times = (moved_to, ends_at) != (event.starts_at, event.ends_at)
    if has_new_times or changed_fields.keys() & {"venue_id", "location"}:
        require_unlinked_event(event)
    elif not changed_fields:
        return
    duration = calculate_duration(moved_to, ends_at)
    venue_id = changed_fields.get("venue_id", event.venue_id)
    if venue_id and venue_id != event.venue_id:
        await get_open_venue(tx, venue_id=venue_id)
    timezone = await get_event_timezone(tx, team_id=event.team_id, venue_id=venue_id)

    occurrences = (await tx.session.scalars(select(TeamEvent).where(match_occurrences(event, request.scope)))).all()
    is_occurrence = match_ids(TeamEvent.id, [occurrence.id for occurrence in occurrences])
    before = await list_event_snapshots(tx, is_occurrence)
    for occurrence in occurrences:
        occurrence.revision += 1
        for name, value in changed_fields.items():
            setattr(occurrence, name, value)
        if moved_to != moved_from:
            occurrence.starts_at = shift_start_time(
                occurrence.starts_at, moved_from=moved_from, moved_to=moved_to, timezone=timezone
            )
            occurrence.automatic_request_at = calculate_automatic_request_time(occurrence.starts_at, tx.now)
        if has_new_times:
            occurrence.ends_at = occurrence.starts_at + duration
    after = await list_event_snapshots(tx, is_occurrence)
    await propagate_event_changes(tx, before=before, after=after, actor_id=actor_id)


async def cancel_events(tx: Transaction, condition: ColumnElement[bool], *, actor_id: UUID | None) -> None:
    """Cancel the scheduled events that match condition. The caller holds their team's row lock."""
    before = await list_event_snapshots(tx, and_(condition, IS_SCHEDULED))
    is_affected = match_ids(TeamEvent.id, [event.id for event in before])
    await tx.session.execute(
        update(TeamEvent).where(is_affected).values(status=EventStatus.CANCELLED, revision=TeamEvent.revision + 1)
    )
    after = await list_event_snapshots(tx, is_affected)
    await propagate_event_changes(tx, before=before, after=after, actor_id=actor_id)


async def cancel_event(tx: Transaction, *, event: TeamEvent, actor_id: UUID, scope: SeriesScope) -> None:
    """Cancel the occurrences in scope. Raises LinkedEventError."""
    require_unlinked_event(event)
    await lock_event(tx, event=event)
    await cancel_events(tx, match_occurrences(event, scope), actor_id=actor_id)


async def cancel_upcoming_team_events(tx: Transaction, *, team_id: UUID) -> None:
    """Cancel the upcoming events of a team that closes. Only members who are still active are told."""
    await lock_teams(tx, team_ids=[team_id])
    await cancel_events(tx, and_(TeamEvent.team_id == team_id, TeamEvent.starts_at > tx.now), actor_id=None)


async def delete_events(tx: Transaction, condition: ColumnElement[bool], *, actor_id: UUID | None) -> None:
    """Delete the matching events, and announce them as cancelled. The caller holds their teams' row locks."""
    before = await list_event_snapshots(tx, condition)
    await tx.session.execute(delete(TeamEvent).where(condition))
    after = [replace(event, status=EventStatus.CANCELLED, revision=event.revision + 1) for event in before]
    await propagate_event_changes(tx, before=before, after=after, actor_id=actor_id, is_deletion=True)
