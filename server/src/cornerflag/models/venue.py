from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import TypedDict
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from cornerflag.models.base import Base, UuidPrimaryKey
from cornerflag.models.photo import build_photo_url


class Surface(StrEnum):
    ARTIFICIAL = "artificial"
    GRASS = "grass"
    HARD = "hard"


class Facility(StrEnum):
    FLOODLIGHTS = "floodlights"
    COVERED = "covered"
    CHANGING_ROOMS = "changingRooms"
    SHOWERS = "showers"
    PARKING = "parking"
    BAR = "bar"
    BARBECUE = "barbecue"
    EQUIPMENT_HIRE = "equipmentHire"


class OpeningPeriodJson(TypedDict):
    """Weekday 1 is Monday. Times are local "HH:MM", and an end at or before the start is on the next day."""

    weekday: int
    opens_at: str
    closes_at: str


class PeakPriceJson(TypedDict):
    """Weekdays and times are as in OpeningPeriodJson."""

    weekdays: list[int]
    starts_at: str
    ends_at: str
    price: str


class Venue(Base):
    __tablename__ = "venues"
    __table_args__ = (Index(None, "lat", "lng"),)

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    address: Mapped[str] = mapped_column(server_default="")
    city_id: Mapped[int] = mapped_column(ForeignKey("cities.id"), index=True)
    lat: Mapped[float]
    lng: Mapped[float]
    timezone: Mapped[str]
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("photos.id", ondelete="SET NULL"), index=True)
    surface: Mapped[Surface | None]
    facilities: Mapped[list[Facility]] = mapped_column(JSONB, default=list)
    open_hours: Mapped[list[OpeningPeriodJson]] = mapped_column(JSONB, default=list)
    closed_at: Mapped[datetime | None]

    @property
    def photo_url(self) -> str | None:
        return build_photo_url(self.photo_id)


class VenueOperator(Base):
    __tablename__ = "venue_operators"

    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venues.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)


class Pitch(Base):
    __tablename__ = "pitches"
    __table_args__ = (
        CheckConstraint("size IN (5, 7, 11)", name="size"),
        CheckConstraint("slot_minutes BETWEEN 30 AND 180", name="slot_minutes"),
        CheckConstraint("price_per_slot > 0", name="positive_price"),
    )

    id: Mapped[UuidPrimaryKey]
    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venues.id"), index=True)
    name: Mapped[str]
    # Players per side.
    size: Mapped[int]
    slot_minutes: Mapped[int]
    # Every amount is stored with its currency's number of decimals.
    price_per_slot: Mapped[Decimal]
    currency: Mapped[str]
    peak_prices: Mapped[list[PeakPriceJson]] = mapped_column(JSONB, default=list)
    removed_at: Mapped[datetime | None]

    venue: Mapped[Venue] = relationship(lazy="raise")
