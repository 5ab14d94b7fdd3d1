"""What follows every write to events: reminders, change events and notices."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from uuid import UUID

from sqlalchemy import select

from cornerflag.access.team_roles import IS_ACTIVE_MEMBERSHIP
from cornerflag.core.database import Transaction
from cornerflag.core.parameters import match_bound_ids, match_ids
from cornerflag.events.change_text import EventChange, build_change_notice, classify_change
from cornerflag.events.chat_cards import post_change_cards
from cornerflag.models.event import TeamEvent
from cornerflag.models.notification import NotificationKind
from cornerflag.models.team import Membership
from cornerflag.notifications.service import create_notifications, enqueue_mail
from cornerflag.reminders.service import sync_reminders
from cornerflag.schedule.snapshots import EventSnapshot, list_event_snapshots

MEMBERSHIP_QUERY = select(Membership.user_id, Membership.team_id).where(
    match_bound_ids(Membership.team_id, "team_ids"), IS_ACTIVE_MEMBERSHIP
)


async def group_members_by_teams(tx: Transaction, *, team_ids: Iterable[UUID]) -> dict[frozenset[UUID], list[UUID]]:
    """Group the teams' members by the subset of team_ids that they belong to."""
    rows = await tx.session.execute(MEMBERSHIP_QUERY, {"team_ids": list(team_ids)})
    team_ids_by_user = defaultdict(set)
    for user_id, team_id in rows:
        team_ids_by_user[user_id].add(team_id)
    member_groups = defaultdict(list)
    for user_id, own_team_ids in team_ids_by_user.items():
        member_groups[frozenset(own_team_ids)].append(user_id)
    return member_groups


async def notify_members(
    tx: Transaction,
    *,
    changes: Sequence[EventChange],
    member_groups: Mapping[frozenset[UUID], list[UUID]],
    actor_id: UUID | None,
    is_deletion: bool,
) -> None:
    """Send each member one notification, and one mail if an event was moved or called off."""
    for team_ids, user_ids in member_groups.items():
        changes_by_target = {change.after.target_id: change for change in changes if change.after.team_id in team_ids}
        own_changes = list(changes_by_target.values())
        if not own_changes:
            continue
        notice = build_change_notice(own_changes)
        event = own_changes[0].after
        await create_notifications(
            tx,
            user_ids=[user_id for user_id in user_ids if user_id != actor_id],
            kind=NotificationKind.SCHEDULE,
            title=notice.title,
            body=notice.body,
            link=f"teams/{event.team_id}" if is_deletion or len(own_changes) > 1 else f"events/{event.id}",
            answer_event_id=notice.answer_event_id,
        )
        if notice.mail_body:
            await enqueue_mail(tx, user_ids=user_ids, subject=notice.title, body=notice.mail_body)


async def propagate_event_changes(
    tx: Transaction,
    *,
    before: Sequence[EventSnapshot],
    after: Sequence[EventSnapshot],
    actor_id: UUID | None = None,
    is_deletion: bool = False,
) -> None:
    """Update everything that is derived from the events. A new event is absent from before."""
    previous_by_id = {event.id: event for event in before}
    changed_events = [event for event in after if event != previous_by_id.get(event.id)]
    if not changed_events:
        return

    changes = [
        EventChange(kind, previous_by_id.get(event.id, event), event)
        for event in changed_events
        if (kind := classify_change(previous_by_id.get(event.id), event, tx.now))
    ]
    await sync_reminders(tx, target_ids={change.after.target_id for change in changes})

    member_groups = await group_members_by_teams(tx, team_ids={event.team_id for event in changed_events})
    member_ids = [user_id for user_ids in member_groups.values() for user_id in user_ids]
    # A reminder's text changes with its event, even when its row does not.
    tx.publish_user_change(member_ids, "events", "home", "reminders")
    await notify_members(tx, changes=changes, member_groups=member_groups, actor_id=actor_id, is_deletion=is_deletion)
    team_ids_with_members = {team_id for team_ids in member_groups for team_id in team_ids}
    await post_change_cards(tx, changes=changes, team_ids=team_ids_with_members, is_deletion=is_deletion)


async def propagate_new_events(tx: Transaction, *, event_ids: list[UUID], actor_id: UUID) -> None:
    events = await list_event_snapshots(tx, match_ids(TeamEvent.id, event_ids))
    await propagate_event_changes(tx, before=[], after=events, actor_id=actor_id)
