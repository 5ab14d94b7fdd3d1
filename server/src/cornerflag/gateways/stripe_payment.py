"""PaymentGateway on Stripe's PaymentIntents with manual capture."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from decimal import Decimal

import stripe

from cornerflag.gateways.payment import IntentStatus, PaymentIntent, PaymentTimeoutError, UnsupportedAmountError

REQUEST_TIMEOUT_SECONDS = 10

# Stripe's own exponents, which differ from ISO 4217: it takes ISK and UGX with two decimals.
ZERO_DECIMAL_CURRENCIES = frozenset(
    ["BIF", "CLP", "DJF", "GNF", "JPY", "KMF", "KRW", "MGA", "PYG", "RWF", "VND", "VUV", "XAF", "XOF", "XPF"]
)
THREE_DECIMAL_CURRENCIES = frozenset(["BHD", "JOD", "KWD", "OMR", "TND"])

INTENT_STATUSES = {
    "requires_capture": IntentStatus.AUTHORIZED,
    "succeeded": IntentStatus.CAPTURED,
    "canceled": IntentStatus.VOIDED,
}


def convert_to_minor_units(amount: Decimal, currency: str) -> int:
    if currency in ZERO_DECIMAL_CURRENCIES:
        return int(amount)
    return int(amount * (1000 if currency in THREE_DECIMAL_CURRENCIES else 100))


def parse_intent(intent: stripe.PaymentIntent) -> PaymentIntent:
    if intent.status == "processing":
        raise PaymentTimeoutError(f"intent {intent.id} is still processing")
    method = intent.payment_method
    card = method.card if isinstance(method, stripe.PaymentMethod) and method.type == "card" else None
    return PaymentIntent(
        id=intent.id,
        client_secret=intent.client_secret or "",
        status=INTENT_STATUSES.get(intent.status, IntentStatus.UNAUTHORIZED),
        card_brand=card.brand.title() if card else None,
        card_last4=card.last4 if card else None,
    )


@contextmanager
def convert_stripe_errors() -> Iterator[None]:
    try:
        yield
    except stripe.StripeError as error:
        raise PaymentTimeoutError(f"card processor call failed with {type(error).__name__}") from error


class StripePaymentGateway:
    def __init__(self, *, secret_key: str, public_key: str, api_url: str = stripe.DEFAULT_API_BASE) -> None:
        self.public_key = public_key
        # The library's default transport is synchronous, so each call runs in a thread.
        self.api = stripe.StripeClient(
            secret_key,
            base_addresses={"api": api_url},
            http_client=stripe.RequestsClient(timeout=REQUEST_TIMEOUT_SECONDS),
            max_network_retries=0,
        ).v1

    async def create_intent(
        self, *, amount: Decimal, currency: str, description: str, idempotency_key: str
    ) -> PaymentIntent:
        with convert_stripe_errors():
            try:
                intent = await asyncio.to_thread(
                    self.api.payment_intents.create,
                    {
                        "amount": convert_to_minor_units(amount, currency),
                        "currency": currency.lower(),
                        "description": description,
                        "capture_method": "manual",
                        "allowed_payment_method_types": ["card"],
                    },
                    {"idempotency_key": idempotency_key},
                )
            except stripe.InvalidRequestError as error:
                if error.param not in ("amount", "currency"):
                    raise
                raise UnsupportedAmountError(f"the card processor cannot charge {amount} {currency}") from error
        return parse_intent(intent)

    async def get_intent(self, intent_id: str) -> PaymentIntent:
        with convert_stripe_errors():
            intent = await asyncio.to_thread(
                self.api.payment_intents.retrieve, intent_id, {"expand": ["payment_method"]}
            )
        return parse_intent(intent)

    async def capture_intent(self, intent_id: str, *, idempotency_key: str) -> PaymentIntent:
        with convert_stripe_errors():
            try:
                intent = await asyncio.to_thread(
                    self.api.payment_intents.capture,
                    intent_id,
                    {"expand": ["payment_method"]},
                    {"idempotency_key": idempotency_key},
                )
            except (stripe.CardError, stripe.InvalidRequestError):
                # Stripe discards an idempotency key after 24 hours, so a refusal can mean "already captured".
                return await self.get_intent(intent_id)
            except stripe.APIError:
                # Stripe replays a 500 for as long as it keeps the key, even if the capture succeeded.
                current_intent = await self.get_intent(intent_id)
                if current_intent.status != IntentStatus.CAPTURED:
                    raise
                return current_intent
        return parse_intent(intent)

    async def void_intent(self, intent_id: str, *, idempotency_key: str) -> None:
        with convert_stripe_errors():
            try:
                await asyncio.to_thread(
                    self.api.payment_intents.cancel, intent_id, {}, {"idempotency_key": idempotency_key}
                )
            except stripe.InvalidRequestError:
                if (await self.get_intent(intent_id)).status != IntentStatus.VOIDED:
                    raise

    async def refund_intent(self, intent_id: str, *, idempotency_key: str) -> None:
        with convert_stripe_errors():
            try:
                await asyncio.to_thread(
                    self.api.refunds.create, {"payment_intent": intent_id}, {"idempotency_key": idempotency_key}
                )
            except stripe.InvalidRequestError as error:
                if error.code != "charge_already_refunded":
                    raise
