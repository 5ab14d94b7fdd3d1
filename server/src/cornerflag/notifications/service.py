"""Queues notifications and mail in the caller's transaction. The jobs deliver them."""

from collections.abc import Iterable, Sequence
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Text, Uuid, func, literal, select
from sqlalchemy.dialects.postgresql import insert

from cornerflag.core.database import Transaction
from cornerflag.models.notification import Notification, NotificationKind, OutboundMail
from cornerflag.notifications.schemas import NotificationContent


async def insert_notifications(
    tx: Transaction, notifications: Sequence[tuple[UUID, NotificationContent]], *, actor_id: UUID | None = None
) -> None:
    """Insert (user_id, content) pairs in one statement. A content id that already exists is skipped."""
    user_ids, contents = zip(*notifications, strict=True)
    arrays = {
        "id": literal([content.id for content in contents], ARRAY(Uuid)),
        "user_id": literal(list(user_ids), ARRAY(Uuid)),
        "kind": literal([content.kind.value for content in contents], ARRAY(Text)),
        "title": literal([content.title for content in contents], ARRAY(Text)),
        "body": literal([content.body for content in contents], ARRAY(Text)),
        "link": literal([content.link for content in contents], ARRAY(Text)),
        "answer_event_id": literal([content.answer_event_id for content in contents], ARRAY(Uuid)),
    }
    rows = select(*map(func.unnest, arrays.values()), literal(tx.now), literal(actor_id, Uuid))
    await tx.session.execute(
        insert(Notification).from_select([*arrays, "created_at", "actor_id"], rows).on_conflict_do_nothing()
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
        await tx.session.execute(insert(OutboundMail), rows)
