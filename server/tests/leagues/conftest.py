import pytest

from tests.factories.leagues import create_league
from tests.factories.teams import create_team


@pytest.fixture
async def admin(create_user):
    return await create_user("Graciela Etchart")


@pytest.fixture
async def manager(create_user):
    return await create_user("Priya Shah")


@pytest.fixture
async def team(manager):
    return await create_team(manager, "Marsh")


@pytest.fixture
async def league(admin):
    return await create_league(admin, ["Bow", "Clapton", "Dalston"])
