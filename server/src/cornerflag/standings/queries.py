"""Loads results and returns league tables."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, exists, func, literal_column, or_, select, true

from cornerflag.core.database import Transaction
from cornerflag.core.parameters import LEAGUE_ID, match_bound_ids
from cornerflag.leagues.queries import IS_ACCEPTED_ENTRY, require_existing_league
from cornerflag.models.fixture import Fixture, FixtureStatus
from cornerflag.models.league import League, LeagueTeam, PointsAdjustment
from cornerflag.models.photo import build_photo_url
from cornerflag.models.team import Team
from cornerflag.standings.calculation import (
    FORM_LENGTH,
    Participant,
    Result,
    Season,
    StandingsScope,
    calculate_standings,
    exclude_latest_round,
)
from cornerflag.standings.schemas import PointsAdjustmentResponse, StandingResponse, StandingsResponse

IS_PLAYED = Fixture.status == FixtureStatus.PLAYED
HAS_RESULT = exists().where(
    Fixture.league_id == LeagueTeam.league_id,
    or_(Fixture.home_team_id == LeagueTeam.team_id, Fixture.away_team_id == LeagueTeam.team_id),
    IS_PLAYED,
)
# A team that has withdrawn stays in the table for as long as it has a result.
IS_IN_STANDINGS = IS_ACCEPTED_ENTRY | HAS_RESULT
IS_ENTRY_ADJUSTMENT = and_(
    PointsAdjustment.league_id == LeagueTeam.league_id, PointsAdjustment.team_id == LeagueTeam.team_id
)
# LIMIT makes PostgreSQL look each team up. A plain join would scan every team.
ENTRY_TEAM = select(Team).where(Team.id == LeagueTeam.team_id).limit(literal_column("1")).lateral()

SELECT_PARTICIPANTS = (
    select(
        LeagueTeam.league_id,
        League.points_win,
        League.points_draw,
        LeagueTeam.team_id,
        ENTRY_TEAM.c.name,
        ENTRY_TEAM.c.search_name,
        ENTRY_TEAM.c.crest_photo_id,
        (~IS_ACCEPTED_ENTRY).label("is_withdrawn"),
        select(func.sum(PointsAdjustment.points)).where(IS_ENTRY_ADJUSTMENT).label("points_adjustment"),
    )
    .join_from(LeagueTeam, League, League.id == LeagueTeam.league_id)
    .join(ENTRY_TEAM, true())
    .where(match_bound_ids(LeagueTeam.league_id, "league_ids"), IS_IN_STANDINGS)
)
SELECT_RESULTS = (
    select(Fixture.league_id, *(getattr(Fixture, name) for name in Result._fields))
    .where(match_bound_ids(Fixture.league_id, "league_ids"), IS_PLAYED)
    .order_by(Fixture.starts_at, Fixture.round, Fixture.id)
)
SELECT_ADJUSTMENTS = (
    select(PointsAdjustment)
    .join(LeagueTeam, IS_ENTRY_ADJUSTMENT)
    .where(PointsAdjustment.league_id == LEAGUE_ID, IS_IN_STANDINGS)
    .order_by(PointsAdjustment.created_at, PointsAdjustment.id)
)


async def load_seasons(tx: Transaction, *, league_ids: Sequence[UUID]) -> dict[UUID, Season]:
    """Return the seasons by league id, omitting leagues without teams."""
    seasons: dict[UUID, Season] = {}
    for row in await tx.session.execute(SELECT_PARTICIPANTS, {"league_ids": league_ids}):
        season = seasons.setdefault(row.league_id, Season(row.points_win, row.points_draw))
        season.has_adjustments |= row.points_adjustment is not None
        season.participants.append(
            Participant(
                team_id=row.team_id,
                name=row.name,
                search_name=row.search_name,
                crest_url=build_photo_url(row.crest_photo_id),
                is_withdrawn=row.is_withdrawn,
                points_adjustment=row.points_adjustment or 0,
            )
        )
    for league_id, *result in await tx.session.execute(SELECT_RESULTS, {"league_ids": list(seasons)}):
        seasons[league_id].results.append(Result._make(result))
    return seasons


def build_standings(season: Season, scope: StandingsScope) -> list[StandingResponse]:
    records = calculate_standings(season, season.results, scope)
    previous_results = exclude_latest_round(season.results)
    previous_records = calculate_standings(season, previous_results, scope) if previous_results else records
    previous_indexes = {record.participant.team_id: index for index, record in enumerate(previous_records)}
    return [
        StandingResponse(
            position=index + 1,
            position_change=previous_indexes[record.participant.team_id] - index,
            team_id=record.participant.team_id,
            team_name=record.participant.name,
            crest_url=record.participant.crest_url,
            is_withdrawn=record.participant.is_withdrawn,
            played=len(record.outcomes),
            wins=record.outcomes.count("win"),
            draws=record.outcomes.count("draw"),
            losses=record.outcomes.count("loss"),
            goals_for=record.goals_for,
            goals_against=record.goals_against,
            goal_difference=record.goals_for - record.goals_against,
            points_adjustment=record.points_adjustment,
            points=record.points,
            form=record.outcomes[-FORM_LENGTH:],
        )
        for index, record in enumerate(records)
    ]


async def get_standings(tx: Transaction, *, league_id: UUID, scope: StandingsScope) -> StandingsResponse:
    """Raises NotFoundError."""
    season = (await load_seasons(tx, league_ids=[league_id])).get(league_id)
    if season is None:
        await require_existing_league(tx, league_id=league_id)
        return StandingsResponse(items=[], adjustments=[])
    adjustments: list[PointsAdjustment] = []
    if season.has_adjustments:
        adjustments += await tx.session.scalars(SELECT_ADJUSTMENTS, {"league_id": league_id})
    return StandingsResponse(
        items=build_standings(season, scope),
        adjustments=[PointsAdjustmentResponse.model_validate(adjustment) for adjustment in adjustments],
    )


async def get_team_standings(
    tx: Transaction, *, league_ids: Sequence[UUID]
) -> dict[tuple[UUID, UUID], StandingResponse]:
    """Return the overall standings of several leagues, by league id and team id."""
    seasons = await load_seasons(tx, league_ids=league_ids)
    return {
        (league_id, standing.team_id): standing
        for league_id, season in seasons.items()
        for standing in build_standings(season, "overall")
    }
