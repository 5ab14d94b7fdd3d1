import asyncio

import pytest
import socketio

from tests.assertions import get_error, get_json
from tests.factories.users import PASSWORD, get_me_status, sign_in, sign_up


async def test_sign_in_ignores_email_case_and_outer_spaces(client):
    user_id = get_json(await sign_up(client, " Sam@Example.com "))["userId"]

    assert get_json(await sign_in(client, "sam@example.com"))["userId"] == user_id


async def test_sign_up_returns_409_for_registered_email_in_other_case(client):
    await sign_up(client, "sam@example.com")

    assert get_error(await sign_up(client, "SAM@example.com")) == (409, "email_already_registered")


async def test_concurrent_sign_ups_create_one_user(client):
    responses = await asyncio.gather(sign_up(client, " Sam@Example.com "), sign_up(client, "sam@example.com"))

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_sign_up_succeeds_while_smtp_is_down(client, mail_gateway):
    mail_gateway.is_available = False

    assert (await sign_up(client, "sam@example.com")).status_code == 201


async def test_validation_error_does_not_echo_password(client):
    response = await sign_up(client, "sam@example.com", "hunter2")

    assert (response.status_code, "hunter2" in response.text) == (422, False)


async def test_password_keeps_outer_spaces(client):
    await sign_up(client, "sam@example.com", " spaced password ")

    assert get_error(await sign_in(client, "sam@example.com", "spaced password")) == (401, "invalid_credentials")


async def test_100_sign_ups_from_one_address_are_not_limited(client):
    responses = await asyncio.gather(*(sign_up(client, f"player{index}@example.com") for index in range(100)))

    assert {response.status_code for response in responses} == {201}


async def test_eleventh_failed_sign_in_returns_429_with_retry_after(client):
    for _ in range(10):
        await sign_in(client, "sam@example.com")

    response = await sign_in(client, "sam@example.com")

    assert (response.status_code, response.headers["Retry-After"]) == (429, "900")


async def test_sign_in_limit_ends_after_its_window(client, create_user, clock):
    user = await create_user()
    for _ in range(11):
        await sign_in(client, user.email, "incorrect")

    clock.advance(minutes=15)

    assert (await sign_in(client, user.email)).status_code == 200


async def test_sign_out_revokes_token(create_user):
    user = await create_user()

    await user.post("/auth/sign-out")

    assert get_error(await user.get("/me")) == (401, "unauthorized")


async def test_sign_out_closes_socket(create_user, connect_socket):
    user = await create_user()
    socket_client = await connect_socket(user.token)

    await user.post("/auth/sign-out")

    assert await socket_client.receive_event("disconnect") == "server disconnect"


async def test_socket_refuses_invalid_token(connect_socket):
    with pytest.raises(socketio.exceptions.ConnectionError):
        await connect_socket("invalid")


async def test_unused_token_expires_after_90_days(create_user, clock):
    user = await create_user()

    clock.advance(days=90)

    assert get_error(await user.get("/me")) == (401, "unauthorized")


async def test_token_renews_with_use(create_user, clock):
    user = await create_user()
    clock.advance(days=89)
    await user.get("/me")

    clock.advance(days=89)

    assert (await user.get("/me")).status_code == 200


async def test_change_password_requires_current_password(create_user):
    user = await create_user()

    assert get_error(await user.put("/me/password", json={"newPassword": "new password"})) == (
        422,
        "incorrect_password",
    )


async def test_change_password_signs_out_only_other_devices(client, create_user):
    user = await create_user()
    other_token = get_json(await sign_in(client, user.email))["token"]

    await user.put("/me/password", json={"currentPassword": PASSWORD, "newPassword": "new password"})

    assert [await get_me_status(client, token) for token in (user.token, other_token)] == [200, 401]
