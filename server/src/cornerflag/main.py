"""The production wiring."""

from fastapi import FastAPI

from cornerflag.app import create_app
from cornerflag.core.clock import SystemClock
from cornerflag.core.logging import configure_logging
from cornerflag.core.settings import Settings
from cornerflag.core.sockets import create_socket_server
from cornerflag.gateways import Gateways
from cornerflag.gateways.mail import SmtpMailGateway
from cornerflag.gateways.payment import PaymentGateway
from cornerflag.gateways.push import SocketPushGateway
from cornerflag.gateways.stripe_payment import StripePaymentGateway


def create_payment_gateway(settings: Settings) -> PaymentGateway | None:
    if not (settings.stripe_secret_key and settings.stripe_publishable_key):
        return None
    return StripePaymentGateway(
        secret_key=settings.stripe_secret_key.get_secret_value(), public_key=settings.stripe_publishable_key
    )


def create_production_gateways(settings: Settings) -> Gateways:
    socket_server = create_socket_server(settings.redis_url)
    return Gateways(
        clock=SystemClock(),
        socket_server=socket_server,
        mail=SmtpMailGateway(settings),
        push=SocketPushGateway(socket_server),
        payment=create_payment_gateway(settings),
    )


def create_production_app() -> FastAPI:
    configure_logging()
    settings = Settings()
    return create_app(settings, create_production_gateways(settings))
