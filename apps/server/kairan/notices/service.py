from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, Uuid, insert, literal, select

from kairan.core.clock import CURRENT_TIME
from kairan.core.database import db
from kairan.events.service import UserIds, publish_event
from kairan.notices.models import Notice, NoticeType
from kairan.notices.schemas import NewNoticeEvent
from kairan.users.models import User


@dataclass(frozen=True)
class NoticeBatch:
    """Notices that are written and still have to be passed to `deliver_notices`."""

    type: NoticeType
    recipient_ids: Sequence[UUID]


def add_notices(
    notice_type: NoticeType, ref_id: UUID, actor_id: UUID | None, recipient_ids: UserIds
) -> NoticeBatch:
    """Insert a notice for each recipient other than `actor_id`, in the caller's transaction."""
    targets = select(User.id, literal(ref_id)).where(
        User.id.in_(recipient_ids), User.id.is_distinct_from(actor_id)
    )
    return add_notices_from_select(notice_type, actor_id, targets)


def add_notices_from_select(
    notice_type: NoticeType, actor_id: UUID | None, targets: Select[UUID, UUID]
) -> NoticeBatch:
    """Insert a notice for each `(user_id, ref_id)` of `targets`, in the caller's transaction."""
    rows = targets.add_columns(literal(actor_id, Uuid), literal(notice_type.value), CURRENT_TIME)
    columns = ["user_id", "ref_id", "actor_id", "type", "created_at"]
    notified_ids = db.session.scalars(
        insert(Notice).from_select(columns, rows, include_defaults=False).returning(Notice.user_id)
    ).all()
    return NoticeBatch(notice_type, notified_ids)


def deliver_notices(*batches: NoticeBatch) -> None:
    """Tell the recipients of `batches`. Call this after the commit."""
    for batch in batches:
        publish_event(NewNoticeEvent(type=batch.type), batch.recipient_ids)
