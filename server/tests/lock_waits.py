"""Orders a request after an open transaction's locks, so that a race has one outcome."""

import asyncio

from sqlalchemy import text

WAIT_TIMEOUT_SECONDS = 10
HAS_WAITER = text(
    "SELECT count(*) > 0 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


async def wait_until_blocked(tx, request_task):
    """Return once another connection waits for a lock of tx, or request_task has ended without needing one."""
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not (request_task.done() or await tx.session.scalar(HAS_WAITER)):
            pass
