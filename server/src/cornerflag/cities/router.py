from typing import Annotated

from fastapi import APIRouter, Query

from cornerflag.cities import service
from cornerflag.core.database import RequestTransaction
from cornerflag.core.pagination import MAX_PAGE_SIZE, Page
from cornerflag.core.schemas import SearchText
from cornerflag.summaries import CitySummary

router = APIRouter(tags=["cities"])


@router.get("/cities")
async def search_cities(
    tx: RequestTransaction, query: SearchText = "", limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = 20
) -> Page[CitySummary]:
    cities = await service.search_cities(tx, query=query, limit=limit)
    return Page(items=[CitySummary.model_validate(city) for city in cities])
