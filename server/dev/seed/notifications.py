"""Gives the logins a few notifications, and turns everything that seeding queued into history."""

from datetime import timedelta

from sqlalchemy import delete, select, update

from cornerflag.core.database import Transaction
from cornerflag.events.availability_requests import notify_unanswered_members
from cornerflag.events.propagation import propagate_new_events
from cornerflag.events.schemas import UpdateEventRequest
from cornerflag.events.service import update_event
from cornerflag.models.event import EventType, TeamEvent
from cornerflag.models.notification import Notification, OutboundMail
from dev.seed.community import Community

UNREAD_COUNT = 2


async def get_next_event(tx: Transaction, community: Community, event_type: EventType) -> TeamEvent:
    events = await tx.session.scalars(
        select(TeamEvent)
        .filter_by(team_id=community.montevideo_teams[0].id, type=event_type)
        .where(TeamEvent.starts_at > tx.now)
        .order_by(TeamEvent.starts_at)
        .limit(1)
    )
    return events.one()


async def seed_notifications(tx: Transaction, community: Community) -> None:
    manager_id = community.logins["manager"].id
    training = await get_next_event(tx, community, EventType.TRAINING)
    dinner = await get_next_event(tx, community, EventType.OTHER)
    move_request = UpdateEventRequest(starts_at=training.starts_at + timedelta(minutes=30))
    await propagate_new_events(tx, event_ids=[dinner.id], actor_id=manager_id)
    await update_event(tx, event=training, actor_id=manager_id, request=move_request)
    await notify_unanswered_members(tx, event_ids=[dinner.id], actor_id=None)

    await tx.session.execute(delete(OutboundMail))
    await tx.session.execute(update(Notification).values(delivered_at=tx.now))
    for user in community.logins.values():
        notifications = await tx.session.scalars(
            select(Notification).filter_by(user_id=user.id).order_by(Notification.kind, Notification.title)
        )
        for index, notification in enumerate(notifications):
            notification.created_at = tx.now - timedelta(minutes=25, hours=7 * index)
            notification.read_at = notification.created_at if index >= UNREAD_COUNT else None
