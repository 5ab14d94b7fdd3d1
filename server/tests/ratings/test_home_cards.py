from tests.assertions import get_json
from tests.factories.teams import create_team


async def list_rating_deadlines(user):
    return [item["ratingClosesAt"] for item in get_json(await user.get("/me/home"))["unratedFixtures"]]


async def test_home_lists_fixture_until_user_rates(played_fixture, home_players):
    assert await list_rating_deadlines(home_players[0]) == ["2027-03-14T10:30:00Z"]
    get_json(await played_fixture.put_rating(*home_players[:2], 7))
    assert await list_rating_deadlines(home_players[0]) == []


async def test_home_omits_fixture_after_rating_window(played_fixture, home_players, clock):
    clock.advance(days=14)
    assert await list_rating_deadlines(home_players[0]) == []


async def test_home_lists_invites_of_user_without_team(create_user):
    manager, player = await create_user(), await create_user()
    team = await create_team(manager)
    get_json(await manager.post(f"/teams/{team['id']}/invites", json={"userIds": [player.id]}))
    invites = get_json(await player.get("/me/home"))["invites"]
    assert [invite["team"]["name"] for invite in invites] == ["Marsh Athletic"]
