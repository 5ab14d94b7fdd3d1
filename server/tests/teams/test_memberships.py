import asyncio

import pytest

from tests.assertions import get_error, get_items, get_json
from tests.factories.teams import create_team, join_team


async def list_member_roles(user, team):
    members = get_items(await user.get(f"/teams/{team['id']}/members"))
    return [(member["displayName"], member["role"]) for member in members]


async def set_role(actor, team, member, role):
    return await actor.put(f"/teams/{team['id']}/members/{member.id}/role", json={"role": role})


async def test_join_accepts_lower_case_code_with_space(manager, player):
    team = await create_team(manager)
    code = team["inviteCode"].lower()

    await player.post("/teams/join", json={"inviteCode": f" {code[:4]} {code[4:]}"})

    assert await list_member_roles(manager, team) == [("Priya Shah", "manager"), ("Leah Novak", "player")]


@pytest.mark.parametrize("link_suffix", ["", "/", "?utm_source=chat", "#top"])
async def test_join_accepts_pasted_link(manager, player, link_suffix):
    link = f"https://cornerflag.example/join/{(await create_team(manager))['inviteCode']}{link_suffix}"

    assert (await player.post("/teams/join", json={"inviteCode": link})).status_code == 200


async def test_second_join_returns_duplicate_membership(manager, player):
    team = await create_team(manager, members=[player])

    assert get_error(await join_team(player, team)) == (409, "duplicate_membership")


async def test_concurrent_joins_create_one_membership(manager, player):
    team = await create_team(manager)

    responses = await asyncio.gather(*(join_team(player, team) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


async def test_code_expires_after_7_days(manager, player, clock):
    team = await create_team(manager)
    clock.advance(days=7)

    assert get_error(await join_team(player, team)) == (409, "invite_expired")


async def test_regenerating_code_invalidates_previous_code(manager, player):
    team = await create_team(manager)

    await manager.post(f"/teams/{team['id']}/invite-code")

    assert get_error(await join_team(player, team)) == (404, "invite_not_found")


async def test_removed_player_cannot_rejoin_by_code(manager, player):
    team = await create_team(manager, members=[player])

    await manager.delete(f"/teams/{team['id']}/members/{player.id}")

    assert get_error(await join_team(player, team)) == (403, "invite_required")


async def test_player_who_left_can_rejoin_by_code(manager, player):
    team = await create_team(manager, members=[player])

    await player.delete(f"/teams/{team['id']}/members/{player.id}")

    assert get_json(await join_team(player, team))["memberCount"] == 2


async def test_player_cannot_remove_another_member(manager, player):
    team = await create_team(manager, members=[player])

    assert get_error(await player.delete(f"/teams/{team['id']}/members/{manager.id}")) == (403, "forbidden")


async def test_last_manager_cannot_leave(manager):
    team = await create_team(manager)

    assert get_error(await manager.delete(f"/teams/{team['id']}/members/{manager.id}")) == (409, "last_manager")


async def test_concurrent_mutual_demotion_leaves_one_manager(manager, player):
    team = await create_team(manager, members=[player])
    await set_role(manager, team, player, "manager")

    await asyncio.gather(set_role(manager, team, player, "player"), set_role(player, team, manager, "player"))

    assert [role for _, role in await list_member_roles(manager, team)] == ["manager", "player"]


async def test_join_sends_change_event_to_members(manager, player, connect_socket):
    team = await create_team(manager)
    manager_socket = await connect_socket(manager.token)

    await join_team(player, team)

    assert "teams" in (await manager_socket.receive_event("change"))["resources"]
