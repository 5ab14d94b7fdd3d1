"""An SMTP server on loopback that records mail instead of delivering it."""

import asyncio
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session

from cornerflag.gateways.mail import Mail


class SmtpSink:
    def __init__(self) -> None:
        self.mails: list[Mail] = []

    async def start(self, port: int = 0) -> int:
        """Listen on port, or on a free one if port is 0, and return the port."""
        self._server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost", enable_SMTPUTF8=True), "127.0.0.1", port
        )
        return int(self._server.sockets[0].getsockname()[1])

    def stop(self) -> None:
        self._server.close()

    # aiosmtpd requires this method name.
    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        self.mails.append(Mail(str(message["To"]), str(message["Subject"]), message.get_content()))
        return "250 OK"
