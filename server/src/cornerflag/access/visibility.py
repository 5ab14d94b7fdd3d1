"""Decides what a viewer may see of a player."""

from enum import IntEnum
from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, Select, and_, case, or_, select, union_all
from sqlalchemy.orm import aliased

from cornerflag.access.errors import PrivatePlayerError
from cornerflag.access.team_roles import select_team_ids
from cornerflag.core.database import Transaction
from cornerflag.core.errors import NotFoundError
from cornerflag.core.parameters import PLAYER_ID, VIEWER_ID, IdExpression, match_selected_ids
from cornerflag.models.appearance import Appearance
from cornerflag.models.booking import Booking
from cornerflag.models.friendship import Block, Friendship, FriendshipStatus
from cornerflag.models.team import Membership, MembershipStatus
from cornerflag.models.user import User, Visibility
from cornerflag.models.venue import Pitch, VenueOperator

ViewerAppearance = aliased(Appearance)
PlayerAppearance = aliased(Appearance)


class PlayerAccess(IntEnum):
    NONE = 0
    # Name, photo and position: a PlayerSummary.
    BASIC = 1
    # The whole profile, which never includes email, birth year or coordinates.
    FULL = 2


def select_friend_ids(user_id: IdExpression) -> CompoundSelect[UUID]:
    is_accepted = Friendship.status == FriendshipStatus.ACCEPTED
    return union_all(
        select(Friendship.user_b_id).where(Friendship.user_a_id == user_id, is_accepted).correlate(None),
        select(Friendship.user_a_id).where(Friendship.user_b_id == user_id, is_accepted).correlate(None),
    )


def select_blocked_ids(user_id: IdExpression) -> CompoundSelect[UUID]:
    """Select the users whom user_id has blocked, and those who have blocked user_id."""
    return union_all(
        select(Block.blocked_id).where(Block.blocker_id == user_id).correlate(None),
        select(Block.blocker_id).where(Block.blocked_id == user_id).correlate(None),
    )


IS_ACTIVE_USER = and_(User.deleted_at.is_(None), User.suspended_at.is_(None))
# Like PLAYER_ACCESS, it applies to each `User` row of a query, and takes the parameter viewer_id.
HAS_FULL_ACCESS = IS_ACTIVE_USER & or_(
    User.visibility == Visibility.PUBLIC,
    User.id == VIEWER_ID,
    match_selected_ids(User.id, select_friend_ids(VIEWER_ID)),
)


def build_player_access() -> ColumnElement[int]:
    """Return a SQL expression for the viewer's PlayerAccess to each `User` row of a query."""
    # A player who asks to join a team, or to be a friend, shows their name to those who decide.
    is_member_or_applicant = Membership.status.in_([MembershipStatus.ACTIVE, MembershipStatus.REQUESTED])
    requester_ids = (
        select(Friendship.requester_id)
        .where(or_(Friendship.user_a_id == VIEWER_ID, Friendship.user_b_id == VIEWER_ID))
        .correlate(None)
    )
    teammate_ids = (
        select(Membership.user_id)
        .where(Membership.team_id.in_(select_team_ids(VIEWER_ID)), is_member_or_applicant)
        .correlate(None)
    )
    fixture_peer_ids = (
        select(PlayerAppearance.user_id)
        .join(ViewerAppearance, ViewerAppearance.fixture_id == PlayerAppearance.fixture_id)
        .where(ViewerAppearance.user_id == VIEWER_ID, ~ViewerAppearance.is_removed, ~PlayerAppearance.is_removed)
        .correlate(None)
    )
    operated_venue_ids = select(VenueOperator.venue_id).where(VenueOperator.user_id == VIEWER_ID).correlate(None)
    venue_contact_ids = (
        select(Booking.user_id)
        .join(Pitch)
        .where(Pitch.venue_id.in_(operated_venue_ids))
        .correlate(None)
        .union_all(select(VenueOperator.user_id).where(VenueOperator.venue_id.in_(operated_venue_ids)).correlate(None))
    )
    # No subquery refers to the `User` row, so PostgreSQL runs each at most once per statement.
    return case(
        (~IS_ACTIVE_USER, PlayerAccess.NONE.value),
        (HAS_FULL_ACCESS, PlayerAccess.FULL.value),
        (or_(User.id.in_(teammate_ids), User.id.in_(requester_ids)), PlayerAccess.BASIC.value),
        (or_(User.id.in_(fixture_peer_ids), User.id.in_(venue_contact_ids)), PlayerAccess.BASIC.value),
        else_=PlayerAccess.NONE.value,
    )


# Takes the parameter viewer_id.
PLAYER_ACCESS = build_player_access()
HAS_BASIC_ACCESS = PLAYER_ACCESS > PlayerAccess.NONE
PLAYER_QUERY = select(User, PLAYER_ACCESS).where(User.id == PLAYER_ID)


async def get_visible_player(tx: Transaction, *, viewer_id: UUID, player_id: UUID) -> tuple[User, PlayerAccess]:
    """Return the player and the viewer's access. Raises NotFoundError if that access is NONE."""
    result = await tx.session.execute(PLAYER_QUERY, {"viewer_id": viewer_id, "player_id": player_id})
    row = result.one_or_none()
    if row is None or row[1] == PlayerAccess.NONE:
        raise NotFoundError(f"player {player_id} does not exist")
    return row[0], PlayerAccess(row[1])


def select_contactable_users(sender_id: IdExpression) -> Select[User]:
    return select(User).where(IS_ACTIVE_USER, ~match_selected_ids(User.id, select_blocked_ids(sender_id)))


async def get_contactable_user(tx: Transaction, *, sender_id: UUID, user_id: UUID) -> User:
    """Return a user to whom sender_id may send an invite or a request, whatever their visibility.

    Raises NotFoundError if the user is deleted or suspended, or if either has blocked the other.
    """
    user = await tx.session.scalar(select_contactable_users(sender_id).where(User.id == user_id))
    if user is None:
        raise NotFoundError(f"player {user_id} does not exist")
    return user


async def require_role_candidate(tx: Transaction, *, actor_id: UUID, user_id: UUID) -> None:
    """Raises NotFoundError as get_contactable_user does, and PrivatePlayerError if actor_id may not see the user.

    A role takes effect without consent. It shows its holder's name to the others, and lets a league message them.
    """
    statement = select_contactable_users(VIEWER_ID).with_only_columns(HAS_BASIC_ACCESS).where(User.id == user_id)
    is_visible = await tx.session.scalar(statement, {"viewer_id": actor_id})
    if is_visible is None:
        raise NotFoundError(f"player {user_id} does not exist")
    if not is_visible:
        raise PrivatePlayerError(f"player {user_id} is friends-only and not visible to the caller")
