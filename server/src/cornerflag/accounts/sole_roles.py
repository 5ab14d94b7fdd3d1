"""Finds what would be left without a manager, admin or operator if a user were deleted."""

from uuid import UUID

from sqlalchemy import func, select

from cornerflag.access.team_roles import IS_ACTIVE_MEMBERSHIP, select_team_ids
from cornerflag.accounts.schemas import SoleRoleResponse
from cornerflag.core.database import Transaction
from cornerflag.models.league import League, LeagueAdmin
from cornerflag.models.team import Membership, Team, TeamRole
from cornerflag.models.user import User
from cornerflag.models.venue import Venue, VenueOperator
from cornerflag.summaries import PlayerSummary


async def find_successor(tx: Transaction, *, team_id: UUID, user_id: UUID) -> PlayerSummary | None:
    """Return the member, other than user_id, who joined first."""
    successor = await tx.session.scalar(
        select(User)
        .join(Membership, Membership.user_id == User.id)
        .where(Membership.team_id == team_id, IS_ACTIVE_MEMBERSHIP, User.id != user_id, User.suspended_at.is_(None))
        .order_by(Membership.status_changed_at, User.id)
        .limit(1)
    )
    return PlayerSummary.model_validate(successor) if successor else None


async def list_sole_roles(tx: Transaction, *, user_id: UUID) -> list[SoleRoleResponse]:
    teams = await tx.session.execute(
        select(Team.id, Team.name)
        .join(Membership)
        .where(Team.id.in_(select_team_ids(user_id)), IS_ACTIVE_MEMBERSHIP, Membership.role == TeamRole.MANAGER)
        .group_by(Team.id)
        .having(func.every(Membership.user_id == user_id))
    )
    league_ids = select(LeagueAdmin.league_id).where(LeagueAdmin.user_id == user_id)
    leagues = await tx.session.execute(
        select(League.id, League.name)
        .join(LeagueAdmin)
        .where(League.id.in_(league_ids), League.closed_at.is_(None))
        .group_by(League.id)
        .having(func.every(LeagueAdmin.user_id == user_id))
    )
    venue_ids = select(VenueOperator.venue_id).where(VenueOperator.user_id == user_id)
    venues = await tx.session.execute(
        select(Venue.id, Venue.name)
        .join(VenueOperator)
        .where(Venue.id.in_(venue_ids), Venue.closed_at.is_(None))
        .group_by(Venue.id)
        .having(func.every(VenueOperator.user_id == user_id))
    )
    team_roles = [
        SoleRoleResponse(
            kind="team", id=team_id, name=name, successor=await find_successor(tx, team_id=team_id, user_id=user_id)
        )
        for team_id, name in teams
    ]
    return [
        *team_roles,
        *(SoleRoleResponse(kind="league", id=league_id, name=name) for league_id, name in leagues),
        *(SoleRoleResponse(kind="venue", id=venue_id, name=name) for venue_id, name in venues),
    ]
