"""A user's list of notifications and its unread count."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, bindparam, func, select, update

from cornerflag.core.database import Transaction
from cornerflag.core.pagination import Page, PageRequest, fetch_page
from cornerflag.core.parameters import NOW, VIEWER_ID, IdExpression
from cornerflag.models.notification import Notification
from cornerflag.notifications.schemas import NotificationResponse

IS_UNREAD = Notification.read_at.is_(None)
MARK_LINK_READ = (
    update(Notification)
    .where(Notification.user_id == VIEWER_ID, IS_UNREAD, Notification.link == bindparam("opened_link"))
    .values(read_at=NOW)
    .returning(Notification.id)
    .execution_options(synchronize_session=False)
)


def select_unread_count(user_id: IdExpression) -> Select[int]:
    return select(func.count()).where(Notification.user_id == user_id, IS_UNREAD)


async def list_notifications(tx: Transaction, *, user_id: UUID, page: PageRequest) -> Page[NotificationResponse]:
    rows, next_cursor = await fetch_page(
        tx.session,
        select(Notification).where(Notification.user_id == user_id),
        order_by=[Notification.created_at, Notification.id],
        page=page,
        descending=True,
    )
    return Page(items=[NotificationResponse.model_validate(row[0]) for row in rows], next_cursor=next_cursor)


async def mark_notifications_read(tx: Transaction, *, user_id: UUID, created_until: datetime) -> None:
    await tx.session.execute(
        update(Notification)
        .where(Notification.user_id == user_id, IS_UNREAD, Notification.created_at <= created_until)
        .values(read_at=tx.now)
    )
    tx.publish_user_change([user_id], "notifications", "home")


async def mark_link_notifications_read(tx: Transaction, *, user_id: UUID, link: str) -> None:
    """Mark the notifications that lead to link as read, for a user who has opened it another way."""
    if await tx.session.scalar(MARK_LINK_READ, {"viewer_id": user_id, "opened_link": link, "now": tx.now}):
        tx.publish_user_change([user_id], "notifications", "home")
