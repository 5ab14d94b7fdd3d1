import pytest

from tests.assertions import get_error, get_json
from tests.factories.users import build_profile


async def test_profile_is_refused_below_age_13(create_user):
    user = await create_user()

    assert get_error(await user.put("/me/profile", json=build_profile(birthYear=2015))) == (422, "below_minimum_age")


@pytest.mark.parametrize(
    ("birth_year", "expected_visibility"), [(2014, "friends"), (2009, "friends"), (2008, "public")]
)
async def test_player_who_may_be_under_18_is_friends_only(create_user, birth_year, expected_visibility):
    user = await create_user(birthYear=birth_year, visibility="public")

    assert get_json(await user.get("/me"))["visibility"] == expected_visibility
