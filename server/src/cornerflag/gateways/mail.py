"""Outgoing mail."""

from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

import aiosmtplib

from cornerflag.core.errors import ServiceUnavailableError
from cornerflag.core.settings import Settings
from cornerflag.core.text import collapse_whitespace

SMTP_TIMEOUT_SECONDS = 10


class MailDeliveryError(ServiceUnavailableError):
    code = "mail_unavailable"


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class MailGateway(Protocol):
    async def send(self, mail: Mail) -> None:
        """Raises MailDeliveryError if the mail was not accepted."""


class SmtpMailGateway:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    async def send(self, mail: Mail) -> None:
        settings = self.settings
        message = EmailMessage()
        message["From"] = settings.mail_from
        message["To"] = mail.recipient
        message["Subject"] = collapse_whitespace(mail.subject)
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=parseaddr(settings.mail_from)[1].rpartition("@")[2])
        message.set_content(mail.body)
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
                use_tls=settings.smtp_use_tls,
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The cause is dropped because its text can contain the recipient's address.
            raise MailDeliveryError(f"SMTP delivery failed with {type(error).__name__}") from None
