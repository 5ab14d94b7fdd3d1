from fastapi import APIRouter

from cornerflag.access.current_user import CurrentUser
from cornerflag.core.database import RequestTransaction
from cornerflag.core.pagination import Page, PageQuery
from cornerflag.models.notification import NotificationKind
from cornerflag.notifications import inbox, preferences
from cornerflag.notifications.schemas import (
    MarkNotificationsReadRequest,
    NotificationPreferenceRequest,
    NotificationPreferencesResponse,
    NotificationResponse,
)

router = APIRouter(tags=["notifications"])


@router.get("/me/notifications")
async def list_my_notifications(
    tx: RequestTransaction, current_user: CurrentUser, page: PageQuery
) -> Page[NotificationResponse]:
    return await inbox.list_notifications(tx, user_id=current_user.id, page=page)


@router.post("/me/notifications/read", status_code=204)
async def mark_notifications_read(
    tx: RequestTransaction, current_user: CurrentUser, body: MarkNotificationsReadRequest
) -> None:
    await inbox.mark_notifications_read(tx, user_id=current_user.id, created_until=body.created_until)


@router.get("/me/notification-preferences")
async def get_notification_preferences(
    tx: RequestTransaction, current_user: CurrentUser
) -> NotificationPreferencesResponse:
    return await preferences.get_preferences(tx, user_id=current_user.id)


@router.put("/me/notification-preferences/{kind}", status_code=204)
async def set_notification_preference(
    tx: RequestTransaction, current_user: CurrentUser, kind: NotificationKind, body: NotificationPreferenceRequest
) -> None:
    await preferences.set_preference(tx, user_id=current_user.id, kind=kind, is_enabled=body.is_enabled)
