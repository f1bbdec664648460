from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Insert, Select, delete
from sqlalchemy.dialects.postgresql import insert

from kairan.core.clock import CURRENT_TIME
from kairan.core.database import db
from kairan.core.tasks import enqueue_coalesced_task
from kairan.push.models import PendingPush, PushDevice
from kairan.push.schemas import RegisterDeviceRequest
from kairan.push.tasks import send_pending_pushes


def register_device(session_id: UUID, request: RegisterDeviceRequest) -> None:
    """Replace the session's token. A token of an earlier session on that device moves over."""
    fields = {"session_id": session_id, "platform": request.platform}
    db.session.execute(delete(PushDevice).filter_by(session_id=session_id))
    db.session.execute(
        insert(PushDevice)
        .values(token=request.token, **fields)
        .on_conflict_do_update(index_elements=[PushDevice.token], set_=fields)
    )
    db.session.commit()


def build_push_insert(pushes: Select[Sequence[UUID], str, UUID, str]) -> Insert:
    """Build the statement that stores each `(user_ids, type, ref_id, message)` of `pushes`.

    Execute it in the transaction of the cause, and call `deliver_pushes` after the commit.
    """
    columns = ["user_ids", "type", "ref_id", "message", "created_at"]
    rows = pushes.add_columns(CURRENT_TIME)
    return insert(PendingPush).from_select(columns, rows, include_defaults=False)


def deliver_pushes() -> None:
    enqueue_coalesced_task(send_pending_pushes)
