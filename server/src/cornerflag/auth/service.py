"""Accounts and their passwords."""

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from cornerflag.access.rate_limits import enforce_rate_limit, reset_rate_limit
from cornerflag.auth.errors import EmailAlreadyRegisteredError, IncorrectPasswordError, InvalidCredentialsError
from cornerflag.auth.limits import PASSWORD_ATTEMPTS_PER_EMAIL
from cornerflag.auth.passwords import hash_password, verify_password
from cornerflag.auth.schemas import ChangePasswordRequest
from cornerflag.auth.sessions import revoke_sessions
from cornerflag.core.database import Transaction
from cornerflag.core.errors import UnauthorizedError
from cornerflag.core.settings import Settings
from cornerflag.models.auth import AuthSession, EmailCode, PasswordReset
from cornerflag.models.calendar_subscription import CalendarSubscription
from cornerflag.models.user import User

DEFAULT_DISPLAY_NAME = "New player"


async def lock_user_by_email(tx: Transaction, *, email: str) -> User:
    users = await tx.session.scalars(select(User).where(User.email == email).with_for_update(key_share=True))
    return users.one()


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
    """Raises InvalidCredentialsError or RateLimitError."""
    await enforce_rate_limit(tx, PASSWORD_ATTEMPTS_PER_EMAIL, subject=email)
    password_hash = await tx.session.scalar(select(User.password_hash).where(User.email == email))
    async with tx.release_connection():
        is_valid = await verify_password(password, password_hash)
    # The lock and the second comparison exclude a password reset that ran during verification.
    user = await tx.session.scalar(
        select(User).where(User.email == email, User.password_hash == password_hash).with_for_update(read=True)
    )
    if user is None or not is_valid:
        raise InvalidCredentialsError("email or password is incorrect")
    await reset_rate_limit(tx, PASSWORD_ATTEMPTS_PER_EMAIL, subject=email)
    return user


async def set_password(tx: Transaction, settings: Settings, *, user: User, password: str) -> None:
    """Set the password, and invalidate any reset link."""
    user.password_hash = await hash_password(settings, password)
    user.needs_new_password = False
    await tx.session.execute(delete(PasswordReset).where(PasswordReset.user_id == user.id))
    await reset_rate_limit(tx, PASSWORD_ATTEMPTS_PER_EMAIL, subject=user.email)


async def change_password(
    tx: Transaction, settings: Settings, *, auth_session: AuthSession, request: ChangePasswordRequest
) -> None:
    """Set the password and sign out the other devices. Raises IncorrectPasswordError or RateLimitError."""
    user = auth_session.user
    if user.password_hash:
        await enforce_rate_limit(tx, PASSWORD_ATTEMPTS_PER_EMAIL, subject=user.email)
    # With the lock held, a session that still exists cannot be revoked until the password is saved.
    await tx.session.refresh(user, with_for_update={"key_share": True})
    if not await tx.session.scalar(select(AuthSession.id).where(AuthSession.id == auth_session.id)):
        raise UnauthorizedError("token is revoked")
    if user.password_hash and not await verify_password(request.current_password, user.password_hash):
        raise IncorrectPasswordError("currentPassword", "currentPassword is incorrect")
    await set_password(tx, settings, user=user, password=request.new_password)
    await revoke_sessions(tx, AuthSession.user_id == user.id, AuthSession.id != auth_session.id)


async def revoke_credentials(tx: Transaction, *, user: User) -> None:
    """Invalidate everything that grants access to the account."""
    user.password_hash = None
    await revoke_sessions(tx, AuthSession.user_id == user.id)
    await tx.session.execute(delete(PasswordReset).where(PasswordReset.user_id == user.id))
    await tx.session.execute(delete(CalendarSubscription).where(CalendarSubscription.user_id == user.id))
    await tx.session.execute(delete(EmailCode).where(EmailCode.email == user.email))


async def confirm_email_ownership(tx: Transaction, *, user: User) -> None:
    """Record that a signed-out caller received the email's code or reset link.

    An unconfirmed account may have been registered by someone else, so its credentials are revoked.
    """
    if user.email_confirmed_at is None:
        user.email_confirmed_at = tx.now
        user.needs_new_password = user.password_hash is not None
        await revoke_credentials(tx, user=user)
