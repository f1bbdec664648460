from collections.abc import Sequence
from dataclasses import dataclass
from itertools import chain
from uuid import UUID

from sqlalchemy import Select, Uuid, func, insert, literal, select

from kairan.core.clock import CURRENT_TIME
from kairan.core.database import db
from kairan.events.service import UserIds, publish_event
from kairan.notices.models import Notice, NoticeType
from kairan.notices.schemas import NewNoticeEvent
from kairan.push.models import PendingPush
from kairan.push.service import build_push_insert, deliver_pushes
from kairan.users.models import User

PUSH_MESSAGES = {
    NoticeType.CONFIRM_REQUEST: "A new post needs your confirmation.",
    NoticeType.MENTION: "Someone mentioned you.",
    NoticeType.COMMENT: "There's a new comment.",
    NoticeType.REMINDER: "Reminder: a post is waiting for your confirmation.",
    NoticeType.BROADCAST: "There's a new post from headquarters.",
    NoticeType.HELP_REQUEST: "Someone asks to help at your store.",
    NoticeType.HELP_DECISION: "Your request to help has an answer.",
    NoticeType.REPORT_DELIVERED: "A mystery-shopper report has arrived.",
}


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
    notices = (
        insert(Notice)
        .from_select(columns, rows, include_defaults=False)
        .returning(Notice.user_id, Notice.ref_id)
        .cte()
    )
    pushes = select(
        func.array_agg(notices.c.user_id),
        literal(notice_type.value),
        notices.c.ref_id,
        literal(PUSH_MESSAGES[notice_type]),
    ).group_by(notices.c.ref_id)
    user_id_lists = db.session.scalars(build_push_insert(pushes).returning(PendingPush.user_ids))
    return NoticeBatch(notice_type, list(chain.from_iterable(user_id_lists)))


def deliver_notices(*batches: NoticeBatch) -> None:
    """Tell the recipients of `batches` by socket and by push. Call this after the commit."""
    for batch in batches:
        publish_event(NewNoticeEvent(type=batch.type), batch.recipient_ids)
    if any(batch.recipient_ids for batch in batches):
        deliver_pushes()
