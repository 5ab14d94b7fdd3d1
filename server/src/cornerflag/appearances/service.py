"""Adds players to a fixture's lineups, and removes them."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, or_, select

from cornerflag.access.team_roles import IS_ACTIVE_MEMBERSHIP, select_member_ids
from cornerflag.appearances.changes import propagate_appearance_changes
from cornerflag.appearances.errors import (
    AppearanceRatedError,
    AppearanceRemovedError,
    DuplicateAppearanceError,
    FixtureNotPlayedError,
    NotFixtureMemberError,
)
from cornerflag.appearances.queries import load_fixture, select_lineup_user_ids
from cornerflag.appearances.results import create_rating_notifications
from cornerflag.appearances.roles import FixtureRoles, accepts_appearances, get_fixture_roles
from cornerflag.core.database import Transaction
from cornerflag.core.errors import InvalidInputError, NotFoundError
from cornerflag.core.parameters import IdExpression
from cornerflag.models.activity import Activity
from cornerflag.models.appearance import Appearance
from cornerflag.models.event import Availability, AvailabilityAnswer, TeamEvent
from cornerflag.models.fixture import Fixture
from cornerflag.models.rating import Rating
from cornerflag.models.team import Membership


def build_has_ratings(fixture_id: IdExpression, user_id: IdExpression) -> ColumnElement[bool]:
    """Return the condition that user_id has given or received a rating in fixture_id."""
    return exists().where(Rating.fixture_id == fixture_id, or_(Rating.rater_id == user_id, Rating.ratee_id == user_id))


async def require_admin_if_rated(tx: Transaction, *, appearance: Appearance, roles: FixtureRoles) -> None:
    has_ratings = build_has_ratings(appearance.fixture_id, appearance.user_id)
    if not roles.is_league_admin and await tx.session.scalar(select(has_ratings)):
        raise AppearanceRatedError(f"user {appearance.user_id} has ratings, so the caller must be a league admin")


async def publish_lineup_change(tx: Transaction, *, fixture: Fixture) -> None:
    await propagate_appearance_changes(tx, fixture_ids=[fixture.id])
    tx.publish_topic_change("league", fixture.league_id, "fixtures")


async def add_appearance(tx: Transaction, *, fixture_id: UUID, team_id: UUID, user_id: UUID, actor_id: UUID) -> None:
    """Add an active member of team_id, as that member, a manager of the team or a league admin.

    Raises NotFoundError, InvalidInputError, ForbiddenError, or any error of appearances.errors.
    """
    fixture = await load_fixture(tx, fixture_id=fixture_id, should_lock=True)
    roles = await get_fixture_roles(tx, fixture=fixture, user_id=actor_id)
    if user_id != actor_id:
        roles.require_lineup_editor(team_id)
    if team_id not in fixture.team_ids:
        raise InvalidInputError("teamId", f"team {team_id} does not play in fixture {fixture_id}")
    if user_id not in await tx.session.scalars(select_member_ids(team_id)):
        raise NotFixtureMemberError(f"user {user_id} is not an active member of team {team_id}")
    if not accepts_appearances(fixture, tx.now):
        raise FixtureNotPlayedError(f"fixture {fixture_id} has not kicked off, was called off or is a walkover")

    appearance = await tx.session.get(Appearance, (fixture_id, user_id))
    if appearance is None:
        appearance = Appearance(fixture_id=fixture_id, user_id=user_id, team_id=team_id)
        tx.session.add(appearance)
    elif appearance.is_removed:
        if not roles.can_edit_lineup(team_id):
            raise AppearanceRemovedError(f"user {user_id} was removed from fixture {fixture_id}")
        await require_admin_if_rated(tx, appearance=appearance, roles=roles)
        appearance.is_removed = False
        appearance.team_id = team_id
    elif appearance.team_id != team_id:
        raise DuplicateAppearanceError(f"user {user_id} already appears for team {appearance.team_id}")

    await publish_lineup_change(tx, fixture=fixture)
    if user_id != actor_id:
        await create_rating_notifications(tx, fixture_ids=[fixture_id], player_id=user_id)


async def ensure_own_appearance(tx: Transaction, *, fixture_id: UUID, user_id: UUID) -> None:
    """Add user_id to their side unless they already appear. Raises as add_appearance does.

    A member of both sides joins the one for which they answered Yes, else the home side.
    """
    fixture = await load_fixture(tx, fixture_id=fixture_id, should_lock=True)
    if user_id in await tx.session.scalars(select_lineup_user_ids(fixture_id)):
        return
    has_answered_yes = exists().where(
        TeamEvent.fixture_id == fixture_id,
        TeamEvent.team_id == Membership.team_id,
        Availability.event_id == TeamEvent.id,
        Availability.user_id == user_id,
        Availability.answer == AvailabilityAnswer.YES,
    )
    team_id = await tx.session.scalar(
        select(Membership.team_id)
        .where(Membership.team_id.in_(fixture.team_ids), Membership.user_id == user_id, IS_ACTIVE_MEMBERSHIP)
        .order_by(has_answered_yes.desc(), Membership.team_id != fixture.home_team_id)
    )
    if team_id is None:
        raise NotFixtureMemberError(f"user {user_id} is not an active member of either team of fixture {fixture_id}")
    await add_appearance(tx, fixture_id=fixture_id, team_id=team_id, user_id=user_id, actor_id=user_id)


async def remove_appearance(tx: Transaction, *, fixture_id: UUID, user_id: UUID, actor_id: UUID) -> None:
    """The row is kept, to prevent rejoining. Raises NotFoundError, ForbiddenError or AppearanceRatedError."""
    fixture = await load_fixture(tx, fixture_id=fixture_id, should_lock=True)
    appearance = await tx.session.get(Appearance, (fixture_id, user_id))
    if appearance is None:
        raise NotFoundError(f"user {user_id} does not appear in fixture {fixture_id}")
    roles = await get_fixture_roles(tx, fixture=fixture, user_id=actor_id)
    roles.require_lineup_editor(appearance.team_id)
    await require_admin_if_rated(tx, appearance=appearance, roles=roles)
    appearance.is_removed = True
    await publish_lineup_change(tx, fixture=fixture)


async def clear_future_lineups(tx: Transaction, *, fixture_ids: Collection[UUID]) -> None:
    """Delete the appearances in fixtures that were moved into the future, except those with ratings or an activity."""
    future_fixture_ids = select(Fixture.id).where(Fixture.id.in_(fixture_ids), Fixture.starts_at > tx.now)
    has_ratings = build_has_ratings(Appearance.fixture_id, Appearance.user_id)
    has_activity = exists().where(Activity.fixture_id == Appearance.fixture_id, Activity.user_id == Appearance.user_id)
    await tx.session.execute(
        delete(Appearance).where(Appearance.fixture_id.in_(future_fixture_ids), ~has_ratings, ~has_activity)
    )
