"""Role checks for teams. The dependencies read the `team_id` path parameter."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import Select, and_, select
from sqlalchemy.orm import joinedload
from sqlalchemy.orm.attributes import set_committed_value

from cornerflag.access.current_user import CurrentUser
from cornerflag.core.database import RequestTransaction
from cornerflag.core.errors import ForbiddenError, NotFoundError
from cornerflag.core.parameters import TEAM_ID, USER_ID, IdExpression
from cornerflag.models.team import Membership, MembershipStatus, Team, TeamRole

IS_ACTIVE_MEMBERSHIP = Membership.status == MembershipStatus.ACTIVE
TEAM_MEMBERSHIP_QUERY = (
    select(Team, Membership)
    .outerjoin(Membership, and_(Membership.team_id == Team.id, Membership.user_id == USER_ID, IS_ACTIVE_MEMBERSHIP))
    .options(joinedload(Team.city, innerjoin=True))
    .where(Team.id == TEAM_ID, Team.closed_at.is_(None))
)


def select_team_ids(user_id: IdExpression) -> Select[UUID]:
    """Select the teams in which user_id is an active member."""
    return select(Membership.team_id).where(Membership.user_id == user_id, IS_ACTIVE_MEMBERSHIP).correlate(None)


def select_member_ids(*team_ids: IdExpression) -> Select[UUID]:
    return select(Membership.user_id).where(Membership.team_id.in_(team_ids), IS_ACTIVE_MEMBERSHIP).correlate(None)


def select_manager_ids(*team_ids: UUID) -> Select[UUID]:
    return select_member_ids(*team_ids).where(Membership.role == TeamRole.MANAGER)


async def require_team_member(tx: RequestTransaction, current_user: CurrentUser, team_id: UUID) -> Membership:
    """Return the caller's membership, with its team and city. Raises NotFoundError or ForbiddenError."""
    result = await tx.session.execute(TEAM_MEMBERSHIP_QUERY, {"team_id": team_id, "user_id": current_user.id})
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"team {team_id} does not exist")
    team, membership = row
    if membership is None:
        raise ForbiddenError(f"caller is not an active member of team {team_id}")
    set_committed_value(membership, "team", team)
    return membership


async def require_team_manager(tx: RequestTransaction, current_user: CurrentUser, team_id: UUID) -> Membership:
    """Like require_team_member, and raises ForbiddenError for a member who is not a manager."""
    membership = await require_team_member(tx, current_user, team_id)
    if membership.role != TeamRole.MANAGER:
        raise ForbiddenError(f"caller is not a manager of team {team_id}")
    return membership


TeamMember = Annotated[Membership, Depends(require_team_member)]
TeamManager = Annotated[Membership, Depends(require_team_manager)]
