from uuid import uuid4

import httpx

from cornerflag.auth.passwords import hash_password
from cornerflag.auth.service import insert_user
from cornerflag.auth.sessions import create_session
from tests.assertions import get_json

LONDON_ID = 2643743
MONTEVIDEO_ID = 3441575
PASSWORD = "correct horse"


class UserClient(httpx.AsyncClient):
    """An HTTP client that is signed in as one user. Paths are relative to /v1."""

    def __init__(self, app, *, user_id, email, token):
        super().__init__(
            transport=httpx.ASGITransport(app),
            base_url="https://cornerflag.example/v1",
            headers=build_auth_headers(token),
        )
        self.id = user_id
        self.email = email
        self.token = token


def build_profile(**overrides):
    profile = {"displayName": "Sam Okafor", "position": "MID", "foot": "R", "cityId": LONDON_ID}
    return {**profile, "visibility": "public", **overrides}


async def insert_signed_in_user(app, display_name, **profile):
    runtime = app.state.runtime
    email = f"{uuid4().hex}@example.com"
    password_hash = await hash_password(runtime.settings, PASSWORD)
    async with runtime.database.begin() as tx:
        user = await insert_user(tx, email=email, password_hash=password_hash)
        user.email_confirmed_at = tx.now
        session = await create_session(tx, runtime.settings, user=user)
    user_client = UserClient(app, user_id=str(user.id), email=email, token=session.token)
    get_json(await user_client.put("/me/profile", json=build_profile(displayName=display_name, **profile)))
    return user_client


def build_auth_headers(token):
    return {"Authorization": f"Bearer {token}"}


async def sign_up(client, email, password=PASSWORD):
    return await client.post("/auth/sign-up", json={"email": email, "password": password})


async def sign_in(client, email, password=PASSWORD):
    return await client.post("/auth/sign-in", json={"email": email, "password": password})


async def get_me_status(client, token):
    return (await client.get("/me", headers=build_auth_headers(token))).status_code
