from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from cornerflag.models.base import Base, UuidPrimaryKey


class Venue(Base):
    __tablename__ = "venues"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    city_id: Mapped[int] = mapped_column(ForeignKey("cities.id"), index=True)
    lat: Mapped[float]
    lng: Mapped[float]
    timezone: Mapped[str]
    closed_at: Mapped[datetime | None]


class VenueOperator(Base):
    __tablename__ = "venue_operators"

    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venues.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)


class Pitch(Base):
    __tablename__ = "pitches"

    id: Mapped[UuidPrimaryKey]
    venue_id: Mapped[UUID] = mapped_column(ForeignKey("venues.id"), index=True)
    name: Mapped[str]
