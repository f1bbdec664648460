from uuid import UUID

from sqlalchemy import Select, and_, func, select, true
from sqlalchemy.orm import aliased

from kairan.broadcasts.access import select_active_copy_ids
from kairan.broadcasts.schemas import (
    BroadcastPage,
    BroadcastReport,
    BroadcastSummary,
    ReminderAudience,
    StoreProgress,
)
from kairan.confirmations.models import REMINDER_INTERVAL, Reminder
from kairan.core.clock import CURRENT_TIME
from kairan.core.database import IdExpression, db
from kairan.core.pagination import PageQuery, paginate_descending
from kairan.core.rows import build_json_object, fetch_response, fetch_responses
from kairan.groups.models import IS_ACTIVE_MEMBERSHIP, Group, Membership
from kairan.posts.models import Confirmation, Post
from kairan.posts.responses import COMMENT_COUNT, get_post_response, list_post_responses
from kairan.posts.schemas import ConfirmationProgress
from kairan.reminders.queries import IS_PENDING_MEMBER, select_reminder_targets
from kairan.reminders.schemas import SendRemindersRequest
from kairan.users.access import require_hq_admin
from kairan.users.models import IS_ON_PRIVATE_TIME, User

# A broadcast's first copy, which stands for the broadcast.
Broadcast = aliased(Post)


def select_broadcast_ids(admin: User) -> Select[UUID]:
    """Select the organization's broadcasts that are still in a store's feed."""
    require_hq_admin(admin)
    return (
        select(Broadcast.id)
        .join_from(Broadcast, User, User.id == Broadcast.author_id)
        .where(User.org_id == admin.org_id, Broadcast.id == Broadcast.broadcast_id)
        .where(~Broadcast.deleted, select_active_copy_ids(Broadcast.id).exists())
    )


def select_store_progress(broadcast_id: IdExpression) -> Select[UUID, str, UUID, int, int]:
    is_confirmed = and_(
        Confirmation.post_id == broadcast_id, Confirmation.user_id == Membership.user_id
    )
    return (
        select_active_copy_ids(broadcast_id)
        .with_only_columns(
            Group.id,
            Group.name,
            Post.id.label("post_id"),
            func.count(Confirmation.user_id).label("confirmed_count"),
            func.count(Membership.user_id).label("member_count"),
        )
        .outerjoin(Membership, and_(Membership.group_id == Group.id, IS_ACTIVE_MEMBERSHIP))
        .outerjoin(Confirmation, is_confirmed)
        .group_by(Post.id, Group.id)
    )


def get_broadcast_page(admin: User, query: PageQuery) -> BroadcastPage:
    keys = select_broadcast_ids(admin).with_only_columns(Broadcast.created_at, Broadcast.id)
    page = paginate_descending(keys, query)
    stores = select_store_progress(Broadcast.id).lateral()
    rows = db.session.execute(
        select(
            Broadcast.id,
            select_active_copy_ids(Broadcast.id).limit(1).label("post_id"),
            func.count().label("store_count"),
            build_json_object(
                func.sum(stores.c.confirmed_count).label("confirmed_count"),
                func.sum(stores.c.member_count).label("member_count"),
            ).label("progress"),
        )
        .join_from(Broadcast, stores, true())
        .where(Broadcast.id.in_(page.ids))
        .group_by(Broadcast.id)
        .order_by(Broadcast.created_at.desc(), Broadcast.id.desc())
    ).all()
    posts = list_post_responses(admin, [row.post_id for row in rows])
    items = [
        BroadcastSummary.model_validate({**row._asdict(), "post": post})
        for row, post in zip(rows, posts, strict=True)
    ]
    return BroadcastPage(items=items, next_cursor=page.next_cursor)


def count_open_broadcasts(admin: User) -> int:
    pending_copies = (
        select_active_copy_ids(Broadcast.id)
        .join(Membership, Membership.group_id == Group.id)
        .where(IS_ACTIVE_MEMBERSHIP, IS_PENDING_MEMBER)
    )
    # LIMIT stops at the first pending member. EXISTS may be planned as a join of all members.
    is_open = pending_copies.limit(1).scalar_subquery().is_not(None)
    open_ids = select_broadcast_ids(admin).where(Broadcast.requires_confirm, is_open)
    return db.session.scalars(open_ids.with_only_columns(func.count())).one()


def get_report(admin: User, post: Post) -> BroadcastReport:
    progress_rows = select_store_progress(post.original_id)
    counts = progress_rows.selected_columns
    # Null for a store without members, which then sorts last.
    rate = counts.confirmed_count / func.nullif(counts.member_count, 0)
    statement = progress_rows.add_columns(COMMENT_COUNT.label("comment_count")).order_by(
        rate, Group.name
    )
    stores = fetch_responses(StoreProgress, statement)
    return BroadcastReport(
        id=post.original_id,
        post=get_post_response(admin, post.id),
        store_count=len(stores),
        progress=ConfirmationProgress(
            confirmed_count=sum(store.confirmed_count for store in stores),
            member_count=sum(store.member_count for store in stores),
        ),
        stores=stores,
        reminders=get_reminder_audience(admin, post.original_id),
    )


def get_reminder_audience(admin: User, broadcast_id: UUID) -> ReminderAudience:
    next_reminder_at = Reminder.sent_at + REMINDER_INTERVAL
    is_recent_reminder = and_(
        Reminder.post_id == Post.id, Reminder.user_id == User.id, next_reminder_at > CURRENT_TIME
    )
    person_count = func.count(User.id.distinct())
    is_eligible = Reminder.sent_at.is_(None)
    statement = (
        select_reminder_targets(admin, select_active_copy_ids(broadcast_id), SendRemindersRequest())
        .outerjoin(Reminder, is_recent_reminder)
        .with_only_columns(
            person_count.filter(is_eligible).label("eligible_count"),
            person_count.filter(is_eligible, IS_ON_PRIVATE_TIME).label("private_count"),
            func.min(next_reminder_at).label("next_reminder_at"),
        )
    )
    return fetch_response(ReminderAudience, statement)
