"""Turns due reminders into notifications."""

from datetime import datetime

from sqlalchemy import delete, update

from cornerflag.core.database import Transaction
from cornerflag.core.parameters import match_ids
from cornerflag.models.reminder import Reminder
from cornerflag.notifications.service import insert_notifications
from cornerflag.reminders.content import REMINDER_ROW_QUERY, ReminderRow, build_reminder_contents
from cornerflag.reminders.service import REMINDER_LEAD_TIMES

REMINDER_BATCH_SIZE = 2000


def is_obsolete(reminder: ReminderRow, now: datetime) -> bool:
    """Return whether the target has started, or a later reminder of it is also due."""
    send_times = (reminder.starts_at - lead_time for lead_time in REMINDER_LEAD_TIMES)
    return reminder.starts_at <= now or any(reminder.send_at < send_at <= now for send_at in send_times)


async def send_reminder_batch(tx: Transaction) -> int:
    """Process up to REMINDER_BATCH_SIZE due reminders, and return their number.

    A reminder is marked sent in the transaction that creates its notification, so a kill loses none.
    """
    result = await tx.session.execute(
        REMINDER_ROW_QUERY.where(~Reminder.sent, Reminder.send_at <= tx.now)
        .order_by(Reminder.send_at)
        .limit(REMINDER_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    reminders = [ReminderRow._make(row) for row in result]
    current_reminders = [reminder for reminder in reminders if not is_obsolete(reminder, tx.now)]
    contents = await build_reminder_contents(tx, current_reminders)
    if contents:
        await insert_notifications(
            tx, [(reminder.user_id, contents[reminder.id]) for reminder in reminders if reminder.id in contents]
        )
        await tx.session.execute(
            update(Reminder).where(match_ids(Reminder.id, contents)).values(sent=True),
            execution_options={"synchronize_session": False},
        )
    if obsolete_ids := [reminder.id for reminder in reminders if reminder.id not in contents]:
        await tx.session.execute(delete(Reminder).where(match_ids(Reminder.id, obsolete_ids)))
    return len(reminders)
