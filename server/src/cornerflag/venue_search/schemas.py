from datetime import date, datetime
from enum import IntEnum, StrEnum
from typing import Literal

from cornerflag.core.schemas import ResponseModel
from cornerflag.venues.money import Money
from cornerflag.venues.schemas import PitchSummary, VenueListing

SlotStatus = Literal["free", "held", "booked"]


class TimeOfDay(StrEnum):
    MORNING = "morning"
    AFTERNOON = "afternoon"
    EVENING = "evening"


class PitchSize(IntEnum):
    FIVE = 5
    SEVEN = 7
    ELEVEN = 11


class PricedSlot(ResponseModel):
    starts_at: datetime
    ends_at: datetime
    price: Money
    currency: str


class SlotResponse(PricedSlot):
    status: SlotStatus
    time_of_day: TimeOfDay


class FreeSlot(PricedSlot):
    pitch: PitchSummary


class VenueSearchResult(VenueListing):
    distance_meters: int
    pitch_sizes: list[int]
    # The lowest price among free_slots, or the lowest standard price if there are none.
    min_price: Money
    currency: str
    free_slots: list[FreeSlot]
    # The date on which their opening period begins. Null without free slots.
    free_slots_date: date | None
