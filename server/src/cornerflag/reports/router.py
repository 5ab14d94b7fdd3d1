from fastapi import APIRouter

from cornerflag.access.current_user import CurrentUser
from cornerflag.core.database import RequestTransaction
from cornerflag.reports import service
from cornerflag.reports.schemas import ReportRequest, ReportResponse

router = APIRouter(tags=["reports"])


@router.post("/reports", status_code=201)
async def create_report(tx: RequestTransaction, current_user: CurrentUser, body: ReportRequest) -> ReportResponse:
    return ReportResponse.model_validate(await service.create_report(tx, reporter_id=current_user.id, request=body))
