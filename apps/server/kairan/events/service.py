import logging
from collections.abc import Collection, Mapping, Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Select, SelectBase, Text, Uuid, bindparam, cast, func, select

from kairan.core.database import db
from kairan.core.rows import execute_statement
from kairan.events.schemas import Event
from kairan.events.server import socketio
from kairan.users.models import IS_UNEXPIRED_SESSION, AuthSession

logger = logging.getLogger(__name__)

UserIds = Collection[UUID] | SelectBase

# A socket joins the Socket.IO room of this name.
SESSION_ID_TEXT = cast(AuthSession.id, Text)


def select_session_ids(user_ids: SelectBase) -> Select[Sequence[str]]:
    """Select the ids of the users' unexpired sessions as one array, which is null if empty."""
    return select(func.array_agg(SESSION_ID_TEXT)).where(
        AuthSession.user_id.in_(user_ids), IS_UNEXPIRED_SESSION
    )


# One array, because a statement takes at most 65,535 parameters.
LISTED_USER_SESSION_IDS = select_session_ids(
    select(func.unnest(bindparam("user_ids", type_=ARRAY(Uuid))))
)


def publish_event(event: Event, recipient_ids: UserIds) -> None:
    """Emit `event` to every signed-in device of the users in `recipient_ids`."""
    if isinstance(recipient_ids, SelectBase):
        publish_to_sessions(event, select_session_ids(recipient_ids), {})
    elif recipient_ids:
        publish_to_sessions(event, LISTED_USER_SESSION_IDS, {"user_ids": list(recipient_ids)})


def publish_to_sessions(
    event: Event, session_ids: Select[Sequence[str]], parameters: Mapping[str, object]
) -> None:
    """Emit `event` to the sessions that a statement from `select_session_ids` selects.

    Call this after the commit. It never raises, because the write has already succeeded, and
    clients recover a lost event by refetching.
    """
    try:
        emit_to_sessions(event, execute_statement(session_ids, parameters).scalar())
    except Exception:
        logger.exception("Publishing %s failed", event.event_name)
        db.session.rollback()


def emit_to_sessions(event: Event, session_ids: Sequence[str] | None) -> None:
    # Socket.IO reads an empty room list as "every client".
    if session_ids:
        socketio.emit(event.event_name, event.model_dump(mode="json"), to=session_ids)  # type: ignore[arg-type]  # The stubs lack room lists.


def disconnect_socket(socket_id: str) -> None:
    """Disconnect `socket_id` on whichever worker holds it."""
    socketio.server.disconnect(socket_id)  # type: ignore[attr-defined]  # The stubs lack `server`.
