from typing import Annotated
from uuid import UUID

from pydantic import Field

from cornerflag.core.schemas import RequestModel, ResponseModel
from cornerflag.models.report import ReportReason, ReportTargetType


class ReportRequest(RequestModel):
    target_type: ReportTargetType
    target_id: UUID
    reason: ReportReason
    details: Annotated[str, Field(max_length=1000)] = ""


class ReportResponse(ResponseModel):
    id: UUID
