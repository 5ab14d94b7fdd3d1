"""Creates and edits leagues and their admins."""

from uuid import UUID

from sqlalchemy import delete

from cornerflag.access.league_roles import select_admin_ids
from cornerflag.access.visibility import require_role_candidate
from cornerflag.chat.service import create_group_conversation
from cornerflag.chat_rooms.service import sync_participants
from cornerflag.cities.service import get_city
from cornerflag.core.database import Transaction
from cornerflag.core.errors import InvalidInputError, NotFoundError
from cornerflag.leagues.changes import create_league_notifications, publish_league_change, publish_participant_change
from cornerflag.leagues.errors import AdminLimitError, LastAdminError
from cornerflag.leagues.schemas import LeagueRequest
from cornerflag.models.conversation import ConversationKind
from cornerflag.models.league import League, LeagueAdmin

MAX_ADMIN_COUNT = 20


async def apply_league_request(tx: Transaction, *, league: League, request: LeagueRequest) -> None:
    if request.points_draw > request.points_win:
        raise InvalidInputError(
            "pointsDraw", f"pointsDraw must not exceed pointsWin {request.points_win}, got {request.points_draw}"
        )
    league.city = await get_city(tx, city_id=request.city_id)
    league.name = request.name
    league.season = request.season
    league.points_win = request.points_win
    league.points_draw = request.points_draw


async def create_league(tx: Transaction, *, creator_id: UUID, request: LeagueRequest) -> League:
    """Create a league that creator_id administers. Raises InvalidInputError."""
    league = League()
    await apply_league_request(tx, league=league, request=request)
    tx.session.add(league)
    await tx.session.flush()
    tx.session.add(LeagueAdmin(league_id=league.id, user_id=creator_id))
    create_group_conversation(tx, kind=ConversationKind.LEAGUE, ref_id=league.id)
    await sync_participants(tx, ref_id=league.id, user_ids=[creator_id])
    return league


async def update_league(tx: Transaction, *, league: League, request: LeagueRequest) -> None:
    """Raises InvalidInputError."""
    await apply_league_request(tx, league=league, request=request)
    await publish_league_change(tx, league_id=league.id)


async def add_admin(tx: Transaction, *, league: League, user_id: UUID, actor_id: UUID) -> None:
    """Does nothing for an existing admin. Raises NotFoundError, PrivatePlayerError or AdminLimitError."""
    admin_ids = set(await tx.session.scalars(select_admin_ids(league.id)))
    if user_id in admin_ids:
        return
    if len(admin_ids) >= MAX_ADMIN_COUNT:
        raise AdminLimitError(f"league {league.id} already has {MAX_ADMIN_COUNT} admins")
    await require_role_candidate(tx, actor_id=actor_id, user_id=user_id)
    tx.session.add(LeagueAdmin(league_id=league.id, user_id=user_id))
    await create_league_notifications(tx, league=league, user_ids=[user_id], body="You're now an admin of this league.")
    await publish_participant_change(tx, league_id=league.id, user_ids=[user_id])


async def remove_admin(tx: Transaction, *, league: League, user_id: UUID) -> None:
    """Raises NotFoundError or LastAdminError."""
    admin_ids = set(await tx.session.scalars(select_admin_ids(league.id)))
    if user_id not in admin_ids:
        raise NotFoundError(f"user {user_id} is not an admin of league {league.id}")
    if len(admin_ids) == 1:
        raise LastAdminError(f"league {league.id} must keep at least one admin")
    await tx.session.execute(
        delete(LeagueAdmin).where(LeagueAdmin.league_id == league.id, LeagueAdmin.user_id == user_id)
    )
    await publish_participant_change(tx, league_id=league.id, user_ids=[user_id])
