import pytest

from tests.factories.events import create_event
from tests.factories.teams import create_team


@pytest.fixture
async def manager(create_user):
    return await create_user("Priya Shah")


@pytest.fixture
async def player(create_user):
    return await create_user("Leah Novak")


@pytest.fixture
async def team(manager, player):
    return await create_team(manager, members=[player])


@pytest.fixture
async def event(manager, team):
    return await create_event(manager, team, location="Victoria Park")
