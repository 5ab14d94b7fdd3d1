"""Friends' recent activities, for Home."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, select

from cornerflag.access.visibility import select_friend_ids
from cornerflag.activities.schemas import ActivitySummary, FriendActivity
from cornerflag.core.database import Transaction
from cornerflag.core.parameters import USER_ID
from cornerflag.models.activity import Activity
from cornerflag.models.user import User
from cornerflag.summaries import PlayerSummary

MAX_FEED_AGE = timedelta(days=14)
MAX_FEED_LENGTH = 5

LATEST_ACTIVITY_ID = (
    select(Activity.id)
    .where(Activity.user_id == User.id, Activity.date >= bindparam("first_date"))
    .order_by(Activity.date.desc(), Activity.created_at.desc())
    .limit(1)
    .correlate(User)
    .scalar_subquery()
)
FEED_QUERY = (
    select(User, Activity)
    .join_from(User, Activity, Activity.id == LATEST_ACTIVITY_ID)
    .where(User.id.in_(select_friend_ids(USER_ID)), User.suspended_at.is_(None))
    .order_by(Activity.date.desc(), Activity.created_at.desc(), Activity.id)
    .limit(MAX_FEED_LENGTH)
)


async def list_friend_activities(tx: Transaction, *, user_id: UUID) -> list[FriendActivity]:
    """List the latest activity of the most recently active friends, without its note."""
    result = await tx.session.execute(FEED_QUERY, {"user_id": user_id, "first_date": (tx.now - MAX_FEED_AGE).date()})
    return [
        FriendActivity(
            player=PlayerSummary.model_validate(friend),
            activity=ActivitySummary.model_validate(activity),
            rating_avg=friend.rating_avg,
        )
        for friend, activity in result
    ]
