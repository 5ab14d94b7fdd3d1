from sqlalchemy import delete

from cornerflag.models.reminder import Reminder
from cornerflag.reminders.delivery import send_reminder_batch
from cornerflag.runtime import Job, Runtime


async def send_due_reminders(runtime: Runtime) -> None:
    while True:
        async with runtime.database.begin() as tx:
            if await send_reminder_batch(tx) == 0:
                return


async def delete_expired_reminders(runtime: Runtime) -> None:
    async with runtime.database.begin() as tx:
        await tx.session.execute(delete(Reminder).where(Reminder.sent, Reminder.starts_at <= tx.now))


JOBS = [Job(send_due_reminders, interval_seconds=2), Job(delete_expired_reminders, interval_seconds=3600)]
