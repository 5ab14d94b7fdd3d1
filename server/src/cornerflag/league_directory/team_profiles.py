"""Reads the page of a team that any signed-in user may open."""

from uuid import UUID

from sqlalchemy import select, union_all

from cornerflag.core.database import Transaction
from cornerflag.core.errors import NotFoundError
from cornerflag.fixtures.details import select_latest_result_ids
from cornerflag.fixtures.queries import IS_UNPLAYED, build_team_filter, list_fixtures
from cornerflag.league_directory.schemas import TeamLeagueResponse, TeamProfileResponse
from cornerflag.leagues.schemas import LeagueSummary
from cornerflag.models.city import City
from cornerflag.models.fixture import Fixture, FixtureStatus
from cornerflag.models.league import League, LeagueTeam
from cornerflag.models.team import Membership, MembershipStatus, Team
from cornerflag.standings.queries import get_team_standings
from cornerflag.teams.queries import MEMBER_COUNT

PROFILE_FIXTURE_COUNT = 10


async def list_team_leagues(tx: Transaction, *, team_id: UUID) -> list[TeamLeagueResponse]:
    leagues = list(
        await tx.session.scalars(
            select(League)
            .join(LeagueTeam, LeagueTeam.league_id == League.id)
            .where(LeagueTeam.team_id == team_id, League.closed_at.is_(None))
            .order_by(League.search_name, League.id)
        )
    )
    standings = await get_team_standings(tx, league_ids=[league.id for league in leagues])
    return [
        TeamLeagueResponse(league=LeagueSummary.model_validate(league), standing=standing)
        for league in leagues
        if (standing := standings.get((league.id, team_id)))
    ]


async def get_team_profile(tx: Transaction, *, team_id: UUID, viewer_id: UUID) -> TeamProfileResponse:
    """A closed team keeps its page, because league tables link to it. Raises NotFoundError."""
    own_status = select(Membership.status).where(Membership.team_id == team_id, Membership.user_id == viewer_id)
    result = await tx.session.execute(
        select(Team, City.name, MEMBER_COUNT, own_status.scalar_subquery())
        .join(City, City.id == Team.city_id)
        .where(Team.id == team_id)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"team {team_id} does not exist")
    team, city_name, member_count, membership_status = row
    has_team = build_team_filter(team_id)
    upcoming_ids = (
        select(Fixture.id)
        .where(has_team, IS_UNPLAYED, Fixture.ends_at > tx.now)
        .order_by(Fixture.starts_at)
        .limit(PROFILE_FIXTURE_COUNT)
        .correlate(None)
    )
    result_ids = select_latest_result_ids(has_team, limit=PROFILE_FIXTURE_COUNT)
    fixtures = await list_fixtures(tx, Fixture.id.in_(union_all(upcoming_ids, result_ids)))
    return TeamProfileResponse(
        id=team.id,
        name=team.name,
        crest_url=team.crest_url,
        city_name=city_name,
        member_count=member_count,
        is_member=membership_status == MembershipStatus.ACTIVE,
        has_requested=membership_status == MembershipStatus.REQUESTED,
        is_recruiting=team.is_recruiting,
        is_closed=team.closed_at is not None,
        leagues=await list_team_leagues(tx, team_id=team_id),
        upcoming_fixtures=[fixture for fixture in fixtures if fixture.status != FixtureStatus.PLAYED],
        results=[fixture for fixture in reversed(fixtures) if fixture.status == FixtureStatus.PLAYED],
    )
