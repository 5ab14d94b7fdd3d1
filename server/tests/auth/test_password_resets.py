import re

import pytest

from tests.assertions import get_json
from tests.factories.users import sign_in


@pytest.fixture
async def user(create_user):
    return await create_user()


@pytest.fixture
async def reset_url(client, user, mail_gateway):
    get_json(await client.post("/auth/password-reset", json={"email": f" {user.email.upper()} "}))
    return re.search(r"https://\S+", mail_gateway.list_mails(user.email)[-1].body)[0]


async def test_reset_sets_new_password(client, user, reset_url):
    await client.post(reset_url, data={"password": "new password"})

    assert (await sign_in(client, user.email, "new password")).status_code == 200


async def test_reset_signs_out_every_device(client, user, reset_url):
    await client.post(reset_url, data={"password": "new password"})

    assert (await user.get("/me")).status_code == 401


async def test_reset_link_works_once(client, reset_url):
    await client.post(reset_url, data={"password": "new password"})

    assert "This link has expired" in (await client.post(reset_url, data={"password": "other password"})).text


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(59, 200), (60, 404)])
async def test_reset_link_is_valid_for_60_minutes(client, reset_url, clock, elapsed_minutes, expected_status):
    clock.advance(minutes=elapsed_minutes)

    assert (await client.get(reset_url)).status_code == expected_status


async def test_reset_form_explains_short_password(client, reset_url):
    assert "Use between 8 and 200 characters." in (await client.post(reset_url, data={"password": "short"})).text


async def test_reset_request_for_unregistered_email_sends_nothing(client, mail_gateway):
    response = await client.post("/auth/password-reset", json={"email": "unregistered@example.com"})

    assert (response.status_code, mail_gateway.mails) == (204, [])
