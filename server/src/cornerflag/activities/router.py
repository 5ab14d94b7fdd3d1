from uuid import UUID

from fastapi import APIRouter

from cornerflag.access.current_user import CurrentUser
from cornerflag.activities import service
from cornerflag.activities.schemas import ActivityRequest, ActivityResponse
from cornerflag.core.database import RequestTransaction
from cornerflag.core.pagination import Page, PageQuery

router = APIRouter(tags=["activities"])


@router.put("/activities/{activity_id}")
async def save_activity(
    tx: RequestTransaction, current_user: CurrentUser, activity_id: UUID, body: ActivityRequest
) -> ActivityResponse:
    activity = await service.save_activity(tx, activity_id=activity_id, user_id=current_user.id, request=body)
    return ActivityResponse.model_validate(activity)


@router.get("/me/activities")
async def list_activities(tx: RequestTransaction, current_user: CurrentUser, page: PageQuery) -> Page[ActivityResponse]:
    return await service.list_activities(tx, user_id=current_user.id, page=page)
