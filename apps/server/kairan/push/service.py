from collections.abc import Sequence
from itertools import chain
from uuid import UUID

from sqlalchemy import Select, delete
from sqlalchemy.dialects.postgresql import insert

from kairan.core.clock import CURRENT_TIME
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


def add_push(push: Push) -> None:
    """Store `push` in the caller's transaction. Call `deliver_pushes` after the commit."""
    if push.user_ids:
        db.session.execute(INSERT_PUSH, {"user_ids": push.user_ids, **push.notice._asdict()})


def add_pushes_from_select(pushes: Select[Sequence[UUID], str, UUID, str]) -> list[UUID]:
    """Store each `(user_ids, type, ref_id, message)` of `pushes`, and return all the user ids."""
    columns = ["user_ids", "type", "ref_id", "message", "created_at"]
    statement = INSERT_PUSH.from_select(
        columns, pushes.add_columns(CURRENT_TIME), include_defaults=False
    )
    return list(chain.from_iterable(db.session.scalars(statement.returning(PendingPush.user_ids))))


def deliver_pushes() -> None:
    enqueue_coalesced_task(send_pending_pushes)
