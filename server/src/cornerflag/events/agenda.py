"""A user's events and bookings across all their teams."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import false, select, true, union_all

from cornerflag.core.database import Transaction
from cornerflag.core.pagination import Page, PagedQuery, PageRequest
from cornerflag.core.parameters import NOW, USER_ID
from cornerflag.events.queries import get_events_by_id, match_unfinished_events
from cornerflag.events.schemas import AgendaBooking, AgendaItem
from cornerflag.models.booking import Booking
from cornerflag.models.event import EventType, TeamEvent
from cornerflag.models.team import Membership
from cornerflag.reminders.queries import select_reminder_lead_hours
from cornerflag.schedule.columns import (
    BOOKINGS_BY_ID_QUERY,
    IS_EVENT_MEMBERSHIP,
    IS_PAID_BOOKING,
    IS_PERSONAL_BOOKING,
    IS_SCHEDULED,
)

# Takes the parameters user_id and now.
AGENDA_ENTRIES = union_all(
    select(
        TeamEvent.id,
        TeamEvent.starts_at,
        IS_SCHEDULED.label("is_scheduled"),
        (TeamEvent.type == EventType.GAME).label("is_game"),
    )
    .join(Membership, IS_EVENT_MEMBERSHIP)
    .where(Membership.user_id == USER_ID, match_unfinished_events(NOW)),
    select(Booking.id, Booking.starts_at, true(), false()).where(
        Booking.user_id == USER_ID, Booking.ends_at > NOW, IS_PAID_BOOKING, IS_PERSONAL_BOOKING
    ),
).subquery("agenda_entries")
AGENDA_IDS = PagedQuery(select(AGENDA_ENTRIES.c.id), order_by=[AGENDA_ENTRIES.c.starts_at, AGENDA_ENTRIES.c.id])

AGENDA_BOOKING_QUERY = BOOKINGS_BY_ID_QUERY.add_columns(select_reminder_lead_hours(Booking.id, Booking.user_id))


async def list_agenda_items(tx: Transaction, *, item_ids: Sequence[UUID], user_id: UUID) -> list[AgendaItem]:
    events = await get_events_by_id(tx, event_ids=item_ids, user_id=user_id)
    bookings = {}
    if booking_ids := set(item_ids) - events.keys():
        rows = await tx.session.execute(AGENDA_BOOKING_QUERY, {"booking_ids": list(booking_ids)})
        bookings = {row.id: AgendaBooking.model_validate(row) for row in rows}
    return [AgendaItem(id=item_id, event=events.get(item_id), booking=bookings.get(item_id)) for item_id in item_ids]


async def list_agenda(tx: Transaction, *, user_id: UUID, page: PageRequest) -> Page[AgendaItem]:
    rows, next_cursor = await AGENDA_IDS.fetch_page(tx.session, page, user_id=user_id, now=tx.now)
    items = await list_agenda_items(tx, item_ids=[row[0] for row in rows], user_id=user_id)
    return Page(items=items, next_cursor=next_cursor)
