"""Derives reminders from the current events, bookings, memberships and answers."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    DateTime,
    Interval,
    Select,
    Subquery,
    Uuid,
    any_,
    bindparam,
    case,
    delete,
    exists,
    func,
    literal,
    null,
    or_,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import distinct_on, insert

from cornerflag.core.database import Transaction
from cornerflag.core.parameters import NOW, match_bound_ids
from cornerflag.models.booking import Booking
from cornerflag.models.event import Availability, AvailabilityAnswer, TeamEvent
from cornerflag.models.reminder import Reminder, ReminderTargetType
from cornerflag.models.team import Membership
from cornerflag.schedule.columns import (
    EVENT_TARGET_ID,
    IS_EVENT_MEMBERSHIP,
    IS_MEMBER_AVAILABILITY,
    IS_PAID_BOOKING,
    IS_PERSONAL_BOOKING,
    IS_SCHEDULED,
)

REMINDER_LEAD_TIMES = (timedelta(hours=24), timedelta(hours=2))
# Unlike match_bound_ids, this shows PostgreSQL the length: a season's fixtures need other joins than one event does.
ANY_TARGET_ID = any_(bindparam("target_ids", type_=ARRAY(Uuid)))


def select_participants() -> Subquery:
    """Select one row per target and user who is expected there."""
    target_type = case(
        (TeamEvent.fixture_id.is_not(None), ReminderTargetType.FIXTURE.value),
        (TeamEvent.booking_id.is_not(None), ReminderTargetType.BOOKING.value),
        else_=ReminderTargetType.EVENT.value,
    )
    members = (
        select(
            Membership.user_id,
            target_type.label("target_type"),
            EVENT_TARGET_ID.label("target_id"),
            TeamEvent.id.label("event_id"),
            TeamEvent.starts_at,
        )
        .join_from(TeamEvent, Membership, IS_EVENT_MEMBERSHIP)
        .outerjoin(Availability, IS_MEMBER_AVAILABILITY)
        .where(
            or_(*(key == ANY_TARGET_ID for key in (TeamEvent.id, TeamEvent.fixture_id, TeamEvent.booking_id))),
            IS_SCHEDULED,
            Availability.answer.is_distinct_from(AvailabilityAnswer.NO),
        )
        # A member of both teams of a fixture takes part once, through the event that they answered.
        .ext(distinct_on(Membership.user_id, EVENT_TARGET_ID))
        .order_by(Membership.user_id, EVENT_TARGET_ID, Availability.answer.desc().nulls_last(), TeamEvent.id)
    )
    booking_users = select(
        Booking.user_id, literal(ReminderTargetType.BOOKING.value), Booking.id, null(), Booking.starts_at
    ).where(Booking.id == ANY_TARGET_ID, IS_PAID_BOOKING, IS_PERSONAL_BOOKING)
    return union_all(members, booking_users).subquery("participants")


def select_expected_reminders() -> Subquery:
    """Select the reminders that the targets call for, including those whose send time has passed."""
    participants = select_participants()
    lead_times = union_all(
        *(select(literal(lead, Interval).label("duration")) for lead in REMINDER_LEAD_TIMES)
    ).subquery()
    send_at = (participants.c.starts_at - lead_times.c.duration).cast(DateTime(timezone=True))
    reminder_key = func.concat(participants.c.user_id, participants.c.target_id, func.extract("epoch", send_at))
    return (
        select(func.md5(reminder_key).cast(Uuid).label("id"), participants, send_at.label("send_at"))
        .join_from(participants, lead_times, true())
        .subquery("expected")
    )


def build_sync_statements(*, has_user_filter: bool) -> list[Select[UUID]]:
    """Return a deletion and an insertion, each of which selects the users whose reminders it changed."""
    expected = select_expected_reminders()
    is_expected = exists().where(
        expected.c.id == Reminder.id,
        expected.c.starts_at == Reminder.starts_at,
        expected.c.event_id.is_not_distinct_from(Reminder.event_id),
    )
    deletion = delete(Reminder).where(Reminder.target_id == ANY_TARGET_ID, ~is_expected)
    pending = select(expected).where(expected.c.send_at >= NOW)
    if has_user_filter:
        deletion = deletion.where(match_bound_ids(Reminder.user_id, "user_ids"))
        pending = pending.where(match_bound_ids(expected.c.user_id, "user_ids"))
    insertion = insert(Reminder).from_select(expected.c.keys(), pending).on_conflict_do_nothing()
    changes = [statement.returning(Reminder.user_id).cte("changed") for statement in (deletion, insertion)]
    return [select(changed.c.user_id).distinct() for changed in changes]


TARGET_SYNC_STATEMENTS = build_sync_statements(has_user_filter=False)
USER_SYNC_STATEMENTS = build_sync_statements(has_user_filter=True)


async def sync_reminders(tx: Transaction, *, target_ids: Collection[UUID], user_ids: list[UUID] | None = None) -> None:
    """Make the stored reminders of these events, fixtures or bookings match their current state.

    user_ids limits the work to those users. A reminder whose send time has passed is not created.
    """
    if not target_ids:
        return
    parameters = {"target_ids": list(target_ids), "user_ids": user_ids, "now": tx.now}
    changed_user_ids: set[UUID] = set()
    for statement in TARGET_SYNC_STATEMENTS if user_ids is None else USER_SYNC_STATEMENTS:
        changed_user_ids.update(await tx.session.scalars(statement, parameters))
    tx.publish_user_change(changed_user_ids, "reminders")


async def sync_team_reminders(tx: Transaction, *, team_id: UUID) -> None:
    """Derive the reminders of a team's current and former members. The caller holds the team's row lock."""
    target_ids = await tx.session.scalars(
        select(EVENT_TARGET_ID).where(TeamEvent.team_id == team_id, TeamEvent.starts_at > tx.now)
    )
    user_ids = await tx.session.scalars(select(Membership.user_id).where(Membership.team_id == team_id))
    await sync_reminders(tx, target_ids=target_ids.all(), user_ids=list(user_ids))
