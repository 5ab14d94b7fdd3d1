from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from cornerflag.models.base import Base


class PaymentStatus(StrEnum):
    """CAPTURING, VOIDING and REFUNDING are committed before the gateway call, so that it can be repeated."""

    CREATED = "created"
    CAPTURING = "capturing"
    CAPTURED = "captured"
    VOIDING = "voiding"
    VOIDED = "voided"
    REFUNDING = "refunding"
    REFUNDED = "refunded"


class Payment(Base):
    """The card payment of an online booking. Its status changes only under the booking's row lock."""

    __tablename__ = "payments"
    __table_args__ = (Index("ix_payments_unsettled", "settle_at", postgresql_where=text("settle_at IS NOT NULL")),)

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), primary_key=True)
    intent_id: Mapped[str] = mapped_column(unique=True)
    status: Mapped[PaymentStatus]
    # When the settlement job next handles the payment. Null when no gateway call is outstanding.
    settle_at: Mapped[datetime | None]
    card_brand: Mapped[str | None]
    card_last4: Mapped[str | None]
