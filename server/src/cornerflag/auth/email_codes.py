"""One-time codes, for signing in, signing up and confirming an email."""

import hmac
import secrets
from datetime import timedelta

import structlog
from sqlalchemy.dialects.postgresql import insert

from cornerflag.access.rate_limits import enforce_rate_limit
from cornerflag.auth.errors import CodeExpiredError, IncorrectCodeError
from cornerflag.auth.limits import CODES_PER_EMAIL, DAILY_CODES_PER_EMAIL
from cornerflag.auth.secret_hashes import hash_secret
from cornerflag.auth.service import confirm_email_ownership, insert_user, lock_user_by_email
from cornerflag.core.database import Transaction
from cornerflag.core.errors import RateLimitError
from cornerflag.core.settings import Settings
from cornerflag.gateways.mail import Mail, MailDeliveryError
from cornerflag.models.auth import EmailCode
from cornerflag.models.user import User
from cornerflag.runtime import Runtime

CODE_LIFETIME = timedelta(minutes=10)
MAX_CODE_ATTEMPTS = 5

logger = structlog.get_logger()


async def create_code_mail(tx: Transaction, settings: Settings, *, email: str) -> Mail:
    """Replace the email's code with a new one, and return the mail that carries it."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": hash_secret(settings, f"{email}:{code}"),
        "expires_at": tx.now + CODE_LIFETIME,
        "attempt_count": 0,
    }
    await tx.session.execute(
        insert(EmailCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[EmailCode.email], set_=values)
    )
    body = (
        f"Your Cornerflag code is {code}\n\nIt works once, for 10 minutes. If you didn't ask for it, ignore this email."
    )
    return Mail(email, "Your Cornerflag code", body)


async def send_code(tx: Transaction, runtime: Runtime, *, email: str) -> None:
    """Raises RateLimitError or MailDeliveryError."""
    await enforce_rate_limit(tx, CODES_PER_EMAIL, subject=email)
    await enforce_rate_limit(tx, DAILY_CODES_PER_EMAIL, subject=email)
    mail = await create_code_mail(tx, runtime.settings, email=email)
    # Sent directly, because the mail queue would store the code in clear.
    async with tx.release_connection():
        await runtime.gateways.mail.send(mail)


async def send_confirmation_code(runtime: Runtime, *, email: str) -> None:
    """Runs after sign-up has responded. A user who receives nothing can request another code."""
    try:
        async with runtime.database.begin() as tx:
            await send_code(tx, runtime, email=email)
    except (MailDeliveryError, RateLimitError) as error:
        logger.warning("confirmation_mail_failed", detail=error.detail)


async def consume_code(tx: Transaction, settings: Settings, *, email: str, code: str) -> None:
    email_code = await tx.session.get(EmailCode, email, with_for_update=True)
    if email_code is None or email_code.expires_at <= tx.now or email_code.attempt_count >= MAX_CODE_ATTEMPTS:
        raise CodeExpiredError("code", f"code is expired, used, or has had {MAX_CODE_ATTEMPTS} attempts")
    if not hmac.compare_digest(email_code.code_hash, hash_secret(settings, f"{email}:{code}")):
        email_code.attempt_count += 1
        await tx.commit()
        raise IncorrectCodeError("code", "code is incorrect")
    await tx.session.delete(email_code)


async def authenticate_code(tx: Transaction, settings: Settings, *, email: str, code: str) -> User:
    """Return the email's user, who is created if new. Raises CodeExpiredError or IncorrectCodeError."""
    await consume_code(tx, settings, email=email, code=code)
    await insert_user(tx, email=email, password_hash=None)
    user = await lock_user_by_email(tx, email=email)
    await confirm_email_ownership(tx, user=user)
    return user


async def confirm_own_email(tx: Transaction, settings: Settings, *, user: User, code: str) -> None:
    """Confirm a signed-in user's email, and keep their password. Raises CodeExpiredError or IncorrectCodeError."""
    await consume_code(tx, settings, email=str(user.email), code=code)
    user.email_confirmed_at = tx.now
