"""City lookup and search."""

from sqlalchemy import case, func, select

from cornerflag.core.database import Transaction
from cornerflag.core.errors import InvalidInputError
from cornerflag.core.pagination import Page, PageRequest, fetch_page
from cornerflag.models.city import City, CityName
from cornerflag.models.venue import Venue
from cornerflag.summaries import CitySummary, VenueSummary

EXACT_MATCH_WEIGHT = 50


async def get_city(tx: Transaction, *, city_id: int) -> City:
    """Raises InvalidInputError for the `cityId` field if the city does not exist."""
    city = await tx.session.get(City, city_id)
    if city is None:
        raise InvalidInputError("cityId", f"city {city_id} does not exist")
    return city


async def search_cities(tx: Transaction, *, query: str, page: PageRequest) -> Page[CitySummary]:
    """Match a normalised query against every spelling. Text after a comma prefers that country."""
    name, _, country = (part.strip() for part in query.partition(","))
    if not name:
        return Page(items=[])
    score = func.max(CityName.search_weight * case((CityName.search_name == name, EXACT_MATCH_WEIGHT), else_=1))
    # A range, unlike LIKE, uses the index in a prepared statement. Search names are ASCII.
    matches = (
        select(CityName.city_id, score.label("score"))
        .where(CityName.search_name >= name, CityName.search_name < f"{name}\x7f")
        .group_by(CityName.city_id)
        .subquery()
    )
    is_in_country = City.region_name.icontains(country, autoescape=True) | (City.country_code == country.upper())
    statement = select(City).join(matches, matches.c.city_id == City.id)
    rows, next_cursor = await fetch_page(
        tx.session, statement, order_by=[case((is_in_country, 0), else_=1), -matches.c.score, City.id], page=page
    )
    return Page(items=[CitySummary.model_validate(city) for (city,) in rows], next_cursor=next_cursor)


async def list_city_venues(tx: Transaction, *, city_id: int, page: PageRequest) -> Page[VenueSummary]:
    statement = select(Venue).where(Venue.city_id == city_id, Venue.closed_at.is_(None))
    rows, next_cursor = await fetch_page(tx.session, statement, order_by=[Venue.name, Venue.id], page=page)
    return Page(items=[VenueSummary.model_validate(venue) for (venue,) in rows], next_cursor=next_cursor)
