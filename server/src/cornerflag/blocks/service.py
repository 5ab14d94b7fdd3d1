"""Blocks between players. Other features read them through select_blocked_ids."""

from uuid import UUID

from sqlalchemy import delete, or_, select, tuple_
from sqlalchemy.dialects.postgresql import insert

from cornerflag.access.visibility import PLAYER_QUERY
from cornerflag.core.database import Transaction
from cornerflag.core.errors import NotFoundError
from cornerflag.core.pagination import Page, PageRequest, fetch_page
from cornerflag.friends.service import delete_friendships, match_pair
from cornerflag.invites.service import cancel_pending_memberships
from cornerflag.models.friendship import Block
from cornerflag.models.team import Membership
from cornerflag.models.user import User
from cornerflag.summaries import PlayerSummary, build_player_summary


async def block_player(tx: Transaction, *, user_id: UUID, player_id: UUID) -> None:
    """Block the player, and end the friendship, requests and invites between the two. Raises NotFoundError."""
    statement = PLAYER_QUERY.where(User.id != user_id, User.deleted_at.is_(None))
    result = await tx.session.execute(statement, {"viewer_id": user_id, "player_id": player_id})
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"player {player_id} does not exist, or is the caller")
    blocked_name = build_player_summary(*row).display_name
    await tx.session.execute(
        insert(Block)
        .values(blocker_id=user_id, blocked_id=player_id, blocked_name=blocked_name)
        .on_conflict_do_nothing()
    )
    await delete_friendships(tx, match_pair(user_id, player_id))
    invitee_and_inviter = tuple_(Membership.user_id, Membership.invited_by_id)
    await cancel_pending_memberships(tx, invitee_and_inviter.in_([(user_id, player_id), (player_id, user_id)]))
    tx.publish_user_change([user_id, player_id], "conversations")


async def unblock_player(tx: Transaction, *, user_id: UUID, player_id: UUID) -> None:
    await tx.session.execute(delete(Block).where(Block.blocker_id == user_id, Block.blocked_id == player_id))


async def delete_user_blocks(tx: Transaction, *, user_id: UUID) -> None:
    await tx.session.execute(delete(Block).where(or_(Block.blocker_id == user_id, Block.blocked_id == user_id)))


async def list_blocked_players(tx: Transaction, *, user_id: UUID, page: PageRequest) -> Page[PlayerSummary]:
    statement = select(Block.blocked_id, Block.blocked_name).where(Block.blocker_id == user_id)
    rows, next_cursor = await fetch_page(
        tx.session, statement, order_by=[Block.blocked_name, Block.blocked_id], page=page
    )
    players = [
        PlayerSummary(id=player_id, display_name=name, photo_url=None, position=None) for player_id, name in rows
    ]
    return Page(items=players, next_cursor=next_cursor)
