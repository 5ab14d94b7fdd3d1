"""Decides whom and which fixtures a user may rate."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, and_, exists, select
from sqlalchemy.orm import aliased

from cornerflag.core.database import Transaction
from cornerflag.fixtures.queries import list_fixtures
from cornerflag.models.appearance import Appearance
from cornerflag.models.fixture import Fixture
from cornerflag.models.rating import RATING_WINDOW, Rating
from cornerflag.ratings.schemas import RatingEligibility, RatingStatus, UnratedFixture

RateeAppearance = aliased(Appearance)


def get_rating_status(shared_fixture_starts_at: datetime | None, now: datetime) -> RatingStatus:
    if shared_fixture_starts_at is None:
        return RatingStatus.NO_SHARED_FIXTURE
    return RatingStatus.OPEN if now < shared_fixture_starts_at + RATING_WINDOW else RatingStatus.WINDOW_CLOSED


def select_shared_fixture_ids(rater_id: UUID) -> Select[UUID]:
    """Select rater_id's rateable fixtures, once for each other player's RateeAppearance."""
    return (
        select(Fixture.id)
        .join(Appearance, and_(Appearance.fixture_id == Fixture.id, Appearance.user_id == rater_id))
        .join(RateeAppearance, and_(RateeAppearance.fixture_id == Fixture.id, RateeAppearance.user_id != rater_id))
        .where(Fixture.is_rateable, ~Appearance.is_removed, ~RateeAppearance.is_removed)
    )


async def get_rating_eligibility(tx: Transaction, *, rater_id: UUID, ratee_id: UUID) -> RatingEligibility:
    result = await tx.session.execute(
        select_shared_fixture_ids(rater_id)
        .add_columns(Fixture.starts_at)
        .where(RateeAppearance.user_id == ratee_id)
        .order_by(Fixture.starts_at.desc())
        .limit(1)
    )
    fixture_id, starts_at = result.one_or_none() or (None, None)
    return RatingEligibility(status=get_rating_status(starts_at, tx.now), fixture_id=fixture_id)


async def list_unrated_fixtures(tx: Transaction, *, user_id: UUID) -> list[UnratedFixture]:
    """List the fixtures that user_id may rate and in which they have rated nobody, earliest deadline first."""
    has_rated = exists().where(Rating.fixture_id == Fixture.id, Rating.rater_id == user_id, Rating.is_counted)
    statement = select_shared_fixture_ids(user_id).where(Fixture.starts_at > tx.now - RATING_WINDOW, ~has_rated)
    fixture_ids = list(await tx.session.scalars(statement.distinct()))
    fixtures = await list_fixtures(tx, Fixture.id.in_(fixture_ids)) if fixture_ids else []
    return [UnratedFixture(fixture=fixture, rating_closes_at=fixture.starts_at + RATING_WINDOW) for fixture in fixtures]
