"""SQL expressions that describe an event, shared by schedules, reminders and calendars."""

from typing import TypeVarTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, Uuid, and_, case, exists, func, select
from sqlalchemy.orm import aliased

from cornerflag.access.team_roles import IS_ACTIVE_MEMBERSHIP
from cornerflag.core.parameters import match_bound_ids
from cornerflag.models.booking import Booking, BookingStatus
from cornerflag.models.city import City
from cornerflag.models.event import Availability, EventStatus, TeamEvent
from cornerflag.models.fixture import Fixture
from cornerflag.models.league import League
from cornerflag.models.team import Membership, Team
from cornerflag.models.venue import Pitch, Venue

ColumnTs = TypeVarTuple("ColumnTs")

Opponent = aliased(Team, name="opponents")

IS_SCHEDULED = TeamEvent.status == EventStatus.SCHEDULED
IS_HOME_TEAM = Fixture.home_team_id == TeamEvent.team_id
IS_EVENT_MEMBERSHIP = and_(Membership.team_id == TeamEvent.team_id, IS_ACTIVE_MEMBERSHIP)
IS_MEMBER_AVAILABILITY = and_(Availability.event_id == TeamEvent.id, Availability.user_id == Membership.user_id)
IS_PAID_BOOKING = Booking.status == BookingStatus.PAID
# True for a booking that its user does not already see as a team's event.
IS_PERSONAL_BOOKING = ~exists().where(
    TeamEvent.booking_id == Booking.id, IS_EVENT_MEMBERSHIP, Membership.user_id == Booking.user_id
).correlate(Booking)

# Identifies the game itself: both teams' events of one fixture have the same target.
EVENT_TARGET_ID = func.coalesce(TeamEvent.fixture_id, TeamEvent.booking_id, TeamEvent.id).cast(Uuid[UUID]())

# These need the joins of join_event_details.
OPPONENT_TITLE = case((IS_HOME_TEAM, "vs "), else_="at ") + Opponent.name
EVENT_TITLE = func.coalesce(TeamEvent.title, OPPONENT_TITLE).cast(Text)
EVENT_TITLE_WITH_TEAM = func.coalesce(TeamEvent.title + " · " + Team.name, Team.name + " " + OPPONENT_TITLE).cast(Text)
EVENT_LOCATION_NAME: ColumnElement[str | None] = func.nullif(func.concat_ws(" · ", Venue.name, TeamEvent.location), "")
EVENT_TIMEZONE = func.coalesce(Venue.timezone, City.timezone)

BOOKING_DETAILS_QUERY = (
    select(
        Booking.id,
        Booking.starts_at,
        Booking.ends_at,
        Venue.timezone,
        (Venue.name + " · " + Pitch.name).label("location_name"),
    )
    .join(Pitch, Pitch.id == Booking.pitch_id)
    .join(Venue, Venue.id == Pitch.venue_id)
)
BOOKINGS_BY_ID_QUERY = BOOKING_DETAILS_QUERY.where(match_bound_ids(Booking.id, "booking_ids"))


def join_event_details(statement: Select[*ColumnTs]) -> Select[*ColumnTs]:
    """Join the team, venue, fixture, league, opponent and city of each TeamEvent in statement."""
    return (
        statement.join_from(TeamEvent, Team, Team.id == TeamEvent.team_id)
        .outerjoin(Venue, Venue.id == TeamEvent.venue_id)
        .outerjoin(Fixture, Fixture.id == TeamEvent.fixture_id)
        .outerjoin(League, League.id == Fixture.league_id)
        .outerjoin(Opponent, Opponent.id == case((IS_HOME_TEAM, Fixture.away_team_id), else_=Fixture.home_team_id))
        .outerjoin(City, City.id == func.coalesce(League.city_id, Team.city_id))
    )
