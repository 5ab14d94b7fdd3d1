import pytest


@pytest.fixture
async def manager(create_user):
    return await create_user("Priya Shah")


@pytest.fixture
async def player(create_user):
    return await create_user("Leah Novak")
