import asyncio
from uuid import UUID

import pytest
from sqlalchemy import text

from cornerflag.accounts.deletion import delete_account
from cornerflag.models.base import Base
from cornerflag.models.user import User
from tests.assertions import get_items, get_json
from tests.factories.bookings import create_paid_booking, get_booking_status
from tests.factories.chat import create_message
from tests.factories.events import create_event
from tests.factories.friends import create_friendship
from tests.factories.leagues import create_league
from tests.factories.ratings import put_activity
from tests.factories.teams import create_team, join_team
from tests.factories.users import LONDON_ID, sign_up
from tests.factories.venues import create_pitch, create_venue
from tests.lock_waits import wait_until_blocked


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


async def delete_accounts_concurrently(runtime, user, other_user):
    """Start the deletion of other_user while that of user is uncommitted."""
    async with runtime.database.begin() as tx:
        await delete_account(tx, user=await tx.session.get_one(User, UUID(user.id)))
        deletion_task = asyncio.create_task(other_user.delete("/me"))
        await wait_until_blocked(tx, deletion_task)
    get_json(await deletion_task)


async def test_concurrent_deletion_of_both_operators_closes_venue(runtime, user, other_user, create_user):
    venue_path = f"/venues/{(await create_venue(user))['id']}"
    get_json(await user.post(f"{venue_path}/operators", json={"userId": other_user.id}))

    await delete_accounts_concurrently(runtime, user, other_user)

    assert (await (await create_user()).get(venue_path)).status_code == 404


async def test_concurrent_deletion_of_both_admins_closes_league(runtime, user, other_user, create_user):
    league = await create_league(user)
    get_json(await user.post(f"{league.path}/admins", json={"userId": other_user.id}))

    await delete_accounts_concurrently(runtime, user, other_user)

    assert get_json(await (await create_user()).get(league.path))["isClosed"] is True


async def test_concurrent_deletion_of_both_members_closes_team(runtime, user, other_user, create_user):
    team = await create_team(user, members=[other_user])

    await delete_accounts_concurrently(runtime, user, other_user)

    assert get_json(await (await create_user()).get(f"/teams/{team['id']}/profile"))["isClosed"] is True
