"""Asks the members who have not answered to do so."""

import math
from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update

from cornerflag.access.team_roles import select_manager_ids
from cornerflag.core.database import Transaction
from cornerflag.core.parameters import match_ids
from cornerflag.events.availability import lock_answerable_event
from cornerflag.events.errors import AvailabilityRequestLimitError
from cornerflag.models.event import Availability, TeamEvent
from cornerflag.models.notification import NotificationKind
from cornerflag.models.team import Membership
from cornerflag.notifications.service import create_notifications
from cornerflag.schedule.columns import IS_EVENT_MEMBERSHIP, IS_MEMBER_AVAILABILITY, IS_SCHEDULED
from cornerflag.schedule.snapshots import list_event_snapshots
from cornerflag.schedule.text import AVAILABILITY_QUESTION

AUTOMATIC_REQUEST_LEAD_TIME = timedelta(hours=48)
MANUAL_REQUEST_INTERVAL = timedelta(hours=12)
EVENT_BATCH_SIZE = 100


def calculate_automatic_request_time(starts_at: datetime, now: datetime) -> datetime | None:
    request_at = starts_at - AUTOMATIC_REQUEST_LEAD_TIME
    return request_at if request_at >= now else None


def calculate_next_manual_request_time(event: TeamEvent, now: datetime) -> datetime | None:
    """Return when a manager may send the next request, or None if they may now."""
    if event.manual_request_at is None or event.manual_request_at + MANUAL_REQUEST_INTERVAL <= now:
        return None
    return event.manual_request_at + MANUAL_REQUEST_INTERVAL


async def notify_unanswered_members(tx: Transaction, *, event_ids: Sequence[UUID], actor_id: UUID | None) -> int:
    """Return the number of notifications created."""
    rows = await tx.session.execute(
        select(TeamEvent.id, Membership.user_id)
        .join(Membership, IS_EVENT_MEMBERSHIP)
        .outerjoin(Availability, IS_MEMBER_AVAILABILITY)
        .where(match_ids(TeamEvent.id, event_ids), IS_SCHEDULED, TeamEvent.starts_at > tx.now)
        .where(Availability.answer.is_(None), Membership.user_id.is_distinct_from(actor_id))
    )
    user_ids_by_event = defaultdict(list)
    for event_id, user_id in rows:
        user_ids_by_event[event_id].append(user_id)
    for event in await list_event_snapshots(tx, match_ids(TeamEvent.id, user_ids_by_event)):
        await create_notifications(
            tx,
            user_ids=user_ids_by_event[event.id],
            kind=NotificationKind.AVAILABILITY_REQUEST,
            title=f"Reply needed: {event.title}",
            body=f"{event.format_time_and_location()}. {AVAILABILITY_QUESTION}",
            link=f"events/{event.id}",
            answer_event_id=event.id,
        )
    return sum(map(len, user_ids_by_event.values()))


async def send_manual_request(tx: Transaction, *, event: TeamEvent, actor_id: UUID) -> int:
    """Return the number of members asked. Raises AvailabilityLockedError or AvailabilityRequestLimitError."""
    await lock_answerable_event(tx, event=event)
    if next_request_at := calculate_next_manual_request_time(event, tx.now):
        raise AvailabilityRequestLimitError(
            f"event {event.id} allows the next availability request at {next_request_at.isoformat()}",
            retry_after_seconds=math.ceil((next_request_at - tx.now).total_seconds()),
        )
    event.manual_request_at = tx.now
    tx.publish_user_change(await tx.session.scalars(select_manager_ids(event.team_id)), "events")
    return await notify_unanswered_members(tx, event_ids=[event.id], actor_id=actor_id)


async def send_automatic_request_batch(tx: Transaction) -> int:
    """Send the due requests of up to EVENT_BATCH_SIZE events, and return the number of events."""
    due_ids = (
        select(TeamEvent.id)
        .where(TeamEvent.automatic_request_at <= tx.now)
        .limit(EVENT_BATCH_SIZE)
        .with_for_update(skip_locked=True, key_share=True)
    )
    event_ids = (await tx.session.scalars(due_ids)).all()
    if event_ids:
        await tx.session.execute(
            update(TeamEvent).where(match_ids(TeamEvent.id, event_ids)).values(automatic_request_at=None)
        )
        await notify_unanswered_members(tx, event_ids=event_ids, actor_id=None)
    return len(event_ids)
