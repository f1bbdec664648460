"""Authentication of HTTP requests and sockets by access token."""

from uuid import UUID

import flask
import flask_socketio
from flask import current_app, g, request
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy import bindparam, select, update

from kairan.auth.handshakes import acquire_handshake_slot
from kairan.auth.tokens import UnauthorizedError, decode_session_id
from kairan.core.database import db, enable_autocommit
from kairan.core.error_handlers import convert_exception
from kairan.core.routing import is_public
from kairan.events.server import socketio
from kairan.users.models import IS_UNEXPIRED_SESSION, AuthSession, User

SESSION_USER = (
    select(User)
    .join(AuthSession)
    .where(AuthSession.id == bindparam("session_id"), IS_UNEXPIRED_SESSION)
)
SET_SOCKET_ID = (
    update(AuthSession)
    .where(AuthSession.id == bindparam("session_id"))
    .values(socket_id=bindparam("new_socket_id"))
    .execution_options(dml_strategy="core_only")
)


def authenticate_request() -> None:
    """Require a bearer token on every route that is not marked public."""
    if request.endpoint is None or request.method == "OPTIONS":
        return
    if is_public(current_app.view_functions[request.endpoint]):
        return
    token = request.authorization.token if request.authorization else None
    authenticate_session(decode_session_id(token or "", "access"))


def authenticate_session(session_id: UUID) -> None:
    """Make the owner of `session_id` the current user, unless the session was revoked."""
    user = db.session.scalar(SESSION_USER, {"session_id": session_id})
    if user is None:
        raise UnauthorizedError("invalid_token")
    g.user = user
    g.session_id = session_id


@socketio.on("connect")
def handle_connect(handshake: object = None) -> None:
    """Accept a socket whose handshake is `{"token": <access token>}`."""
    token = handshake.get("token") if isinstance(handshake, dict) else None
    try:
        with acquire_handshake_slot():
            register_socket(decode_session_id(str(token), "access"))
    except Exception as error:
        response = convert_exception(error).response
        raise SocketRefusedError(response.message, response.model_dump()) from None


def register_socket(session_id: UUID) -> None:
    enable_autocommit()
    authenticate_session(session_id)
    socket_id: str = request.sid  # type: ignore[attr-defined]  # Flask-SocketIO adds `sid`.
    db.session.execute(SET_SOCKET_ID, {"session_id": session_id, "new_socket_id": socket_id})
    db.session.commit()
    # Flask-SocketIO keeps `flask.session` in memory for the lifetime of the socket.
    flask.session["session_id"] = session_id
    flask_socketio.join_room(str(session_id))
