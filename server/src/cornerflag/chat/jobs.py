from cornerflag.chat.notices import notify_next_conversation
from cornerflag.runtime import Job, Runtime


async def notify_unread_messages(runtime: Runtime) -> None:
    while True:
        async with runtime.database.begin() as tx:
            if not await notify_next_conversation(tx):
                return


JOBS = [Job(notify_unread_messages, interval_seconds=5)]
