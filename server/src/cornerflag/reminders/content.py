"""Builds a reminder's text from the current state of its event or booking."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from cornerflag.core.database import Transaction
from cornerflag.models.event import Availability
from cornerflag.models.notification import NotificationKind
from cornerflag.models.reminder import Reminder, ReminderTargetType
from cornerflag.notifications.schemas import NotificationContent
from cornerflag.schedule.columns import BOOKINGS_BY_ID_QUERY
from cornerflag.schedule.snapshots import SNAPSHOTS_BY_ID_QUERY, EventSnapshot, fetch_event_snapshots
from cornerflag.schedule.text import AVAILABILITY_QUESTION, BOOKING_TITLE, format_time_and_location

# For EXISTS, PostgreSQL would hash the whole table once per batch.
HAS_ANSWER = (
    select(Availability.answer)
    .where(Availability.event_id == Reminder.event_id, Availability.user_id == Reminder.user_id)
    .scalar_subquery()
    .is_not(None)
)
# Selects the fields of ReminderRow. Loading ORM objects is too slow for delivery in bulk.
REMINDER_ROW_QUERY = select(
    *Reminder.__table__.c["id", "user_id", "target_type", "target_id", "event_id", "starts_at", "send_at", "sent"],
    HAS_ANSWER,
)


class ReminderRow(NamedTuple):
    id: UUID
    user_id: UUID
    target_type: ReminderTargetType
    target_id: UUID
    event_id: UUID | None
    starts_at: datetime
    send_at: datetime
    sent: bool
    has_answer: bool


@dataclass(frozen=True)
class TargetText:
    title: str
    body: str
    link: str


def build_event_text(event: EventSnapshot) -> TargetText:
    sentences = [f"{event.format_time_and_location()}.", event.format_meet_time()]
    return TargetText(event.title, " ".join(filter(None, sentences)), f"events/{event.id}")


async def get_target_texts(tx: Transaction, reminders: Sequence[ReminderRow]) -> dict[UUID, TargetText]:
    """Return the texts by event id, and by booking id for reminders that have no event."""
    texts = {}
    if event_ids := {reminder.event_id for reminder in reminders if reminder.event_id}:
        for event in await fetch_event_snapshots(tx, SNAPSHOTS_BY_ID_QUERY, event_ids=list(event_ids)):
            texts[event.id] = build_event_text(event)
    if booking_ids := {reminder.target_id for reminder in reminders if reminder.event_id is None}:
        for booking in await tx.session.execute(BOOKINGS_BY_ID_QUERY, {"booking_ids": list(booking_ids)}):
            details = format_time_and_location(booking.starts_at, booking.timezone, booking.location_name)
            texts[booking.id] = TargetText(BOOKING_TITLE, f"{details}.", f"bookings/{booking.id}")
    return texts


async def build_reminder_contents(tx: Transaction, reminders: Sequence[ReminderRow]) -> dict[UUID, NotificationContent]:
    """Return the contents by reminder id, except where the event was just deleted."""
    texts = await get_target_texts(tx, reminders)
    contents = {}
    for reminder in reminders:
        if text := texts.get(reminder.event_id or reminder.target_id):
            answer_event_id = None if reminder.has_answer else reminder.event_id
            contents[reminder.id] = NotificationContent(
                id=reminder.id,
                kind=NotificationKind.REMINDER,
                title=text.title,
                body=f"{text.body} {AVAILABILITY_QUESTION}" if answer_event_id else text.body,
                link=text.link,
                answer_event_id=answer_event_id,
            )
    return contents
