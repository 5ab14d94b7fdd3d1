"""Builds a reminder's text from the current state of its event or booking."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import exists

from cornerflag.core.database import Transaction
from cornerflag.models.booking import Booking
from cornerflag.models.event import Availability, TeamEvent
from cornerflag.models.notification import NotificationKind
from cornerflag.models.reminder import Reminder
from cornerflag.notifications.schemas import NotificationContent
from cornerflag.schedule.columns import BOOKING_DETAILS_QUERY, match_ids
from cornerflag.schedule.snapshots import EventSnapshot, list_event_snapshots
from cornerflag.schedule.text import AVAILABILITY_QUESTION, BOOKING_TITLE, format_time_and_location

HAS_ANSWER = exists().where(Availability.event_id == Reminder.event_id, Availability.user_id == Reminder.user_id)


@dataclass(frozen=True)
class TargetText:
    title: str
    body: str
    link: str


def build_event_text(event: EventSnapshot) -> TargetText:
    sentences = [f"{event.format_time_and_location()}.", event.format_meet_time()]
    return TargetText(event.title, " ".join(filter(None, sentences)), f"events/{event.id}")


async def get_target_texts(tx: Transaction, reminders: Sequence[Reminder]) -> dict[UUID, TargetText]:
    """Return the texts by event id, and by booking id for reminders that have no event."""
    texts = {}
    if event_ids := {reminder.event_id for reminder in reminders if reminder.event_id}:
        for event in await list_event_snapshots(tx, match_ids(TeamEvent.id, event_ids)):
            texts[event.id] = build_event_text(event)
    if booking_ids := {reminder.target_id for reminder in reminders if reminder.event_id is None}:
        for booking in await tx.session.execute(BOOKING_DETAILS_QUERY.where(match_ids(Booking.id, booking_ids))):
            details = format_time_and_location(booking.starts_at, booking.timezone, booking.location_name)
            texts[booking.id] = TargetText(BOOKING_TITLE, f"{details}.", f"bookings/{booking.id}")
    return texts


async def build_reminder_contents(
    tx: Transaction, rows: Sequence[tuple[Reminder, bool]]
) -> dict[UUID, NotificationContent]:
    """Return the content of each (Reminder, HAS_ANSWER) row by reminder id, except where the event was just deleted."""
    texts = await get_target_texts(tx, [reminder for reminder, _ in rows])
    contents = {}
    for reminder, has_answer in rows:
        if text := texts.get(reminder.event_id or reminder.target_id):
            answer_event_id = None if has_answer else reminder.event_id
            contents[reminder.id] = NotificationContent(
                id=reminder.id,
                kind=NotificationKind.REMINDER,
                title=text.title,
                body=f"{text.body} {AVAILABILITY_QUESTION}" if answer_event_id else text.body,
                link=text.link,
                answer_event_id=answer_event_id,
            )
    return contents
