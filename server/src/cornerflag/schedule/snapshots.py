"""An event's state at one moment, as notifications, mail and calendars describe it."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select

from cornerflag.core.database import Transaction
from cornerflag.core.parameters import match_bound_ids
from cornerflag.models.event import EventStatus, TeamEvent
from cornerflag.schedule.columns import (
    EVENT_LOCATION_NAME,
    EVENT_TARGET_ID,
    EVENT_TIMEZONE,
    EVENT_TITLE_WITH_TEAM,
    join_event_details,
)
from cornerflag.schedule.text import format_time, format_time_and_location


@dataclass(frozen=True)
class EventSnapshot:
    id: UUID
    team_id: UUID
    target_id: UUID
    title: str
    status: EventStatus
    starts_at: datetime
    ends_at: datetime
    timezone: str
    location_name: str | None
    meet_minutes_before: int | None
    note: str | None
    revision: int

    def is_upcoming(self, now: datetime) -> bool:
        return self.status == EventStatus.SCHEDULED and self.starts_at > now

    def format_time_and_location(self) -> str:
        return format_time_and_location(self.starts_at, self.timezone, self.location_name)

    def format_meet_time(self) -> str | None:
        if self.meet_minutes_before is None:
            return None
        return f"Meet at {format_time(self.starts_at - timedelta(minutes=self.meet_minutes_before), self.timezone)}."


SNAPSHOT_QUERY: Select[*tuple[Any, ...]] = join_event_details(
    select(
        TeamEvent.id,
        TeamEvent.team_id,
        EVENT_TARGET_ID,
        EVENT_TITLE_WITH_TEAM,
        TeamEvent.status,
        TeamEvent.starts_at,
        TeamEvent.ends_at,
        EVENT_TIMEZONE,
        EVENT_LOCATION_NAME,
        TeamEvent.meet_minutes_before,
        TeamEvent.note,
        TeamEvent.revision,
    )
).order_by(TeamEvent.starts_at, TeamEvent.id)
SNAPSHOTS_BY_ID_QUERY = SNAPSHOT_QUERY.where(match_bound_ids(TeamEvent.id, "event_ids"))


async def fetch_event_snapshots(
    tx: Transaction, statement: Select[*tuple[Any, ...]], **parameters: object
) -> list[EventSnapshot]:
    """statement is SNAPSHOT_QUERY with further conditions."""
    return [EventSnapshot(*row) for row in await tx.session.execute(statement, parameters)]


async def list_event_snapshots(tx: Transaction, condition: ColumnElement[bool]) -> list[EventSnapshot]:
    """Return the events that match condition, earliest first."""
    return await fetch_event_snapshots(tx, SNAPSHOT_QUERY.where(condition))
