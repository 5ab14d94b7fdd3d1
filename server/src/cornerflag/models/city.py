from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from cornerflag.models.base import Base, SearchName


class City(Base):
    __tablename__ = "cities"

    # The GeoNames id.
    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    name: Mapped[str]
    country_code: Mapped[str]
    # The country, preceded by the state in the United States.
    region_name: Mapped[str]
    timezone: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]


class CityName(Base):
    """One searchable spelling of a city's name."""

    __tablename__ = "city_names"

    search_name: Mapped[SearchName] = mapped_column(primary_key=True)
    city_id: Mapped[int] = mapped_column(ForeignKey("cities.id"), primary_key=True)
    search_weight: Mapped[float]
