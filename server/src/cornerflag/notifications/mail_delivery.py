"""Hands queued mail to the MailGateway, and retries with backoff."""

from datetime import datetime, timedelta

import structlog
from sqlalchemy import select

from cornerflag.core.database import Transaction
from cornerflag.core.parameters import bind_instant
from cornerflag.gateways.mail import Mail, MailDeliveryError, MailGateway
from cornerflag.models.notification import OutboundMail
from cornerflag.models.user import User

logger = structlog.get_logger()

RETRY_DELAY_STEP = timedelta(seconds=15)
MAX_RETRY_DELAY = timedelta(minutes=5)
# About a week at MAX_RETRY_DELAY.
MAX_ATTEMPT_COUNT = 2000

NEXT_MAIL_QUERY = (
    select(OutboundMail, User.email)
    .join(User, User.id == OutboundMail.user_id)
    .where(OutboundMail.next_attempt_at <= bind_instant("due_at"))
    .order_by(OutboundMail.next_attempt_at)
    .limit(1)
    .with_for_update(of=OutboundMail, skip_locked=True)
)


async def send_next_mail(tx: Transaction, mail_gateway: MailGateway, *, due_at: datetime) -> bool:
    """Attempt one mail that was due by due_at, and return whether there was one."""
    row = (await tx.session.execute(NEXT_MAIL_QUERY, {"due_at": due_at})).one_or_none()
    if row is None:
        return False
    mail, recipient = row
    try:
        # A deleted user has no address.
        if recipient:
            await mail_gateway.send(Mail(recipient, mail.subject, mail.body))
    except MailDeliveryError as error:
        mail.attempt_count += 1
        logger.warning(
            "mail_delivery_failed", mail_id=str(mail.id), attempt_count=mail.attempt_count, detail=error.detail
        )
        if mail.attempt_count < MAX_ATTEMPT_COUNT:
            mail.next_attempt_at = tx.now + min(RETRY_DELAY_STEP * mail.attempt_count, MAX_RETRY_DELAY)
            return True
    await tx.session.delete(mail)
    return True
