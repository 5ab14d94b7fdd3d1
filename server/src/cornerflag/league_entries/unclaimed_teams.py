"""Teams that an admin adds by name, and that a manager later claims with a code."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update

from cornerflag.access.league_roles import select_admin_ids
from cornerflag.access.rate_limits import RateLimit, enforce_rate_limit
from cornerflag.core.codes import generate_code
from cornerflag.core.database import Transaction
from cornerflag.core.errors import ForbiddenError
from cornerflag.league_entries.errors import ClaimCodeNotFoundError, DuplicateLeagueTeamError
from cornerflag.league_entries.queries import get_entry
from cornerflag.league_entries.service import publish_entry_change, require_capacity
from cornerflag.leagues.changes import create_league_notifications, publish_league_change
from cornerflag.models.league import League, LeagueTeam, LeagueTeamStatus
from cornerflag.models.team import Team, TeamRole
from cornerflag.teams.memberships import activate_membership
from cornerflag.teams.schemas import TeamRequest
from cornerflag.teams.service import create_empty_team, update_team

CLAIM_RATE_LIMIT = RateLimit("team_claim", max_attempts=20, window=timedelta(hours=1))


async def require_unique_name(tx: Transaction, *, league_id: UUID, team: Team) -> None:
    other_team_id = await tx.session.scalar(
        select(Team.id)
        .join(LeagueTeam, LeagueTeam.team_id == Team.id)
        .where(LeagueTeam.league_id == league_id, Team.search_name == team.search_name, Team.id != team.id)
    )
    if other_team_id is not None:
        raise DuplicateLeagueTeamError(f"name matches team {other_team_id} of league {league_id}")


async def add_unclaimed_team(tx: Transaction, *, league: League, name: str, actor_id: UUID) -> LeagueTeam:
    """Raises DuplicateLeagueTeamError or LeagueFullError."""
    team = await create_empty_team(tx, creator_id=actor_id, request=TeamRequest(name=name, city_id=league.city_id))
    await require_unique_name(tx, league_id=league.id, team=team)
    await require_capacity(tx, league_id=league.id, team_id=team.id)
    entry = LeagueTeam(
        league_id=league.id, team_id=team.id, status=LeagueTeamStatus.ACCEPTED, claim_code=generate_code()
    )
    tx.session.add(entry)
    await publish_league_change(tx, league_id=league.id)
    return entry


async def rename_unclaimed_team(tx: Transaction, *, league_id: UUID, team_id: UUID, name: str) -> None:
    """Raises NotFoundError, ForbiddenError or DuplicateLeagueTeamError."""
    entry = await get_entry(tx, league_id=league_id, team_id=team_id, status=LeagueTeamStatus.ACCEPTED)
    if entry.claim_code is None:
        raise ForbiddenError(f"team {team_id} can be renamed only by its managers")
    await update_team(tx, team=entry.team, request=TeamRequest(name=name, city_id=entry.team.city_id))
    await require_unique_name(tx, league_id=league_id, team=entry.team)
    await publish_league_change(tx, league_id=league_id)


async def claim_team(tx: Transaction, *, user_id: UUID, claim_code: str) -> Team:
    """Make user_id the team's manager. A code works once. Raises RateLimitError or ClaimCodeNotFoundError."""
    await enforce_rate_limit(tx, CLAIM_RATE_LIMIT, subject=user_id)
    # The league is locked before its entries and teams, as in every admin action.
    league = await tx.session.scalar(
        select(League)
        .join(LeagueTeam, LeagueTeam.league_id == League.id)
        .where(LeagueTeam.claim_code == claim_code)
        .with_for_update(of=League, key_share=True)
    )
    entry = await tx.session.scalar(
        update(LeagueTeam).where(LeagueTeam.claim_code == claim_code).values(claim_code=None).returning(LeagueTeam)
    )
    if league is None or entry is None:
        raise ClaimCodeNotFoundError("claimCode does not match an unclaimed team")
    await activate_membership(tx, team_id=entry.team_id, user_id=user_id, role=TeamRole.MANAGER)
    team = await tx.session.get_one(Team, entry.team_id)
    await create_league_notifications(
        tx,
        league=league,
        user_ids=await tx.session.scalars(select_admin_ids(entry.league_id)),
        body=f"{team.name} now has a manager on Cornerflag.",
        link_suffix="/teams",
    )
    await publish_entry_change(tx, entry=entry)
    return team
