import pytest

from tests.assertions import get_json
from tests.factories.friends import create_friendship
from tests.factories.ratings import create_fixture_between, put_activity


@pytest.fixture
async def viewer(create_user):
    return await create_user()


@pytest.fixture
async def friend(create_user, viewer):
    user = await create_user("Leah Novak", visibility="friends")
    await create_friendship(viewer, user)
    return user


async def list_friend_activities(user):
    return get_json(await user.get("/me/home"))["friendActivities"]


async def test_home_has_a_friends_latest_activity_without_its_note(viewer, friend):
    get_json(await put_activity(friend, goals=2, note="Sore knee"))
    get_json(await put_activity(friend, date="2027-02-27"))

    assert [item["activity"] for item in await list_friend_activities(viewer)] == [
        {"date": "2027-02-28", "type": "match", "minutes": 90, "goals": 2, "assists": 0, "saves": 0}
    ]


async def test_home_omits_an_activity_older_than_14_days(viewer, friend):
    get_json(await put_activity(friend, date="2027-02-14"))

    assert await list_friend_activities(viewer) == []


async def test_home_omits_a_player_who_has_not_accepted(viewer, create_user):
    player = await create_user("Tom Reid")
    get_json(await viewer.put(f"/me/friends/{player.id}"))
    get_json(await put_activity(player))

    assert await list_friend_activities(viewer) == []


@pytest.mark.parametrize(("scores", "expected_average"), [([7, 8], None), ([7, 8, 9], 8.0)])
async def test_friends_average_needs_three_ratings(viewer, friend, create_user, scores, expected_average):
    fixture = await create_fixture_between(viewer, [friend, viewer], [await create_user(), await create_user()])
    await fixture.save_result_with_all_players()
    await fixture.rate_player(friend, scores)
    get_json(await put_activity(friend))

    assert (await list_friend_activities(viewer))[0]["ratingAvg"] == expected_average
