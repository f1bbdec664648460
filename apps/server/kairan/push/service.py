from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from kairan.core.database import db
from kairan.core.push import Push
from kairan.core.tasks import enqueue_coalesced_task
from kairan.push.models import PendingPush, PushDevice
from kairan.push.schemas import RegisterDeviceRequest
from kairan.push.tasks import send_pending_pushes

# Names the table, because the ORM would copy the statement at each execution.
INSERT_PUSH = insert(db.metadata.tables[PendingPush.__tablename__])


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


def add_pushes(pushes: Iterable[Push]) -> None:
    """Store `pushes` in the caller's transaction. Call `deliver_pushes` after the commit."""
    rows = [{"user_ids": user_ids, **notice._asdict()} for user_ids, notice in pushes if user_ids]
    if rows:
        db.session.execute(INSERT_PUSH, rows)


def deliver_pushes() -> None:
    enqueue_coalesced_task(send_pending_pushes)
