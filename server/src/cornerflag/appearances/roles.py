"""What a user may do to a fixture's appearances."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from cornerflag.access.league_roles import is_league_admin
from cornerflag.access.team_roles import IS_ACTIVE_MEMBERSHIP
from cornerflag.core.database import Transaction
from cornerflag.core.errors import ForbiddenError
from cornerflag.core.parameters import USER_ID, match_bound_ids
from cornerflag.models.fixture import Fixture, FixtureStatus
from cornerflag.models.team import Membership, TeamRole

TEAM_ROLE_QUERY = select(Membership.team_id, Membership.role).where(
    match_bound_ids(Membership.team_id, "team_ids"), Membership.user_id == USER_ID, IS_ACTIVE_MEMBERSHIP
)


@dataclass(frozen=True)
class FixtureRoles:
    is_league_admin: bool
    # By team id, for the sides of which the user is an active member.
    team_roles: dict[UUID, TeamRole]

    def can_edit_lineup(self, team_id: UUID) -> bool:
        return self.is_league_admin or self.team_roles.get(team_id) == TeamRole.MANAGER

    def require_lineup_editor(self, team_id: UUID) -> None:
        if not self.can_edit_lineup(team_id):
            raise ForbiddenError(f"caller is neither a manager of team {team_id} nor a league admin")


async def get_fixture_roles(tx: Transaction, *, fixture: Fixture, user_id: UUID) -> FixtureRoles:
    parameters = {"team_ids": list(fixture.team_ids), "user_id": user_id}
    memberships = await tx.session.execute(TEAM_ROLE_QUERY, parameters)
    return FixtureRoles(
        is_league_admin=await is_league_admin(tx, league_id=fixture.league_id, user_id=user_id),
        team_roles={row.team_id: row.role for row in memberships},
    )


def accepts_appearances(fixture: Fixture, now: datetime) -> bool:
    """True from kick-off, because a player may log a game before its result is entered."""
    return fixture.is_rateable or (fixture.status == FixtureStatus.SCHEDULED and fixture.starts_at <= now)
