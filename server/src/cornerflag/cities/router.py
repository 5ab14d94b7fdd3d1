from typing import Annotated

from fastapi import APIRouter, Query

from cornerflag.access.current_user import CurrentUser
from cornerflag.cities import service
from cornerflag.core.database import RequestTransaction
from cornerflag.core.pagination import MAX_PAGE_SIZE, Page, PageQuery
from cornerflag.core.schemas import CityId, SearchText
from cornerflag.summaries import CitySummary, VenueSummary

router = APIRouter(tags=["cities"])


@router.get("/cities")
async def search_cities(
    tx: RequestTransaction, query: SearchText = "", limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = 20
) -> Page[CitySummary]:
    cities = await service.search_cities(tx, query=query, limit=limit)
    return Page(items=[CitySummary.model_validate(city) for city in cities])


@router.get("/cities/{city_id}/venues")
async def list_city_venues(
    tx: RequestTransaction, _current_user: CurrentUser, city_id: CityId, page: PageQuery
) -> Page[VenueSummary]:
    return await service.list_city_venues(tx, city_id=city_id, page=page)
