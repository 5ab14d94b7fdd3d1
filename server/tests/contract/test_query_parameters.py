import base64
import json
from uuid import uuid4

import pytest

from tests.assertions import get_error, get_json


@pytest.mark.parametrize(
    "url",
    [
        "/players?query=&cityId=&position=&minRating=",
        "/rankings?period=&cityId=&position=",
        "/venues?lat=&lng=&date=&size=",
        "/me/teams?limit=&cursor",
    ],
)
async def test_empty_optional_parameter_is_the_same_as_an_omitted_one(create_user, url):
    user = await create_user()

    assert get_json(await user.get(url)) == get_json(await user.get(url.partition("?")[0]))


async def test_empty_parameter_leaves_the_others_in_force(create_user):
    user = await create_user(position="MID")

    assert get_json(await user.get("/players?query=&position=GK&minRating="))["items"] == []


async def test_empty_required_parameter_returns_422_naming_it(create_user):
    user = await create_user()

    assert list((await user.get(f"/pitches/{uuid4()}/slots?date=")).json()["fields"]) == ["date"]


@pytest.mark.parametrize("instant", ["0001-01-01T00:00:00+23:00", "9999-12-31T23:00:00-23:00"])
async def test_cursor_with_out_of_range_instant_returns_422(create_user, instant):
    user = await create_user()
    cursor = base64.urlsafe_b64encode(json.dumps([instant, str(uuid4())]).encode()).decode()

    assert get_error(await user.get("/me/notifications", params={"cursor": cursor})) == (422, "invalid_input")
