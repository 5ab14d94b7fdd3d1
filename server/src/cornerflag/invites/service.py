"""Invites from a manager, and join requests from a player."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, update

from cornerflag.access.rate_limits import RateLimit, enforce_rate_limit
from cornerflag.access.team_roles import select_manager_ids
from cornerflag.access.visibility import select_contactable_users
from cornerflag.core.database import Transaction
from cornerflag.core.errors import NotFoundError
from cornerflag.invites.queries import IS_PENDING_MEMBERSHIP, select_recruiting_teams
from cornerflag.invites.schemas import InviteOutcome, InviteResult
from cornerflag.models.notification import NotificationKind
from cornerflag.models.team import Membership, MembershipStatus, Team, TeamRole
from cornerflag.models.user import User
from cornerflag.notifications.service import create_notifications
from cornerflag.teams.errors import DuplicateMembershipError, InviteNotFoundError, InviteRequiredError
from cornerflag.teams.memberships import activate_membership, lock_membership

INVITES_PER_USER = RateLimit("invites_per_user", 120, timedelta(hours=1))


async def publish_pending_change(tx: Transaction, *, team_id: UUID, user_id: UUID) -> None:
    manager_ids = await tx.session.scalars(select_manager_ids(team_id))
    tx.publish_user_change([user_id, *manager_ids], "teams", "home", "dreamTeams")


async def save_pending_membership(tx: Transaction, *, team_id: UUID, user_id: UUID, inviter_id: UUID | None) -> None:
    """Save an invite, or a join request if inviter_id is None."""
    status = MembershipStatus.INVITED if inviter_id else MembershipStatus.REQUESTED
    await tx.session.merge(
        Membership(
            team_id=team_id,
            user_id=user_id,
            role=TeamRole.PLAYER,
            status=status,
            invited_by_id=inviter_id,
            status_changed_at=tx.now,
        )
    )
    await publish_pending_change(tx, team_id=team_id, user_id=user_id)


async def notify_managers(tx: Transaction, *, team: Team, actor: User, action_text: str, tab: str) -> None:
    manager_ids = await tx.session.scalars(select_manager_ids(team.id))
    link = f"teams/{team.id}?tab={tab}"
    await create_notifications(
        tx,
        user_ids=manager_ids,
        kind=NotificationKind.TEAM,
        title=team.name,
        body=f"{actor.display_name} {action_text}",
        link=link,
        actor_id=actor.id,
    )


async def invite_player(tx: Transaction, *, team: Team, inviter: User, user_id: UUID) -> InviteOutcome:
    membership = await lock_membership(tx, team_id=team.id, user_id=user_id)
    status = membership.status if membership else None
    if status == MembershipStatus.ACTIVE:
        return InviteOutcome.ALREADY_MEMBER
    if not await tx.session.scalar(select_contactable_users(inviter.id).where(User.id == user_id)):
        return InviteOutcome.UNAVAILABLE
    if status == MembershipStatus.INVITED:
        return InviteOutcome.ALREADY_INVITED
    if status == MembershipStatus.REQUESTED:
        await accept_join_request(tx, team=team, user_id=user_id)
        return InviteOutcome.JOINED
    await save_pending_membership(tx, team_id=team.id, user_id=user_id, inviter_id=inviter.id)
    body = f"{inviter.display_name} invited you to join."
    await create_notifications(
        tx,
        user_ids=[user_id],
        kind=NotificationKind.TEAM,
        title=team.name,
        body=body,
        link="teams",
        actor_id=inviter.id,
    )
    return InviteOutcome.INVITED


async def invite_players(tx: Transaction, *, team: Team, inviter: User, user_ids: list[UUID]) -> list[InviteResult]:
    """Raises RateLimitError."""
    await enforce_rate_limit(tx, INVITES_PER_USER, subject=inviter.id)
    return [
        InviteResult(user_id=user_id, outcome=await invite_player(tx, team=team, inviter=inviter, user_id=user_id))
        for user_id in dict.fromkeys(user_ids)
    ]


async def accept_pending_membership(
    tx: Transaction, *, team_id: UUID, user_id: UUID, expected_status: MembershipStatus
) -> None:
    membership = await lock_membership(tx, team_id=team_id, user_id=user_id)
    if membership is None or membership.status not in (expected_status, MembershipStatus.ACTIVE):
        raise InviteNotFoundError(f"user {user_id} has no {expected_status} membership in team {team_id}")
    await activate_membership(tx, team_id=team_id, user_id=user_id)


async def accept_invite(tx: Transaction, *, team_id: UUID, user: User) -> None:
    """Raises InviteNotFoundError or DuplicateMembershipError."""
    await accept_pending_membership(tx, team_id=team_id, user_id=user.id, expected_status=MembershipStatus.INVITED)
    team = await tx.session.get_one(Team, team_id)
    await notify_managers(tx, team=team, actor=user, action_text="accepted the invite.", tab="members")


async def accept_join_request(tx: Transaction, *, team: Team, user_id: UUID) -> None:
    """Raises InviteNotFoundError or DuplicateMembershipError."""
    await accept_pending_membership(tx, team_id=team.id, user_id=user_id, expected_status=MembershipStatus.REQUESTED)
    await create_notifications(
        tx,
        user_ids=[user_id],
        kind=NotificationKind.TEAM,
        title=team.name,
        body="You're in the team.",
        link=f"teams/{team.id}",
    )


async def create_join_request(tx: Transaction, *, team_id: UUID, user: User) -> None:
    """Raises NotFoundError, DuplicateMembershipError, InviteRequiredError or RateLimitError."""
    await enforce_rate_limit(tx, INVITES_PER_USER, subject=user.id)
    membership = await lock_membership(tx, team_id=team_id, user_id=user.id)
    team = await tx.session.scalar(select_recruiting_teams(user.id).where(Team.id == team_id))
    if team is None:
        raise NotFoundError(f"team {team_id} does not exist or is not recruiting")
    status = membership.status if membership else None
    if status == MembershipStatus.ACTIVE:
        raise DuplicateMembershipError(f"user {user.id} is already a member of team {team_id}")
    if status == MembershipStatus.INVITED:
        await accept_invite(tx, team_id=team_id, user=user)
    elif membership and membership.requires_invite:
        raise InviteRequiredError(f"user {user.id} was removed from team {team_id} and needs a new invite")
    elif status != MembershipStatus.REQUESTED:
        await save_pending_membership(tx, team_id=team_id, user_id=user.id, inviter_id=None)
        await notify_managers(tx, team=team, actor=user, action_text="asked to join.", tab="settings")


async def cancel_pending_memberships(tx: Transaction, *conditions: ColumnElement[bool]) -> None:
    """Withdraw or decline the invites and join requests that match conditions."""
    cancelled = await tx.session.execute(
        update(Membership)
        .where(IS_PENDING_MEMBERSHIP, *conditions)
        .values(status=MembershipStatus.LEFT, status_changed_at=tx.now)
        .returning(Membership.team_id, Membership.user_id)
    )
    for team_id, user_id in cancelled:
        await publish_pending_change(tx, team_id=team_id, user_id=user_id)
