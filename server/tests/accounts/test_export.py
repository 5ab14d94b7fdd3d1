from tests.assertions import get_json
from tests.factories.bookings import create_paid_booking
from tests.factories.teams import create_team
from tests.factories.venues import create_pitch, create_venue


async def test_export_has_only_own_memberships(create_user):
    user = await create_user()
    await create_team(user, members=[await create_user()])

    records = get_json(await user.get("/me/export"))["records"]

    assert [membership["user_id"] for membership in records["memberships"]] == [user.id]


async def test_export_has_booking_amounts(create_user, payment_gateway):
    user = await create_user()
    await create_paid_booking(user, await create_pitch(user, await create_venue(user)), payment_gateway)

    records = get_json(await user.get("/me/export"))["records"]

    assert [booking["amount"] for booking in records["bookings"]] == ["54.00"]


async def test_export_has_no_password_hash(create_user):
    user = await create_user()

    assert "bcrypt" not in (await user.get("/me/export")).text
