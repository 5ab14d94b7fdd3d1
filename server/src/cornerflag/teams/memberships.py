"""Joining, leaving and roles."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, select, update

from cornerflag.access.rate_limits import RateLimit, enforce_rate_limit
from cornerflag.access.team_roles import IS_ACTIVE_MEMBERSHIP, select_manager_ids, select_member_ids
from cornerflag.chat_rooms.service import sync_participants
from cornerflag.core.database import Transaction
from cornerflag.core.errors import NotFoundError
from cornerflag.core.sockets import Resource
from cornerflag.models.notification import NotificationKind
from cornerflag.models.team import Membership, MembershipStatus, Team, TeamRole
from cornerflag.notifications.service import create_notifications
from cornerflag.reminders.service import sync_team_reminders
from cornerflag.teams.errors import (
    DuplicateMembershipError,
    InviteExpiredError,
    InviteNotFoundError,
    InviteRequiredError,
    LastManagerError,
)
from cornerflag.teams.locks import lock_teams

TEAM_RESOURCES: tuple[Resource, ...] = ("teams", "events", "home", "leagues", "conversations", "dreamTeams")
JOIN_ATTEMPTS_PER_USER = RateLimit("join_attempts_per_user", 60, timedelta(minutes=15))


async def publish_team_change(tx: Transaction, *, team_id: UUID) -> None:
    tx.publish_user_change(await tx.session.scalars(select_member_ids(team_id)), *TEAM_RESOURCES)


async def propagate_membership_change(tx: Transaction, *, team_id: UUID, user_id: UUID) -> None:
    """Update everything that is derived from a team's active members."""
    await sync_team_reminders(tx, team_id=team_id)
    await sync_participants(tx, ref_id=team_id, user_ids=[user_id])
    await publish_team_change(tx, team_id=team_id)
    tx.publish_user_change([user_id], *TEAM_RESOURCES)


async def lock_membership(tx: Transaction, *, team_id: UUID, user_id: UUID) -> Membership | None:
    """Lock the team's row, which serialises its membership changes, and return the current membership."""
    await lock_teams(tx, team_ids=[team_id])
    return await tx.session.get(Membership, (team_id, user_id), populate_existing=True)


async def lock_active_membership(tx: Transaction, *, team_id: UUID, user_id: UUID) -> Membership:
    membership = await lock_membership(tx, team_id=team_id, user_id=user_id)
    if membership is None or membership.status != MembershipStatus.ACTIVE:
        raise NotFoundError(f"user {user_id} is not an active member of team {team_id}")
    return membership


async def activate_membership(
    tx: Transaction, *, team_id: UUID, user_id: UUID, role: TeamRole = TeamRole.PLAYER
) -> None:
    """Make user_id an active member. Raises DuplicateMembershipError."""
    membership = await lock_membership(tx, team_id=team_id, user_id=user_id)
    if membership is None:
        membership = Membership(team_id=team_id, user_id=user_id)
        tx.session.add(membership)
    elif membership.status == MembershipStatus.ACTIVE:
        raise DuplicateMembershipError(f"user {user_id} is already a member of team {team_id}")
    membership.role = role
    membership.status = MembershipStatus.ACTIVE
    membership.requires_invite = False
    membership.status_changed_at = tx.now
    await propagate_membership_change(tx, team_id=team_id, user_id=user_id)


def select_team_by_invite_code(invite_code: str) -> Select[Team]:
    return select(Team).where(Team.invite_code == invite_code, Team.closed_at.is_(None))


async def join_team_by_code(tx: Transaction, *, user_id: UUID, invite_code: str) -> Team:
    """Raises InviteNotFoundError, InviteExpiredError, InviteRequiredError or DuplicateMembershipError."""
    await enforce_rate_limit(tx, JOIN_ATTEMPTS_PER_USER, subject=user_id)
    # With the lock, a team that closes concurrently no longer matches.
    team = await tx.session.scalar(select_team_by_invite_code(invite_code).with_for_update(key_share=True))
    if team is None:
        raise InviteNotFoundError("inviteCode does not match a team")
    membership = await lock_membership(tx, team_id=team.id, user_id=user_id)
    status = membership.status if membership else None
    if status != MembershipStatus.ACTIVE and team.invite_code_expires_at <= tx.now:
        raise InviteExpiredError(f"inviteCode expired at {team.invite_code_expires_at.isoformat()}")
    if membership and membership.requires_invite and status != MembershipStatus.INVITED:
        raise InviteRequiredError(f"user {user_id} was removed from team {team.id} and needs a new invite")
    await activate_membership(tx, team_id=team.id, user_id=user_id)
    return team


async def require_other_manager(tx: Transaction, *, membership: Membership) -> None:
    manager_ids = set(await tx.session.scalars(select_manager_ids(membership.team_id)))
    if manager_ids == {membership.user_id}:
        raise LastManagerError(f"team {membership.team_id} must keep at least one manager")


async def set_member_role(tx: Transaction, *, team_id: UUID, user_id: UUID, role: TeamRole) -> None:
    """Raises NotFoundError or LastManagerError."""
    membership = await lock_active_membership(tx, team_id=team_id, user_id=user_id)
    if role != TeamRole.MANAGER:
        await require_other_manager(tx, membership=membership)
    membership.role = role
    await publish_team_change(tx, team_id=team_id)


async def end_membership(tx: Transaction, *, team_id: UUID, user_id: UUID, actor_id: UUID) -> None:
    """Leave the team, or remove another member. Raises NotFoundError or LastManagerError."""
    membership = await lock_active_membership(tx, team_id=team_id, user_id=user_id)
    await require_other_manager(tx, membership=membership)
    membership.status = MembershipStatus.LEFT if actor_id == user_id else MembershipStatus.REMOVED
    membership.requires_invite = membership.status == MembershipStatus.REMOVED
    membership.status_changed_at = tx.now
    await propagate_membership_change(tx, team_id=team_id, user_id=user_id)


async def end_all_memberships(tx: Transaction, *, team: Team) -> None:
    """End the memberships of a team that closes, and tell the members. The caller holds the team's row lock."""
    result = await tx.session.scalars(
        update(Membership)
        .where(Membership.team_id == team.id, IS_ACTIVE_MEMBERSHIP)
        .values(status=MembershipStatus.LEFT, status_changed_at=tx.now)
        .returning(Membership.user_id)
    )
    user_ids = result.all()
    for user_id in user_ids:
        await propagate_membership_change(tx, team_id=team.id, user_id=user_id)
    await create_notifications(
        tx, user_ids=user_ids, kind=NotificationKind.TEAM, title=team.name, body="This team has closed.", link="teams"
    )
