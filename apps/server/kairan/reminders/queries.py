from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, exists, func, select

from kairan.confirmations.queries import DUE_ORDER, PostIds
from kairan.core.database import db
from kairan.core.pagination import PageQuery, paginate_ascending
from kairan.groups.access import select_managed_group_ids
from kairan.groups.models import IS_ACTIVE_MEMBERSHIP, Group, Membership
from kairan.groups.queries import select_member_ids
from kairan.posts.models import Confirmation, Post
from kairan.posts.responses import build_post_page
from kairan.posts.schemas import PostPage
from kairan.reminders.schemas import SendRemindersRequest
from kairan.users.models import IS_ON_PRIVATE_TIME, User

# Applies to a `Post` and a `Membership` of its group.
IS_PENDING_MEMBER = ~exists().where(
    Confirmation.post_id == Post.original_id, Confirmation.user_id == Membership.user_id
)


def select_reminder_targets(
    sender: User, post_ids: PostIds, request: SendRemindersRequest
) -> Select[UUID, UUID]:
    """Select the `(post_id, user_id)` of each pending confirmation that `request` covers."""
    targets = (
        select(Post.id, Membership.user_id)
        .join_from(Post, Group, Group.id == Post.group_id)
        .join(Membership, Membership.group_id == Group.id)
        .join(User, User.id == Membership.user_id)
        .where(Post.id.in_(post_ids), Post.requires_confirm, ~Group.archived)
        .where(IS_ACTIVE_MEMBERSHIP, IS_PENDING_MEMBER, User.id != sender.id)
    )
    if request.user_id:
        targets = targets.where(User.id == request.user_id)
    if request.skip_private_time:
        targets = targets.where(~IS_ON_PRIVATE_TIME)
    return targets


def get_follow_up_page(manager: User, query: PageQuery) -> PostPage:
    return build_post_page(manager, paginate_ascending(select_follow_up_keys(manager), query))


def count_follow_up_posts(manager: User) -> int:
    post_count = select_follow_up_keys(manager).with_only_columns(func.count(Post.id))
    return db.session.scalars(post_count).one()


def select_follow_up_keys(manager: User) -> Select[datetime, UUID]:
    member_ids = select_member_ids(Post.group_id).where(Membership.user_id != manager.id)
    confirmed_ids = select(Confirmation.user_id).filter_by(post_id=Post.original_id).correlate(Post)
    # EXCEPT reads a post's confirmations once; NOT EXISTS would probe the index for each member.
    pending_ids = member_ids.except_(confirmed_ids)
    return select(DUE_ORDER, Post.id).where(
        Post.group_id.in_(select_managed_group_ids(manager.id)),
        Post.requires_confirm,
        pending_ids.exists(),
    )
