import datetime as dt
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from cornerflag.core.schemas import CalendarDate, EndTime, RequestModel, ResponseModel, SingleLine, StartTime
from cornerflag.models.booking import BookingKind, BookingStatus
from cornerflag.summaries import PlayerSummary
from cornerflag.venue_search.schemas import FreeSlot
from cornerflag.venues.money import AmountInput, Money
from cornerflag.venues.schemas import PitchSummary

MAX_WEEK_COUNT = 52


class ManualBookingRequest(RequestModel):
    kind: Literal[BookingKind.PHONE, BookingKind.CLOSURE]
    # The date and times are local to the venue. An end at or before the start is on the next day.
    date: CalendarDate
    start_time: StartTime
    end_time: EndTime
    week_count: int = Field(default=1, ge=1, le=MAX_WEEK_COUNT)
    note: Annotated[str, Field(max_length=100), SingleLine] = ""
    # The price of each date of a phone booking. Defaults to the pitch's prices for that time.
    amount: AmountInput | None = None


class ManualBookingResponse(ResponseModel):
    booking_ids: list[UUID]
    conflict_dates: list[dt.date]


class VenueCancellationRequest(RequestModel):
    includes_later_dates: bool = False


class VenueBooking(ResponseModel):
    id: UUID
    reference: str
    kind: BookingKind
    status: BookingStatus
    pitch: PitchSummary
    starts_at: dt.datetime
    ends_at: dt.datetime
    amount: Money
    currency: str
    player: PlayerSummary | None
    team_name: str | None
    note: str
    is_weekly: bool


class VenueScheduleResponse(ResponseModel):
    bookings: list[VenueBooking]
    free_slots: list[FreeSlot]


class RevenueTotal(ResponseModel):
    currency: str
    amount: Money
    online_amount: Money
    phone_amount: Money
    booking_count: int


class DailyRevenue(RevenueTotal):
    date: dt.date


class RevenueResponse(ResponseModel):
    # One entry per currency.
    totals: list[RevenueTotal]
    days: list[DailyRevenue]
