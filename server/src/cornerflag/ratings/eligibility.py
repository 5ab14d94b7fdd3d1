"""Decides whom and which fixtures a user may rate."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, exists, select
from sqlalchemy.orm import aliased

from cornerflag.core.database import Transaction
from cornerflag.core.parameters import NOW, PLAYER_ID, USER_ID, match_selected_ids
from cornerflag.fixtures.queries import ORDERED_FIXTURES, list_fixtures
from cornerflag.models.appearance import Appearance
from cornerflag.models.fixture import Fixture
from cornerflag.models.rating import RATING_WINDOW, Rating
from cornerflag.ratings.schemas import RatingEligibility, RatingStatus, UnratedFixture

RateeAppearance = aliased(Appearance)

# The rateable fixtures of the parameter user_id, once for each other player's RateeAppearance.
SHARED_FIXTURE_IDS = (
    select(Fixture.id)
    .join(Appearance, and_(Appearance.fixture_id == Fixture.id, Appearance.user_id == USER_ID))
    .join(RateeAppearance, and_(RateeAppearance.fixture_id == Fixture.id, RateeAppearance.user_id != USER_ID))
    .where(Fixture.is_rateable, ~Appearance.is_removed, ~RateeAppearance.is_removed)
    .correlate(None)
)
LATEST_SHARED_FIXTURE_QUERY = (
    SHARED_FIXTURE_IDS.add_columns(Fixture.starts_at)
    .where(RateeAppearance.user_id == PLAYER_ID)
    .order_by(Fixture.starts_at.desc())
    .limit(1)
)
HAS_RATED = exists().where(Rating.fixture_id == Fixture.id, Rating.rater_id == USER_ID, Rating.is_counted)
UNRATED_FIXTURE_QUERY = ORDERED_FIXTURES.where(
    match_selected_ids(Fixture.id, SHARED_FIXTURE_IDS.where(Fixture.starts_at > NOW - RATING_WINDOW, ~HAS_RATED))
)


def get_rating_status(shared_fixture_starts_at: datetime | None, now: datetime) -> RatingStatus:
    if shared_fixture_starts_at is None:
        return RatingStatus.NO_SHARED_FIXTURE
    return RatingStatus.OPEN if now < shared_fixture_starts_at + RATING_WINDOW else RatingStatus.WINDOW_CLOSED


async def get_rating_eligibility(tx: Transaction, *, rater_id: UUID, ratee_id: UUID) -> RatingEligibility:
    result = await tx.session.execute(LATEST_SHARED_FIXTURE_QUERY, {"user_id": rater_id, "player_id": ratee_id})
    fixture_id, starts_at = result.one_or_none() or (None, None)
    return RatingEligibility(status=get_rating_status(starts_at, tx.now), fixture_id=fixture_id)


async def list_unrated_fixtures(tx: Transaction, *, user_id: UUID) -> list[UnratedFixture]:
    """List the fixtures that user_id may rate and in which they have rated nobody, earliest deadline first."""
    fixtures = await list_fixtures(tx, UNRATED_FIXTURE_QUERY, user_id=user_id, now=tx.now)
    return [UnratedFixture(fixture=fixture, rating_closes_at=fixture.starts_at + RATING_WINDOW) for fixture in fixtures]
