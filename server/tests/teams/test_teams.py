import pytest

from tests.assertions import get_error, get_items, get_json
from tests.factories.teams import create_team
from tests.factories.users import LONDON_ID


async def test_creator_becomes_manager(create_user):
    team = await create_team(await create_user())

    assert (team["myRole"], team["memberCount"]) == ("manager", 1)


async def test_create_team_collapses_whitespace_in_name(create_user):
    team = await create_team(await create_user(), "  Marsh \n Athletic ")

    assert team["name"] == "Marsh Athletic"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " M "),
        ("name", "M" * 51),
        ("name", "Marsh\x00"),
        ("name", "\x1f\x1f"),
        ("cityId", 1),
        ("cityId", 2**31),
    ],
)
async def test_create_team_returns_422_naming_the_field(create_user, field, value):
    manager = await create_user()

    response = await manager.post("/teams", json={"name": "Marsh Athletic", "cityId": LONDON_ID, field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


async def test_player_does_not_receive_invite_code(create_user):
    player = await create_user()
    team = await create_team(await create_user(), members=[player])

    assert get_json(await player.get(f"/teams/{team['id']}"))["inviteCode"] is None


async def test_get_team_returns_403_for_non_member(create_user):
    team = await create_team(await create_user())
    non_member = await create_user()

    assert get_error(await non_member.get(f"/teams/{team['id']}")) == (403, "forbidden")


async def test_list_teams_continues_from_cursor(create_user):
    manager = await create_user()
    for name in ["Clapton Rovers", "Álamo", "bow United"]:
        await create_team(manager, name)

    first_page = get_json(await manager.get("/me/teams", params={"limit": 2}))
    remaining = get_items(await manager.get("/me/teams", params={"cursor": first_page["nextCursor"]}))

    assert [team["name"] for team in first_page["items"] + remaining] == ["Álamo", "bow United", "Clapton Rovers"]


async def test_list_teams_returns_422_for_malformed_cursor(create_user):
    user = await create_user()

    assert get_error(await user.get("/me/teams", params={"cursor": "WzFd"})) == (422, "invalid_input")
