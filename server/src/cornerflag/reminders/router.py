from fastapi import APIRouter

from cornerflag.access.current_user import CurrentUser
from cornerflag.core.database import RequestTransaction
from cornerflag.core.pagination import Page, PageQuery
from cornerflag.reminders.queries import list_reminders
from cornerflag.reminders.schemas import ReminderResponse

router = APIRouter(tags=["reminders"])


@router.get("/me/reminders")
async def list_my_reminders(
    tx: RequestTransaction, current_user: CurrentUser, page: PageQuery
) -> Page[ReminderResponse]:
    """Empty while the caller has reminders switched off."""
    return await list_reminders(tx, user_id=current_user.id, page=page)
