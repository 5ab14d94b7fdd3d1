"""Sign-up and sign-in with a password."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from cornerflag.auth.errors import EmailAlreadyRegisteredError, InvalidCredentialsError
from cornerflag.auth.passwords import hash_password, verify_password
from cornerflag.core.database import Transaction
from cornerflag.core.settings import Settings
from cornerflag.models.user import User

DEFAULT_DISPLAY_NAME = "New player"


async def find_user_by_email(tx: Transaction, *, email: str) -> User | None:
    return await tx.session.scalar(select(User).where(User.email == email))


async def insert_user(tx: Transaction, *, email: str, password_hash: str | None) -> User | None:
    """Return the new user, or None if email is already registered."""
    return await tx.session.scalar(
        insert(User)
        .values(
            email=email,
            password_hash=password_hash,
            display_name=DEFAULT_DISPLAY_NAME,
            search_name="",
            created_at=tx.now,
        )
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )


async def register_user(tx: Transaction, settings: Settings, *, email: str, password: str) -> User:
    """Raises EmailAlreadyRegisteredError."""
    async with tx.release_connection():
        password_hash = await hash_password(settings, password)
    user = await insert_user(tx, email=email, password_hash=password_hash)
    if user is None:
        raise EmailAlreadyRegisteredError("email is already registered")
    return user


async def authenticate_password(tx: Transaction, *, email: str, password: str) -> User:
    """Raises InvalidCredentialsError."""
    password_hash = await tx.session.scalar(select(User.password_hash).where(User.email == email))
    async with tx.release_connection():
        is_valid = await verify_password(password, password_hash)
    # The lock and the second comparison exclude a password reset that ran during verification.
    user = await tx.session.scalar(
        select(User).where(User.email == email, User.password_hash == password_hash).with_for_update(read=True)
    )
    if user is None or not is_valid:
        raise InvalidCredentialsError("email or password is incorrect")
    return user
