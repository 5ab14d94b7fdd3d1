"""Reads the fixture and the players that an appearance refers to."""

from uuid import UUID

from sqlalchemy import Select, select

from cornerflag.access.team_roles import select_member_ids
from cornerflag.access.visibility import PLAYER_ACCESS
from cornerflag.appearances.roles import get_fixture_roles
from cornerflag.core.database import Transaction
from cornerflag.core.errors import NotFoundError
from cornerflag.core.pagination import Page, PagedQuery, PageRequest
from cornerflag.core.parameters import FIXTURE_ID, TEAM_ID, IdExpression
from cornerflag.models.appearance import Appearance
from cornerflag.models.fixture import Fixture
from cornerflag.models.user import User
from cornerflag.summaries import PlayerSummary, build_player_summary


def select_lineup_user_ids(fixture_id: IdExpression) -> Select[UUID]:
    """Select the players of both sides."""
    return select(Appearance.user_id).where(Appearance.fixture_id == fixture_id, ~Appearance.is_removed)


LINEUP_CANDIDATES = PagedQuery(
    select(User, PLAYER_ACCESS).where(
        User.id.in_(select_member_ids(TEAM_ID)), User.id.not_in(select_lineup_user_ids(FIXTURE_ID))
    ),
    # Ordered by id, because a cursor that held a name would reveal a private player's.
    order_by=[User.id],
)


async def load_fixture(tx: Transaction, *, fixture_id: UUID, should_lock: bool = False) -> Fixture:
    """The lock serialises changes to the fixture's result, appearances and ratings. Raises NotFoundError."""
    fixture = await tx.session.get(Fixture, fixture_id, with_for_update={"key_share": True} if should_lock else None)
    if fixture is None:
        raise NotFoundError(f"fixture {fixture_id} does not exist")
    return fixture


async def list_lineup_candidates(
    tx: Transaction, *, fixture_id: UUID, team_id: UUID, viewer_id: UUID, page: PageRequest
) -> Page[PlayerSummary]:
    """List the team's active members who appear for neither side. Raises NotFoundError or ForbiddenError."""
    fixture = await load_fixture(tx, fixture_id=fixture_id)
    if team_id not in fixture.team_ids:
        raise NotFoundError(f"team {team_id} does not play in fixture {fixture_id}")
    roles = await get_fixture_roles(tx, fixture=fixture, user_id=viewer_id)
    roles.require_lineup_editor(team_id)
    rows, next_cursor = await LINEUP_CANDIDATES.fetch_page(
        tx.session, page, fixture_id=fixture_id, team_id=team_id, viewer_id=viewer_id
    )
    return Page(items=[build_player_summary(user, access) for user, access in rows], next_cursor=next_cursor)
