"""Reads events for their screens."""

from collections.abc import Iterable
from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import ColumnElement, Row, and_, func, or_, select, true

from cornerflag.access.team_roles import IS_ACTIVE_MEMBERSHIP
from cornerflag.access.visibility import PLAYER_ACCESS
from cornerflag.core.database import Transaction
from cornerflag.core.errors import NotFoundError
from cornerflag.core.pagination import Page, PagedQuery, PageRequest
from cornerflag.core.parameters import EVENT_ID, NOW, TEAM_ID, USER_ID, InstantExpression, match_bound_ids
from cornerflag.events.availability import is_availability_locked
from cornerflag.events.availability_requests import calculate_next_manual_request_time
from cornerflag.events.roles import EventAccess
from cornerflag.events.schemas import AvailabilityCounts, EventDetailResponse, EventFixture, EventMember, EventResponse
from cornerflag.events.service import MAX_EVENT_DURATION, is_linked_event
from cornerflag.models.event import Availability, AvailabilityAnswer, EventStatus, TeamEvent
from cornerflag.models.fixture import Fixture
from cornerflag.models.league import League
from cornerflag.models.photo import build_photo_url
from cornerflag.models.team import Membership, Team
from cornerflag.models.user import User
from cornerflag.models.venue import Venue
from cornerflag.reminders.queries import select_reminder_lead_hours
from cornerflag.schedule import columns
from cornerflag.schedule.columns import IS_MEMBER_AVAILABILITY, Opponent
from cornerflag.summaries import PLAYER_SUMMARY_COLUMNS, TeamSummary, VenueSummary, build_player_summary

EventPeriod = Literal["upcoming", "past"]

# A past event keeps those who answered and have left since, and omits those who joined afterwards.
IS_ON_ROSTER = and_(
    Membership.team_id == TeamEvent.team_id,
    or_(
        and_(IS_ACTIVE_MEMBERSHIP, Membership.status_changed_at <= TeamEvent.starts_at),
        and_(Membership.status_changed_at > TeamEvent.starts_at, Availability.answer.is_not(None)),
    ),
)

ANSWER_SUMMARY = (
    select(
        *(func.count().filter(Availability.answer == answer).label(answer.value) for answer in AvailabilityAnswer),
        func.count().filter(Availability.answer.is_(None)).label("no_reply_count"),
        func.max(Availability.answer).filter(Membership.user_id == USER_ID).label("my_answer"),
    )
    .outerjoin_from(Membership, Availability, IS_MEMBER_AVAILABILITY)
    .where(IS_ON_ROSTER)
    .correlate(TeamEvent)
    .lateral("answer_summary")
)

EVENT_QUERY = (
    columns.join_event_details(
        select(
            *TeamEvent.__table__.c["id", "team_id", "type", "status", "starts_at", "ends_at", "venue_id", "location"],
            *TeamEvent.__table__.c["meet_minutes_before", "note", "fixture_id", "booking_id"],
            *Fixture.__table__.c["round", "home_goals", "away_goals"],
            TeamEvent.series_id.is_not(None).label("is_weekly"),
            columns.EVENT_TITLE.label("title"),
            columns.EVENT_TIMEZONE.label("timezone"),
            columns.EVENT_LOCATION_NAME.label("location_name"),
            columns.IS_HOME_TEAM.label("is_home"),
            Team.name.label("team_name"),
            Team.crest_photo_id,
            Opponent.id.label("opponent_id"),
            Opponent.name.label("opponent_name"),
            Opponent.crest_photo_id.label("opponent_photo_id"),
            Venue.name.label("venue_name"),
            League.name.label("league_name"),
            select_reminder_lead_hours(columns.EVENT_TARGET_ID, USER_ID),
            ANSWER_SUMMARY,
        )
    )
    .join(ANSWER_SUMMARY, true())
    .where(match_bound_ids(TeamEvent.id, "event_ids"))
)
EVENT_MEMBER_QUERY = (
    select(User, PLAYER_ACCESS, Availability.answer)
    .options(PLAYER_SUMMARY_COLUMNS)
    .select_from(TeamEvent)
    .join(Membership, Membership.team_id == TeamEvent.team_id)
    .join(User, User.id == Membership.user_id)
    .outerjoin(Availability, IS_MEMBER_AVAILABILITY)
    .where(TeamEvent.id == EVENT_ID, IS_ON_ROSTER)
    .order_by(User.search_name, User.id)
)


def build_event_fixture(row: Row[*tuple[Any, ...]]) -> EventFixture:
    return EventFixture(
        id=row.fixture_id,
        league_name=row.league_name,
        round=row.round,
        is_home=row.is_home,
        opponent=TeamSummary(
            id=row.opponent_id, name=row.opponent_name, crest_url=build_photo_url(row.opponent_photo_id)
        ),
        home_goals=row.home_goals,
        away_goals=row.away_goals,
    )


def build_event_response(row: Row[*tuple[Any, ...]], now: datetime) -> EventResponse:
    return EventResponse(
        **row._asdict(),
        team=TeamSummary(id=row.team_id, name=row.team_name, crest_url=build_photo_url(row.crest_photo_id)),
        venue=VenueSummary(id=row.venue_id, name=row.venue_name, timezone=row.timezone) if row.venue_id else None,
        fixture=build_event_fixture(row) if row.fixture_id else None,
        availability_counts=AvailabilityCounts.model_validate(row),
        is_availability_locked=is_availability_locked(row.status, row.starts_at, now),
    )


async def get_events_by_id(tx: Transaction, *, event_ids: Iterable[UUID], user_id: UUID) -> dict[UUID, EventResponse]:
    """Return the events as user_id sees them, in the order of event_ids. An id that is no event's is skipped."""
    ordered_ids = list(event_ids)
    rows = await tx.session.execute(EVENT_QUERY, {"event_ids": ordered_ids, "user_id": user_id})
    events = {row.id: build_event_response(row, tx.now) for row in rows}
    return {event_id: events[event_id] for event_id in ordered_ids if event_id in events}


def match_unfinished_events(now: InstantExpression) -> ColumnElement[bool]:
    # The bound on starts_at lets the index skip a team's history.
    return and_(TeamEvent.ends_at > now, TeamEvent.starts_at > now - MAX_EVENT_DURATION)


TEAM_EVENT_IDS = select(TeamEvent.id).where(TeamEvent.team_id == TEAM_ID)
EVENT_ORDER = (TeamEvent.starts_at, TeamEvent.id)
EVENT_IDS_BY_PERIOD = {
    "upcoming": PagedQuery(TEAM_EVENT_IDS.where(match_unfinished_events(NOW)), EVENT_ORDER),
    "past": PagedQuery(TEAM_EVENT_IDS.where(~match_unfinished_events(NOW)), EVENT_ORDER, descending=True),
}


async def list_team_events(
    tx: Transaction, *, team_id: UUID, user_id: UUID, period: EventPeriod, page: PageRequest
) -> Page[EventResponse]:
    """List the unfinished events from the earliest, or the finished ones from the latest."""
    rows, next_cursor = await EVENT_IDS_BY_PERIOD[period].fetch_page(tx.session, page, team_id=team_id, now=tx.now)
    events = await get_events_by_id(tx, event_ids=(row[0] for row in rows), user_id=user_id)
    return Page(items=list(events.values()), next_cursor=next_cursor)


async def list_event_members(tx: Transaction, *, event_id: UUID, viewer_id: UUID) -> list[EventMember]:
    rows = await tx.session.execute(EVENT_MEMBER_QUERY, {"event_id": event_id, "viewer_id": viewer_id})
    return [EventMember(player=build_player_summary(user, access), answer=answer) for user, access, answer in rows]


async def get_event_detail(tx: Transaction, *, access: EventAccess) -> EventDetailResponse:
    """Raises NotFoundError if the event was deleted after the access check."""
    event, user_id = access.event, access.user_id
    response = (await get_events_by_id(tx, event_ids=[event.id], user_id=user_id)).get(event.id)
    if response is None:
        raise NotFoundError(f"event {event.id} does not exist")
    members = await list_event_members(tx, event_id=event.id, viewer_id=user_id)
    can_edit = access.is_manager and response.status != EventStatus.CANCELLED
    has_missing_answers = any(member.answer is None and member.player.id != user_id for member in members)
    return EventDetailResponse(
        **dict(response),
        members=members,
        can_edit=can_edit,
        can_reschedule=can_edit and not is_linked_event(event),
        can_request_availability=access.is_manager and has_missing_answers and not response.is_availability_locked,
        next_availability_request_at=calculate_next_manual_request_time(event, tx.now),
    )
