"""Tells a team about new events."""

from uuid import UUID

from cornerflag.access.team_roles import select_member_ids
from cornerflag.core.database import Transaction
from cornerflag.events.propagation import propagate_event_changes
from cornerflag.models.event import TeamEvent
from cornerflag.models.notification import NotificationKind
from cornerflag.models.team import Membership
from cornerflag.notifications.service import create_notifications
from cornerflag.schedule.columns import match_ids
from cornerflag.schedule.snapshots import list_event_snapshots
from cornerflag.schedule.text import AVAILABILITY_QUESTION


async def announce_new_events(tx: Transaction, *, event_ids: list[UUID], actor_id: UUID) -> None:
    """Derive the reminders of one new event or series, and notify each member except actor_id once."""
    events = await list_event_snapshots(tx, match_ids(TeamEvent.id, event_ids))
    await propagate_event_changes(tx, before=[], after=events)
    upcoming_events = [event for event in events if event.is_upcoming(tx.now)]
    if not upcoming_events:
        return
    first, *repeats = upcoming_events
    await create_notifications(
        tx,
        user_ids=await tx.session.scalars(select_member_ids(first.team_id).where(Membership.user_id != actor_id)),
        kind=NotificationKind.SCHEDULE,
        title=f"New: {first.title}",
        body=f"{first.format_time_and_location()}{', then weekly' if repeats else ''}. {AVAILABILITY_QUESTION}",
        link=f"events/{first.id}",
        answer_event_id=first.id,
    )
