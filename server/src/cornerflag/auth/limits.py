"""Rate limits on the routes that need no token."""

from datetime import timedelta

from fastapi import Request

from cornerflag.access.rate_limits import RateLimit, enforce_rate_limit
from cornerflag.core.database import RequestTransaction

# High enough for a whole club on one Wi-Fi network.
AUTH_REQUESTS_PER_ADDRESS = RateLimit("auth_requests_per_address", 1000, timedelta(minutes=15))
PASSWORD_ATTEMPTS_PER_EMAIL = RateLimit("password_attempts_per_email", 10, timedelta(minutes=15))
CODES_PER_EMAIL = RateLimit("codes_per_email", 5, timedelta(minutes=15))
DAILY_CODES_PER_EMAIL = RateLimit("daily_codes_per_email", 20, timedelta(days=1))
RESETS_PER_EMAIL = RateLimit("resets_per_email", 5, timedelta(hours=1))


async def enforce_address_limit(request: Request, tx: RequestTransaction) -> None:
    await enforce_rate_limit(tx, AUTH_REQUESTS_PER_ADDRESS, subject=request.client and request.client.host)
