"""Saves and deletes a player's activities."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from cornerflag.access.visibility import select_friend_ids
from cornerflag.activities.errors import ActivityDeletedError, DuplicateActivityError, FutureDateError
from cornerflag.activities.schemas import ActivityRequest
from cornerflag.appearances.service import ensure_own_appearance
from cornerflag.core.database import Transaction
from cornerflag.core.errors import InvalidInputError, NotFoundError
from cornerflag.models.activity import Activity, ActivityTombstone, ActivityType
from cornerflag.models.fixture import Fixture

# The phone's date can be this far ahead of UTC.
MAX_UTC_OFFSET = timedelta(hours=14)


async def publish_activity_change(tx: Transaction, *, user_id: UUID) -> None:
    tx.publish_user_change([user_id], "activities", "stats", "players")
    tx.publish_user_change(await tx.session.scalars(select_friend_ids(user_id)), "home")


async def link_fixture(tx: Transaction, *, activity_id: UUID, fixture_id: UUID, user_id: UUID) -> None:
    """Give the user an appearance, unless the activity is already linked to this fixture."""
    # The lock serialises two activities that link the same fixture.
    if await tx.session.get(Fixture, fixture_id, with_for_update={"key_share": True}) is None:
        raise InvalidInputError("fixtureId", f"fixture {fixture_id} does not exist")
    linked_activity_id = await tx.session.scalar(
        select(Activity.id).where(Activity.fixture_id == fixture_id, Activity.user_id == user_id)
    )
    if linked_activity_id is None:
        await ensure_own_appearance(tx, fixture_id=fixture_id, user_id=user_id)
    elif linked_activity_id != activity_id:
        raise DuplicateActivityError(f"activity {linked_activity_id} is already linked to fixture {fixture_id}")


async def save_activity(tx: Transaction, *, activity_id: UUID, user_id: UUID, request: ActivityRequest) -> Activity:
    """Create or replace an activity.

    Raises InvalidInputError, DuplicateActivityError, NotFoundError for another user's activity_id,
    FutureDateError, ActivityDeletedError, or an error of ensure_own_appearance.
    """
    latest_date = (tx.now + MAX_UTC_OFFSET).date()
    if request.date > latest_date:
        raise FutureDateError("date", f"date must not be after {latest_date}, got {request.date}")
    if request.fixture_id:
        if request.type != ActivityType.MATCH:
            raise InvalidInputError("fixtureId", f"fixtureId requires type match, got {request.type}")
        await link_fixture(tx, activity_id=activity_id, fixture_id=request.fixture_id, user_id=user_id)
    values = {**request.model_dump(), "note": request.note or None}
    activity = await tx.session.scalar(
        insert(Activity)
        .values(id=activity_id, user_id=user_id, created_at=tx.now, **values)
        .on_conflict_do_update(index_elements=[Activity.id], set_=values, where=Activity.user_id == user_id)
        .returning(Activity)
    )
    if activity is None:
        raise NotFoundError(f"caller has no activity {activity_id}")
    # Checked after the insert, which waits for a concurrent deletion to commit.
    if await tx.session.get(ActivityTombstone, activity_id):
        raise ActivityDeletedError(f"activity {activity_id} was deleted")
    await publish_activity_change(tx, user_id=user_id)
    return activity


async def delete_activity(tx: Transaction, *, activity_id: UUID, user_id: UUID) -> None:
    """Delete the activity, but not its appearance. Raises NotFoundError unless it is the user's or already deleted."""
    deleted_id = await tx.session.scalar(
        delete(Activity).where(Activity.id == activity_id, Activity.user_id == user_id).returning(Activity.id)
    )
    if deleted_id:
        tx.session.add(ActivityTombstone(activity_id=deleted_id))
        await publish_activity_change(tx, user_id=user_id)
    elif await tx.session.get(ActivityTombstone, activity_id) is None:
        raise NotFoundError(f"caller has no activity {activity_id}")
