"""Saves dream teams and invites their players."""

from uuid import UUID

from sqlalchemy import delete, select

from cornerflag.access.team_roles import require_team_manager
from cornerflag.access.visibility import HAS_BASIC_ACCESS
from cornerflag.core.database import Transaction
from cornerflag.dream_teams.errors import PlayerUnavailableError
from cornerflag.dream_teams.schemas import DreamTeamRequest, DreamTeamSlotRequest
from cornerflag.invites.schemas import InviteResult
from cornerflag.invites.service import invite_players
from cornerflag.models.dream_team import DreamTeam, DreamTeamSlot
from cornerflag.models.user import User
from cornerflag.player_search.service import SEARCH_RESULTS


async def insert_slots(tx: Transaction, *, dream_team: DreamTeam, slots: list[DreamTeamSlotRequest]) -> None:
    user_ids = {slot.user_id for slot in slots}
    players = await tx.session.scalars(
        SEARCH_RESULTS.where(User.id.in_(user_ids), HAS_BASIC_ACCESS), {"viewer_id": dream_team.owner_id}
    )
    if missing_ids := user_ids - {player.id for player in players}:
        raise PlayerUnavailableError("slots", f"players do not exist: {', '.join(map(str, sorted(missing_ids)))}")
    tx.session.add_all(DreamTeamSlot(dream_team_id=dream_team.id, **dict(slot)) for slot in slots)


async def create_dream_team(tx: Transaction, *, owner_id: UUID, request: DreamTeamRequest) -> DreamTeam:
    """Raises PlayerUnavailableError for a player whom the owner may not see."""
    dream_team = DreamTeam(owner_id=owner_id, name=request.name, formation=request.formation, created_at=tx.now)
    tx.session.add(dream_team)
    await tx.session.flush()
    await insert_slots(tx, dream_team=dream_team, slots=request.slots)
    return dream_team


async def update_dream_team(tx: Transaction, *, dream_team: DreamTeam, request: DreamTeamRequest) -> None:
    """Raises PlayerUnavailableError for a player whom the owner may not see."""
    await tx.session.refresh(dream_team, with_for_update=True)
    dream_team.name = request.name
    dream_team.formation = request.formation
    await tx.session.execute(delete(DreamTeamSlot).where(DreamTeamSlot.dream_team_id == dream_team.id))
    await insert_slots(tx, dream_team=dream_team, slots=request.slots)


async def invite_dream_team(
    tx: Transaction, *, dream_team: DreamTeam, owner: User, team_id: UUID
) -> list[InviteResult]:
    """Invite every player to a team that the owner manages. Raises NotFoundError, ForbiddenError or RateLimitError."""
    manager = await require_team_manager(tx, owner, team_id)
    user_ids = await tx.session.scalars(
        select(DreamTeamSlot.user_id).where(DreamTeamSlot.dream_team_id == dream_team.id).order_by(DreamTeamSlot.slot)
    )
    results = await invite_players(tx, team=manager.team, inviter=owner, user_ids=list(user_ids))
    dream_team.team_id = team_id
    return results
