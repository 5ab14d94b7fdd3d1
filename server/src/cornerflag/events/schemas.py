from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from cornerflag.core.schemas import Instant, RequestModel, ResponseModel, SingleLine
from cornerflag.models.event import AvailabilityAnswer, EventStatus, EventType
from cornerflag.summaries import PlayerSummary, TeamSummary, VenueSummary

MAX_WEEK_COUNT = 52

BlankAsNull = AfterValidator(lambda text: text or None)
EventTitle = Annotated[str, Field(min_length=1, max_length=80), SingleLine]
EventLocation = Annotated[str, Field(max_length=120), SingleLine, BlankAsNull]
EventNote = Annotated[str, Field(max_length=500), BlankAsNull]
MeetMinutes = Annotated[int, Field(ge=1, le=720)]


class SeriesScope(StrEnum):
    """The occurrences of a weekly event to which a change applies."""

    THIS = "this"
    THIS_AND_LATER = "thisAndLater"


class EventDetailsRequest(RequestModel):
    venue_id: UUID | None = None
    location: EventLocation | None = None
    meet_minutes_before: MeetMinutes | None = None
    note: EventNote | None = None


class CreateEventRequest(EventDetailsRequest):
    title: EventTitle
    type: EventType
    starts_at: Instant
    ends_at: Instant
    week_count: int = Field(default=1, ge=1, le=MAX_WEEK_COUNT)


class UpdateEventRequest(EventDetailsRequest):
    """An omitted field is unchanged. Null clears an optional detail, and leaves any other field unchanged."""

    title: EventTitle | None = None
    type: EventType | None = None
    starts_at: Instant | None = None
    ends_at: Instant | None = None
    scope: SeriesScope = SeriesScope.THIS


class AvailabilityAnswerRequest(RequestModel):
    answer: AvailabilityAnswer


class AvailabilityCounts(ResponseModel):
    yes: int
    no: int
    maybe: int


class EventFixture(ResponseModel):
    id: UUID
    league_name: str
    round: int
    is_home: bool
    opponent: TeamSummary
    home_goals: int | None
    away_goals: int | None


class EventResponse(ResponseModel):
    id: UUID
    team: TeamSummary
    title: str
    type: EventType
    status: EventStatus
    starts_at: datetime
    ends_at: datetime
    timezone: str
    venue: VenueSummary | None
    location: str | None
    # The venue's name and the free-text location together.
    location_name: str | None
    meet_minutes_before: int | None
    note: str | None
    is_weekly: bool
    fixture: EventFixture | None
    booking_id: UUID | None
    my_answer: AvailabilityAnswer | None
    availability_counts: AvailabilityCounts
    no_reply_count: int
    is_availability_locked: bool
    # Hours before the start at which the caller's unsent reminders are due.
    reminder_lead_hours: list[int]


class EventMember(ResponseModel):
    player: PlayerSummary
    answer: AvailabilityAnswer | None


class EventDetailResponse(EventResponse):
    members: list[EventMember]
    can_edit: bool
    # False for a fixture's or a booking's event, which only its league or its booking can move or cancel.
    can_reschedule: bool
    can_request_availability: bool
    # Set while the limit on availability requests applies.
    next_availability_request_at: datetime | None


class AvailabilityRequestResponse(ResponseModel):
    recipient_count: int


class AgendaBooking(ResponseModel):
    id: UUID
    starts_at: datetime
    ends_at: datetime
    timezone: str
    location_name: str
    reminder_lead_hours: list[int]


class AgendaItem(ResponseModel):
    """Holds an event, or a booking that is in none of the user's team schedules."""

    id: UUID
    event: EventResponse | None
    booking: AgendaBooking | None
