from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ColumnElement, ForeignKey, Index, and_, column, func, or_, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cornerflag.core.codes import generate_code
from cornerflag.core.parameters import InstantExpression
from cornerflag.models.base import Base, UuidPrimaryKey
from cornerflag.models.venue import Pitch


class BookingStatus(StrEnum):
    HELD = "held"
    PAID = "paid"
    CANCELLED = "cancelled"
    REFUNDED = "refunded"
    EXPIRED = "expired"


class BookingKind(StrEnum):
    """An operator enters phone bookings and closures. They have no user or payment, and start as `paid`."""

    ONLINE = "online"
    PHONE = "phone"
    CLOSURE = "closure"


class Booking(Base):
    __tablename__ = "bookings"
    __table_args__ = (
        ExcludeConstraint(
            ("pitch_id", "="),
            (func.tstzrange(column("starts_at"), column("ends_at")), "&&"),
            where=text("status IN ('held', 'paid')"),
            name="ex_bookings_overlap",
        ),
        # An empty range overlaps nothing, so it would pass the exclusion constraint.
        CheckConstraint("ends_at > starts_at", name="positive_duration"),
        CheckConstraint("(kind = 'online') = (user_id IS NOT NULL)", name="user_if_online"),
        Index(
            "uq_bookings_user_hold",
            "user_id",
            unique=True,
            postgresql_where=text("status = 'held' AND held_until IS NOT NULL"),
        ),
        Index("ix_bookings_held_until", "held_until", postgresql_where=text("held_until IS NOT NULL")),
        Index(None, "pitch_id", "ends_at"),
        Index(None, "user_id", "starts_at"),
    )

    id: Mapped[UuidPrimaryKey]
    reference: Mapped[str] = mapped_column(default=generate_code)
    kind: Mapped[BookingKind] = mapped_column(default=BookingKind.ONLINE)
    pitch_id: Mapped[UUID] = mapped_column(ForeignKey("pitches.id"))
    # Null unless kind is `online`, so a query by user never returns a phone booking or a closure.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    team_id: Mapped[UUID | None] = mapped_column(ForeignKey("teams.id", ondelete="SET NULL"))
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    status: Mapped[BookingStatus]
    amount: Mapped[Decimal]
    currency: Mapped[str]
    # Set only while a hold can expire. It is cleared when the capture begins, and when the hold ends.
    held_until: Mapped[datetime | None]
    # The customer of a phone booking, or the reason for a closure.
    note: Mapped[str] = mapped_column(server_default="")
    # Shared by the dates of a weekly phone booking or closure.
    series_id: Mapped[UUID | None]

    pitch: Mapped[Pitch] = relationship(lazy="raise")

    @property
    def customer_ids(self) -> list[UUID]:
        """The recipients of the booking's notices: its user, if it has one."""
        return [self.user_id] if self.user_id else []

    @property
    def is_capture_pending(self) -> bool:
        return self.status == BookingStatus.HELD and self.held_until is None

    def is_live_hold(self, now: datetime) -> bool:
        return self.held_until is not None and self.held_until > now

    def get_status(self, now: datetime) -> BookingStatus:
        """Return the status, counting a lapsed hold as expired before any job has stored that."""
        return BookingStatus.EXPIRED if self.held_until and self.held_until <= now else self.status


def build_is_active_booking(now: InstantExpression) -> ColumnElement[bool]:
    """Return the condition that a booking occupies its pitch."""
    return and_(
        Booking.status.in_([BookingStatus.HELD, BookingStatus.PAID]),
        or_(Booking.held_until.is_(None), Booking.held_until > now),
    )
