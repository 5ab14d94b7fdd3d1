"""Reads a fixture's lineups with their ratings."""

from uuid import UUID

from sqlalchemy import Select, and_, func, select

from cornerflag.access.visibility import PLAYER_ACCESS, PlayerAccess
from cornerflag.appearances.roles import FixtureRoles, accepts_appearances, get_fixture_roles
from cornerflag.core.database import Transaction
from cornerflag.core.errors import NotFoundError
from cornerflag.core.parameters import FIXTURE_ID, VIEWER_ID
from cornerflag.fixtures.queries import get_fixture
from cornerflag.models.activity import Activity
from cornerflag.models.appearance import Appearance
from cornerflag.models.fixture import Fixture, FixtureScorer
from cornerflag.models.rating import RATING_WINDOW, Rating
from cornerflag.models.user import Position, User
from cornerflag.ratings.averages import FixtureAverage, get_fixture_averages
from cornerflag.ratings.eligibility import get_rating_status
from cornerflag.ratings.schemas import FixtureLineupsResponse, Lineup, LineupEntry, RatingStatus
from cornerflag.summaries import PLAYER_SUMMARY_COLUMNS, build_player_summary

POSITION_ORDER = [*Position, None]

OWN_SCORE = select(Rating.score).where(
    Rating.fixture_id == FIXTURE_ID, Rating.rater_id == VIEWER_ID, Rating.ratee_id == User.id
)
SCORER_GOALS = select(func.sum(FixtureScorer.goals)).where(
    FixtureScorer.fixture_id == FIXTURE_ID, FixtureScorer.user_id == User.id
)
LINEUP_QUERY = (
    select(User, Appearance.team_id, Activity, PLAYER_ACCESS)
    .add_columns(OWN_SCORE.scalar_subquery(), SCORER_GOALS.scalar_subquery())
    .options(PLAYER_SUMMARY_COLUMNS)
    .join_from(User, Appearance, Appearance.user_id == User.id)
    .outerjoin(Activity, and_(Activity.fixture_id == FIXTURE_ID, Activity.user_id == User.id))
    .where(Appearance.fixture_id == FIXTURE_ID, ~Appearance.is_removed)
)
OWN_APPEARANCE_QUERY: Select[Fixture, Appearance | None] = (
    select(Fixture, Appearance)
    .outerjoin(Appearance, and_(Appearance.fixture_id == Fixture.id, Appearance.user_id == VIEWER_ID))
    .where(Fixture.id == FIXTURE_ID)
)


def get_entry_sort_key(entry: LineupEntry) -> tuple[int, str]:
    """Uses only what the caller may see, so that the order says nothing about a private player."""
    if entry.player is None:
        return len(POSITION_ORDER), ""
    return POSITION_ORDER.index(entry.player.position), entry.player.display_name


async def list_lineup_entries(
    tx: Transaction, *, fixture: Fixture, viewer_id: UUID, roles: FixtureRoles, rating_status: RatingStatus
) -> list[tuple[UUID, LineupEntry]]:
    """Return (team_id, entry) for the players of both sides."""
    rows = (await tx.session.execute(LINEUP_QUERY, {"fixture_id": fixture.id, "viewer_id": viewer_id})).all()
    averages = await get_fixture_averages(tx, fixture_ids=[fixture.id], user_ids=[user.id for user, *_ in rows])
    entries = []
    for user, team_id, activity, access, score, official_goals in rows:
        average = averages.get((fixture.id, user.id), FixtureAverage())
        is_deleted = user.deleted_at is not None
        is_visible = access > PlayerAccess.NONE
        has_summary = is_visible or (roles.can_edit_lineup(team_id) and not is_deleted)
        has_activity = activity is not None and access == PlayerAccess.FULL
        goals, assists, saves = (activity.goals, activity.assists, activity.saves) if has_activity else (0, 0, 0)
        team_goals = fixture.home_goals if team_id == fixture.home_team_id else fixture.away_goals
        # An activity is the player's own claim, which the result can contradict.
        if team_goals is not None:
            goals, assists = min(goals, team_goals), min(assists, team_goals)
        entry = LineupEntry(
            player=build_player_summary(user, access) if has_summary else None,
            is_deleted=is_deleted,
            is_me=user.id == viewer_id,
            goals=official_goals if official_goals and is_visible else goals,
            assists=assists,
            saves=saves,
            rating_avg=average.rating_avg,
            is_player_of_match=average.is_player_of_match,
            my_score=score,
            can_rate=rating_status == RatingStatus.OPEN and is_visible and user.id != viewer_id,
        )
        entries.append((team_id, entry))
    return entries


async def get_fixture_lineups(tx: Transaction, *, fixture_id: UUID, viewer_id: UUID) -> FixtureLineupsResponse:
    """The response does not say who has rated, not even to a league admin. Raises NotFoundError."""
    row = (await tx.session.execute(OWN_APPEARANCE_QUERY, {"fixture_id": fixture_id, "viewer_id": viewer_id})).first()
    if row is None:
        raise NotFoundError(f"fixture {fixture_id} does not exist")
    fixture, own_appearance = row
    has_played = fixture.is_rateable and own_appearance is not None and not own_appearance.is_removed
    response = FixtureLineupsResponse(
        fixture=await get_fixture(tx, fixture_id=fixture_id),
        lineups=[],
        rating_status=get_rating_status(fixture.starts_at if has_played else None, tx.now),
        rating_closes_at=fixture.starts_at + RATING_WINDOW,
        is_caller_removed=own_appearance is not None and own_appearance.is_removed,
    )
    if not accepts_appearances(fixture, tx.now):
        return response

    roles = await get_fixture_roles(tx, fixture=fixture, user_id=viewer_id)
    entries = await list_lineup_entries(
        tx, fixture=fixture, viewer_id=viewer_id, roles=roles, rating_status=response.rating_status
    )
    response.lineups = [
        Lineup(
            team=team,
            entries=sorted((entry for team_id, entry in entries if team_id == team.id), key=get_entry_sort_key),
            can_join=own_appearance is None and team.id in roles.team_roles,
            can_edit=roles.can_edit_lineup(team.id),
        )
        for team in (response.fixture.home_team, response.fixture.away_team)
    ]
    return response
