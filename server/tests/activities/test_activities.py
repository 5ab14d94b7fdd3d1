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
