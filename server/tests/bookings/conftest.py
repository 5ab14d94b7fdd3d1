import pytest

from tests.factories.bookings import authorize_payment, create_hold, create_paid_booking
from tests.factories.venues import create_pitch, create_venue


@pytest.fixture
async def operator(create_user):
    return await create_user("Walter Bonilla")


@pytest.fixture
async def player(create_user):
    return await create_user("Leah Novak")


@pytest.fixture
async def venue(operator):
    return await create_venue(operator)


@pytest.fixture
async def pitch(operator, venue):
    return await create_pitch(operator, venue)


@pytest.fixture
async def authorized_hold(player, pitch, payment_gateway):
    booking = await create_hold(player, pitch)
    await authorize_payment(player, booking, payment_gateway)
    return booking


@pytest.fixture
async def paid_booking(player, pitch, payment_gateway):
    return await create_paid_booking(player, pitch, payment_gateway)
