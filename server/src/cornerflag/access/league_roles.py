"""Role checks for leagues. The dependencies read the `league_id` or `fixture_id` path parameter.

Those for writes lock the league's row, which serialises all changes to its teams, fixtures and results.
"""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import ColumnElement, Select, exists, select
from sqlalchemy.orm import joinedload

from cornerflag.access.current_user import CurrentUser
from cornerflag.core.database import RequestTransaction, Transaction
from cornerflag.core.errors import ForbiddenError, NotFoundError
from cornerflag.core.parameters import FIXTURE_ID, LEAGUE_ID, IdExpression
from cornerflag.models.fixture import Fixture
from cornerflag.models.league import League, LeagueAdmin


def select_admin_ids(league_id: IdExpression) -> Select[UUID]:
    return select(LeagueAdmin.user_id).where(LeagueAdmin.league_id == league_id).correlate(None)


def build_is_league_admin(user_id: IdExpression) -> ColumnElement[bool]:
    """Return a SQL expression for whether user_id administers each `League` row of a query."""
    return exists().where(LeagueAdmin.league_id == League.id, LeagueAdmin.user_id == user_id)


ADMIN_IDS_QUERY = select_admin_ids(LEAGUE_ID)
FIXTURE_LEAGUE_ID_QUERY = select(Fixture.league_id).where(Fixture.id == FIXTURE_ID)
OPEN_LEAGUE_QUERY = (
    select(League)
    .options(joinedload(League.city, innerjoin=True))
    .where(League.id == LEAGUE_ID, League.closed_at.is_(None))
)
OPEN_LEAGUE_LOCK_QUERY = OPEN_LEAGUE_QUERY.with_for_update(of=League, key_share=True)


async def is_league_admin(tx: Transaction, *, league_id: UUID, user_id: UUID) -> bool:
    return user_id in await tx.session.scalars(ADMIN_IDS_QUERY, {"league_id": league_id})


async def get_open_league(tx: Transaction, *, league_id: UUID, should_lock: bool) -> League:
    """Return the league with its city. Raises NotFoundError if it is missing or closed."""
    statement = OPEN_LEAGUE_LOCK_QUERY if should_lock else OPEN_LEAGUE_QUERY
    league = await tx.session.scalar(statement, {"league_id": league_id})
    if league is None:
        raise NotFoundError(f"league {league_id} does not exist or is closed")
    return league


async def require_league_admin(tx: Transaction, *, league_id: UUID, user_id: UUID, should_lock: bool) -> League:
    """Raises NotFoundError or ForbiddenError."""
    league = await get_open_league(tx, league_id=league_id, should_lock=should_lock)
    if not await is_league_admin(tx, league_id=league_id, user_id=user_id):
        raise ForbiddenError(f"caller is not an admin of league {league_id}")
    return league


async def lock_open_league(tx: RequestTransaction, league_id: UUID) -> League:
    return await get_open_league(tx, league_id=league_id, should_lock=True)


async def get_administered_league(tx: RequestTransaction, current_user: CurrentUser, league_id: UUID) -> League:
    return await require_league_admin(tx, league_id=league_id, user_id=current_user.id, should_lock=False)


async def lock_administered_league(tx: RequestTransaction, current_user: CurrentUser, league_id: UUID) -> League:
    return await require_league_admin(tx, league_id=league_id, user_id=current_user.id, should_lock=True)


async def require_fixture_admin(tx: RequestTransaction, current_user: CurrentUser, fixture_id: UUID) -> Fixture:
    """Return the fixture as it is once its league is locked. Raises NotFoundError or ForbiddenError."""
    league_id = await tx.session.scalar(FIXTURE_LEAGUE_ID_QUERY, {"fixture_id": fixture_id})
    if league_id is not None:
        await lock_administered_league(tx, current_user, league_id)
        if fixture := await tx.session.get(Fixture, fixture_id):
            return fixture
    raise NotFoundError(f"fixture {fixture_id} does not exist")


OpenLeague = Annotated[League, Depends(lock_open_league)]
AdministeredLeague = Annotated[League, Depends(lock_administered_league)]
ReadOnlyAdministeredLeague = Annotated[League, Depends(get_administered_league)]
AdministeredFixture = Annotated[Fixture, Depends(require_fixture_admin)]
