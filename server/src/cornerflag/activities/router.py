from uuid import UUID

from fastapi import APIRouter

from cornerflag.access.current_user import CurrentUser
from cornerflag.activities import queries, service
from cornerflag.activities.schemas import ActivityRequest, ActivityResponse, RecentFixture
from cornerflag.core.database import RequestTransaction
from cornerflag.core.pagination import Page, PageQuery

router = APIRouter(tags=["activities"])


@router.put("/activities/{activity_id}")
async def save_activity(
    tx: RequestTransaction, current_user: CurrentUser, activity_id: UUID, body: ActivityRequest
) -> ActivityResponse:
    activity = await service.save_activity(tx, activity_id=activity_id, user_id=current_user.id, request=body)
    [response] = await queries.build_activity_responses(tx, activities=[activity])
    return response


@router.delete("/activities/{activity_id}", status_code=204)
async def delete_activity(tx: RequestTransaction, current_user: CurrentUser, activity_id: UUID) -> None:
    await service.delete_activity(tx, activity_id=activity_id, user_id=current_user.id)


@router.get("/me/activities")
async def list_activities(tx: RequestTransaction, current_user: CurrentUser, page: PageQuery) -> Page[ActivityResponse]:
    return await queries.list_activities(tx, user_id=current_user.id, page=page)


@router.get("/me/recent-fixtures")
async def list_recent_fixtures(tx: RequestTransaction, current_user: CurrentUser) -> Page[RecentFixture]:
    return Page(items=await queries.list_recent_fixtures(tx, user_id=current_user.id))
