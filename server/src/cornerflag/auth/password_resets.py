"""Password reset by an emailed link."""

import secrets
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from cornerflag.access.rate_limits import enforce_rate_limit
from cornerflag.auth.limits import RESETS_PER_EMAIL
from cornerflag.auth.secret_hashes import hash_secret
from cornerflag.auth.service import confirm_email_ownership, set_password
from cornerflag.auth.sessions import revoke_sessions
from cornerflag.core.database import Transaction
from cornerflag.core.settings import Settings
from cornerflag.gateways.mail import Mail
from cornerflag.models.auth import AuthSession, PasswordReset
from cornerflag.models.user import User
from cornerflag.runtime import Runtime

RESET_LIFETIME = timedelta(minutes=60)


async def send_reset_link(tx: Transaction, runtime: Runtime, *, email: str) -> None:
    """Do nothing for an unregistered email. Raises RateLimitError or MailDeliveryError."""
    await enforce_rate_limit(tx, RESETS_PER_EMAIL, subject=email)
    user_id = await tx.session.scalar(select(User.id).where(User.email == email))
    if user_id is None:
        return
    token = secrets.token_urlsafe(32)
    values = {"token_hash": hash_secret(runtime.settings, token), "expires_at": tx.now + RESET_LIFETIME}
    await tx.session.execute(
        insert(PasswordReset)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=[PasswordReset.user_id], set_=values)
    )
    body = (
        f"Choose a new password here:\n{runtime.settings.public_url}/reset-password?token={token}\n\n"
        "The link works once, for 60 minutes. If you didn't ask for it, ignore this email."
    )
    async with tx.release_connection():
        await runtime.gateways.mail.send(Mail(email, "Reset your Cornerflag password", body))


async def lock_password_reset(tx: Transaction, settings: Settings, *, token: str) -> PasswordReset | None:
    """Return None if token is unknown, used or expired."""
    return await tx.session.scalar(
        select(PasswordReset)
        .where(PasswordReset.token_hash == hash_secret(settings, token), PasswordReset.expires_at > tx.now)
        .with_for_update()
    )


async def complete_password_reset(tx: Transaction, settings: Settings, *, reset: PasswordReset, password: str) -> None:
    """Set the password and sign out every device."""
    user = await tx.session.get_one(User, reset.user_id, with_for_update={"key_share": True})
    await confirm_email_ownership(tx, user=user)
    await set_password(tx, settings, user=user, password=password)
    await revoke_sessions(tx, AuthSession.user_id == user.id)
