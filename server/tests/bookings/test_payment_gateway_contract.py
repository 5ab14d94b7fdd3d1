"""One contract for the fake gateway and for the Stripe adapter, which runs against a local stub."""

from decimal import Decimal

import pytest
from aiohttp.test_utils import TestServer as StubServer

from cornerflag.core.settings import Settings
from cornerflag.gateways.payment import IntentStatus, PaymentTimeoutError, UnsupportedAmountError
from cornerflag.gateways.stripe_payment import StripePaymentGateway
from cornerflag.main import create_payment_gateway
from tests.fakes.payment import APPROVED_CARD, FakePaymentGateway
from tests.fakes.stripe_api import SECRET_KEY, StripeApiStub, build_error

stripe_only = pytest.mark.parametrize("processor", [StripeApiStub], indirect=True)


@pytest.fixture(params=[FakePaymentGateway, StripeApiStub])
def processor(request):
    return request.param()


@pytest.fixture
async def gateway(processor):
    if isinstance(processor, FakePaymentGateway):
        yield processor
    else:
        async with StubServer(processor.app, host="127.0.0.1") as server:
            api_url = f"http://127.0.0.1:{server.port}"
            yield StripePaymentGateway(secret_key=SECRET_KEY, public_key="pk_test_stub", api_url=api_url)


def drop_next_response(processor, operation):
    if isinstance(processor, FakePaymentGateway):
        processor.timeout_counts[operation] = 1
    else:
        processor.lost_response_count = 1


async def create_intent(gateway, amount="54.00", currency="GBP"):
    return await gateway.create_intent(
        amount=Decimal(amount), currency=currency, description="Pitch booking", idempotency_key="create"
    )


async def create_authorized_intent(gateway, processor, amount="54.00", currency="GBP"):
    intent = await create_intent(gateway, amount, currency)
    processor.authorize_card(intent.client_secret, APPROVED_CARD)
    return intent


async def test_repeated_create_returns_the_same_intent(gateway):
    assert await create_intent(gateway) == await create_intent(gateway)


async def test_authorization_moves_no_money(gateway, processor):
    intent = await create_authorized_intent(gateway, processor)

    assert ((await gateway.get_intent(intent.id)).status, processor.charges) == (IntentStatus.AUTHORIZED, [])


async def test_capture_reports_the_card(gateway, processor):
    intent = await create_authorized_intent(gateway, processor)

    captured = await gateway.capture_intent(intent.id, idempotency_key="capture")

    assert (captured.status, captured.card_brand, captured.card_last4) == (IntentStatus.CAPTURED, "Visa", "4242")


async def test_capture_of_an_unauthorized_intent_moves_no_money(gateway, processor):
    intent = await create_intent(gateway)

    result = await gateway.capture_intent(intent.id, idempotency_key="capture")

    assert (result.status, processor.charges) == (IntentStatus.UNAUTHORIZED, [])


@pytest.mark.parametrize("retry_key", ["capture", "key-after-expiry"])
async def test_capture_retried_after_a_timeout_charges_once(gateway, processor, retry_key):
    intent = await create_authorized_intent(gateway, processor)
    drop_next_response(processor, "capture")
    with pytest.raises(PaymentTimeoutError):
        await gateway.capture_intent(intent.id, idempotency_key="capture")

    result = await gateway.capture_intent(intent.id, idempotency_key=retry_key)

    assert (result.status, len(processor.charges)) == (IntentStatus.CAPTURED, 1)


async def test_voided_intent_cannot_be_captured(gateway, processor):
    intent = await create_authorized_intent(gateway, processor)
    for key in ("void", "key-after-expiry"):
        await gateway.void_intent(intent.id, idempotency_key=key)

    result = await gateway.capture_intent(intent.id, idempotency_key="capture")

    assert (result.status, processor.charges) == (IntentStatus.VOIDED, [])


async def test_refund_retried_after_a_timeout_refunds_once(gateway, processor):
    intent = await create_authorized_intent(gateway, processor)
    await gateway.capture_intent(intent.id, idempotency_key="capture")
    drop_next_response(processor, "refund")
    with pytest.raises(PaymentTimeoutError):
        await gateway.refund_intent(intent.id, idempotency_key="refund")

    await gateway.refund_intent(intent.id, idempotency_key="refund")

    assert len(processor.refunds) == 1


@stripe_only
@pytest.mark.parametrize(
    ("amount", "currency", "expected_minor_units"),
    [("19.99", "GBP", 1999), ("5000", "JPY", 5000), ("9000", "ISK", 900000), ("12.340", "KWD", 12340)],
)
async def test_stripe_is_charged_in_its_minor_units(gateway, processor, amount, currency, expected_minor_units):
    intent = await create_authorized_intent(gateway, processor, amount, currency)

    await gateway.capture_intent(intent.id, idempotency_key="capture")

    assert processor.charges == [expected_minor_units]


@stripe_only
async def test_amount_below_stripes_minimum_is_unsupported(gateway):
    with pytest.raises(UnsupportedAmountError):
        await create_intent(gateway, "0.10")


@pytest.mark.parametrize("stripe_secret_key", [None, ""])
def test_production_has_no_gateway_without_a_secret_key(stripe_secret_key):
    settings = Settings(
        database_url="postgresql://",
        secret_key="x" * 32,
        stripe_secret_key=stripe_secret_key,
        stripe_publishable_key="pk_test_stub",
    )

    assert create_payment_gateway(settings) is None


@stripe_only
async def test_replayed_server_error_does_not_hide_a_successful_capture(gateway, processor):
    intent = await create_authorized_intent(gateway, processor)
    await gateway.capture_intent(intent.id, idempotency_key="capture")
    processor.responses_by_key["capture"] = build_error("api_error", status=500, error_type="api_error")

    assert (await gateway.capture_intent(intent.id, idempotency_key="capture")).status == IntentStatus.CAPTURED
