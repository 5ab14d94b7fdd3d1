"""Fixed-window rate limits, counted in PostgreSQL so that all processes share them."""

import hashlib
import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert

from cornerflag.core.database import Transaction
from cornerflag.core.errors import RateLimitError
from cornerflag.models.auth import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta


def build_counter_key(limit: RateLimit, subject: object) -> str:
    # Hashed because a subject can be an email or an IP address.
    return hashlib.sha256(f"{limit.name}:{subject}".encode()).hexdigest()


async def enforce_rate_limit(tx: Transaction, limit: RateLimit, *, subject: object) -> None:
    """Count one attempt by subject. Raises RateLimitError above limit.max_attempts.

    Commits, so that the count outlives an error response: call it before any other write.
    """
    is_expired = RateLimitCounter.expires_at <= tx.now
    window_end = tx.now + limit.window
    result = await tx.session.execute(
        insert(RateLimitCounter)
        .values(key=build_counter_key(limit, subject), attempt_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
    )
    attempt_count, expires_at = result.one()
    await tx.commit()
    if attempt_count > limit.max_attempts:
        raise RateLimitError(
            f"{limit.name} allows {limit.max_attempts} attempts in {limit.window}",
            retry_after_seconds=math.ceil((expires_at - tx.now).total_seconds()),
        )


async def reset_rate_limit(tx: Transaction, limit: RateLimit, *, subject: object) -> None:
    await tx.session.execute(delete(RateLimitCounter).where(RateLimitCounter.key == build_counter_key(limit, subject)))
