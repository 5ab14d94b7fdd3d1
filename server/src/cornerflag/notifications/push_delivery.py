"""Hands queued notifications to the PushGateway."""

from sqlalchemy import select, update

from cornerflag.core.database import Transaction
from cornerflag.gateways.push import PushGateway
from cornerflag.models.notification import Notification
from cornerflag.notifications.preferences import is_kind_enabled
from cornerflag.notifications.schemas import NotificationContent
from cornerflag.schedule.columns import match_ids

PUSH_BATCH_SIZE = 500

UNDELIVERED_QUERY = (
    select(
        *Notification.__table__.c["user_id", *NotificationContent.model_fields],
        is_kind_enabled(Notification.user_id, Notification.kind).label("is_enabled"),
    )
    .where(Notification.delivered_at.is_(None))
    .order_by(Notification.created_at)
    .limit(PUSH_BATCH_SIZE)
    .with_for_update(skip_locked=True)
)


async def push_notification_batch(tx: Transaction, push_gateway: PushGateway) -> int:
    """Deliver up to PUSH_BATCH_SIZE notifications, and return their number.

    The commit follows the sends, so a kill repeats the batch. Devices deduplicate by id.
    """
    rows = (await tx.session.execute(UNDELIVERED_QUERY)).all()
    if not rows:
        return 0
    for row in rows:
        if row.is_enabled:
            await push_gateway.send(
                row.user_id, NotificationContent.model_validate(row).model_dump(mode="json", by_alias=True)
            )
    # An app refetches these by itself when it receives a push.
    tx.publish_user_change((row.user_id for row in rows if not row.is_enabled), "notifications", "home")
    await tx.session.execute(
        update(Notification).where(match_ids(Notification.id, (row.id for row in rows))).values(delivered_at=tx.now),
        execution_options={"synchronize_session": False},
    )
    return len(rows)
