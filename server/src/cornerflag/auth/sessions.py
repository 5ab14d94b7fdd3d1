"""Creates and revokes sessions."""

from functools import partial

from sqlalchemy import ColumnElement, delete, select

from cornerflag.access.tokens import SESSION_LIFETIME, encode_token
from cornerflag.auth.errors import AccountSuspendedError
from cornerflag.auth.schemas import SessionResponse
from cornerflag.core.database import Transaction
from cornerflag.core.settings import Settings
from cornerflag.models.auth import AuthSession, SocketConnection
from cornerflag.models.user import User


async def create_session(tx: Transaction, settings: Settings, *, user: User) -> SessionResponse:
    """Raises AccountSuspendedError."""
    if user.suspended_at:
        raise AccountSuspendedError(f"user {user.id} is suspended")
    auth_session = AuthSession(user_id=user.id, expires_at=tx.now + SESSION_LIFETIME)
    tx.session.add(auth_session)
    await tx.session.flush()
    token = encode_token(settings, auth_subject=user.auth_subject, auth_session_id=auth_session.id)
    return SessionResponse(token=token, user_id=user.id)


async def revoke_sessions(tx: Transaction, *conditions: ColumnElement[bool]) -> None:
    """Delete the AuthSession rows that match conditions, and close their sockets."""
    socket_ids = await tx.session.scalars(select(SocketConnection.socket_id).join(AuthSession).where(*conditions))
    for socket_id in socket_ids:
        tx.call_after_commit(partial(tx.socket_server.disconnect, socket_id))
    await tx.session.execute(delete(AuthSession).where(*conditions))
