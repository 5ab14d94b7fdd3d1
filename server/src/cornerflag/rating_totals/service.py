"""Keeps `Rating.is_counted` and each player's rating totals consistent with results and appearances."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import and_, exists, func, select, update

from cornerflag.core.database import Transaction
from cornerflag.core.parameters import match_ids
from cornerflag.models.appearance import Appearance
from cornerflag.models.fixture import Fixture
from cornerflag.models.rating import Rating
from cornerflag.models.user import User


async def refresh_rating_totals(tx: Transaction, *, user_ids: Collection[UUID]) -> None:
    if not user_ids:
        return
    is_selected = match_ids(User.id, user_ids)
    # The rows are locked by a separate statement, so that the sums include ratings committed during the wait.
    await tx.session.execute(select(User.id).where(is_selected).order_by(User.id).with_for_update(key_share=True))
    is_received = and_(Rating.ratee_id == User.id, Rating.is_counted)
    await tx.session.execute(
        update(User)
        .where(is_selected)
        .values(
            rating_count=select(func.count()).where(is_received).scalar_subquery(),
            score_sum=select(func.coalesce(func.sum(Rating.score), 0)).where(is_received).scalar_subquery(),
        )
        .execution_options(synchronize_session=False)
    )


async def sync_counted_ratings(tx: Transaction, *, fixture_ids: Collection[UUID]) -> None:
    """Call after a change to the results or appearances of fixture_ids.

    A rating counts while its fixture is rateable and neither player's appearance is removed.
    """
    has_removed_player = (
        exists()
        .where(
            Appearance.fixture_id == Rating.fixture_id,
            Appearance.user_id.in_([Rating.rater_id, Rating.ratee_id]),
            Appearance.is_removed,
        )
        .correlate(Rating)
    )
    should_count = and_(Fixture.is_rateable, ~has_removed_player)
    ratee_ids = await tx.session.scalars(
        update(Rating)
        .where(Rating.fixture_id.in_(fixture_ids), Fixture.id == Rating.fixture_id, Rating.is_counted != should_count)
        .values(is_counted=~Rating.is_counted, fixture_starts_at=Fixture.starts_at)
        .returning(Rating.ratee_id)
        .execution_options(synchronize_session=False)
    )
    await refresh_rating_totals(tx, user_ids=set(ratee_ids))
