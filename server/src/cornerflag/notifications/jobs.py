from cornerflag.notifications.mail_delivery import send_next_mail
from cornerflag.notifications.push_delivery import push_notification_batch
from cornerflag.runtime import Job, Runtime


async def push_queued_notifications(runtime: Runtime) -> None:
    while True:
        async with runtime.database.begin() as tx:
            if await push_notification_batch(tx, runtime.gateways.push) == 0:
                return


async def send_queued_mail(runtime: Runtime) -> None:
    # A fixed time ends the run even if slow failures make earlier retries due again.
    started_at = runtime.gateways.clock.now()
    while True:
        async with runtime.database.begin() as tx:
            if not await send_next_mail(tx, runtime.gateways.mail, due_at=started_at):
                return


JOBS = [Job(push_queued_notifications, interval_seconds=1), Job(send_queued_mail, interval_seconds=3)]
