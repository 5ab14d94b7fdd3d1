"""Combines a pitch's slots with its bookings."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select, select

from cornerflag.core.database import Transaction
from cornerflag.models.booking import Booking, BookingStatus, build_is_active_booking
from cornerflag.models.venue import Pitch
from cornerflag.venue_search.schemas import FreeSlot, SlotResponse, SlotStatus, TimeOfDay
from cornerflag.venues.queries import select_pitches
from cornerflag.venues.schemas import PitchSummary
from cornerflag.venues.slots import ONE_DAY, TimeRange, calculate_slot_price, get_local_date, list_bookable_slots

AFTERNOON_START_HOUR = 12
EVENING_START_HOUR = 17
ALTERNATIVE_COUNT = 3

PitchSlot = tuple[Pitch, TimeRange]


def get_time_of_day(starts_at: datetime, day: date, timezone: str) -> TimeOfDay:
    """A slot past midnight belongs to the evening of the day on which its period opened."""
    local_start = starts_at.astimezone(ZoneInfo(timezone))
    if local_start.date() > day or local_start.hour >= EVENING_START_HOUR:
        return TimeOfDay.EVENING
    return TimeOfDay.AFTERNOON if local_start.hour >= AFTERNOON_START_HOUR else TimeOfDay.MORNING


def select_occupied_ranges(
    pitch_slots: Sequence[PitchSlot], now: datetime
) -> Select[UUID, BookingStatus, datetime, datetime]:
    return select(Booking.pitch_id, Booking.status, Booking.starts_at, Booking.ends_at).where(
        Booking.pitch_id.in_({pitch.id for pitch, _ in pitch_slots}),
        Booking.ends_at > min(slot.starts_at for _, slot in pitch_slots),
        Booking.starts_at < max(slot.ends_at for _, slot in pitch_slots),
        build_is_active_booking(now),
    )


async def filter_free_slots(tx: Transaction, pitch_slots: Sequence[PitchSlot]) -> list[PitchSlot]:
    if not pitch_slots:
        return []
    ranges_by_pitch: dict[UUID, list[TimeRange]] = defaultdict(list)
    for pitch_id, _, starts_at, ends_at in await tx.session.execute(select_occupied_ranges(pitch_slots, tx.now)):
        ranges_by_pitch[pitch_id].append(TimeRange(starts_at, ends_at))
    return [(pitch, slot) for pitch, slot in pitch_slots if not slot.overlaps_any(ranges_by_pitch[pitch.id])]


def build_free_slot(pitch: Pitch, slot: TimeRange, timezone: str) -> FreeSlot:
    return FreeSlot(
        starts_at=slot.starts_at,
        ends_at=slot.ends_at,
        price=calculate_slot_price(pitch, slot.starts_at, timezone),
        currency=pitch.currency,
        pitch=PitchSummary.model_validate(pitch),
    )


def get_slot_status(slot: TimeRange, ranges_by_status: dict[BookingStatus, list[TimeRange]]) -> SlotStatus:
    if slot.overlaps_any(ranges_by_status[BookingStatus.PAID]):
        return "booked"
    return "held" if slot.overlaps_any(ranges_by_status[BookingStatus.HELD]) else "free"


async def list_pitch_slots(tx: Transaction, *, pitch: Pitch, day: date) -> list[SlotResponse]:
    """List the slots that have not started, of the opening periods that begin on day."""
    slots = list_bookable_slots(pitch.venue, pitch.slot_minutes, day, tx.now)
    if not slots:
        return []
    ranges_by_status: dict[BookingStatus, list[TimeRange]] = defaultdict(list)
    rows = await tx.session.execute(select_occupied_ranges([(pitch, slot) for slot in slots], tx.now))
    for _, status, starts_at, ends_at in rows:
        ranges_by_status[status].append(TimeRange(starts_at, ends_at))
    return [
        SlotResponse(
            starts_at=slot.starts_at,
            ends_at=slot.ends_at,
            price=calculate_slot_price(pitch, slot.starts_at, pitch.venue.timezone),
            currency=pitch.currency,
            status=get_slot_status(slot, ranges_by_status),
            time_of_day=get_time_of_day(slot.starts_at, day, pitch.venue.timezone),
        )
        for slot in slots
    ]


async def list_alternative_slots(tx: Transaction, *, requested_pitch: Pitch, starts_at: datetime) -> list[FreeSlot]:
    """List the venue's free slots nearest to starts_at. A pitch of the same size wins a tie."""
    venue = requested_pitch.venue
    local_date = get_local_date(starts_at, venue.timezone)
    candidates = [
        (pitch, slot)
        for pitch in await tx.session.scalars(select_pitches(venue.id))
        for day in (local_date - ONE_DAY, local_date, local_date + ONE_DAY)
        for slot in list_bookable_slots(venue, pitch.slot_minutes, day, tx.now)
    ]
    free_slots = [
        build_free_slot(pitch, slot, venue.timezone) for pitch, slot in await filter_free_slots(tx, candidates)
    ]
    free_slots.sort(key=lambda slot: (abs(slot.starts_at - starts_at), slot.pitch.size != requested_pitch.size))
    return free_slots[:ALTERNATIVE_COUNT]
