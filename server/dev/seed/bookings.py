"""Seeds online bookings, a weekly phone booking and a weekly closure."""

from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import contains_eager

from cornerflag.core.database import Transaction
from cornerflag.events.booking_sync import sync_booking_event
from cornerflag.models.booking import Booking, BookingKind, BookingStatus
from cornerflag.models.payment import Payment, PaymentStatus
from cornerflag.models.venue import Pitch, Venue
from cornerflag.venue_admin.schemas import ManualBookingRequest
from cornerflag.venue_admin.service import create_manual_bookings
from cornerflag.venues.slots import TimeRange, build_time_range, calculate_slot_price, generate_slots, get_local_date
from dev.seed.community import Community
from dev.seed.venues import LOGIN_VENUE_COUNT, MONTEVIDEO_VENUES

PEAK_HOURS = range(18, 22)
PEAK_OCCUPANCY = 0.45
OFF_PEAK_OCCUPANCY = 0.12
LOGIN_VENUE_NAMES = [seed.name for seed in MONTEVIDEO_VENUES[:LOGIN_VENUE_COUNT]]


def build_booking_row(pitch: Pitch, slot: TimeRange, user_id: UUID, team_id: UUID | None = None) -> dict[str, Any]:
    return {
        "id": uuid4(),
        "pitch_id": pitch.id,
        "user_id": user_id,
        "team_id": team_id,
        "starts_at": slot.starts_at,
        "ends_at": slot.ends_at,
        "status": BookingStatus.PAID,
        "amount": calculate_slot_price(pitch, slot.starts_at, pitch.venue.timezone),
        "currency": pitch.currency,
    }


async def insert_paid_bookings(tx: Transaction, rows: list[dict[str, Any]]) -> None:
    """Insert the rows whose slot is free, each with a captured payment."""
    booking_ids = await tx.session.scalars(insert(Booking).on_conflict_do_nothing().returning(Booking.id), rows)
    payment = {"status": PaymentStatus.CAPTURED, "card_brand": "Visa", "card_last4": "4242"}
    await tx.session.execute(
        insert(Payment),
        [{**payment, "booking_id": booking_id, "intent_id": f"intent_{booking_id}"} for booking_id in booking_ids],
    )


async def seed_login_bookings(tx: Transaction, community: Community, pitch: Pitch) -> None:
    today = get_local_date(tx.now, pitch.venue.timezone)
    team_id = community.montevideo_teams[0].id
    for role, day_offset, booking_team_id in [("player", -6, None), ("player", 5, None), ("manager", 9, team_id)]:
        slot = build_time_range(today + timedelta(days=day_offset), "19:00", "20:00", pitch.venue.timezone)
        row = build_booking_row(pitch, slot, community.logins[role].id, booking_team_id)
        await insert_paid_bookings(tx, [row])
        await sync_booking_event(tx, booking_id=row["id"])

    for kind, start_time, end_time, note in [
        (BookingKind.PHONE, "21:00", "22:00", "Los del Banco (Rubén)"),
        (BookingKind.CLOSURE, "13:00", "15:00", "Turf maintenance"),
    ]:
        request = ManualBookingRequest(
            kind=kind, date=today, start_time=start_time, end_time=end_time, week_count=8, note=note
        )
        await create_manual_bookings(tx, pitch=pitch, request=request)


async def seed_bookings(tx: Transaction, community: Community) -> None:
    statement = select(Pitch).join(Pitch.venue).options(contains_eager(Pitch.venue)).order_by(Venue.name, Pitch.name)
    pitches = list(await tx.session.scalars(statement))
    login_pitch = next(pitch for pitch in pitches if pitch.venue.name == LOGIN_VENUE_NAMES[0])
    await seed_login_bookings(tx, community, login_pitch)

    players = [user for squad in community.squads.values() for user in squad if user not in community.logins.values()]
    rows = []
    for pitch in pitches:
        venue = pitch.venue
        today = get_local_date(tx.now, venue.timezone)
        player_ids = [player.id for player in players if player.city_id == venue.city_id]
        for day_offset in range(-35 if venue.name in LOGIN_VENUE_NAMES else 0, 8):
            for slot in generate_slots(venue, pitch.slot_minutes, today + timedelta(days=day_offset)):
                is_peak = slot.starts_at.astimezone(ZoneInfo(venue.timezone)).hour in PEAK_HOURS
                if community.random.random() < (PEAK_OCCUPANCY if is_peak else OFF_PEAK_OCCUPANCY):
                    rows.append(build_booking_row(pitch, slot, community.random.choice(player_ids)))
    await insert_paid_bookings(tx, rows)
