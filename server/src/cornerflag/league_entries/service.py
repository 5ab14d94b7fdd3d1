"""Enters registered teams in leagues. An entry needs the consent of a league admin and of a team manager."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from cornerflag.access.league_roles import is_league_admin, select_admin_ids
from cornerflag.access.team_roles import select_manager_ids, select_member_ids
from cornerflag.core.database import Transaction
from cornerflag.core.errors import ForbiddenError, InvalidInputError
from cornerflag.fixtures.queries import build_team_filter
from cornerflag.league_entries.errors import DuplicateLeagueTeamError, LeagueFullError
from cornerflag.league_entries.queries import IS_CURRENT_ENTRY, get_entry
from cornerflag.leagues.changes import create_league_notifications, publish_participant_change
from cornerflag.leagues.queries import IS_PENDING_ENTRY
from cornerflag.models.fixture import Fixture
from cornerflag.models.league import League, LeagueTeam, LeagueTeamStatus
from cornerflag.models.team import Team

MAX_TEAM_COUNT = 32

IS_ENTRY_REQUEST = IS_PENDING_ENTRY & LeagueTeam.is_requested_by_team


@dataclass(frozen=True)
class EntryRoles:
    is_admin: bool
    is_manager: bool


async def get_entry_roles(tx: Transaction, *, league_id: UUID, team_id: UUID, user_id: UUID) -> EntryRoles:
    """Raises ForbiddenError if the user has neither role."""
    is_admin = await is_league_admin(tx, league_id=league_id, user_id=user_id)
    is_manager = user_id in await tx.session.scalars(select_manager_ids(team_id))
    if not (is_admin or is_manager):
        raise ForbiddenError(f"caller is neither an admin of league {league_id} nor a manager of team {team_id}")
    return EntryRoles(is_admin, is_manager)


def can_accept_entry(entry: LeagueTeam, roles: EntryRoles) -> bool:
    return roles.is_admin if entry.is_requested_by_team else roles.is_manager


async def require_entry_count_below_limit(tx: Transaction, *conditions: ColumnElement[bool], league_id: UUID) -> None:
    result = await tx.session.execute(select(func.count()).where(LeagueTeam.league_id == league_id, *conditions))
    if result.scalar_one() >= MAX_TEAM_COUNT:
        raise LeagueFullError(f"league {league_id} already has {MAX_TEAM_COUNT} teams or entry requests")


async def require_capacity(tx: Transaction, *, league_id: UUID, team_id: UUID) -> None:
    """Raises LeagueFullError. Accepted and invited teams count towards the limit; entry requests do not."""
    await require_entry_count_below_limit(
        tx, IS_CURRENT_ENTRY, ~IS_ENTRY_REQUEST, LeagueTeam.team_id != team_id, league_id=league_id
    )


async def publish_entry_change(tx: Transaction, *, entry: LeagueTeam) -> None:
    member_ids = await tx.session.scalars(select_member_ids(entry.team_id))
    await publish_participant_change(tx, league_id=entry.league_id, user_ids=member_ids)


async def notify_counterparty(
    tx: Transaction, *, league: League, entry: LeagueTeam, actor_roles: EntryRoles, body: str
) -> None:
    """Notify the side for which the actor does not act, and refresh open screens."""
    if not actor_roles.is_admin:
        admin_ids = await tx.session.scalars(select_admin_ids(league.id))
        await create_league_notifications(tx, league=league, user_ids=admin_ids, body=body, link_suffix="/teams")
    if not actor_roles.is_manager:
        manager_ids = await tx.session.scalars(select_manager_ids(entry.team_id))
        await create_league_notifications(tx, league=league, user_ids=manager_ids, body=body, link_suffix="/teams")
    await publish_entry_change(tx, entry=entry)


async def enter_team(tx: Transaction, *, league: League, team_id: UUID, actor_id: UUID) -> LeagueTeam:
    """Record the consent of each side that actor_id represents. The entry is pending until both have consented.

    Raises ForbiddenError, InvalidInputError, DuplicateLeagueTeamError or LeagueFullError.
    """
    roles = await get_entry_roles(tx, league_id=league.id, team_id=team_id, user_id=actor_id)
    team = await tx.session.get(Team, team_id)
    if team is None or team.closed_at is not None:
        raise InvalidInputError("teamId", f"team {team_id} does not exist")
    entry = await tx.session.get(LeagueTeam, (league.id, team_id))
    is_acceptance = entry is not None and entry.status == LeagueTeamStatus.PENDING and can_accept_entry(entry, roles)
    if entry is not None and entry.status != LeagueTeamStatus.WITHDRAWN and not is_acceptance:
        raise DuplicateLeagueTeamError(f"team {team_id} is already {entry.status} in league {league.id}")
    await require_capacity(tx, league_id=league.id, team_id=team_id)

    # A withdrawn team that nobody has claimed has no manager to ask.
    is_unclaimed = entry is not None and entry.claim_code is not None
    if is_acceptance or (roles.is_admin and (roles.is_manager or is_unclaimed)):
        status, body = LeagueTeamStatus.ACCEPTED, f"{team.name} is now in the league."
    elif roles.is_admin:
        status, body = LeagueTeamStatus.PENDING, f"{team.name} is invited to join the league."
    else:
        await require_entry_count_below_limit(tx, IS_ENTRY_REQUEST, league_id=league.id)
        status, body = LeagueTeamStatus.PENDING, f"{team.name} has asked to enter the league."

    if entry is None:
        entry = LeagueTeam(league_id=league.id, team_id=team_id)
        tx.session.add(entry)
    entry.status = status
    entry.is_requested_by_team = status == LeagueTeamStatus.PENDING and not roles.is_admin
    await notify_counterparty(tx, league=league, entry=entry, actor_roles=roles, body=body)
    return entry


async def accept_entry(tx: Transaction, *, league: League, team_id: UUID, actor_id: UUID) -> None:
    """Raises ForbiddenError, NotFoundError or LeagueFullError."""
    roles = await get_entry_roles(tx, league_id=league.id, team_id=team_id, user_id=actor_id)
    entry = await get_entry(tx, league_id=league.id, team_id=team_id, status=LeagueTeamStatus.PENDING)
    if not can_accept_entry(entry, roles):
        raise ForbiddenError(f"the side that created the entry of team {team_id} cannot accept it")
    await enter_team(tx, league=league, team_id=team_id, actor_id=actor_id)


async def delete_pending_entry(tx: Transaction, *, league: League, team_id: UUID, actor_id: UUID) -> None:
    """Decline or retract a pending entry. Raises ForbiddenError or NotFoundError."""
    roles = await get_entry_roles(tx, league_id=league.id, team_id=team_id, user_id=actor_id)
    entry = await get_entry(tx, league_id=league.id, team_id=team_id, status=LeagueTeamStatus.PENDING)
    await end_entry(tx, entry=entry)
    body = f"{entry.team.name} won't be joining the league."
    await notify_counterparty(tx, league=league, entry=entry, actor_roles=roles, body=body)


async def end_entry(tx: Transaction, *, entry: LeagueTeam) -> None:
    """Mark the entry as withdrawn, or delete it if the team has no fixture in the league."""
    fixture_id = await tx.session.scalar(
        select(Fixture.id).where(Fixture.league_id == entry.league_id, build_team_filter(entry.team_id)).limit(1)
    )
    if fixture_id is None:
        await tx.session.delete(entry)
    else:
        entry.status = LeagueTeamStatus.WITHDRAWN
