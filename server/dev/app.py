"""The application with its development stand-ins."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from cornerflag.app import create_app
from cornerflag.core.settings import Settings
from cornerflag.core.sockets import create_socket_server
from cornerflag.gateways import Gateways
from cornerflag.gateways.mail import SmtpMailGateway
from cornerflag.gateways.push import SocketPushGateway
from dev.clock import AdjustableClock
from dev.payment import DevPaymentGateway, create_payment_router
from dev.push import LoggingPushGateway
from dev.router import create_dev_router
from dev.smtp_sink import SmtpSink


def create_dev_app(settings: Settings, clock: AdjustableClock, smtp_sink: SmtpSink) -> FastAPI:
    socket_server = create_socket_server(settings.redis_url)
    payment_gateway = DevPaymentGateway()
    gateways = Gateways(
        clock=clock,
        socket_server=socket_server,
        mail=SmtpMailGateway(settings),
        push=LoggingPushGateway(SocketPushGateway(socket_server)),
        payment=payment_gateway,
    )
    app = create_app(settings, gateways)
    app.include_router(create_dev_router(clock, smtp_sink))
    app.include_router(create_payment_router(payment_gateway))
    # The browser preview is served from another port.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
