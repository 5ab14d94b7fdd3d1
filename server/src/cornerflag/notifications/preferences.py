"""The user's switch for each kind of notification."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, delete, exists, select
from sqlalchemy.dialects.postgresql import insert

from cornerflag.core.database import Transaction
from cornerflag.models.notification import DisabledNotificationKind, NotificationKind
from cornerflag.notifications.schemas import NotificationPreferencesResponse


def is_kind_enabled(
    user_id: SQLColumnExpression[UUID], kind: SQLColumnExpression[NotificationKind] | NotificationKind
) -> ColumnElement[bool]:
    return ~exists().where(DisabledNotificationKind.user_id == user_id, DisabledNotificationKind.kind == kind)


async def get_preferences(tx: Transaction, *, user_id: UUID) -> NotificationPreferencesResponse:
    kinds = await tx.session.scalars(select(DisabledNotificationKind.kind).filter_by(user_id=user_id))
    return NotificationPreferencesResponse(disabled_kinds=sorted(kinds))


async def set_preference(tx: Transaction, *, user_id: UUID, kind: NotificationKind, is_enabled: bool) -> None:
    if is_enabled:
        await tx.session.execute(delete(DisabledNotificationKind).filter_by(user_id=user_id, kind=kind))
    else:
        await tx.session.execute(
            insert(DisabledNotificationKind).values(user_id=user_id, kind=kind).on_conflict_do_nothing()
        )
    tx.publish_user_change([user_id], "reminders", "events", "home")
