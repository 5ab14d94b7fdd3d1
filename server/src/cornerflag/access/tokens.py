"""Session tokens: a signed reference to an AuthSession row, which holds the expiry."""

from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from cornerflag.core.database import Transaction
from cornerflag.core.errors import UnauthorizedError
from cornerflag.core.settings import Settings
from cornerflag.models.auth import AuthSession

SESSION_LIFETIME = timedelta(days=90)
SESSION_RENEWAL_INTERVAL = timedelta(days=1)
TOKEN_ALGORITHM = "HS256"

# Built once, because every request runs it.
AUTH_SESSION_QUERY = (
    select(AuthSession)
    .options(joinedload(AuthSession.user, innerjoin=True))
    .where(AuthSession.id == bindparam("auth_session_id"))
)


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


def encode_token(settings: Settings, *, auth_subject: str, auth_session_id: UUID) -> str:
    claims = {"sub": auth_subject, "jti": str(auth_session_id)}
    return jwt.encode(claims, load_signing_key(settings), TOKEN_ALGORITHM)


async def authenticate_token(tx: Transaction, settings: Settings, *, token: str) -> AuthSession:
    """Return the token's session and extend its expiry. Raises UnauthorizedError."""
    try:
        claims = jwt.decode(token, load_signing_key(settings), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("token is malformed or has an invalid signature") from error
    auth_session = await tx.session.scalar(AUTH_SESSION_QUERY, {"auth_session_id": UUID(claims["jti"])})
    if auth_session is None or auth_session.expires_at <= tx.now:
        raise UnauthorizedError("token is expired or revoked")
    if auth_session.expires_at < tx.now + SESSION_LIFETIME - SESSION_RENEWAL_INTERVAL:
        auth_session.expires_at = tx.now + SESSION_LIFETIME
    return auth_session
