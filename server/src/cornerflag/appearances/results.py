"""What a new result does to a fixture's appearances."""

from collections.abc import Collection
from uuid import UUID, uuid5

from sqlalchemy import and_, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from cornerflag.access.team_roles import IS_ACTIVE_MEMBERSHIP
from cornerflag.core.database import Transaction
from cornerflag.core.parameters import NOW, match_bound_ids
from cornerflag.models.appearance import Appearance
from cornerflag.models.event import Availability, AvailabilityAnswer, TeamEvent
from cornerflag.models.fixture import Fixture
from cornerflag.models.notification import NotificationKind
from cornerflag.models.rating import RATING_WINDOW
from cornerflag.models.team import Membership, Team
from cornerflag.models.user import User
from cornerflag.notifications.schemas import NotificationContent
from cornerflag.notifications.service import insert_notifications

HomeTeam = aliased(Team)
AwayTeam = aliased(Team)

RATER_QUERY = (
    select(Appearance.user_id, Fixture, HomeTeam.name, AwayTeam.name)
    .join(Fixture, Fixture.id == Appearance.fixture_id)
    .join(HomeTeam, HomeTeam.id == Fixture.home_team_id)
    .join(AwayTeam, AwayTeam.id == Fixture.away_team_id)
    .join(User, and_(User.id == Appearance.user_id, User.deleted_at.is_(None)))
    .where(match_bound_ids(Fixture.id, "fixture_ids"), Fixture.is_rateable, Fixture.starts_at > NOW - RATING_WINDOW)
    .where(~Appearance.is_removed)
)
AVAILABLE_MEMBERS = (
    select(TeamEvent.fixture_id, Availability.user_id, func.array_agg(TeamEvent.team_id)[1])
    .join(Availability, Availability.event_id == TeamEvent.id)
    .join(Membership, and_(Membership.team_id == TeamEvent.team_id, Membership.user_id == Availability.user_id))
    .where(match_bound_ids(TeamEvent.fixture_id, "fixture_ids"), Availability.answer == AvailabilityAnswer.YES)
    .where(IS_ACTIVE_MEMBERSHIP)
    .group_by(TeamEvent.fixture_id, Availability.user_id)
    .having(func.count() == 1)
)
INSERT_APPEARANCES = (
    insert(Appearance)
    .from_select(["fixture_id", "user_id", "team_id"], AVAILABLE_MEMBERS)
    .on_conflict_do_nothing()
    .execution_options(dml_strategy="raw")
)


async def create_rating_notifications(
    tx: Transaction, *, fixture_ids: Collection[UUID], player_id: UUID | None = None
) -> None:
    """Ask the fixtures' players, or only player_id, to rate if the rating window is open. Each is asked once."""
    rows = await tx.session.execute(RATER_QUERY, {"fixture_ids": list(fixture_ids), "now": tx.now})
    notifications = [
        (
            user_id,
            NotificationContent(
                id=uuid5(fixture.id, f"rating:{user_id}:{fixture.starts_at.timestamp()}"),
                kind=NotificationKind.RATING,
                title="Rate the players",
                body=f"{home_name} {fixture.home_goals}\N{EN DASH}{fixture.away_goals} {away_name}. Who stood out?",
                link=f"fixtures/{fixture.id}/rate",
                answer_event_id=None,
            ),
        )
        for user_id, fixture, home_name, away_name in rows
        if player_id in (None, user_id)
    ]
    if notifications:
        await insert_notifications(tx, notifications)


async def create_initial_appearances(tx: Transaction, *, fixture_ids: Collection[UUID]) -> None:
    """Add the active members who answered Yes for exactly one side, and ask every player to rate."""
    await tx.session.execute(INSERT_APPEARANCES, {"fixture_ids": list(fixture_ids)})
    await create_rating_notifications(tx, fixture_ids=fixture_ids)
