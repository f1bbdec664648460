import logging
from collections.abc import Collection, Mapping
from uuid import UUID

from sqlalchemy import ARRAY, SelectBase, Uuid, func, literal, select

from kairan.core.clock import CURRENT_TIME
from kairan.core.database import db
from kairan.events.schemas import Event
from kairan.events.server import socketio
from kairan.users.models import AuthSession

logger = logging.getLogger(__name__)

UserIds = Collection[UUID] | SelectBase


def publish_event(
    event: Event, recipient_ids: UserIds, parameters: Mapping[str, object] | None = None
) -> None:
    """Emit `event` to every signed-in device of the users in `recipient_ids`.

    Call this after the commit. It never raises, because the write has already succeeded, and
    clients recover a lost event by refetching. `parameters` are those of a module-level statement.
    """
    if not isinstance(recipient_ids, SelectBase):
        # One array, because a statement takes at most 65,535 parameters.
        recipient_ids = select(func.unnest(literal(list(recipient_ids), ARRAY(Uuid))))
    try:
        session_ids = db.session.scalars(
            select(AuthSession.id).where(
                AuthSession.user_id.in_(recipient_ids), AuthSession.expires_at > CURRENT_TIME
            ),
            parameters,
        ).all()
        emit_to_sessions(event, session_ids)
    except Exception:
        logger.exception("Publishing %s failed", event.event_name)
        db.session.rollback()


def emit_to_sessions(event: Event, session_ids: Collection[UUID]) -> None:
    # Socket.IO reads an empty room list as "every client".
    if session_ids:
        rooms = [str(session_id) for session_id in session_ids]
        socketio.emit(event.event_name, event.model_dump(mode="json"), to=rooms)  # type: ignore[arg-type]  # The stubs lack room lists.


def disconnect_socket(socket_id: str) -> None:
    """Disconnect `socket_id` on whichever worker holds it."""
    socketio.server.disconnect(socket_id)  # type: ignore[attr-defined]  # The stubs lack `server`.
