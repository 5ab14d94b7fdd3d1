from cornerflag.events.availability_requests import send_automatic_request_batch
from cornerflag.runtime import Job, Runtime


async def send_automatic_availability_requests(runtime: Runtime) -> None:
    while True:
        async with runtime.database.begin() as tx:
            if await send_automatic_request_batch(tx) == 0:
                return


JOBS = [Job(send_automatic_availability_requests, interval_seconds=30)]
