import pytest

from tests.assertions import get_error, get_items, get_json
from tests.factories.leagues import FUTURE_KICKOFF
from tests.factories.ratings import create_fixture_between, put_activity


@pytest.fixture
async def player(create_user):
    return await create_user()


@pytest.fixture
def create_fixture(create_user, player):
    async def create_player_fixture(**fields):
        return await create_fixture_between(await create_user(), [player], [await create_user()], **fields)

    return create_player_fixture


async def test_recent_fixture_has_teams_and_result(player, create_fixture):
    fixture = await create_fixture()
    await fixture.save_result(3, 1)

    [item] = get_items(await player.get("/me/recent-fixtures"))

    assert item["fixture"] == {
        "id": fixture.id,
        "date": "2027-02-28",
        "homeTeamName": "Marsh Athletic",
        "awayTeamName": "Leyton Lions",
        "homeGoals": 3,
        "awayGoals": 1,
    }


@pytest.mark.parametrize("starts_at", [FUTURE_KICKOFF, "2027-01-29T10:30:00Z"])
async def test_future_or_old_fixture_is_not_offered(player, create_fixture, starts_at):
    await create_fixture(starts_at=starts_at)

    assert get_items(await player.get("/me/recent-fixtures")) == []


async def test_recent_fixture_names_its_linked_activity(player, create_fixture):
    activity = get_json(await put_activity(player, fixtureId=(await create_fixture()).id))

    assert get_items(await player.get("/me/recent-fixtures"))[0]["activityId"] == activity["id"]


async def test_listed_activity_describes_its_fixture(player, create_fixture):
    get_json(await put_activity(player, fixtureId=(await create_fixture()).id))

    assert get_items(await player.get("/me/activities"))[0]["fixture"]["awayTeamName"] == "Leyton Lions"


async def test_second_activity_for_a_fixture_returns_409(player, create_fixture):
    fixture = await create_fixture()
    get_json(await put_activity(player, fixtureId=fixture.id))

    assert get_error(await put_activity(player, fixtureId=fixture.id)) == (409, "duplicate_activity")
