"""Updates everything that is derived from appearances."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from cornerflag.core.database import Transaction
from cornerflag.core.parameters import match_bound_ids
from cornerflag.models.appearance import Appearance
from cornerflag.rating_totals.service import sync_counted_ratings

PLAYER_IDS_QUERY = select(Appearance.user_id).where(match_bound_ids(Appearance.fixture_id, "fixture_ids"))


async def propagate_appearance_changes(tx: Transaction, *, fixture_ids: Collection[UUID]) -> None:
    """Call after a change to the results or appearances of fixture_ids."""
    user_ids = set(await tx.session.scalars(PLAYER_IDS_QUERY, {"fixture_ids": list(fixture_ids)}))
    if user_ids:
        await sync_counted_ratings(tx, fixture_ids=fixture_ids)
        tx.publish_user_change(user_ids, "fixtures", "players", "home")
