"""Seeds a league in mid-season in each city, and one that is still taking entries."""

from datetime import datetime, time, timedelta
from itertools import cycle
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from cornerflag.core.database import Transaction
from cornerflag.fixtures.changes import propagate_fixture_changes
from cornerflag.fixtures.generation import plan_fixtures
from cornerflag.fixtures.results import award_walkover, save_results
from cornerflag.fixtures.schemas import GenerateFixturesRequest, ResultRequest, ScorerRequest
from cornerflag.fixtures.service import set_fixture_status
from cornerflag.league_entries.service import enter_team
from cornerflag.league_entries.unclaimed_teams import add_unclaimed_team
from cornerflag.leagues.schemas import LeagueRequest
from cornerflag.leagues.service import create_league
from cornerflag.models.fixture import Fixture, FixtureStatus
from cornerflag.models.league import League, LeagueTeam, LeagueTeamStatus
from cornerflag.models.team import Team
from cornerflag.models.user import Position, User, Visibility
from cornerflag.models.venue import Venue
from cornerflag.standings.schemas import PointsAdjustmentRequest
from cornerflag.standings.service import create_adjustment
from dev.seed.community import Community

DAYS_SINCE_LAST_ROUND = 4
SHOT_COUNT = 7
SCORER_WEIGHTS: dict[Position | None, int] = {Position.FORWARD: 8, Position.MIDFIELDER: 3, Position.DEFENDER: 1}


async def seed_league(tx: Transaction, *, name: str, admin: User, teams: list[Team]) -> League:
    request = LeagueRequest(name=name, season=str(tx.now.year), city_id=teams[0].city_id)
    league = await create_league(tx, creator_id=admin.id, request=request)
    tx.session.add_all(
        LeagueTeam(league_id=league.id, team_id=team.id, status=LeagueTeamStatus.ACCEPTED) for team in teams
    )
    return league


async def seed_fixtures(
    tx: Transaction, *, league: League, played_round_count: int, kickoff_times: list[str]
) -> list[Fixture]:
    """Create two weekly legs. Each team plays its home fixtures at one venue of the city."""
    timezone = ZoneInfo(league.city.timezone)
    season_age = timedelta(days=DAYS_SINCE_LAST_ROUND, weeks=played_round_count - 1)
    first_kickoff_at = datetime.combine(tx.now.astimezone(timezone).date() - season_age, time(12), timezone)
    request = GenerateFixturesRequest(first_kickoff_at=first_kickoff_at, leg_count=2, kickoff_times=kickoff_times)
    plan = await plan_fixtures(tx, league=league, request=request)
    venue_ids = await tx.session.scalars(select(Venue.id).where(Venue.city_id == league.city_id).order_by(Venue.name))
    home_team_ids = dict.fromkeys(fixture.home_team_id for fixture in plan)
    home_venue_ids = dict(zip(home_team_ids, cycle(venue_ids), strict=False))
    fixtures = [
        Fixture(
            **fixture.model_dump(),
            league_id=league.id,
            venue_id=home_venue_ids.get(fixture.home_team_id),
            status=FixtureStatus.SCHEDULED,
        )
        for fixture in plan
    ]
    tx.session.add_all(fixtures)
    await tx.session.flush()
    await propagate_fixture_changes(tx, league_id=league.id, fixture_ids=[fixture.id for fixture in fixtures])
    return fixtures


def generate_scorers(community: Community, *, team_id: UUID, goal_probability: float) -> list[ScorerRequest]:
    """Return one entry per goal, among public players. Forwards and the first members of the squad score most."""
    squad = [player for player in community.squads[team_id] if player.visibility == Visibility.PUBLIC]
    goal_count = sum(community.random.random() < goal_probability for _ in range(SHOT_COUNT))
    weights = [SCORER_WEIGHTS.get(player.position, 0) / (index + 2) for index, player in enumerate(squad)]
    players = community.random.choices(squad, weights, k=goal_count)
    return [ScorerRequest(team_id=team_id, user_id=player.id) for player in players]


async def seed_results(tx: Transaction, community: Community, *, fixtures: list[Fixture], teams: list[Team]) -> None:
    """Enter a result for each scheduled fixture in the past. Teams earlier in the list are stronger."""
    goal_probabilities = {team.id: 0.34 - 0.02 * index for index, team in enumerate(teams)}
    results = {}
    for fixture in fixtures:
        if fixture.status == FixtureStatus.SCHEDULED and fixture.ends_at < tx.now:
            home_scorers, away_scorers = (
                generate_scorers(community, team_id=team_id, goal_probability=goal_probabilities[team_id])
                for team_id in (fixture.home_team_id, fixture.away_team_id)
            )
            results[fixture] = ResultRequest(
                home_goals=len(home_scorers), away_goals=len(away_scorers), scorers=home_scorers + away_scorers
            )
    await save_results(tx, league_id=fixtures[0].league_id, results=results)


async def seed_montevideo_league(tx: Transaction, community: Community) -> None:
    teams = community.montevideo_teams
    league = await seed_league(tx, name="Liga de la Rambla", admin=community.logins["league_admin"], teams=teams)
    fixtures = await seed_fixtures(tx, league=league, played_round_count=10, kickoff_times=["19:00", "20:45"])
    # The logins' team is left out of the walkover and the postponement.
    fixture_by_round = {
        fixture.round: fixture
        for fixture in fixtures
        if teams[0].id not in (fixture.home_team_id, fixture.away_team_id)
    }
    await award_walkover(tx, fixture=fixture_by_round[4], winner_team_id=fixture_by_round[4].home_team_id)
    await set_fixture_status(tx, fixture=fixture_by_round[11], status=FixtureStatus.POSTPONED)
    await seed_results(tx, community, fixtures=fixtures, teams=teams)
    deduction = PointsAdjustmentRequest(team_id=teams[5].id, points=-3, reason="Fielded a suspended player")
    await create_adjustment(tx, league=league, request=deduction)


async def seed_unscheduled_league(tx: Transaction, community: Community) -> None:
    admin, teams = community.logins["league_admin"], community.montevideo_teams
    league = await seed_league(tx, name="Torneo Nocturno del Prado", admin=admin, teams=teams[3:7])
    await add_unclaimed_team(tx, league=league, name="Capurro Veteranos", actor_id=admin.id)
    await enter_team(tx, league=league, team_id=teams[8].id, actor_id=community.squads[teams[8].id][0].id)


async def seed_london_league(tx: Transaction, community: Community) -> None:
    teams = community.london_teams
    admin = community.squads[teams[0].id][0]
    league = await seed_league(tx, name="East London Marshes League", admin=admin, teams=teams)
    fixtures = await seed_fixtures(tx, league=league, played_round_count=4, kickoff_times=["18:30", "20:15"])
    await seed_results(tx, community, fixtures=fixtures, teams=teams)


async def seed_leagues(tx: Transaction, community: Community) -> None:
    await seed_montevideo_league(tx, community)
    await seed_unscheduled_league(tx, community)
    await seed_london_league(tx, community)
