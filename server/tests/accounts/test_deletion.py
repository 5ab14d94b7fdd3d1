import pytest
from sqlalchemy import text

from cornerflag.models.base import Base
from tests.assertions import get_items, get_json
from tests.factories.bookings import create_paid_booking, get_booking_status
from tests.factories.chat import create_message
from tests.factories.events import create_event, list_reminders
from tests.factories.friends import create_friendship
from tests.factories.ratings import put_activity
from tests.factories.teams import create_team, join_team
from tests.factories.users import LONDON_ID, sign_up
from tests.factories.venues import create_pitch, create_venue


@pytest.fixture
async def user(create_user):
    return await create_user("Priya Quarshie")


@pytest.fixture
async def other_user(create_user):
    return await create_user("Leah Novak")


async def list_tables_containing(runtime, pattern):
    async with runtime.database.begin() as tx:
        return [
            name
            for name in Base.metadata.tables.keys() - {"cities", "city_names"}
            if await tx.session.scalar(
                text(f"SELECT 1 FROM {name} AS record WHERE record::text ~* :pattern"), {"pattern": pattern}
            )
        ]


async def test_deletion_revokes_token(user):
    get_json(await user.delete("/me"))

    assert (await user.get("/me")).status_code == 401


async def test_email_can_register_again(client, user):
    get_json(await user.delete("/me"))

    assert (await sign_up(client, user.email)).status_code == 201


async def test_no_table_keeps_name_or_email(runtime, user, other_user):
    await create_friendship(user, other_user)
    team = await create_team(user)
    await user.post(f"/teams/{team['id']}/invites", json={"userIds": [other_user.id]})
    await other_user.post(f"/me/invites/{team['id']}/accept")
    await create_event(user, team)
    await create_message(runtime, user, team["id"], "Quarshie here")
    get_json(await put_activity(user, note="Quarshie scored"))

    get_json(await user.delete("/me"))

    assert await list_tables_containing(runtime, f"quarshie|{user.email}") == []


async def test_earliest_member_succeeds_sole_manager(user, other_user, create_user, clock):
    team = await create_team(user, members=[other_user])
    clock.advance(days=1)
    await join_team(await create_user("Ana Duarte"), team)

    get_json(await user.delete("/me"))

    assert get_json(await other_user.get(f"/teams/{team['id']}"))["myRole"] == "manager"


async def test_team_without_other_members_closes(user, other_user):
    team = await create_team(user)

    get_json(await user.delete("/me"))

    assert (await join_team(other_user, team)).status_code == 404


async def test_sole_operator_deletion_refunds_upcoming_bookings(user, other_user, payment_gateway):
    booking = await create_paid_booking(other_user, await create_pitch(user, await create_venue(user)), payment_gateway)

    get_json(await user.delete("/me"))

    assert await get_booking_status(other_user, booking) == "refunded"


async def test_sole_roles_omit_league_with_second_admin(user, other_user):
    league_ids = [
        get_json(await user.post("/leagues", json={"name": name, "season": "2027", "cityId": LONDON_ID}))["id"]
        for name in ("Shared League", "Own League")
    ]

    get_json(await user.post(f"/leagues/{league_ids[0]}/admins", json={"userId": other_user.id}))

    assert [role["name"] for role in get_items(await user.get("/me/sole-roles"))] == ["Own League"]


async def test_closing_team_removes_members_reminders(user, other_user):
    team = await create_team(user, members=[other_user])
    await create_event(user, team)

    get_json(await user.delete(f"/teams/{team['id']}"))

    assert (get_items(await other_user.get("/me/teams")), await list_reminders(other_user)) == ([], [])
