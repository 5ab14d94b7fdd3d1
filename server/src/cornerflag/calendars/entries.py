"""Reads the entries of a calendar feed."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import and_, select

from cornerflag.access.team_roles import select_team_ids
from cornerflag.core.database import Transaction
from cornerflag.models.booking import Booking, BookingStatus
from cornerflag.models.event import EventStatus, TeamEvent
from cornerflag.models.fixture import Fixture
from cornerflag.models.team import Team
from cornerflag.models.venue import Venue
from cornerflag.schedule.columns import (
    BOOKING_DETAILS_QUERY,
    IS_HOME_TEAM,
    IS_PERSONAL_BOOKING,
    Opponent,
    join_event_details,
)
from cornerflag.schedule.snapshots import list_event_snapshots
from cornerflag.schedule.text import BOOKING_TITLE

HISTORY_DURATION = timedelta(days=90)


@dataclass(frozen=True)
class CalendarEntry:
    # The id of the fixture, booking or event, so that a game has the same UID in every feed.
    target_id: UUID
    title: str
    status: EventStatus
    starts_at: datetime
    ends_at: datetime
    location_name: str | None
    revision: int
    description: str = ""


async def list_event_entries(tx: Transaction, *, user_id: UUID) -> list[CalendarEntry]:
    events = await list_event_snapshots(
        tx, and_(TeamEvent.team_id.in_(select_team_ids(user_id)), TeamEvent.starts_at > tx.now - HISTORY_DURATION)
    )
    return [
        CalendarEntry(
            target_id=event.target_id,
            title=event.title,
            status=event.status,
            starts_at=event.starts_at,
            ends_at=event.ends_at,
            location_name=event.location_name,
            revision=event.revision,
            description="\n".join(filter(None, [event.format_meet_time(), event.note])),
        )
        for event in {event.target_id: event for event in events}.values()
    ]


async def list_booking_entries(tx: Transaction, *, user_id: UUID) -> list[CalendarEntry]:
    rows = await tx.session.execute(
        BOOKING_DETAILS_QUERY.add_columns((Booking.status == BookingStatus.REFUNDED).label("is_refunded")).where(
            Booking.user_id == user_id,
            Booking.starts_at > tx.now - HISTORY_DURATION,
            Booking.status.in_([BookingStatus.PAID, BookingStatus.REFUNDED]),
            IS_PERSONAL_BOOKING,
        )
    )
    return [
        CalendarEntry(
            target_id=row.id,
            title=BOOKING_TITLE,
            status=EventStatus.CANCELLED if row.is_refunded else EventStatus.SCHEDULED,
            starts_at=row.starts_at,
            ends_at=row.ends_at,
            location_name=row.location_name,
            revision=int(row.is_refunded),
        )
        for row in rows
    ]


async def list_league_entries(tx: Transaction, *, league_id: UUID) -> list[CalendarEntry]:
    """Read each fixture through its home team's event, without the title and note that only that team may see."""
    statement = join_event_details(
        select(
            Fixture.id,
            Team.name + " vs " + Opponent.name,
            TeamEvent.status,
            TeamEvent.starts_at,
            TeamEvent.ends_at,
            Venue.name,
            TeamEvent.revision,
        )
    )
    rows = await tx.session.execute(
        statement.where(Fixture.league_id == league_id, IS_HOME_TEAM).order_by(TeamEvent.starts_at)
    )
    return [CalendarEntry(*row) for row in rows]
