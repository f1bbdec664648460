from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, true

from kairan.core.database import db, is_among
from kairan.core.pagination import paginate_descending
from kairan.inbox.schemas import NoticeFilter, NoticePage, NoticeQuery, NoticeResponse, NoticeSource
from kairan.inbox.sources.comments import resolve_comments
from kairan.inbox.sources.help_memberships import resolve_help_memberships
from kairan.inbox.sources.messages import resolve_messages
from kairan.inbox.sources.posts import resolve_posts
from kairan.inbox.sources.reports import resolve_reports
from kairan.notices.models import Notice, NoticeType
from kairan.users.models import User
from kairan.users.queries import USER_SUMMARY

# The most frequent source comes first.
SOURCE_RESOLVERS = (
    resolve_posts,
    resolve_comments,
    resolve_messages,
    resolve_help_memberships,
    resolve_reports,
)

FILTER_CONDITIONS: dict[NoticeFilter, ColumnElement[bool]] = {
    NoticeFilter.ALL: true(),
    NoticeFilter.UNREAD: ~Notice.read,
    NoticeFilter.MENTIONS: Notice.type == NoticeType.MENTION,
}

NOTICE_ROWS = (
    select(*Notice.__table__.columns, USER_SUMMARY.label("actor"))
    .outerjoin_from(Notice, User, User.id == Notice.actor_id)
    .where(is_among(Notice.id, "notice_ids"))
    .order_by(Notice.created_at.desc(), Notice.id.desc())
)


def get_notice_page(viewer: User, query: NoticeQuery) -> NoticePage:
    keys = select(Notice.created_at, Notice.id).where(
        Notice.user_id == viewer.id, FILTER_CONDITIONS[query.filter]
    )
    if query.ref_id:
        keys = keys.where(Notice.ref_id == query.ref_id)
    page = paginate_descending(keys, query)
    return NoticePage(items=list_notice_responses(viewer, page.ids), next_cursor=page.next_cursor)


def list_notice_responses(viewer: User, notice_ids: Sequence[UUID]) -> list[NoticeResponse]:
    rows = db.session.execute(NOTICE_ROWS, {"notice_ids": notice_ids}).all()
    sources = resolve_sources(viewer, [row.ref_id for row in rows])
    return [
        NoticeResponse.model_validate(
            {
                **row._asdict(),
                "actor": row.actor if row.actor_id else None,
                "source": sources.get(row.ref_id),
            }
        )
        for row in rows
    ]


def resolve_sources(viewer: User, ref_ids: Sequence[UUID]) -> dict[UUID, NoticeSource]:
    sources: dict[UUID, NoticeSource] = {}
    for resolver in SOURCE_RESOLVERS:
        if unresolved_ids := [ref_id for ref_id in ref_ids if ref_id not in sources]:
            sources |= resolver(viewer, unresolved_ids)
    return sources


def count_unread_notices(user: User) -> int:
    statement = select(func.count()).where(Notice.user_id == user.id, ~Notice.read)
    return db.session.scalars(statement).one()
