import pytest

from tests.factories.ratings import create_fixture_between
from tests.factories.users import MONTEVIDEO_ID


@pytest.fixture
async def admin(create_user):
    return await create_user("League Admin")


@pytest.fixture
async def home_players(create_user):
    return [await create_user(name) for name in ("Ana", "Ben", "Cal")]


@pytest.fixture
async def away_players(create_user):
    return [
        await create_user("Dee", cityId=MONTEVIDEO_ID),
        await create_user("Eli", cityId=MONTEVIDEO_ID, position="FWD"),
        await create_user("Fay", position="FWD"),
    ]


@pytest.fixture
async def started_fixture(admin, home_players, away_players):
    """Kicked off yesterday, and has no result and no appearances."""
    return await create_fixture_between(admin, home_players, away_players)


@pytest.fixture
async def played_fixture(started_fixture):
    """Ended 2-1, and all six players appear."""
    await started_fixture.save_result_with_all_players()
    return started_fixture
