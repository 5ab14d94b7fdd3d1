"""The private URLs of a user's calendar feeds."""

import secrets
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from cornerflag.access.visibility import IS_ACTIVE_USER
from cornerflag.core.database import Transaction
from cornerflag.core.errors import NotFoundError
from cornerflag.core.settings import Settings
from cornerflag.models.calendar_subscription import CalendarSubscription
from cornerflag.models.league import League
from cornerflag.models.user import User

TOKEN_BYTE_COUNT = 20


async def get_league_name(tx: Transaction, *, league_id: UUID) -> str:
    """Raises NotFoundError."""
    name = await tx.session.scalar(select(League.name).where(League.id == league_id))
    if name is None:
        raise NotFoundError(f"league {league_id} does not exist")
    return name


async def get_feed_url(tx: Transaction, settings: Settings, *, user_id: UUID, league_id: UUID | None) -> str:
    """Return the URL of the user's own feed or of a league's, creating the token on first use. Raises NotFoundError."""
    if league_id:
        await get_league_name(tx, league_id=league_id)
    await tx.session.execute(
        insert(CalendarSubscription)
        .values(user_id=user_id, token=secrets.token_hex(TOKEN_BYTE_COUNT))
        .on_conflict_do_nothing()
    )
    subscription = await tx.session.get_one(CalendarSubscription, user_id)
    feed_path = f"leagues/{league_id}.ics" if league_id else "schedule.ics"
    return f"{settings.public_url}/calendars/{subscription.token}/{feed_path}"


async def revoke_feed_urls(tx: Transaction, *, user_id: UUID) -> None:
    await tx.session.execute(delete(CalendarSubscription).where(CalendarSubscription.user_id == user_id))


async def get_subscriber_id(tx: Transaction, *, token: str) -> UUID:
    """Raises NotFoundError if the token is revoked, or its user is deleted or suspended."""
    user_id = await tx.session.scalar(
        select(User.id)
        .join(CalendarSubscription, CalendarSubscription.user_id == User.id)
        .where(CalendarSubscription.token == token, IS_ACTIVE_USER)
    )
    if user_id is None:
        raise NotFoundError("calendar token does not exist")
    return user_id
