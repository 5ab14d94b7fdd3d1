"""Runs every feature's periodic jobs."""

from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from cornerflag.auth import jobs as auth_jobs
from cornerflag.bookings import jobs as bookings_jobs
from cornerflag.chat import jobs as chat_jobs
from cornerflag.events import jobs as events_jobs
from cornerflag.notifications import jobs as notifications_jobs
from cornerflag.rankings import jobs as rankings_jobs
from cornerflag.realtime import jobs as realtime_jobs
from cornerflag.reminders import jobs as reminders_jobs
from cornerflag.runtime import Job, Runtime

# Notification delivery is last, so that run_all_jobs also delivers what the other jobs create.
JOBS: list[Job] = [
    *auth_jobs.JOBS,
    *bookings_jobs.JOBS,
    *chat_jobs.JOBS,
    *events_jobs.JOBS,
    *rankings_jobs.JOBS,
    *realtime_jobs.JOBS,
    *reminders_jobs.JOBS,
    *notifications_jobs.JOBS,
]


def create_scheduler(runtime: Runtime) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None, "coalesce": True})
    for job in JOBS:
        # APScheduler reads the system clock. Without next_run_time, the first run is one interval after start.
        scheduler.add_job(job.run, "interval", [runtime], seconds=job.interval_seconds, next_run_time=datetime.now(UTC))
    return scheduler


async def run_all_jobs(runtime: Runtime) -> None:
    for job in JOBS:
        await job.run(runtime)
