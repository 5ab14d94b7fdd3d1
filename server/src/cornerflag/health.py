from typing import Literal

from fastapi import APIRouter
from sqlalchemy import text

from cornerflag.core.database import RequestTransaction
from cornerflag.core.schemas import ResponseModel

router = APIRouter(tags=["health"])


class HealthResponse(ResponseModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(tx: RequestTransaction) -> HealthResponse:
    await tx.session.execute(text("SELECT 1"))
    return HealthResponse(status="ok")
