"""Friend requests and friendships."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, case, delete, or_, select
from sqlalchemy.dialects.postgresql import insert

from cornerflag.access.rate_limits import RateLimit, enforce_rate_limit
from cornerflag.access.visibility import PLAYER_ACCESS, get_contactable_user
from cornerflag.core.database import Transaction
from cornerflag.core.errors import InvalidInputError
from cornerflag.core.pagination import Page, PagedQuery, PageRequest
from cornerflag.core.parameters import VIEWER_ID, IdExpression
from cornerflag.friends.schemas import FriendResponse, RelationshipStatus
from cornerflag.models.friendship import Block, Friendship, FriendshipStatus
from cornerflag.models.notification import NotificationKind
from cornerflag.models.user import User
from cornerflag.notifications.service import create_notifications
from cornerflag.summaries import build_player_summary

FRIEND_REQUESTS_PER_USER = RateLimit("friend_requests_per_user", 120, timedelta(hours=1))


def match_pair(*user_ids: UUID) -> ColumnElement[bool]:
    return and_(Friendship.user_a_id == min(user_ids), Friendship.user_b_id == max(user_ids))


def match_user(user_id: IdExpression) -> ColumnElement[bool]:
    return or_(Friendship.user_a_id == user_id, Friendship.user_b_id == user_id)


def get_friendship_status(friendship: Friendship | None, viewer_id: UUID) -> RelationshipStatus:
    if friendship is None:
        return RelationshipStatus.NONE
    if friendship.status == FriendshipStatus.ACCEPTED:
        return RelationshipStatus.FRIENDS
    if friendship.requester_id == viewer_id:
        return RelationshipStatus.REQUEST_SENT
    return RelationshipStatus.REQUEST_RECEIVED


async def get_relationship_status(tx: Transaction, *, viewer_id: UUID, player_id: UUID) -> RelationshipStatus:
    if await tx.session.get(Block, (viewer_id, player_id)):
        return RelationshipStatus.BLOCKED
    friendship = await tx.session.scalar(select(Friendship).where(match_pair(viewer_id, player_id)))
    return get_friendship_status(friendship, viewer_id)


async def add_friend(tx: Transaction, *, user: User, player_id: UUID) -> None:
    """Send a request, or accept the player's. Raises InvalidInputError, NotFoundError or RateLimitError."""
    if player_id == user.id:
        raise InvalidInputError("player_id", "player_id must not be the caller's own id")
    await enforce_rate_limit(tx, FRIEND_REQUESTS_PER_USER, subject=user.id)
    await get_contactable_user(tx, sender_id=user.id, user_id=player_id)
    user_a_id, user_b_id = sorted([user.id, player_id])
    new_status = await tx.session.scalar(
        insert(Friendship)
        .values(
            user_a_id=user_a_id,
            user_b_id=user_b_id,
            requester_id=user.id,
            status=FriendshipStatus.PENDING,
            created_at=tx.now,
        )
        .on_conflict_do_update(
            index_elements=[Friendship.user_a_id, Friendship.user_b_id],
            set_={"status": FriendshipStatus.ACCEPTED},
            where=and_(Friendship.requester_id == player_id, Friendship.status == FriendshipStatus.PENDING),
        )
        .returning(Friendship.status)
    )
    if new_status is None:
        return
    body = "Accepted your friend request." if new_status == FriendshipStatus.ACCEPTED else "Sent you a friend request."
    await create_notifications(
        tx,
        user_ids=[player_id],
        kind=NotificationKind.FRIEND,
        title=user.display_name,
        body=body,
        link="friends",
        actor_id=user.id,
    )
    tx.publish_user_change([user.id, player_id], "friends", "players", "home")


async def delete_friendships(tx: Transaction, condition: ColumnElement[bool]) -> None:
    """Delete the friendships and requests that match condition, from match_pair or match_user."""
    pairs = await tx.session.execute(
        delete(Friendship).where(condition).returning(Friendship.user_a_id, Friendship.user_b_id)
    )
    tx.publish_user_change([user_id for pair in pairs for user_id in pair], "friends", "players", "home")


FRIEND_ID = case((Friendship.user_a_id == VIEWER_ID, Friendship.user_b_id), else_=Friendship.user_a_id)
FRIEND_QUERY = (
    select(Friendship, User, PLAYER_ACCESS)
    .join(User, User.id == FRIEND_ID)
    .where(match_user(VIEWER_ID), Friendship.status == bindparam("status"), User.suspended_at.is_(None))
)
FRIENDS_BY_STATUS = {
    FriendshipStatus.ACCEPTED: PagedQuery(FRIEND_QUERY, order_by=[User.search_name, User.id]),
    # Requests are not ordered by name, because the cursor would then reveal a private player's name.
    FriendshipStatus.PENDING: PagedQuery(FRIEND_QUERY, order_by=[Friendship.created_at, User.id]),
}


async def list_friends(
    tx: Transaction, *, user_id: UUID, status: FriendshipStatus, page: PageRequest
) -> Page[FriendResponse]:
    rows, next_cursor = await FRIENDS_BY_STATUS[status].fetch_page(tx.session, page, viewer_id=user_id, status=status)
    friends = [
        FriendResponse(player=build_player_summary(user, access), status=get_friendship_status(friendship, user_id))
        for friendship, user, access in rows
    ]
    return Page(items=friends, next_cursor=next_cursor)
