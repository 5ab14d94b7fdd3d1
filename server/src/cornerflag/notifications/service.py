"""Queues notifications and mail in the caller's transaction. The jobs deliver them."""

from collections.abc import Iterable, Sequence
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Text, Uuid, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert

from cornerflag.core.database import Transaction
from cornerflag.core.parameters import NOW, bind_id
from cornerflag.models.notification import Notification, NotificationKind, OutboundMail
from cornerflag.notifications.schemas import NotificationContent

CONTENT_TYPES = {"id": Uuid, "kind": Text, "title": Text, "body": Text, "link": Text, "answer_event_id": Uuid}
# One array parameter per column, so that any number of rows shares one prepared statement.
NOTIFICATION_ROWS = select(
    *(func.unnest(bindparam(f"{name}_values", type_=ARRAY(item_type))) for name, item_type in CONTENT_TYPES.items()),
    func.unnest(bindparam("user_ids", type_=ARRAY(Uuid))),
    NOW,
    bind_id("acting_user_id"),
)
INSERT_NOTIFICATIONS = (
    insert(Notification)
    .from_select([*CONTENT_TYPES, "user_id", "created_at", "actor_id"], NOTIFICATION_ROWS)
    .on_conflict_do_nothing()
    .execution_options(dml_strategy="raw")
)
INSERT_MAIL = insert(OutboundMail).execution_options(dml_strategy="raw")


async def insert_notifications(
    tx: Transaction, notifications: Sequence[tuple[UUID, NotificationContent]], *, actor_id: UUID | None = None
) -> None:
    """Insert (user_id, content) pairs in one statement. A content id that already exists is skipped."""
    user_ids, contents = zip(*notifications, strict=True)
    parameters = {f"{name}_values": [getattr(content, name) for content in contents] for name in CONTENT_TYPES}
    await tx.session.execute(
        INSERT_NOTIFICATIONS, {**parameters, "user_ids": list(user_ids), "now": tx.now, "acting_user_id": actor_id}
    )


async def create_notifications(
    tx: Transaction,
    *,
    user_ids: Iterable[UUID],
    kind: NotificationKind,
    title: str,
    body: str,
    link: str,
    answer_event_id: UUID | None = None,
    actor_id: UUID | None = None,
) -> None:
    """Create one notification per user. link is the deep-link path to open, such as "teams/<id>".

    actor_id is the user whose name or words the text holds.
    """
    notifications = [
        (
            user_id,
            NotificationContent(
                id=uuid4(), kind=kind, title=title, body=body, link=link, answer_event_id=answer_event_id
            ),
        )
        for user_id in set(user_ids)
    ]
    if notifications:
        await insert_notifications(tx, notifications, actor_id=actor_id)


async def enqueue_mail(tx: Transaction, *, user_ids: Iterable[UUID], subject: str, body: str) -> None:
    """Queue one plain-text mail per user. The body is stored, so it must hold no secret."""
    rows = [
        {"user_id": user_id, "subject": subject, "body": body, "next_attempt_at": tx.now} for user_id in set(user_ids)
    ]
    if rows:
        await tx.session.execute(INSERT_MAIL, rows)
