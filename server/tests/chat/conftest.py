from functools import partial

import pytest

from tests.factories.chat import create_message
from tests.factories.leagues import create_league
from tests.factories.teams import create_team


@pytest.fixture
async def manager(create_user):
    return await create_user("Priya Shah")


@pytest.fixture
async def player(create_user):
    return await create_user("Leah Novak", visibility="friends")


@pytest.fixture
async def admin(create_user):
    return await create_user("Grace Hale", visibility="friends")


@pytest.fixture
async def unrelated_user(create_user):
    return await create_user("Tom Reid")


@pytest.fixture
async def team(manager, player):
    return await create_team(manager, members=[player])


@pytest.fixture
async def league(admin, manager, team):
    league = await create_league(admin)
    await league.add_registered_team(team, manager)
    return league


@pytest.fixture
def send_text(runtime):
    return partial(create_message, runtime)
