"""Hands queued notifications to the PushGateway."""

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from sqlalchemy import select, update

from cornerflag.core.database import Transaction
from cornerflag.core.parameters import match_ids
from cornerflag.gateways.push import PushGateway
from cornerflag.models.notification import Notification
from cornerflag.notifications.preferences import is_kind_enabled
from cornerflag.notifications.schemas import NotificationContent

PUSH_BATCH_SIZE = 2000
PAYLOAD_KEYS = [to_camel(name) for name in NotificationContent.model_fields]

UNDELIVERED_QUERY = (
    select(
        *Notification.__table__.c["user_id", *NotificationContent.model_fields],
        is_kind_enabled(Notification.user_id, Notification.kind),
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
    muted_user_ids = []
    for user_id, *content, is_enabled in rows:
        if is_enabled:
            await push_gateway.send(user_id, to_jsonable_python(dict(zip(PAYLOAD_KEYS, content, strict=True))))
        else:
            muted_user_ids.append(user_id)
    # An app refetches these by itself when it receives a push.
    tx.publish_user_change(muted_user_ids, "notifications", "home")
    await tx.session.execute(
        update(Notification).where(match_ids(Notification.id, (row.id for row in rows))).values(delivered_at=tx.now),
        execution_options={"synchronize_session": False},
    )
    return len(rows)
