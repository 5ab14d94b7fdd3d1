from datetime import date
from typing import Annotated, Literal
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from cornerflag.core.schemas import CityId, EndTime, RequestModel, ResponseModel, SingleLine, StartTime
from cornerflag.models.venue import Facility, Surface
from cornerflag.summaries import CitySummary, VenueSummary
from cornerflag.venues.money import Currency, Money, PriceInput

MAX_OPENING_PERIOD_COUNT = 28
MAX_PEAK_PRICE_COUNT = 10
# These two are files of the system's database, not zones that a phone knows.
TIMEZONE_NAMES = available_timezones() - {"localtime", "Factory"}


def validate_timezone(name: str) -> str:
    if name not in TIMEZONE_NAMES:
        raise ValueError("timezone must be an IANA time zone name")
    return name


Weekday = Annotated[int, Field(ge=1, le=7)]
# About 10 cm. Squaring a far smaller difference makes PostgreSQL raise an underflow error.
RoundedCoordinate = AfterValidator(lambda degrees: round(degrees, 6))
Latitude = Annotated[float, Field(ge=-90, le=90), RoundedCoordinate]
Longitude = Annotated[float, Field(ge=-180, le=180), RoundedCoordinate]


class OpeningPeriod(RequestModel):
    weekday: Weekday
    opens_at: StartTime
    closes_at: EndTime


class VenueRequest(RequestModel):
    name: Annotated[str, Field(min_length=2, max_length=50), SingleLine]
    address: Annotated[str, Field(max_length=120), SingleLine] = ""
    city_id: CityId
    lat: Latitude
    lng: Longitude
    timezone: Annotated[str, Field(max_length=64), AfterValidator(validate_timezone)]
    surface: Surface | None = None
    facilities: list[Facility] = Field(default=[], max_length=len(Facility))
    open_hours: list[OpeningPeriod] = Field(max_length=MAX_OPENING_PERIOD_COUNT)


class PeakPriceRequest(RequestModel):
    weekdays: list[Weekday] = Field(min_length=1, max_length=7)
    starts_at: StartTime
    ends_at: EndTime
    price: PriceInput


class PitchRequest(RequestModel):
    name: Annotated[str, Field(min_length=1, max_length=50), SingleLine]
    size: Literal[5, 7, 11]
    slot_minutes: int = Field(ge=30, le=180)
    price_per_slot: PriceInput
    currency: Currency
    peak_prices: list[PeakPriceRequest] = Field(default=[], max_length=MAX_PEAK_PRICE_COUNT)


class VenueOperatorRequest(RequestModel):
    user_id: UUID


class PeakPriceResponse(ResponseModel):
    weekdays: list[int]
    starts_at: str
    ends_at: str
    price: Money


class PitchSummary(ResponseModel):
    id: UUID
    name: str
    size: Literal[5, 7, 11]


class PitchResponse(PitchSummary):
    slot_minutes: int
    price_per_slot: Money
    currency: str
    peak_prices: list[PeakPriceResponse]


class VenueListing(VenueSummary):
    address: str
    photo_url: str | None
    surface: Surface | None
    lat: float
    lng: float


class VenueResponse(VenueListing):
    city: CitySummary
    facilities: list[Facility]
    open_hours: list[OpeningPeriod]
    pitches: list[PitchResponse]
    # The currency of the venue's country.
    default_currency: str
    first_bookable_date: date
    last_bookable_date: date
    is_online_booking_available: bool
    is_operator: bool
