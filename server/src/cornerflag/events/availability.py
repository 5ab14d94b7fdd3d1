"""Members' Yes, No and Maybe answers."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from cornerflag.access.team_roles import select_member_ids
from cornerflag.core.database import Transaction
from cornerflag.events.errors import AvailabilityLockedError
from cornerflag.events.locks import lock_event
from cornerflag.models.event import Availability, AvailabilityAnswer, EventStatus, TeamEvent
from cornerflag.reminders.service import sync_reminders


def is_availability_locked(status: EventStatus, starts_at: datetime, now: datetime) -> bool:
    return status != EventStatus.SCHEDULED or starts_at <= now


async def lock_answerable_event(tx: Transaction, *, event: TeamEvent) -> None:
    await lock_event(tx, event=event)
    if is_availability_locked(event.status, event.starts_at, tx.now):
        raise AvailabilityLockedError(
            f"event {event.id} takes no answers: status is {event.status}, startsAt is {event.starts_at.isoformat()}"
        )


async def set_availability(tx: Transaction, *, event: TeamEvent, user_id: UUID, answer: AvailabilityAnswer) -> None:
    """Store the answer and derive the user's reminders. Raises AvailabilityLockedError for a change."""
    stored = await tx.session.get(Availability, (event.id, user_id))
    # A client that lost the response repeats the request, possibly after the event has started.
    if stored and stored.answer == answer:
        return
    await lock_answerable_event(tx, event=event)
    await tx.session.execute(
        insert(Availability)
        .values(event_id=event.id, user_id=user_id, answer=answer, updated_at=tx.now)
        .on_conflict_do_update(
            index_elements=[Availability.event_id, Availability.user_id], set_={"answer": answer, "updated_at": tx.now}
        )
    )
    await sync_reminders(tx, target_ids=[event.fixture_id or event.booking_id or event.id], user_ids=[user_id])
    tx.publish_user_change(await tx.session.scalars(select_member_ids(event.team_id)), "events", "home")
    # The text of an unchanged reminder stops asking for an answer.
    tx.publish_user_change([user_id], "reminders")
