import re

import pytest
from sqlalchemy import select

from cornerflag.models.auth import EmailCode
from tests.assertions import get_error, get_json
from tests.factories.users import build_auth_headers, get_me_status, sign_in, sign_up

EMAIL = "sam@example.com"


def get_latest_code(mail_gateway):
    return re.search(r"\d{6}", mail_gateway.mails[-1].body)[0]


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/code/verify", json={"email": email, "code": code})


@pytest.fixture
def request_code(client, mail_gateway):
    async def request_and_read_code(email=EMAIL):
        get_json(await client.post("/auth/code", json={"email": email}))
        return get_latest_code(mail_gateway)

    return request_and_read_code


async def test_code_creates_confirmed_account_for_new_email(client, request_code):
    token = get_json(await verify_code(client, await request_code()))["token"]

    me = get_json(await client.get("/me", headers=build_auth_headers(token)))

    assert (me["isEmailConfirmed"], me["needsNewPassword"]) == (True, False)


async def test_code_signs_in_existing_user_whatever_the_email_case(client, create_user, request_code):
    user = await create_user()
    code = await request_code(f" {user.email.upper()} ")

    assert get_json(await verify_code(client, code, user.email))["userId"] == user.id


async def test_code_accepts_inner_space(client, request_code):
    code = await request_code()

    assert (await verify_code(client, f"{code[:3]} {code[3:]}")).status_code == 200


async def test_code_works_once(client, request_code):
    code = await request_code()
    await verify_code(client, code)

    assert get_error(await verify_code(client, code)) == (422, "code_expired")


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 200), (600, 422)])
async def test_code_is_valid_for_10_minutes(client, request_code, clock, elapsed_seconds, expected_status):
    code = await request_code()

    clock.advance(seconds=elapsed_seconds)

    assert (await verify_code(client, code)).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
async def test_code_allows_five_attempts(client, request_code, failure_count, expected_status):
    code = await request_code()
    for _ in range(failure_count):
        await verify_code(client, "0")

    assert (await verify_code(client, code)).status_code == expected_status


async def test_code_is_stored_as_a_hash(request_code, runtime):
    await request_code()

    async with runtime.database.begin() as tx:
        assert re.fullmatch("[0-9a-f]{64}", await tx.session.scalar(select(EmailCode.code_hash)))


async def test_sixth_code_request_returns_429(client, request_code):
    for _ in range(5):
        await request_code()

    assert get_error(await client.post("/auth/code", json={"email": EMAIL})) == (429, "rate_limited")


async def test_repeated_sign_ups_send_at_most_five_codes(client, mail_gateway):
    for _ in range(6):
        token = get_json(await sign_up(client, EMAIL))["token"]
        get_json(await client.delete("/me", headers=build_auth_headers(token)))

    assert len(mail_gateway.list_mails(EMAIL)) == 5


async def test_code_request_returns_503_while_smtp_is_down(client, mail_gateway):
    mail_gateway.is_available = False

    assert get_error(await client.post("/auth/code", json={"email": EMAIL})) == (503, "mail_unavailable")


async def test_code_sign_in_revokes_credentials_of_unconfirmed_account(client, request_code):
    earlier_token = get_json(await sign_up(client, EMAIL))["token"]

    await verify_code(client, await request_code())

    assert (await get_me_status(client, earlier_token), (await sign_in(client, EMAIL)).status_code) == (401, 401)


async def test_code_sign_in_to_unconfirmed_account_asks_for_new_password(client, request_code):
    await sign_up(client, EMAIL)

    token = get_json(await verify_code(client, await request_code()))["token"]

    assert get_json(await client.get("/me", headers=build_auth_headers(token)))["needsNewPassword"] is True


async def test_code_sign_in_keeps_password_of_confirmed_account(client, request_code, mail_gateway):
    headers = build_auth_headers(get_json(await sign_up(client, EMAIL))["token"])
    get_json(await client.post("/me/email-confirmation", json={"code": get_latest_code(mail_gateway)}, headers=headers))

    await verify_code(client, await request_code())

    assert (await sign_in(client, EMAIL)).status_code == 200
