"""Combines a pitch's slots with its bookings."""

from collections import defaultdict
from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import and_, select

from cornerflag.core.database import Transaction
from cornerflag.core.parameters import NOW, bind_instant, match_bound_ids
from cornerflag.models.booking import Booking, BookingStatus, build_is_active_booking
from cornerflag.models.venue import Pitch
from cornerflag.venue_search.schemas import FreeSlot, SlotResponse, SlotStatus, TimeOfDay
from cornerflag.venues.queries import list_pitches
from cornerflag.venues.schemas import PitchSummary
from cornerflag.venues.slots import ONE_DAY, TimeRange, calculate_slot_price, get_local_date, list_bookable_slots

AFTERNOON_START_HOUR = 12
EVENING_START_HOUR = 17
ALTERNATIVE_COUNT = 3

# Each pitch's slots are in time order.
SlotsByPitch = dict[Pitch, list[TimeRange]]

IS_OCCUPYING_BOOKING = and_(
    match_bound_ids(Booking.pitch_id, "pitch_ids"),
    Booking.ends_at > bind_instant("range_start"),
    Booking.starts_at < bind_instant("range_end"),
    build_is_active_booking(NOW),
)
OCCUPIED_RANGE_QUERY = select(Booking.pitch_id, Booking.status, Booking.starts_at, Booking.ends_at).where(
    IS_OCCUPYING_BOOKING
)


def get_time_of_day(starts_at: datetime, day: date, timezone: str) -> TimeOfDay:
    """A slot past midnight belongs to the evening of the day on which its period opened."""
    local_start = starts_at.astimezone(ZoneInfo(timezone))
    if local_start.date() > day or local_start.hour >= EVENING_START_HOUR:
        return TimeOfDay.EVENING
    return TimeOfDay.AFTERNOON if local_start.hour >= AFTERNOON_START_HOUR else TimeOfDay.MORNING


async def list_occupied_ranges(
    tx: Transaction, slots_by_pitch: SlotsByPitch
) -> list[tuple[UUID, BookingStatus, TimeRange]]:
    """Return the pitch id, status and range of each active booking between the first slot and the last."""
    slot_lists = [slots for slots in slots_by_pitch.values() if slots]
    if not slot_lists:
        return []
    parameters = {
        "pitch_ids": [pitch.id for pitch in slots_by_pitch],
        "range_start": min(slots[0].starts_at for slots in slot_lists),
        "range_end": max(slots[-1].ends_at for slots in slot_lists),
        "now": tx.now,
    }
    rows = await tx.session.execute(OCCUPIED_RANGE_QUERY, parameters)
    return [(pitch_id, status, TimeRange(starts_at, ends_at)) for pitch_id, status, starts_at, ends_at in rows]


async def filter_free_slots(tx: Transaction, slots_by_pitch: SlotsByPitch) -> SlotsByPitch:
    """Omit the occupied slots, and the pitches that have no other."""
    slots_by_id = {pitch.id: slots for pitch, slots in slots_by_pitch.items()}
    for pitch_id, _, occupied_range in await list_occupied_ranges(tx, slots_by_pitch):
        slots_by_id[pitch_id] = [slot for slot in slots_by_id[pitch_id] if not slot.overlaps(occupied_range)]
    return {pitch: slots_by_id[pitch.id] for pitch in slots_by_pitch if slots_by_id[pitch.id]}


def build_free_slots(slots_by_pitch: SlotsByPitch, timezone: str) -> list[FreeSlot]:
    free_slots = []
    for pitch, slots in slots_by_pitch.items():
        summary = PitchSummary.model_validate(pitch)
        for starts_at, ends_at in slots:
            price = calculate_slot_price(pitch, starts_at, timezone)
            free_slots.append(
                FreeSlot(starts_at=starts_at, ends_at=ends_at, price=price, currency=pitch.currency, pitch=summary)
            )
    return free_slots


def get_slot_status(slot: TimeRange, ranges_by_status: dict[BookingStatus, list[TimeRange]]) -> SlotStatus:
    if slot.overlaps_any(ranges_by_status[BookingStatus.PAID]):
        return "booked"
    return "held" if slot.overlaps_any(ranges_by_status[BookingStatus.HELD]) else "free"


async def list_pitch_slots(tx: Transaction, *, pitch: Pitch, day: date) -> list[SlotResponse]:
    """List the slots that have not started, of the opening periods that begin on day."""
    slots = list_bookable_slots(pitch.venue, pitch.slot_minutes, day, tx.now)
    ranges_by_status: dict[BookingStatus, list[TimeRange]] = defaultdict(list)
    for _, status, occupied_range in await list_occupied_ranges(tx, {pitch: slots}):
        ranges_by_status[status].append(occupied_range)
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
    days = (local_date - ONE_DAY, local_date, local_date + ONE_DAY)
    candidates = {
        pitch: [slot for day in days for slot in list_bookable_slots(venue, pitch.slot_minutes, day, tx.now)]
        for pitch in await list_pitches(tx, venue_ids=[venue.id])
    }
    free_slots = build_free_slots(await filter_free_slots(tx, candidates), venue.timezone)
    free_slots.sort(key=lambda slot: (abs(slot.starts_at - starts_at), slot.pitch.size != requested_pitch.size))
    return free_slots[:ALTERNATIVE_COUNT]
