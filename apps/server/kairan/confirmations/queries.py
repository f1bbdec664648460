from collections.abc import Collection
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, bindparam, false, func, or_, select

from kairan.confirmations.models import REMINDER_INTERVAL, Reminder
from kairan.confirmations.schemas import ConfirmationsResponse, ConfirmedMember, PendingMember
from kairan.core.database import db
from kairan.core.pagination import PageQuery, paginate_ascending
from kairan.groups.access import select_readable_group_ids
from kairan.groups.models import IS_ACTIVE_MEMBERSHIP, IS_GROUP_MANAGER, Membership
from kairan.groups.queries import GROUP_MEMBER_COLUMNS, select_member_ids
from kairan.posts.copies import is_duplicate_for
from kairan.posts.models import Confirmation, Post
from kairan.posts.queries import is_unconfirmed_by
from kairan.posts.responses import build_post_page
from kairan.posts.schemas import PostPage
from kairan.users.access import VIEWER_ID
from kairan.users.models import User

PostIds = Collection[UUID] | Select[UUID]

# Sorts posts by due time, and after them the posts without one, oldest first.
DUE_ORDER = func.coalesce(Post.confirm_due_at, Post.created_at + timedelta(days=100 * 365))

# The author's confirmation is automatic, so neither mark applies to it.
IS_READER = Confirmation.user_id != Post.author_id
IS_LATE = and_(IS_READER, func.coalesce(Confirmation.confirmed_at > Post.confirm_due_at, false()))
IS_BEFORE_EDIT = and_(IS_READER, Confirmation.post_version < Post.version)

# The members who track the confirmations of a post, and the caller.
TRACKER_IDS = (
    select_member_ids(bindparam("group_id"))
    .join(User, User.id == Membership.user_id)
    .where(or_(IS_GROUP_MANAGER, User.id == bindparam("author_id"), User.id == VIEWER_ID))
)


# `Any`, because callers read the columns by name.
def select_member_rows(post_ids: PostIds) -> Select[*tuple[Any, ...]]:
    """Select each active member of each post's group, with their confirmation and reminder."""
    return (
        select(
            *GROUP_MEMBER_COLUMNS,
            Confirmation.confirmed_at,
            IS_LATE.label("is_late"),
            IS_BEFORE_EDIT.label("is_before_edit"),
            Reminder.sent_at.label("reminded_at"),
            (Reminder.sent_at + REMINDER_INTERVAL).label("next_reminder_at"),
        )
        .join_from(Post, Membership, Membership.group_id == Post.group_id)
        .join(User, User.id == Membership.user_id)
        .outerjoin(
            Confirmation,
            and_(Confirmation.post_id == Post.original_id, Confirmation.user_id == User.id),
        )
        .outerjoin(Reminder, and_(Reminder.post_id == Post.id, Reminder.user_id == User.id))
        .where(Post.id.in_(post_ids), IS_ACTIVE_MEMBERSHIP)
    )


def get_confirmations(post: Post) -> ConfirmationsResponse:
    rows = db.session.execute(
        select_member_rows([post.id]).order_by(Confirmation.confirmed_at.desc(), User.display_name)
    ).all()
    confirmed = [ConfirmedMember.model_validate(row._asdict()) for row in rows if row.confirmed_at]
    pending = [PendingMember.model_validate(row._asdict()) for row in rows if not row.confirmed_at]
    return ConfirmationsResponse(
        confirmed_count=len(confirmed),
        member_count=len(rows),
        confirmed_members=confirmed,
        pending_members=pending,
        last_reminded_at=max((row.reminded_at for row in rows if row.reminded_at), default=None),
    )


def get_unconfirmed_page(viewer: User, query: PageQuery) -> PostPage:
    keys = select(DUE_ORDER, Post.id).where(
        Post.group_id.in_(select_readable_group_ids(viewer.id)),
        is_unconfirmed_by(viewer),
        ~is_duplicate_for(viewer),
    )
    return build_post_page(viewer, paginate_ascending(keys, query))
