"""Reads a venue's schedule and revenue for its operators."""

from calendar import monthrange
from datetime import date
from uuid import UUID

from sqlalchemy import Date, Select, and_, case, cast, func, select

from cornerflag.access.visibility import PLAYER_ACCESS
from cornerflag.bookings.queries import format_reference
from cornerflag.core.database import Transaction
from cornerflag.core.pagination import MAX_PAGE_SIZE
from cornerflag.core.parameters import VENUE_ID, match_bound_ids
from cornerflag.models.booking import Booking, BookingKind, BookingStatus
from cornerflag.models.team import Team
from cornerflag.models.user import User
from cornerflag.models.venue import Pitch, Venue
from cornerflag.summaries import build_player_summary
from cornerflag.venue_admin.schemas import (
    DailyRevenue,
    RevenueResponse,
    RevenueTotal,
    VenueBooking,
    VenueScheduleResponse,
)
from cornerflag.venue_search.availability import IS_OCCUPYING_BOOKING, build_free_slots, filter_free_slots
from cornerflag.venue_search.service import list_matching_slots
from cornerflag.venues.queries import list_pitches
from cornerflag.venues.schemas import PitchSummary
from cornerflag.venues.slots import TimeRange, build_day_range, is_within_opening_hours, list_opening_ranges

IS_SOLD_BOOKING = and_(Booking.status == BookingStatus.PAID, Booking.kind != BookingKind.CLOSURE)
VENUE_BOOKINGS = (
    select(Booking, Pitch, User, PLAYER_ACCESS, select(Team.name).where(Team.id == Booking.team_id).scalar_subquery())
    .join(Pitch, Pitch.id == Booking.pitch_id)
    .outerjoin(User, User.id == Booking.user_id)
    .where(Pitch.venue_id == VENUE_ID)
    .order_by(Booking.starts_at, Pitch.name)
)
SCHEDULE_QUERY = VENUE_BOOKINGS.where(IS_OCCUPYING_BOOKING)
SELECTED_BOOKING_QUERY = VENUE_BOOKINGS.where(match_bound_ids(Booking.id, "booking_ids"))


async def list_venue_bookings(
    tx: Transaction, statement: Select[Booking, Pitch, User, int, str], **parameters: object
) -> list[VenueBooking]:
    """statement is VENUE_BOOKINGS with further conditions."""
    rows = await tx.session.execute(statement, parameters)
    return [
        VenueBooking(
            id=booking.id,
            reference=format_reference(booking),
            kind=booking.kind,
            status=booking.status,
            pitch=PitchSummary.model_validate(pitch),
            starts_at=booking.starts_at,
            ends_at=booking.ends_at,
            amount=booking.amount,
            currency=booking.currency,
            player=build_player_summary(user, access) if user else None,
            team_name=team_name,
            note=booking.note,
            is_weekly=booking.series_id is not None,
        )
        for booking, pitch, user, access, team_name in rows
    ]


async def get_venue_schedule(tx: Transaction, *, venue: Venue, day: date, viewer_id: UUID) -> VenueScheduleResponse:
    """Return the bookings and free slots of a local day, extended to a closing time past midnight."""
    day_range = build_day_range(day, venue.timezone)
    ends_at = max(time_range.ends_at for time_range in [day_range, *list_opening_ranges(venue, day)])
    pitches = await list_pitches(tx, venue_ids=[venue.id])
    bookings = await list_venue_bookings(
        tx,
        SCHEDULE_QUERY,
        venue_id=venue.id,
        pitch_ids=[pitch.id for pitch in pitches],
        range_start=day_range.starts_at,
        range_end=ends_at,
        now=tx.now,
        viewer_id=viewer_id,
    )
    free_slots = await filter_free_slots(tx, list_matching_slots(venue, pitches, day, None, tx.now))
    return VenueScheduleResponse(bookings=bookings, free_slots=build_free_slots(free_slots, venue.timezone))


async def list_bookings_outside_hours(tx: Transaction, *, venue: Venue, viewer_id: UUID) -> list[VenueBooking]:
    """List the first MAX_PAGE_SIZE upcoming bookings that the current opening hours do not cover."""
    rows = await tx.session.execute(
        select(Booking.id, Booking.starts_at, Booking.ends_at)
        .join(Booking.pitch)
        .where(Pitch.venue_id == venue.id, Booking.ends_at > tx.now, IS_SOLD_BOOKING)
        .order_by(Booking.starts_at)
    )
    booking_ids = [
        booking_id
        for booking_id, starts_at, ends_at in rows
        if not is_within_opening_hours(venue, TimeRange(starts_at, ends_at))
    ]
    return await list_venue_bookings(
        tx, SELECTED_BOOKING_QUERY, venue_id=venue.id, booking_ids=booking_ids[:MAX_PAGE_SIZE], viewer_id=viewer_id
    )


async def calculate_monthly_revenue(tx: Transaction, *, venue: Venue, day: date) -> RevenueResponse:
    """Sum the online and phone bookings of the month that contains day, by their local start date."""
    last_day = day.replace(day=monthrange(day.year, day.month)[1])
    month_start = build_day_range(day.replace(day=1), venue.timezone).starts_at
    month_end = build_day_range(last_day, venue.timezone).ends_at
    local_date = cast(func.timezone(Venue.timezone, Booking.starts_at), Date)
    amount = func.sum(Booking.amount)
    # Multiplying by 0 keeps the currency's decimals in a total of zero.
    online_amount = func.sum(Booking.amount * case((Booking.kind == BookingKind.ONLINE, 1), else_=0))
    result = await tx.session.execute(
        select(
            Booking.currency,
            local_date.label("date"),
            amount.label("amount"),
            online_amount.label("online_amount"),
            (amount - online_amount).label("phone_amount"),
            func.count().label("booking_count"),
        )
        .join(Booking.pitch)
        .join(Pitch.venue)
        .where(Venue.id == venue.id, IS_SOLD_BOOKING)
        # The condition on ends_at selects the index.
        .where(Booking.ends_at > month_start, Booking.starts_at >= month_start, Booking.starts_at < month_end)
        .group_by(Booking.currency, func.rollup(local_date))
        .order_by(local_date, Booking.currency)
    )
    rows = result.all()
    return RevenueResponse(
        totals=[RevenueTotal.model_validate(row) for row in rows if row.date is None],
        days=[DailyRevenue.model_validate(row) for row in rows if row.date is not None],
    )
