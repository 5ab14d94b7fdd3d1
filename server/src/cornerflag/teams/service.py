"""Creates and edits teams."""

from datetime import timedelta
from uuid import UUID

from cornerflag.chat.service import create_group_conversation
from cornerflag.cities.service import get_city
from cornerflag.core.codes import generate_code
from cornerflag.core.database import Transaction
from cornerflag.models.conversation import ConversationKind
from cornerflag.models.team import Team, TeamRole
from cornerflag.teams.memberships import activate_membership, publish_team_change
from cornerflag.teams.schemas import TeamRequest

INVITE_CODE_LIFETIME = timedelta(days=7)


def regenerate_invite_code(tx: Transaction, *, team: Team) -> None:
    team.invite_code = generate_code()
    team.invite_code_expires_at = tx.now + INVITE_CODE_LIFETIME


async def create_empty_team(tx: Transaction, *, creator_id: UUID, request: TeamRequest) -> Team:
    """Create a team without members. Raises InvalidInputError for an unknown city."""
    city = await get_city(tx, city_id=request.city_id)
    team = Team(name=request.name, city=city, is_recruiting=request.is_recruiting, created_by_id=creator_id)
    regenerate_invite_code(tx, team=team)
    tx.session.add(team)
    await tx.session.flush()
    create_group_conversation(tx, kind=ConversationKind.TEAM, ref_id=team.id)
    return team


async def create_team(tx: Transaction, *, creator_id: UUID, request: TeamRequest) -> Team:
    """Create a team that creator_id manages. Raises InvalidInputError for an unknown city."""
    team = await create_empty_team(tx, creator_id=creator_id, request=request)
    await activate_membership(tx, team_id=team.id, user_id=creator_id, role=TeamRole.MANAGER)
    return team


async def update_team(tx: Transaction, *, team: Team, request: TeamRequest) -> None:
    """Raises InvalidInputError for an unknown city."""
    team.city = await get_city(tx, city_id=request.city_id)
    team.name = request.name
    team.is_recruiting = request.is_recruiting
    await publish_team_change(tx, team_id=team.id)
