from uuid import uuid4

import pytest

from tests.assertions import get_error, get_items, get_json
from tests.factories.friends import block_player
from tests.factories.teams import create_team, join_team
from tests.factories.users import MONTEVIDEO_ID


@pytest.fixture
async def manager(create_user):
    return await create_user("Priya Shah")


@pytest.fixture
async def player(create_user):
    return await create_user("Leah Novak")


@pytest.fixture
async def team(manager):
    return await create_team(manager, isRecruiting=True)


async def invite_player(manager, team, user_id):
    results = get_items(await manager.post(f"/teams/{team['id']}/invites", json={"userIds": [user_id]}))
    return results[0]["outcome"]


async def list_member_names(manager, team):
    return [member["displayName"] for member in get_items(await manager.get(f"/teams/{team['id']}/members"))]


async def test_accepted_invite_adds_member(manager, player, team):
    await invite_player(manager, team, player.id)

    await player.post(f"/me/invites/{team['id']}/accept")

    assert await list_member_names(manager, team) == ["Priya Shah", "Leah Novak"]


async def test_invite_reports_outcome_for_each_player(manager, player, team):
    outcomes = [
        await invite_player(manager, team, user_id) for user_id in (player.id, player.id, manager.id, str(uuid4()))
    ]

    assert outcomes == ["invited", "alreadyInvited", "alreadyMember", "unavailable"]


async def test_withdrawn_invite_cannot_be_accepted(manager, player, team):
    await invite_player(manager, team, player.id)

    await manager.delete(f"/teams/{team['id']}/pending-members/{player.id}")

    assert get_error(await player.post(f"/me/invites/{team['id']}/accept")) == (404, "invite_not_found")


async def test_manager_cannot_accept_own_invite(manager, player, team):
    await invite_player(manager, team, player.id)

    response = await manager.post(f"/teams/{team['id']}/pending-members/{player.id}/accept")

    assert get_error(response) == (404, "invite_not_found")


async def test_withdrawn_invite_does_not_let_removed_player_join_by_code(manager, player, team):
    await join_team(player, team)
    await manager.delete(f"/teams/{team['id']}/members/{player.id}")
    await invite_player(manager, team, player.id)

    await manager.delete(f"/teams/{team['id']}/pending-members/{player.id}")

    assert get_error(await join_team(player, team)) == (403, "invite_required")


async def test_player_who_blocked_manager_is_unavailable(manager, player, team):
    await block_player(player, manager)

    assert await invite_player(manager, team, player.id) == "unavailable"


async def test_block_withdraws_pending_invite(manager, player, team):
    await invite_player(manager, team, player.id)

    await block_player(player, manager)

    assert get_items(await player.get("/me/invites")) == []


async def test_accepted_join_request_adds_member(manager, player, team):
    get_json(await player.put(f"/me/join-requests/{team['id']}"))

    await manager.post(f"/teams/{team['id']}/pending-members/{player.id}/accept")

    assert await list_member_names(manager, team) == ["Priya Shah", "Leah Novak"]


async def test_player_cannot_accept_own_join_request(player, team):
    get_json(await player.put(f"/me/join-requests/{team['id']}"))

    assert get_error(await player.post(f"/me/invites/{team['id']}/accept")) == (404, "invite_not_found")


async def test_join_request_shows_friends_only_player_to_manager(manager, team, create_user):
    applicant = await create_user("Tom Reid", visibility="friends")

    await applicant.put(f"/me/join-requests/{team['id']}")

    assert (
        get_items(await manager.get(f"/teams/{team['id']}/pending-members"))[0]["player"]["displayName"] == "Tom Reid"
    )


@pytest.mark.usefixtures("team")
async def test_recruiting_list_has_only_recruiting_teams_of_own_city(manager, player):
    await create_team(manager, "Bow United")
    await create_team(manager, "Rambla Sur", isRecruiting=True, cityId=MONTEVIDEO_ID)

    teams = get_items(await player.get("/me/recruiting-teams"))

    assert [item["team"]["name"] for item in teams] == ["Marsh Athletic"]


async def test_invite_page_shows_escaped_team_name(client, manager):
    team = await create_team(manager, "<b>Bow</b> & Co")

    response = await client.get(f"https://cornerflag.example/join/{team['inviteCode']}")

    assert "Join &lt;b&gt;Bow&lt;/b&gt; &amp; Co" in response.text


async def test_invite_page_explains_expired_code(client, team, clock):
    clock.advance(days=8)

    assert "Invite expired" in (await client.get(f"https://cornerflag.example/join/{team['inviteCode']}")).text
