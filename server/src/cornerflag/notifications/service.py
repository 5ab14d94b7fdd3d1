"""Queues notifications and mail in the caller's transaction. The jobs deliver them."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import insert

from cornerflag.core.database import Transaction
from cornerflag.models.notification import Notification, NotificationKind, OutboundMail


async def create_notifications(
    tx: Transaction,
    *,
    user_ids: Iterable[UUID],
    kind: NotificationKind,
    title: str,
    body: str,
    link: str,
    answer_event_id: UUID | None = None,
) -> None:
    """Create one notification per user. link is the deep-link path to open, such as "teams/<id>"."""
    content = {"kind": kind, "title": title, "body": body, "link": link, "answer_event_id": answer_event_id}
    rows = [{"user_id": user_id, "created_at": tx.now, **content} for user_id in set(user_ids)]
    if rows:
        await tx.session.execute(insert(Notification), rows)


async def enqueue_mail(tx: Transaction, *, user_ids: Iterable[UUID], subject: str, body: str) -> None:
    """Queue one plain-text mail per user. The body is stored, so it must hold no secret."""
    rows = [
        {"user_id": user_id, "subject": subject, "body": body, "next_attempt_at": tx.now} for user_id in set(user_ids)
    ]
    if rows:
        await tx.session.execute(insert(OutboundMail), rows)
