from uuid import uuid4

import pytest

from tests.assertions import get_error, get_items, get_json
from tests.factories.ratings import put_activity


async def test_repeated_put_replaces_the_activity(create_user):
    user, activity_id = await create_user(), uuid4()
    get_json(await put_activity(user, activity_id, goals=1))
    get_json(await put_activity(user, activity_id, goals=2))
    assert [activity["goals"] for activity in get_items(await user.get("/me/activities"))] == [2]


async def test_another_users_activity_id_returns_404(create_user):
    activity = get_json(await put_activity(await create_user()))
    assert get_error(await put_activity(await create_user(), activity["id"])) == (404, "not_found")


@pytest.mark.parametrize(("now", "expected_status"), [("2027-03-01T09:59:00Z", 422), ("2027-03-01T10:00:00Z", 200)])
async def test_date_may_be_14_hours_ahead_of_utc(create_user, clock, now, expected_status):
    clock.set_time(now)
    assert (await put_activity(await create_user(), date="2027-03-02")).status_code == expected_status


async def test_future_date_has_its_own_error_code(create_user):
    assert get_error(await put_activity(await create_user(), date="2027-03-03")) == (422, "future_date")


@pytest.mark.parametrize(
    ("field_name", "value"), [("minutes", 0), ("minutes", 181), ("goals", -1), ("saves", 100), ("note", "x" * 201)]
)
async def test_value_outside_its_limit_names_the_field(create_user, field_name, value):
    response = await put_activity(await create_user(), **{field_name: value})
    assert list(response.json()["fields"]) == [field_name]


async def test_repeated_delete_succeeds(create_user):
    user = await create_user()
    activity = get_json(await put_activity(user))
    for _ in range(2):
        get_json(await user.delete(f"/activities/{activity['id']}"))
    assert get_items(await user.get("/me/activities")) == []


async def test_delayed_put_does_not_restore_a_deleted_activity(create_user):
    user = await create_user()
    activity = get_json(await put_activity(user))
    get_json(await user.delete(f"/activities/{activity['id']}"))
    assert get_error(await put_activity(user, activity["id"])) == (409, "activity_deleted")
    assert get_items(await user.get("/me/activities")) == []


async def test_deleting_another_users_activity_returns_404(create_user):
    activity = get_json(await put_activity(await create_user()))
    other_user = await create_user()
    assert get_error(await other_user.delete(f"/activities/{activity['id']}")) == (404, "not_found")
