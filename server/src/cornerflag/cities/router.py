from fastapi import APIRouter

from cornerflag.access.current_user import CurrentUser
from cornerflag.cities import service
from cornerflag.core.database import RequestTransaction
from cornerflag.core.pagination import Page, PageQuery
from cornerflag.core.schemas import CityId, SearchText
from cornerflag.summaries import CitySummary, VenueSummary

router = APIRouter(tags=["cities"])


@router.get("/cities")
async def search_cities(tx: RequestTransaction, page: PageQuery, query: SearchText = "") -> Page[CitySummary]:
    return await service.search_cities(tx, query=query, page=page)


@router.get("/cities/{city_id}/venues")
async def list_city_venues(
    tx: RequestTransaction, _current_user: CurrentUser, city_id: CityId, page: PageQuery
) -> Page[VenueSummary]:
    return await service.list_city_venues(tx, city_id=city_id, page=page)
