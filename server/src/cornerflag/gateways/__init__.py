"""Everything outside the process that an entry point hands to create_app."""

from dataclasses import dataclass

from cornerflag.core.clock import Clock
from cornerflag.core.sockets import SocketServer
from cornerflag.gateways.mail import MailGateway
from cornerflag.gateways.payment import PaymentGateway
from cornerflag.gateways.push import PushGateway


@dataclass(frozen=True)
class Gateways:
    clock: Clock
    socket_server: SocketServer
    mail: MailGateway
    push: PushGateway
    # None when no card processor is configured, which disables online booking.
    payment: PaymentGateway | None
