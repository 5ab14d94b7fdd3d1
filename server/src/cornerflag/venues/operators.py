"""Manages who operates a venue."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from cornerflag.access.venue_roles import select_operator_ids
from cornerflag.access.visibility import PLAYER_ACCESS, require_role_candidate
from cornerflag.core.database import Transaction
from cornerflag.core.pagination import Page
from cornerflag.core.parameters import VENUE_ID
from cornerflag.models.notification import NotificationKind
from cornerflag.models.user import User
from cornerflag.models.venue import Venue, VenueOperator
from cornerflag.notifications.service import create_notifications
from cornerflag.summaries import PlayerSummary, build_player_summary
from cornerflag.venues.errors import LastOperatorError

OPERATOR_QUERY = (
    select(User, PLAYER_ACCESS).where(User.id.in_(select_operator_ids(VENUE_ID))).order_by(User.search_name, User.id)
)


async def list_operators(tx: Transaction, *, venue_id: UUID, viewer_id: UUID) -> Page[PlayerSummary]:
    rows = await tx.session.execute(OPERATOR_QUERY, {"venue_id": venue_id, "viewer_id": viewer_id})
    return Page(items=[build_player_summary(user, access) for user, access in rows])


async def add_operator(tx: Transaction, *, venue: Venue, user_id: UUID, actor: User) -> None:
    """Does nothing for an existing operator. Raises NotFoundError or PrivatePlayerError."""
    await require_role_candidate(tx, actor_id=actor.id, user_id=user_id)
    added_ids = await tx.session.scalars(
        insert(VenueOperator)
        .values(venue_id=venue.id, user_id=user_id)
        .on_conflict_do_nothing()
        .returning(VenueOperator.user_id)
    )
    await create_notifications(
        tx,
        user_ids=added_ids,
        kind=NotificationKind.BOOKING,
        title=f"You now help run {venue.name}",
        body=f"{actor.display_name} made you an operator.",
        link=f"venue-admin/{venue.id}",
        actor_id=actor.id,
    )
    tx.publish_user_change([user_id], "venues")


async def lock_operator_ids(tx: Transaction, *, venue_id: UUID) -> list[UUID]:
    statement = select_operator_ids(venue_id).order_by(VenueOperator.user_id).with_for_update()
    return list(await tx.session.scalars(statement))


async def remove_operator(tx: Transaction, *, venue_id: UUID, user_id: UUID) -> None:
    """Raises LastOperatorError if the venue would have no operator."""
    if await lock_operator_ids(tx, venue_id=venue_id) == [user_id]:
        raise LastOperatorError(f"user {user_id} is the only operator of venue {venue_id}")
    await tx.session.execute(
        delete(VenueOperator).where(VenueOperator.venue_id == venue_id, VenueOperator.user_id == user_id)
    )
    tx.publish_user_change([user_id], "venues", "slots")
