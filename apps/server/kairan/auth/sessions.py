"""The life cycle of an `AuthSession`."""

import secrets
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import ColumnElement, delete

from kairan.auth.schemas import SessionRevokedEvent, TokenResponse
from kairan.auth.tokens import (
    UnauthorizedError,
    decode_session_id,
    encode_access_token,
    encode_refresh_token,
)
from kairan.core.clock import get_current_time
from kairan.core.database import db
from kairan.core.encryption import get_text_cipher
from kairan.events.service import disconnect_socket, emit_to_sessions
from kairan.users.models import AuthSession, User

SESSION_LIFETIME = timedelta(days=90)


def add_session(user: User) -> TokenResponse:
    """Add a session for `user` to the caller's transaction."""
    session = AuthSession(id=uuid4(), user_id=user.id)
    tokens = issue_tokens(session, refresh_token_id=secrets.token_hex())
    db.session.add(session)
    return tokens


def refresh_session(refresh_token: str) -> TokenResponse:
    """Rotate `refresh_token`, which stays valid until its successor is first used."""
    session_id = decode_session_id(refresh_token, "refresh")
    session = db.session.get(AuthSession, session_id, with_for_update=True)
    if session is None:
        raise UnauthorizedError("session_revoked")

    cipher = get_text_cipher()
    token_hash = cipher.compute_hash(refresh_token)
    is_current = token_hash in (session.refresh_token_hash, session.previous_refresh_token_hash)
    if not is_current or session.expires_at <= get_current_time():
        raise UnauthorizedError("session_expired")

    session.previous_refresh_token_hash = token_hash
    # A token has one successor, so a delayed duplicate request cannot invalidate the client's copy.
    successor_id = cipher.compute_hash(f"successor {refresh_token}").hex()
    tokens = issue_tokens(session, refresh_token_id=successor_id)
    db.session.commit()
    return tokens


def issue_tokens(session: AuthSession, refresh_token_id: str) -> TokenResponse:
    refresh_token = encode_refresh_token(session.id, refresh_token_id)
    session.refresh_token_hash = get_text_cipher().compute_hash(refresh_token)
    session.expires_at = get_current_time() + SESSION_LIFETIME
    return TokenResponse(
        user_id=session.user_id,
        access_token=encode_access_token(session.id),
        refresh_token=refresh_token,
    )


def revoke_sessions(condition: ColumnElement[bool]) -> None:
    """Delete the sessions that match `condition`, commit, and disconnect their sockets."""
    sessions = db.session.execute(
        delete(AuthSession).where(condition).returning(AuthSession.id, AuthSession.socket_id)
    ).all()
    db.session.commit()

    emit_to_sessions(SessionRevokedEvent(), [str(session.id) for session in sessions])
    for session in sessions:
        if session.socket_id:
            disconnect_socket(session.socket_id)
