"""Password hashing, in a thread because bcrypt takes about 0.3 s."""

import asyncio

from passlib.hash import bcrypt_sha256

from cornerflag.core.settings import Settings


async def hash_password(settings: Settings, password: str) -> str:
    return str(await asyncio.to_thread(bcrypt_sha256.using(rounds=settings.password_hash_rounds).hash, password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    return password_hash is not None and await asyncio.to_thread(bcrypt_sha256.verify, password, password_hash)
