import pytest

from tests.assertions import get_error, get_items, get_json
from tests.factories.friends import block_player
from tests.factories.teams import create_team


@pytest.fixture
async def owner(create_user):
    return await create_user("Sam Okafor")


@pytest.fixture
async def player(create_user):
    return await create_user("Leah Novak")


def build_request(*slots, formation="4-3-3"):
    return {
        "name": "Sunday Best XI",
        "formation": formation,
        "slots": [{"slot": slot, "userId": user.id} for slot, user in slots],
    }


async def create_dream_team(owner, *players):
    dream_team = get_json(await owner.post("/dream-teams", json=build_request(*enumerate(players))))
    return f"/dream-teams/{dream_team['id']}"


async def list_slot_values(owner, path, field):
    return [slot[field] for slot in get_json(await owner.get(path))["slots"]]


async def test_update_swaps_two_players(owner, player):
    path = await create_dream_team(owner, owner, player)

    await owner.put(path, json=build_request((0, player), (1, owner)))

    assert await list_slot_values(owner, path, "userId") == [player.id, owner.id]


async def test_same_player_twice_returns_422(owner, player):
    assert (await owner.post("/dream-teams", json=build_request((0, player), (1, player)))).status_code == 422


async def test_same_slot_twice_returns_422(owner, player):
    assert (await owner.post("/dream-teams", json=build_request((0, player), (0, owner)))).status_code == 422


@pytest.mark.parametrize(("slot", "expected_status"), [(-1, 422), (0, 201), (10, 201), (11, 422)])
async def test_slot_must_be_between_0_and_10(owner, slot, expected_status):
    assert (await owner.post("/dream-teams", json=build_request((slot, owner)))).status_code == expected_status


async def test_unknown_formation_returns_422(owner):
    assert (await owner.post("/dream-teams", json=build_request(formation="2-3-5"))).status_code == 422


async def test_friends_only_unrelated_user_is_refused(owner, create_user):
    unrelated_user = await create_user(visibility="friends")

    assert get_error(await owner.post("/dream-teams", json=build_request((0, unrelated_user)))) == (
        422,
        "player_unavailable",
    )


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
async def test_other_users_dream_team_returns_404(owner, player, method):
    path = await create_dream_team(owner)

    assert (await player.request(method, path, json=build_request())).status_code == 404


async def test_deleted_player_leaves_empty_slot(owner, player):
    path = await create_dream_team(owner, player, owner)

    await player.delete("/me")

    assert await list_slot_values(owner, path, "slot") == [1]


async def test_deleted_dream_team_is_not_listed(owner):
    await owner.delete(await create_dream_team(owner, owner))

    assert get_items(await owner.get("/dream-teams")) == []


async def test_invite_reports_on_each_player(owner, player, create_user):
    blocker = await create_user("Tom Reid")
    path = await create_dream_team(owner, owner, player, blocker)
    team = await create_team(owner)
    await block_player(blocker, owner)

    results = get_items(await owner.post(f"{path}/invites", json={"teamId": team["id"]}))

    assert [result["outcome"] for result in results] == ["alreadyMember", "invited", "unavailable"]


async def test_slots_show_who_joined_after_invite(owner, player, create_user):
    path = await create_dream_team(owner, player, await create_user("Tom Reid"))
    team = await create_team(owner)
    await owner.post(f"{path}/invites", json={"teamId": team["id"]})

    await player.post(f"/me/invites/{team['id']}/accept")

    assert await list_slot_values(owner, path, "membershipStatus") == ["active", "invited"]


async def test_invite_to_unmanaged_team_returns_403(owner, player):
    team = await create_team(player, members=[owner])

    response = await owner.post(f"{await create_dream_team(owner)}/invites", json={"teamId": team["id"]})

    assert response.status_code == 403
