"""Reads the reminders that a phone schedules."""

from typing import Any
from uuid import UUID

from sqlalchemy import Integer, Label, SQLColumnExpression, func, select

from cornerflag.core.database import Transaction
from cornerflag.core.pagination import Page, PagedQuery, PageRequest
from cornerflag.core.parameters import NOW, USER_ID
from cornerflag.models.notification import NotificationKind
from cornerflag.models.reminder import Reminder
from cornerflag.notifications.preferences import is_kind_enabled
from cornerflag.reminders.content import REMINDER_ROW_QUERY, ReminderRow, build_reminder_contents
from cornerflag.reminders.schemas import ReminderResponse

IS_REMINDER_ENABLED = is_kind_enabled(Reminder.user_id, NotificationKind.REMINDER)
SECONDS_PER_HOUR = 3600
OWN_REMINDERS = PagedQuery(
    REMINDER_ROW_QUERY.where(Reminder.user_id == USER_ID, Reminder.starts_at > NOW, IS_REMINDER_ENABLED),
    order_by=[Reminder.send_at, Reminder.id],
)


def select_reminder_lead_hours(
    target_id: SQLColumnExpression[UUID], user_id: SQLColumnExpression[UUID | None]
) -> Label[Any]:
    """Select an array of the hours before the start at which the user's unsent reminders are due."""
    lead_hours = (func.extract("epoch", Reminder.starts_at - Reminder.send_at) / SECONDS_PER_HOUR).cast(Integer)
    return func.array(
        select(lead_hours)
        .where(Reminder.target_id == target_id, Reminder.user_id == user_id, ~Reminder.sent, IS_REMINDER_ENABLED)
        .order_by(lead_hours.desc())
        .scalar_subquery()
    ).label("reminder_lead_hours")


async def list_reminders(tx: Transaction, *, user_id: UUID, page: PageRequest) -> Page[ReminderResponse]:
    """List the sent and unsent reminders of targets that have not started, earliest first."""
    rows, next_cursor = await OWN_REMINDERS.fetch_page(tx.session, page, user_id=user_id, now=tx.now)
    reminders = [ReminderRow._make(row) for row in rows]
    contents = await build_reminder_contents(tx, reminders)
    items = [
        ReminderResponse(
            **dict(contents[reminder.id]),
            target_type=reminder.target_type,
            target_id=reminder.target_id,
            send_at=reminder.send_at,
            sent=reminder.sent,
        )
        for reminder in reminders
        if reminder.id in contents
    ]
    return Page(items=items, next_cursor=next_cursor)
